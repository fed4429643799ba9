import { existsSync } from 'node:fs';

import { getOutputPath, readPermissions, readPlist, readText, readXml } from './prebuildOutput';

describe('notifications and the bell on Android', () => {
  const mainDirectory = getOutputPath('default/android/app/src/main');
  const manifestPath = `${mainDirectory}/AndroidManifest.xml`;

  async function readComponents() {
    const [application] = (await readXml(manifestPath)).manifest.application;
    return ['activity', 'service', 'receiver', 'provider'].flatMap((tagName) =>
      (application[tagName] ?? []).map((element) => element.$),
    );
  }

  async function readRemovedComponents() {
    const removed = (await readComponents()).filter((entry) => entry['tools:node'] === 'remove');
    return removed.map((entry) => entry['android:name'].split('.').at(-1));
  }

  it('removes the components of push messaging', async () => {
    expect(await readRemovedComponents()).toEqual(
      expect.arrayContaining([
        'ComponentDiscoveryService',
        'ExpoFirebaseMessagingService',
        'FirebaseInitProvider',
        'FirebaseInstanceIdReceiver',
        'FirebaseMessagingService',
      ]),
    );
  });

  it.each(['NotificationsService', 'NotificationForwarderActivity'])('keeps %s', async (name) => {
    expect(await readRemovedComponents()).not.toContain(name);
  });

  it('removes the push, install referrer and badge permissions', async () => {
    expect((await readPermissions(manifestPath)).removed).toEqual(
      expect.arrayContaining([
        'com.google.android.c2dm.permission.RECEIVE',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
        'com.sec.android.provider.badge.permission.WRITE',
        'READ_APP_BADGE',
      ]),
    );
  });

  it('declares the playback service', async () => {
    expect(await readComponents()).toContainEqual(
      expect.objectContaining({ 'android:foregroundServiceType': 'mediaPlayback' }),
    );
  });

  it('bundles the bell for its channel', () => {
    expect(existsSync(`${mainDirectory}/res/raw/bell.wav`)).toBe(true);
  });
});

describe('notifications on iOS', () => {
  it('have no push entitlement', () => {
    const entitlements = readPlist(getOutputPath('default/ios/Daystride/Daystride.entitlements'));

    expect(entitlements).not.toHaveProperty('aps-environment');
  });

  it('bundle the bell', () => {
    const project = readText(getOutputPath('default/ios/Daystride.xcodeproj/project.pbxproj'));

    expect(project).toContain('bell.wav in Resources');
  });
});

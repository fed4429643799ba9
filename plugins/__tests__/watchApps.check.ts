import { existsSync } from 'node:fs';

import { getOutputPath, readPermissions, readPlist, readText } from './prebuildOutput';

const readXcodeProject = (buildName) =>
  readText(getOutputPath(buildName, 'ios/Daystride.xcodeproj/project.pbxproj'));

const readGradleSettings = (buildName) =>
  readText(getOutputPath(buildName, 'android/settings.gradle'));

describe('without DAYSTRIDE_WATCH_APPS', () => {
  it('has no watchOS target', () => {
    expect(readXcodeProject('default')).not.toMatch(/watchos|DaystrideWatch/);
  });

  it('has no Wear OS module', () => {
    expect(readGradleSettings('default')).not.toContain(':wear');
  });
});

describe('with DAYSTRIDE_WATCH_APPS=1', () => {
  it.each([
    'SDKROOT = watchos;',
    'PRODUCT_BUNDLE_IDENTIFIER = app.daystride.watchkitapp;',
    'INFOPLIST_KEY_WKCompanionAppBundleIdentifier = app.daystride;',
    'INFOPLIST_FILE = ../watch/watchos/App/Info.plist;',
    'DaystrideWatch.app in Embed Watch Content',
  ])('has a watchOS target with %s', (expectedText) => {
    expect(readXcodeProject('with-watch-apps')).toContain(expectedText);
  });

  it('lets the watchOS app start a workout session', () => {
    const entitlements = readPlist(
      getOutputPath('with-watch-apps/ios/.targets/DaystrideWatch/generated.entitlements'),
    );

    expect(entitlements).toEqual({ 'com.apple.developer.healthkit': true });
  });

  it('lets the watchOS app record in the background', () => {
    expect(readPlist(getOutputPath('watch/watchos/App/Info.plist'))).toMatchObject({
      UIBackgroundModes: ['location'],
      WKBackgroundModes: ['workout-processing'],
    });
  });

  it('has the Wear OS module', () => {
    expect(readGradleSettings('with-watch-apps')).toContain("include ':wear'");
  });

  it('gives the Wear OS module a launcher icon', () => {
    const iconPath = 'with-watch-apps/android/wear-icons/mipmap-anydpi-v26/ic_launcher.xml';

    expect(existsSync(getOutputPath(iconPath))).toBe(true);
  });

  it('requests only location and notifications in the Wear OS manifest', async () => {
    const manifestPath = getOutputPath('watch/wearos/src/main/AndroidManifest.xml');

    const { requested } = await readPermissions(manifestPath);

    expect(requested).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'POST_NOTIFICATIONS',
    ]);
  });
});

import {
  findLibraryManifests,
  getOutputPath,
  readPermissions,
  readPlist,
  readText,
  readXml,
  runAutolinking,
} from './prebuildOutput';

const libraryManifests = findLibraryManifests();

describe('local modules', () => {
  it('links the backup exclusion and the watch inbox on iOS', () => {
    const { modules } = runAutolinking('resolve', 'apple');

    expect(modules.flatMap((expoModule) => expoModule.appDelegateSubscribers)).toEqual(
      expect.arrayContaining([
        'BackupExclusionAppDelegateSubscriber',
        'WatchInboxAppDelegateSubscriber',
      ]),
    );
  });

  it('links the backup directory on both systems', () => {
    const { modules } = runAutolinking('resolve', 'apple');

    expect(modules.map(({ packageName }) => packageName)).toContain('backup-directory');
    expect(libraryManifests).toContainEqual(expect.stringContaining('modules/backup-directory/'));
  });

  it('links the watch inbox on Android', () => {
    expect(libraryManifests).toContainEqual(expect.stringContaining('modules/watch-inbox/'));
  });
});

describe.each(['default', 'with-watch-apps'])('the %s build', (buildName) => {
  describe('on Android', () => {
    const sourceDirectory = getOutputPath(buildName, 'android/app/src');
    const mainManifest = `${sourceDirectory}/main/AndroidManifest.xml`;
    const releaseManifest = `${sourceDirectory}/release/AndroidManifest.xml`;

    it('requests only the documented permissions in release', async () => {
      const { requested } = await readPermissions(
        releaseManifest,
        mainManifest,
        ...libraryManifests,
      );

      expect(requested).toEqual([
        'ACCESS_BACKGROUND_LOCATION',
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
        'MODIFY_AUDIO_SETTINGS',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'SCHEDULE_EXACT_ALARM',
        'VIBRATE',
      ]);
    });

    it('removes the permissions that Maven dependencies add in release', async () => {
      const { removed } = await readPermissions(releaseManifest, mainManifest);

      expect(removed).toEqual(
        expect.arrayContaining(['ACCESS_NETWORK_STATE', 'INTERNET', 'WAKE_LOCK']),
      );
    });

    it('keeps INTERNET in debug', async () => {
      const { requested } = await readPermissions(mainManifest);

      expect(requested).toContain('INTERNET');
    });

    it('disables backup', async () => {
      const { manifest } = await readXml(mainManifest);

      expect(manifest.application[0].$).toMatchObject({
        'android:allowBackup': 'false',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
      });
    });

    it.each(['cloud-backup', 'device-transfer'])('excludes all files from %s', async (section) => {
      const rules = await readXml(`${sourceDirectory}/main/res/xml/data_extraction_rules.xml`);

      expect(rules['data-extraction-rules'][section][0].exclude).toContainEqual({
        $: { domain: 'file', path: '.' },
      });
    });
  });

  describe('on iOS', () => {
    const infoPlist = readPlist(getOutputPath(buildName, 'ios/Daystride/Info.plist'));

    it('declares only the documented permissions, each with its own text', () => {
      const usageDescriptions = Object.entries(infoPlist).filter(([key]) => key.includes('Usage'));

      expect(Object.fromEntries(usageDescriptions)).toEqual({
        // A build phase deletes this key from release builds while it has this text.
        NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
        NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('screen is locked'),
        NSLocationWhenInUseUsageDescription: expect.stringContaining('route of your runs'),
        NSPhotoLibraryAddUsageDescription: expect.stringContaining('Save Image'),
        NSPhotoLibraryUsageDescription: expect.stringContaining('background of a run image'),
      });
    });

    it('has only the audio and location background modes', () => {
      expect(infoPlist.UIBackgroundModes.toSorted()).toEqual(['audio', 'location']);
    });

    it('does not expose Documents in the Files app', () => {
      expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
    });

    it('declares no tracking and no collected data', () => {
      const manifest = readPlist(getOutputPath(buildName, 'ios/Daystride/PrivacyInfo.xcprivacy'));

      expect(manifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
    });

    it('bundles the privacy manifest', () => {
      const project = readText(getOutputPath(buildName, 'ios/Daystride.xcodeproj/project.pbxproj'));

      expect(project).toContain('PrivacyInfo.xcprivacy in Resources');
    });
  });
});

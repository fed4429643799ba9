import { getOutputPath, readPlist, readXml } from './prebuildOutput';

it.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])(
  'accepts a ZIP file with %s on Android',
  async (name) => {
    const { manifest } = await readXml(
      getOutputPath('default', 'android/app/src/main/AndroidManifest.xml'),
    );
    const mimeTypes = manifest.application[0].activity[0]['intent-filter']
      .filter(({ action }) => action[0].$['android:name'] === `android.intent.action.${name}`)
      .flatMap(({ data }) => data.map(({ $ }) => $['android:mimeType']));

    expect(mimeTypes).toContain('application/zip');
  },
);

it('opens copies of activity files on iOS', () => {
  expect(readPlist(getOutputPath('default', 'ios/Daystride/Info.plist'))).toMatchObject({
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [{ LSItemContentTypes: expect.arrayContaining(['com.garmin.fit']) }],
  });
});

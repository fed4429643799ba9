import { getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { copyToCache } from '../cachedFiles';
import { createDeviceIncomingFiles } from '../deviceIncomingFiles';

jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));
// expo-file-system's mock has no content URIs. deviceFilePicker.test.ts covers the copy.
jest.mock('../cachedFiles', () => ({
  copyToCache: jest.fn(async (uri) => ({ uri, deleteCopy: jest.fn() })),
}));

const FILE_URL =
  Platform.OS === 'ios'
    ? 'file:///private/var/mobile/Containers/Data/Application/1/Documents/Inbox/run.fit'
    : 'content://com.android.providers.downloads.documents/document/12';

function waitForCopies() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function launchApp(initialUrl = null) {
  let emitEvent;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(initialUrl);
  jest
    .spyOn(Linking, 'addEventListener')
    .mockImplementation((_, listener) => (emitEvent = listener));
  const files = [];
  createDeviceIncomingFiles().subscribe((newFiles) => files.push(...newFiles));
  await waitForCopies();
  async function openUrl(url) {
    emitEvent({ url });
    await waitForCopies();
  }
  return { files, openUrl };
}

it('receives the file that launched the app, and removes it from the inbox on iOS', async () => {
  const { files } = await launchApp(FILE_URL);

  expect(files).toMatchObject([{ uri: FILE_URL }]);
  expect(copyToCache).toHaveBeenCalledWith(FILE_URL, { isSystemCopy: Platform.OS === 'ios' });
});

it('ignores an event that repeats the initial URL', async () => {
  const { files, openUrl } = await launchApp(FILE_URL);

  await openUrl(FILE_URL);

  expect(files).toHaveLength(1);
});

it('receives a file again after its import', async () => {
  const { files, openUrl } = await launchApp(FILE_URL);
  files[0].deleteCopy();

  await openUrl(FILE_URL);

  expect(files).toHaveLength(2);
});

it.each(['https://example.com/run.fit', 'file:///data/Documents/SQLite/daystride.db'])(
  'ignores %s',
  async (url) => {
    expect((await launchApp(url)).files).toEqual([]);
  },
);

it('receives the files of a SEND intent on Android', async () => {
  getSharedPayloads.mockReturnValue([{ value: 'content://a/1' }, { value: 'https://example.com' }]);

  const { files } = await launchApp('app.daystride://expo-sharing');

  expect(files.map(({ uri }) => uri)).toEqual(Platform.OS === 'android' ? ['content://a/1'] : []);
});

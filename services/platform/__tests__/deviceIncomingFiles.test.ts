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

const SHARE_URL = 'app.daystride://expo-sharing';

function waitForCopies() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function launchApp(initialUrl = null) {
  let emitEvent;
  jest.spyOn(Linking, 'getInitialURL');
  jest
    .spyOn(Linking, 'addEventListener')
    .mockImplementation((_, listener) => (emitEvent = listener));
  const files = [];
  const incomingFiles = createDeviceIncomingFiles();
  async function createActivity(url) {
    Linking.getInitialURL.mockResolvedValue(url);
    incomingFiles.subscribe((newFiles) => files.push(...newFiles));
    await waitForCopies();
  }
  await createActivity(initialUrl);
  async function openUrl(url) {
    emitEvent({ url });
    await waitForCopies();
  }
  return { files, openUrl, createActivity };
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

it('receives the file that opens a new activity in a running process', async () => {
  const { files, createActivity } = await launchApp();

  await createActivity(FILE_URL);

  expect(files).toMatchObject([{ uri: FILE_URL }]);
});

it('ignores the initial URL of a recreated activity', async () => {
  const { files, createActivity } = await launchApp(FILE_URL);
  files[0].deleteCopy();

  await createActivity(FILE_URL);

  expect(files).toHaveLength(1);
});

it('receives a second SEND intent that opens a new activity on Android', async () => {
  getSharedPayloads.mockReturnValue([{ value: 'content://a/1' }]);
  const { files, createActivity } = await launchApp(SHARE_URL);
  getSharedPayloads.mockReturnValue([{ value: 'content://a/2' }]);

  await createActivity(SHARE_URL);

  expect(files).toHaveLength(Platform.OS === 'android' ? 2 : 0);
});

it.each(['https://example.com/run.fit', 'file:///data/Documents/SQLite/daystride.db'])(
  'ignores %s',
  async (url) => {
    expect((await launchApp(url)).files).toEqual([]);
  },
);

it('receives the files of a SEND intent on Android', async () => {
  getSharedPayloads.mockReturnValue([{ value: 'content://a/1' }, { value: 'https://example.com' }]);

  const { files } = await launchApp(SHARE_URL);

  expect(files.map(({ uri }) => uri)).toEqual(Platform.OS === 'android' ? ['content://a/1'] : []);
});

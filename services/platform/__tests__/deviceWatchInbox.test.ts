import { Directory, File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';

import { addFileReceivedListener } from '@/modules/watch-inbox';

import { deviceWatchInbox } from '../deviceWatchInbox';

jest.mock('@/modules/watch-inbox', () => ({ addFileReceivedListener: jest.fn() }));

const getFile = (path) => new File(Paths.document, 'watch-inbox', path);

async function writeFile(path, text = '{}') {
  const file = getFile(path);
  file.create({ intermediates: true });
  await file.write(text);
}

async function listFileNames() {
  return (await deviceWatchInbox.listFiles()).map(({ name }) => name);
}

beforeEach(() => {
  new Directory(Paths.document).list().forEach((entry) => entry.delete());
});

it('lists nothing before the directory exists', async () => {
  expect(await listFileNames()).toEqual([]);
});

it('lists only complete files', async () => {
  await writeFile('run.json');
  await writeFile('incoming.partial');

  expect(await listFileNames()).toEqual(['run.json']);
});

it('reads the text of a file', async () => {
  await writeFile('run.json', '{"version":1}');

  const [file] = await deviceWatchInbox.listFiles();

  expect(await file.readText()).toBe('{"version":1}');
});

it('deletes a file', async () => {
  await writeFile('run.json');
  const [file] = await deviceWatchInbox.listFiles();

  await file.delete();

  expect(getFile('run.json').exists).toBe(false);
});

it('keeps a file that is moved to the invalid directory, without listing it', async () => {
  await writeFile('run.json');
  const [file] = await deviceWatchInbox.listFiles();

  await file.moveFileToInvalidDirectory();

  expect(await listFileNames()).toEqual([]);
  expect(getFile('invalid/run.json').exists).toBe(true);
});

it('deletes all files, including those that were moved to the invalid directory', async () => {
  await writeFile('run.json');
  await writeFile('invalid/other.json');

  await deviceWatchInbox.deleteAllFiles();

  expect(new Directory(Paths.document, 'watch-inbox').list()).toEqual([]);
});

it('reports a change when the native module receives a file', () => {
  const listener = jest.fn();
  deviceWatchInbox.onChange(listener);

  jest.mocked(addFileReceivedListener).mock.lastCall[0]();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a change only for a return to the foreground', () => {
  const listener = jest.fn();
  deviceWatchInbox.onChange(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  emitState('background');
  emitState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

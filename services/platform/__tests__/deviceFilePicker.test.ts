import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { deviceFilePicker } from '../deviceFilePicker';
import { createDeviceFileSharing } from '../deviceFileSharing';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({}));

async function createDocument(path, text) {
  const file = new File(Paths.document, path);
  file.create({ intermediates: true, overwrite: true });
  await file.write(text);
  return file;
}

function pickFiles(result) {
  const assets = result && [result].flat().map(({ uri, name }) => ({ uri, name }));
  getDocumentAsync.mockResolvedValue({ assets, canceled: result === null });
  return deviceFilePicker.pickFiles({ isMultiple: Array.isArray(result) });
}

async function readText(file, offset, byteCount) {
  return new TextDecoder().decode(await file.readBytes(offset, byteCount));
}

it('returns no file when the user cancels', async () => {
  expect(await pickFiles(null)).toEqual([]);
});

it('reports the size of the picked file', async () => {
  const files = await pickFiles(await createDocument('backup.json', '0123456789'));

  expect(files).toMatchObject([{ sizeBytes: 10 }]);
});

it('reads the name of the picked file', async () => {
  const [file] = await pickFiles(await createDocument('backup.json', '{}'));

  expect(await file.readName()).toBe('backup.json');
});

it('has the display name when the URI ends in a document id', async () => {
  const { uri } = await createDocument('1234', 'content');

  const [file] = await pickFiles({ uri, name: 'run.fit' });

  expect(await file.readName()).toBe('run.fit');
});

it('reads the content that the file had when it was picked', async () => {
  const [file] = await pickFiles(await createDocument('run.gpx', 'first'));
  await createDocument('run.gpx', 'later');

  expect(await readText(file, 0, 9)).toBe('first');
});

it('fails only the file that cannot be copied', async () => {
  const [missingFile, file] = await pickFiles([
    new File(Paths.document, 'missing.gpx'),
    await createDocument('run.gpx', 'first'),
  ]);

  await expect(missingFile.readBytes(0, 9)).rejects.toThrow('Cannot copy');
  expect(await readText(file, 0, 9)).toBe('first');
});

it('cannot be read after deleteCopy', async () => {
  const [file] = await pickFiles(await createDocument('run.gpx', 'first'));

  file.deleteCopy();

  await expect(file.readBytes(0, 9)).rejects.toThrow();
});

it('reads from an offset up to the end of the file', async () => {
  const [file] = await pickFiles(await createDocument('backup.json', '0123456789'));

  expect(await readText(file, 7, 100)).toBe('789');
});

it('keeps two files of one name apart', async () => {
  const files = await pickFiles([
    await createDocument('a/run.gpx', 'first'),
    await createDocument('b/run.gpx', 'second'),
  ]);

  expect(await Promise.all(files.map((file) => readText(file, 0, 9)))).toEqual(['first', 'second']);
});

it('lets deleteCachedFiles delete the copy on iOS, but not the original on Android', async () => {
  const file = await createDocument('backup.json', '{}');
  await pickFiles(file);

  await createDeviceFileSharing().deleteCachedFiles();

  expect(file.exists).toBe(Platform.OS === 'android');
});

import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { deviceFilePicker } from '../deviceFilePicker';
import { createDeviceFileSharing } from '../deviceFileSharing';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({}));

async function createDocument(path, text) {
  const file = new File(Paths.document, path);
  file.create({ intermediates: true, overwrite: true });
  await file.write(text);
  return file;
}

function pickFiles(result) {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result, canceled: result === null });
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

describe('a file whose URI ends in a document id', () => {
  async function pickDocument(copy) {
    const document = await createDocument('1234', 'content');
    const [file] = await pickFiles(document);
    jest.spyOn(document, 'copy').mockImplementation(copy);
    return file;
  }

  it('has the name that the system gives to its copy', async () => {
    const file = await pickDocument(async (directory) => new File(directory, 'run.fit').create());

    expect(await file.readName()).toBe('run.fit');
  });

  it('leaves no copy behind', async () => {
    let copy;
    const file = await pickDocument(async (directory) => {
      copy = new File(directory, 'run.fit');
      copy.create();
    });

    await file.readName();

    expect(copy.exists).toBe(false);
  });

  it('has the id as its name if the copy fails', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    const file = await pickDocument(() => Promise.reject(new Error('ENOSPC')));

    expect(await file.readName()).toBe('1234');
  });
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

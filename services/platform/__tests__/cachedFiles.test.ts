import { deviceTemporaryFiles } from '../cachedFiles';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

async function createFile() {
  const file = deviceTemporaryFiles.createFile();
  await file.append(Uint8Array.of(1, 2));
  await file.append(Uint8Array.of(3));
  return file;
}

it('reads across the chunks of a temporary file', async () => {
  const file = await createFile();

  expect([...(await file.readBytes(1, 9))]).toEqual([2, 3]);
});

it('reports the size that a temporary file has grown to', async () => {
  expect((await createFile()).sizeBytes).toBe(3);
});

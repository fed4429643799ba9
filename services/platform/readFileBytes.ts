import { FileMode, type File } from 'expo-file-system';

/** Implements `InputFile.readBytes` for a file in the app's own storage. */
export async function readFileBytes(
  file: File,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

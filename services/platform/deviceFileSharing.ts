import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileSharing, OutputFile } from '@/shared/types/files';
import { createSerialQueue } from '@/shared/utils/serialQueue';

import { deleteCacheDirectories, getCacheDirectory } from './cacheDirectories';

/** Android passes a message through a 1 MB buffer, as UTF-16 and more than once. */
const MAX_MESSAGE_LENGTH = 50_000;

async function writeContent(file: File, output: OutputFile): Promise<void> {
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();
  try {
    await output.writeContent((chunk) =>
      handle.writeBytes(typeof chunk === 'string' ? encoder.encode(chunk) : chunk),
    );
  } finally {
    handle.close();
  }
}

async function writeAndShareFile(output: OutputFile): Promise<void> {
  const file = new File(getCacheDirectory('sharedFiles'), output.name);
  file.create({ intermediates: true, overwrite: true });
  try {
    await writeContent(file, output);
    await shareAsync(file.uri, { mimeType: output.mimeType });
  } catch (error) {
    file.delete();
    throw error;
  }
}

async function shareText(text: string): Promise<void> {
  if (text.length <= MAX_MESSAGE_LENGTH) {
    await Share.share({ message: text });
  } else {
    await writeAndShareFile({
      name: 'Daystride.txt',
      mimeType: 'text/plain',
      writeContent: (append) => append(text),
    });
  }
}

export function createDeviceFileSharing(): FileSharing {
  // Android rejects a share request while another one is open.
  const enqueue = createSerialQueue();
  return {
    shareFile: (output) => enqueue(() => writeAndShareFile(output)),
    shareText: (text) => enqueue(() => shareText(text)),
    deleteCachedFiles: () => enqueue(() => Promise.resolve().then(deleteCacheDirectories)),
  };
}

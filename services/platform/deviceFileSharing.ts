import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createSerialQueue } from '@/shared/domain/serialQueue';
import type { FileSharing, OutputFile } from '@/shared/types/files';

function getOutputDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

async function writeFile(output: OutputFile): Promise<File> {
  const file = new File(getOutputDirectory(), output.name);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();
  try {
    await output.writeContent((chunk) =>
      handle.writeBytes(typeof chunk === 'string' ? encoder.encode(chunk) : chunk),
    );
  } finally {
    handle.close();
  }
  return file;
}

export function createDeviceFileSharing(): FileSharing {
  // Android rejects a share request while another one is open.
  const enqueue = createSerialQueue();
  return {
    shareFile: (output) =>
      enqueue(async () => {
        const file = await writeFile(output);
        await shareAsync(file.uri, { mimeType: output.mimeType });
      }),
    deleteCachedFiles: () =>
      enqueue(() => {
        const directory = getOutputDirectory();
        if (directory.exists) {
          directory.delete();
        }
        return Promise.resolve();
      }),
  };
}

import { File, FileMode } from 'expo-file-system';

import type { FilePicker, InputFile } from '@/shared/types/files';

function toInputFile(file: File): InputFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    async readBytes(offset, byteCount) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
  };
}

export const deviceFilePicker: FilePicker = {
  async pickFiles({ isMultiple }) {
    const { result } = isMultiple
      ? await File.pickFileAsync({ multipleFiles: true })
      : await File.pickFileAsync({ multipleFiles: false });
    return [result ?? []].flat().map(toInputFile);
  },
};

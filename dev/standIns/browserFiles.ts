import type { FilePicker } from '@/shared/types/files';

import { createInputFile, type SharedFile } from './memoryFiles';

/** Stands in for the share sheet with a browser download. */
export function downloadFile(file: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file.blob);
  link.download = file.name;
  link.click();
}

export function openFileChooser(options: { multiple: boolean; accept?: string }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  async pickFiles({ isMultiple }) {
    const files = await openFileChooser({ multiple: isMultiple });
    return files.map((file) => createInputFile(file.name, file));
  },
};

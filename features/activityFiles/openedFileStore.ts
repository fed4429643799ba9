import { create } from 'zustand';

import type { CachedFile } from '@/shared/types/files';

/** Files from other apps that the user has agreed to import. They cannot be route params. */
export const useOpenedFileStore = create<{ files: CachedFile[] }>(() => ({ files: [] }));

export function addOpenedFiles(files: readonly CachedFile[]): void {
  useOpenedFileStore.setState((state) => ({ files: [...state.files, ...files] }));
}

export function takeOpenedFiles(): CachedFile[] {
  const { files } = useOpenedFileStore.getState();
  useOpenedFileStore.setState({ files: [] });
  return files;
}

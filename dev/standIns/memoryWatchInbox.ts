import type { InboxFile, WatchInbox } from '@/shared/types/watch';

export interface MemoryWatchInbox extends WatchInbox {
  /** The text of each file, by name. Setting one directly adds a file without an event. */
  files: Map<string, string>;
  invalidFiles: Map<string, string>;
  /** Delivers a file as the native module does. */
  addFile(name: string, text: string): void;
  emitChange(): void;
}

export function createMemoryWatchInbox(): MemoryWatchInbox {
  const files = new Map<string, string>();
  const invalidFiles = new Map<string, string>();
  // A relaunch replaces the listener, as the end of the earlier process would.
  let changeListener: (() => void) | undefined;

  function toInboxFile([name, text]: [string, string]): InboxFile {
    const deleteFile = () => {
      files.delete(name);
      return Promise.resolve();
    };
    return {
      name,
      sizeBytes: text.length,
      readText: () => Promise.resolve(text),
      delete: deleteFile,
      moveFileToInvalidDirectory() {
        invalidFiles.set(name, text);
        return deleteFile();
      },
    };
  }

  return {
    files,
    invalidFiles,
    addFile(name, text) {
      files.set(name, text);
      changeListener?.();
    },
    emitChange: () => changeListener?.(),
    listFiles: () => Promise.resolve([...files].map(toInboxFile)),
    onChange(listener) {
      changeListener = listener;
    },
    deleteAllFiles() {
      files.clear();
      invalidFiles.clear();
      return Promise.resolve();
    },
  };
}

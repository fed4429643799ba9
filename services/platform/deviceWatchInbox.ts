import { Directory, File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';

import { addFileReceivedListener } from '@/modules/watch-inbox';
import type { InboxFile, WatchInbox } from '@/shared/types/watch';

function getInboxDirectory(): Directory {
  return new Directory(Paths.document, 'watch-inbox');
}

function listEntries(): (Directory | File)[] {
  const directory = getInboxDirectory();
  return directory.exists ? directory.list() : [];
}

/** Turns the exception of a synchronous file operation into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

function toInboxFile(file: File): InboxFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readText: () => file.text(),
    delete: () => runAsync(() => file.delete()),
    async moveFileToInvalidDirectory() {
      const directory = new Directory(getInboxDirectory(), 'invalid');
      directory.create({ idempotent: true });
      await file.move(directory, { overwrite: true });
    },
  };
}

export const deviceWatchInbox: WatchInbox = {
  listFiles: () =>
    runAsync(() =>
      listEntries()
        .filter((entry) => entry instanceof File)
        .filter((file) => file.name.endsWith('.json'))
        .map(toInboxFile),
    ),
  onChange(listener) {
    addFileReceivedListener(listener);
    AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        listener();
      }
    });
  },
  deleteAllFiles: () => runAsync(() => listEntries().forEach((entry) => entry.delete())),
};

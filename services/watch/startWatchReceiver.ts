import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RepositoryContext } from '@/repositories/database';
import type { WatchInbox } from '@/shared/types/watch';
import { logError } from '@/shared/utils/errors';
import { createSerialQueue } from '@/shared/utils/serialQueue';

import { drainInbox, type InboxErrorCode } from './drainInbox';
import { createWatchTransfer, type ReceivedRun } from './watchTransfer';

/** What the user has not been told yet. */
interface WatchAnnouncements {
  receivedRuns: ReceivedRun[];
  errorCodes: InboxErrorCode[];
}

export interface WatchReceiver {
  announcements: StoreApi<WatchAnnouncements>;
  /** Returns the pending announcements and clears them. */
  takeAnnouncements(): WatchAnnouncements;
  /** Resolves when every drain that has been requested so far has finished. */
  waitUntilIdle(): Promise<void>;
}

/** Drains `inbox` now and after each of its changes, one drain at a time. */
export function startWatchReceiver(context: RepositoryContext, inbox: WatchInbox): WatchReceiver {
  const enqueue = createSerialQueue();
  const announcements = createStore<WatchAnnouncements>(() => ({
    receivedRuns: [],
    errorCodes: [],
  }));
  // A file that stays in the inbox is reported once per launch, not on each return to the app.
  const reportedErrorKeys = new Set<string>();

  async function receiveFiles() {
    const { receivedRuns, errorCodes }: WatchAnnouncements = { receivedRuns: [], errorCodes: [] };
    const transfer = createWatchTransfer(context, (receivedRun) => receivedRuns.push(receivedRun));
    await drainInbox(inbox, transfer, (fileName, errorCode) => {
      const key = `${errorCode}:${fileName}`;
      if (!reportedErrorKeys.has(key)) {
        reportedErrorKeys.add(key);
        errorCodes.push(errorCode);
      }
    });
    if (receivedRuns.length + errorCodes.length > 0) {
      announcements.setState((pending) => ({
        receivedRuns: [...pending.receivedRuns, ...receivedRuns],
        errorCodes: [...pending.errorCodes, ...errorCodes],
      }));
    }
  }

  function requestDrain() {
    enqueue(receiveFiles).catch(logError);
  }

  inbox.onChange(requestDrain);
  requestDrain();

  return {
    announcements,
    takeAnnouncements() {
      const pending = announcements.getState();
      announcements.setState(announcements.getInitialState());
      return pending;
    },
    waitUntilIdle: () => enqueue(() => Promise.resolve()),
  };
}

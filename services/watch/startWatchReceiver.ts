import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RepositoryContext } from '@/repositories/database';
import type { WatchInbox } from '@/shared/types/watch';
import { logError } from '@/shared/utils/errors';
import { createSerialQueue } from '@/shared/utils/serialQueue';

import { drainInbox, type InboxProblem } from './drainInbox';
import { createWatchTransfer, type ReceivedRun } from './watchTransfer';

/** What the user has not been told yet. */
interface WatchNotices {
  receivedRuns: ReceivedRun[];
  problems: InboxProblem[];
}

export interface WatchReceiver {
  notices: StoreApi<WatchNotices>;
  /** Returns the pending notices and clears them. */
  takeNotices(): WatchNotices;
  /** Resolves when every drain that has been requested so far has finished. */
  waitUntilIdle(): Promise<void>;
}

/** Drains `inbox` now and after each of its changes, one drain at a time. */
export function startWatchReceiver(context: RepositoryContext, inbox: WatchInbox): WatchReceiver {
  const enqueue = createSerialQueue();
  const notices = createStore<WatchNotices>(() => ({ receivedRuns: [], problems: [] }));
  // A file that stays in the inbox is reported once per launch, not on each return to the app.
  const reportedProblemKeys = new Set<string>();

  async function receiveFiles() {
    const { receivedRuns, problems }: WatchNotices = { receivedRuns: [], problems: [] };
    const transfer = createWatchTransfer(context, (receivedRun) => receivedRuns.push(receivedRun));
    await drainInbox(inbox, transfer, (fileName, problem) => {
      const key = `${problem}:${fileName}`;
      if (!reportedProblemKeys.has(key)) {
        reportedProblemKeys.add(key);
        problems.push(problem);
      }
    });
    if (receivedRuns.length + problems.length > 0) {
      notices.setState((pending) => ({
        receivedRuns: [...pending.receivedRuns, ...receivedRuns],
        problems: [...pending.problems, ...problems],
      }));
    }
  }

  function requestDrain() {
    enqueue(receiveFiles).catch(logError);
  }

  inbox.onChange(requestDrain);
  requestDrain();

  return {
    notices,
    takeNotices() {
      const pending = notices.getState();
      notices.setState(notices.getInitialState());
      return pending;
    },
    waitUntilIdle: () => enqueue(() => Promise.resolve()),
  };
}

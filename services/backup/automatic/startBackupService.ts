import { createStore, type StoreApi } from 'zustand/vanilla';

import { loadHasActiveRun } from '@/repositories/backup/activeRun';
import { loadHasRecords } from '@/repositories/backup/recordCounts';
import type { RepositoryContext } from '@/repositories/database';
import { getToday, toLocalDateTime } from '@/shared/domain/timeZone';
import { createSerialQueue, type SerialQueue } from '@/shared/utils/serialQueue';

import type { SnapshotAdapters } from '../snapshots/temporaryFiles';
import { INITIAL_BACKUP_STATE, openBackupStateStore, type BackupState } from './backupState';
import { getFailureCode } from './getFailureCode';
import { writeBackupSnapshot } from './writeBackupSnapshot';

export interface BackupService {
  state: StoreApi<BackupState>;
  activity: StoreApi<{ isBackingUp: boolean }>;
  /** Opens the picker. Unless the user cancels, turns automatic backups on and starts one. */
  chooseDirectory(): Promise<void>;
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Never rejects: a failure becomes `failureCode`. */
  backUpNow(): Promise<void>;
  answerReminder(): Promise<void>;
  /** Stops automatic backups, and forgets the directory and its files. */
  resetState(): Promise<void>;
  /** Runs a job while no backup is being written. */
  runExclusively: SerialQueue;
  waitUntilIdle(): Promise<void>;
}

/** Writes a backup when one is due: now, and each time the app returns to the foreground. */
export async function startBackupService(
  context: RepositoryContext,
  adapters: SnapshotAdapters,
): Promise<BackupService> {
  const { database, clock } = context;
  const store = await openBackupStateStore(adapters.backupStateStorage);
  const activity = createStore(() => ({ isBackingUp: false }));
  const enqueue = createSerialQueue();

  function recordDataChange() {
    if (!store.state.getState().hasChanges) {
      void store.applyChanges({ hasChanges: true });
    }
  }

  async function isBackupDue(): Promise<boolean> {
    const { lastBackup, pendingName, failureCode, hasChanges } = store.state.getState();
    if (await loadHasActiveRun(context)) {
      return false;
    }
    if (lastBackup === null || pendingName !== null || failureCode !== null) {
      return true;
    }
    if (toLocalDateTime(lastBackup.createdAt, clock.getTimeZone()).date === getToday(clock)) {
      return false;
    }
    const isLastBackup = ({ name }: { name: string }) => name === lastBackup.name;
    return hasChanges || !(await adapters.backupDirectory.listFiles()).some(isLastBackup);
  }

  async function backUp(shouldBackUp: () => Promise<boolean>) {
    if (!(await loadHasRecords(context))) {
      // The backups so far may be all that is left of the data, so no later one may prune them.
      await store.commitChanges({ verifiedNames: [], lastBackup: null, failureCode: null });
    } else if (await shouldBackUp()) {
      activity.setState({ isBackingUp: true });
      await writeBackupSnapshot(adapters, store);
    }
  }

  function requestBackup(shouldBackUp: () => Promise<boolean>): Promise<void> {
    return enqueue(async () => {
      if (store.state.getState().directoryName !== null) {
        await backUp(shouldBackUp).catch((error: unknown) =>
          store.applyChanges({ failureCode: getFailureCode(error) }),
        );
        activity.setState({ isBackingUp: false });
      }
    });
  }

  const backUpNow = () => requestBackup(() => Promise.resolve(true));
  const backUpIfDue = () =>
    void requestBackup(async () => store.state.getState().isEnabled && (await isBackupDue()));

  database.revisions.subscribe(recordDataChange);
  if (Object.keys(database.revisions.getState()).length > 0) {
    recordDataChange();
  }
  clock.onChange(backUpIfDue);
  backUpIfDue();

  return {
    state: store.state,
    activity,
    backUpNow,
    runExclusively: enqueue,
    waitUntilIdle: () => enqueue(() => Promise.resolve()),
    // In the queue, because the picker's closing is a return to the foreground.
    chooseDirectory: () =>
      enqueue(async () => {
        const directoryName = await adapters.backupDirectory.pickDirectory();
        if (directoryName !== null) {
          const changes = { directoryName, isEnabled: true, lastBackup: null, failureCode: null };
          await store.commitChanges(changes);
          backUpIfDue();
        }
      }),
    async setEnabled(isEnabled) {
      await store.commitChanges({ isEnabled });
      backUpIfDue();
    },
    answerReminder: () => store.applyChanges({ reminderAnsweredAt: clock.getTime() }),
    async resetState() {
      await store.commitChanges(INITIAL_BACKUP_STATE);
      await adapters.backupDirectory.releaseDirectory();
    },
  };
}

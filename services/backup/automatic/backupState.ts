import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DIRECTORY_ERROR_CODES } from '@/shared/domain/backup/backupDirectoryError';
import type { BackupStateStorage } from '@/shared/types/backupStorage';
import { logError } from '@/shared/utils/errors';
import { createSerialQueue } from '@/shared/utils/serialQueue';

const backupStateSchema = v.object({
  directoryName: v.nullable(v.string()),
  isEnabled: v.boolean(),
  /** Whether the data has changed since the last backup began. */
  hasChanges: v.boolean(),
  lastBackup: v.nullable(
    v.object({ name: v.string(), createdAt: v.number(), recordCount: v.number() }),
  ),
  /** The backups of the current data that this install wrote. No other file is ever pruned. */
  verifiedNames: v.array(v.string()),
  /** The backup that is being written, or that a failure or a kill left unverified. */
  pendingName: v.nullable(v.string()),
  failureCode: v.nullable(v.picklist([...DIRECTORY_ERROR_CODES, 'unknown'])),
  reminderAnsweredAt: v.nullable(v.number()),
});

export type BackupState = v.InferOutput<typeof backupStateSchema>;

export type BackupFailureCode = NonNullable<BackupState['failureCode']>;

export const INITIAL_BACKUP_STATE: BackupState = {
  directoryName: null,
  isEnabled: false,
  hasChanges: true,
  lastBackup: null,
  verifiedNames: [],
  pendingName: null,
  failureCode: null,
  reminderAnsweredAt: null,
};

export interface BackupStateStore {
  state: StoreApi<BackupState>;
  /** Stores `changes`, and applies them only if that succeeds. */
  commitChanges(changes: Partial<BackupState>): Promise<void>;
  /** Applies `changes` at once, because they are true even if a full disk cannot store them. */
  applyChanges(changes: Partial<BackupState>): Promise<void>;
}

/** An unreadable state acts as that of a new install, which prunes nothing. */
export async function loadBackupState(storage: BackupStateStorage): Promise<BackupState> {
  try {
    const text = await storage.readText();
    return text === null ? INITIAL_BACKUP_STATE : v.parse(backupStateSchema, JSON.parse(text));
  } catch (error) {
    logError(error);
    return INITIAL_BACKUP_STATE;
  }
}

export async function openBackupStateStore(storage: BackupStateStorage): Promise<BackupStateStore> {
  const initialState = await loadBackupState(storage);
  const state = createStore(() => initialState);
  const enqueue = createSerialQueue();
  const commitChanges = (changes: Partial<BackupState>) =>
    enqueue(async () => {
      await storage.writeText(JSON.stringify({ ...state.getState(), ...changes }));
      state.setState(changes);
    });
  return {
    state,
    commitChanges,
    applyChanges(changes) {
      state.setState(changes);
      return commitChanges(changes).catch(logError);
    },
  };
}

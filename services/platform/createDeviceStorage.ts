import { Storage } from 'expo-sqlite/kv-store';

import type { StorageAdapters } from '@/shared/types/backupStorage';

import { createDeviceBackupDirectory } from './deviceBackupDirectory';
import { createLiveDatabase, openDeviceConnection } from './deviceDatabase';
import { createDeviceSnapshotStore, getSnapshotDirectory } from './deviceSnapshotStore';

export function createDeviceStorage(databaseName: string): StorageAdapters {
  const liveDatabase = createLiveDatabase(databaseName);
  const stateKey = `${databaseName}/backupState`;
  return {
    openConnection: () => openDeviceConnection(liveDatabase),
    snapshots: createDeviceSnapshotStore(liveDatabase),
    backupDirectory: createDeviceBackupDirectory(getSnapshotDirectory(liveDatabase)),
    backupStateStorage: {
      readText: () => Storage.getItemAsync(stateKey),
      writeText: (text) => Storage.setItemAsync(stateKey, text),
    },
  };
}

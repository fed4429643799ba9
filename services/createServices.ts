import { createDatabase, type RepositoryContext } from '@/repositories/database';
import { generateMissingOccurrences } from '@/repositories/planner/occurrences';
import { createRecorder, type Recorder } from '@/services/recording/createRecorder';
import type { LocationFix } from '@/shared/domain/runs/run';
import type { Adapters } from '@/shared/types/adapters';
import { logError } from '@/shared/utils/errors';

import { startBackupService, type BackupService } from './backup/automatic/startBackupService';
import { migrateWithRollbackSnapshot } from './backup/snapshots/rollbackSnapshots';
import { prepareSnapshotStore } from './backup/snapshots/temporaryFiles';
import { startMeditationPlayer, type MeditationPlayer } from './meditation/startMeditationPlayer';
import { startRecordExpiry } from './recentlyDeleted/startRecordExpiry';
import { startReminders, type Reminders } from './reminders/startReminders';
import { startWatchReceiver, type WatchReceiver } from './watch/startWatchReceiver';

export interface Services extends RepositoryContext {
  adapters: Adapters;
  backups: BackupService;
  meditationPlayer: MeditationPlayer;
  recorder: Recorder;
  reminders: Reminders;
  watchReceiver: WatchReceiver;
}

/** Opens and migrates the database, then starts the long-lived services. Needs no React tree. */
export async function createServices(
  adapters: Adapters,
  onMigrationProgress: (fraction: number) => void,
  takeLaunchFixes: () => LocationFix[],
): Promise<Services> {
  await prepareSnapshotStore(adapters.snapshots).catch(logError);
  const connection = await adapters.openConnection();
  await migrateWithRollbackSnapshot(connection, adapters, onMigrationProgress);
  const context: RepositoryContext = {
    database: createDatabase(connection),
    clock: adapters.clock,
    generateId: adapters.generateId,
  };
  const recorder = await createRecorder(context, adapters, takeLaunchFixes);

  // Neither failure blocks the launch: with a full disk the user must still read and export data.
  await generateMissingOccurrences(context).catch(logError);
  // The share sheet may read a file after `shareFile` resolves, so deletion waits for this launch.
  adapters.fileSharing.deleteCachedFiles().catch(logError);

  const meditationPlayer = startMeditationPlayer(context, adapters.meditationAudio);
  await meditationPlayer.synchronize().catch(logError);
  const reminders = startReminders(context, adapters);

  await startRecordExpiry(context);
  const backups = await startBackupService(context, adapters);
  const watchReceiver = startWatchReceiver(context, adapters.watchInbox);

  return { ...context, adapters, backups, meditationPlayer, recorder, reminders, watchReceiver };
}

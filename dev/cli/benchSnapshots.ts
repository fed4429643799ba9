import { measureMs } from '@/dev/bench/timing';
import { DAYS_IN_TEN_YEARS } from '@/dev/generator/generatorContext';
import { createBackupFile, exportBlob } from '@/dev/testing/backupFiles';
import { createGeneratedDatabase } from '@/dev/testing/createGeneratedDatabase';
import { createTestServices, type TestServices } from '@/dev/testing/createTestServices';
import { applyRestore } from '@/services/backup/applyRestore';
import { prepareRestore } from '@/services/backup/prepareRestore';

import { runCommand } from './runCommand';

const MIN_SPEEDUP = 3;

/** The check, the safety copy and the replacement, as the Restore screen runs them. */
async function restoreSource(services: TestServices, source: Parameters<typeof prepareRestore>[1]) {
  const restore = await prepareRestore(services, source);
  await applyRestore(services, restore);
  await restore.deleteCopies();
}

function compareTimes(operation: string, jsonMs: number, snapshotMs: number) {
  const speedup = Number((jsonMs / snapshotMs).toFixed(1));
  const verdict = speedup >= MIN_SPEEDUP ? 'ok' : `under ${MIN_SPEEDUP} times faster`;
  return {
    operation,
    jsonMs: Math.round(jsonMs),
    snapshotMs: Math.round(snapshotMs),
    speedup,
    verdict,
  };
}

/** Compares a snapshot's backup and restore with JSON's, on ten years of data. */
async function benchmarkSnapshots(): Promise<void> {
  const databaseBytes = await createGeneratedDatabase({ dayCount: DAYS_IN_TEN_YEARS, seed: 1 });
  const services = await createTestServices({ databaseBytes });

  let blob = new Blob();
  const exportMs = await measureMs(async () => (blob = await exportBlob(services)));
  const backupMs = await measureMs(async () => {
    await services.backups.chooseDirectory();
    await services.backups.waitUntilIdle();
  });
  const { lastBackup, failureCode } = services.backups.state.getState();
  if (!lastBackup) {
    throw new Error(`The backup failed with failureCode ${String(failureCode)}`);
  }
  const jsonRestoreMs = await measureMs(() => restoreSource(services, createBackupFile(blob)));
  const snapshotRestoreMs = await measureMs(() =>
    restoreSource(services, { name: lastBackup.name, location: 'directory' }),
  );

  console.table([
    compareTimes('backup', exportMs, backupMs),
    compareTimes('restore', jsonRestoreMs, snapshotRestoreMs),
  ]);
}

runCommand(benchmarkSnapshots);

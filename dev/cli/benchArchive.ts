import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { measureBlocking, type OffThreadRunner } from '@/dev/bench/timing';
import { createLargeStravaArchive } from '@/dev/samples/largeArchive';
import { createTestServices } from '@/dev/testing/createTestServices';
import { importFiles } from '@/services/activityFiles/importFiles';
import type { ImportResult } from '@/services/activityFiles/importResult';
import type { SqlExecutor } from '@/shared/types/sqlConnection';

import { openDiskFile } from './diskFiles';
import { runCommand } from './runCommand';

const DEFAULT_RUN_COUNTS = [300, 1500];
const BYTES_PER_MB = 1e6;

/** sql.js runs a statement on the calling thread, and expo-sqlite on its own. */
function moveStatementsOffThread(connection: SqlExecutor, runOffThread: OffThreadRunner) {
  const original = { ...connection };
  connection.execAsync = (sql) => runOffThread(() => original.execAsync(sql));
  connection.runAsync = (sql, params) => runOffThread(() => original.runAsync(sql, params));
  connection.getAllAsync = (sql, params) => runOffThread(() => original.getAllAsync(sql, params));
}

async function measureImport(path: string) {
  const services = await createTestServices();
  const file = openDiskFile(path);
  // The screen keeps every result, so they count towards the heap.
  const results: ImportResult[] = [];
  globalThis.gc?.();
  const initialBytes = process.memoryUsage().heapUsed;
  let peakBytes = initialBytes;
  const { totalMs, longestBlockMs } = await measureBlocking(async (runOffThread) => {
    moveStatementsOffThread(services.adapters.connection, runOffThread);
    for await (const step of importFiles(services, [file])) {
      results.push(...step.results);
      peakBytes = Math.max(peakBytes, process.memoryUsage().heapUsed);
    }
  });
  services.adapters.connection.close();
  return {
    runCount: results.filter(({ status }) => status === 'imported').length,
    fileMb: Math.round(file.sizeBytes / BYTES_PER_MB),
    seconds: Math.round(totalMs / 100) / 10,
    heapMb: Math.round((peakBytes - initialBytes) / BYTES_PER_MB),
    longestBlockMs: Math.round(longestBlockMs),
  };
}

/** Prints the time, heap growth and longest block of importing a Strava archive of each size. */
async function benchmarkArchive(runCounts: readonly number[]): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'daystride-'));
  const rows = [];
  try {
    for (const runCount of runCounts) {
      const path = join(directory, `${runCount}.zip`);
      await writeFile(path, createLargeStravaArchive(runCount));
      rows.push(await measureImport(path));
    }
  } finally {
    await rm(directory, { recursive: true });
  }
  console.table(rows);
}

const runCounts = process.argv.slice(2).map(Number);
runCommand(() => benchmarkArchive(runCounts.length > 0 ? runCounts : DEFAULT_RUN_COUNTS));

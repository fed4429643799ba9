import { appendFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { addSampleRun } from '@/dev/testing/addSampleRecords';
import { createTestServices, type TestServices } from '@/dev/testing/createTestServices';
import { exportBackup } from '@/services/backup/exportBackup';
import { SELECT_POINT_COUNT } from '@/repositories/runs/runPoints';
import { readBackup } from '@/services/backup/readBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { MS_PER_DAY } from '@/shared/domain/localDate';
import type { OutputFile } from '@/shared/types/files';
import type { ProgressOptions } from '@/shared/types/progress';

import { openDiskFile } from './diskFiles';
import { runCommand } from './runCommand';

const POINT_COUNTS = [200_000, 1_000_000, 2_000_000];
const POINTS_PER_RUN = 2000;
// At 5:00 per km with one point every 3 s, consecutive points are 10 m apart.
const RUN_OPTIONS = { distanceMeters: (POINTS_PER_RUN - 1) * 10, intervalSeconds: 3 };
const BYTES_PER_MB = 1e6;

/** Measures the time of `operation`, and the largest heap growth at any of its progress reports. */
async function measureTimeAndHeap(operation: (options: ProgressOptions) => Promise<unknown>) {
  globalThis.gc?.();
  const initialBytes = process.memoryUsage().heapUsed;
  let peakBytes = initialBytes;
  const startTime = performance.now();
  const initialCpuUsage = process.cpuUsage();
  await operation({
    onProgress: () => (peakBytes = Math.max(peakBytes, process.memoryUsage().heapUsed)),
  });
  const { user, system } = process.cpuUsage(initialCpuUsage);
  return {
    seconds: Number(((performance.now() - startTime) / 1000).toFixed(1)),
    cpuSeconds: Number(((user + system) / 1e6).toFixed(1)),
    heapMb: Math.round((peakBytes - initialBytes) / BYTES_PER_MB),
  };
}

function exportToDisk(services: TestServices, path: string, options: ProgressOptions) {
  const shareFile = (output: OutputFile) => output.writeContent((chunk) => appendFile(path, chunk));
  const fileSharing = { ...services.adapters.fileSharing, shareFile };
  return exportBackup({ ...services, adapters: { ...services.adapters, fileSharing } }, options);
}

async function measureRoundTrip(pointCount: number, path: string) {
  const services = await createTestServices();
  for (let runNumber = 1; runNumber <= pointCount / POINTS_PER_RUN; runNumber += 1) {
    const startedAt = services.clock.getTime() - runNumber * MS_PER_DAY;
    await addSampleRun(services, { ...RUN_OPTIONS, startedAt, seed: runNumber });
  }
  const exported = await measureTimeAndHeap((options) => exportToDisk(services, path, options));
  const file = openDiskFile(path);
  const restored = await measureTimeAndHeap(async (options) => {
    await readBackup(file, options);
    await restoreBackup(services, file, options);
  });
  const row = await services.database.read((reader) =>
    reader.getFirst<{ pointCount: number }>(SELECT_POINT_COUNT),
  );
  services.adapters.connection.close();
  return {
    pointCount: row?.pointCount,
    fileMb: Math.round(file.sizeBytes / BYTES_PER_MB),
    exportSeconds: exported.seconds,
    exportCpuSeconds: exported.cpuSeconds,
    exportHeapMb: exported.heapMb,
    restoreSeconds: restored.seconds,
    restoreCpuSeconds: restored.cpuSeconds,
    restoreHeapMb: restored.heapMb,
  };
}

/** Prints the time and memory of an export to disk, and of a restore over the same data. */
async function benchmarkBackup(): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'daystride-'));
  const results = [];
  try {
    for (const pointCount of POINT_COUNTS) {
      results.push(await measureRoundTrip(pointCount, join(directory, `${pointCount}.json`)));
    }
  } finally {
    await rm(directory, { recursive: true });
  }
  console.table(results);
}

runCommand(benchmarkBackup);

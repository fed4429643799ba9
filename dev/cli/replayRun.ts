import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';

import { parseRouteFile } from '@/dev/routes/parseRouteFile';
import { recordRoute } from '@/dev/routes/recordRoute';
import { createInputFile } from '@/dev/standIns/memoryFiles';
import { createTestServices, type TestServices } from '@/dev/testing/createTestServices';
import { loadRunTrack } from '@/repositories/runs/runRows';
import { importRunFile } from '@/services/activityFiles/importRunFile';
import { computeEfforts } from '@/shared/domain/runs/efforts';
import { computeSplits } from '@/shared/domain/runs/splits';
import { createTimeline } from '@/shared/domain/runs/timeline';

import { runCommand } from './runCommand';

/** Returns the figures of a run, computed from its stored segments and points. */
async function describeStoredRun(services: TestServices, runId: string) {
  const track = await loadRunTrack(services, runId);
  const timeline = createTimeline(track);
  const efforts = computeEfforts(timeline);
  const getFastestSeconds = (meters: number) =>
    efforts.find((effort) => effort.distanceMeters === meters)?.seconds ?? null;
  // A run that is too short to save stays paused, and has no stored totals.
  const { distanceMeters, movingSeconds } = track.run.endedAt === null ? timeline : track.run;
  return {
    distanceMeters,
    movingSeconds,
    segmentCount: track.segments.length,
    splitSeconds: computeSplits(timeline, 'km')
      .filter((split) => !split.isPartial)
      .map((split) => split.seconds),
    fastest1kSeconds: getFastestSeconds(1000),
    fastest5kSeconds: getFastestSeconds(5000),
  };
}

async function replayRouteFile(services: TestServices, path: string) {
  const run = await recordRoute(services, parseRouteFile(await readFile(path, 'utf8')));
  console.log(JSON.stringify(await describeStoredRun(services, run.id)));
}

/** Prints one line for each activity in the file, and fails if none was imported. */
async function replayActivityFile(services: TestServices, path: string) {
  const file = createInputFile(basename(path), await readFile(path));
  const results = await importRunFile(services, file);
  for (const result of results) {
    if (result.status === 'imported') {
      console.log(JSON.stringify(await describeStoredRun(services, result.run.id)));
    } else if (result.status === 'rejected') {
      console.error(result.reason);
    }
  }
  process.exitCode = results.some(({ status }) => status === 'imported') ? 0 : 1;
}

async function replayRun([inputPath, ...extraArguments]: string[]) {
  if (inputPath === undefined || extraArguments.length > 0) {
    throw new Error('Usage: npm run -s replay-run -- FILE (.route.json, GPX, TCX or FIT)');
  }
  // npm runs a script in the package root, and keeps the caller's directory in INIT_CWD.
  const path = resolve(String(process.env.INIT_CWD ?? '.'), inputPath);
  const services = await createTestServices({ time: Date.now() });
  const replayFile = /\.json$/i.test(path) ? replayRouteFile : replayActivityFile;
  await replayFile(services, path);
}

runCommand(() => replayRun(process.argv.slice(2)));

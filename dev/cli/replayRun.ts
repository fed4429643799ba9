import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { parseRouteFile } from '@/dev/routes/parseRouteFile';
import { recordRoute } from '@/dev/routes/recordRoute';
import { recordRouteAsPhone } from '@/dev/routes/recordRouteAsPhone';
import { splitAtStops } from '@/dev/routes/splitAtStops';
import { createTestServices, type TestServices } from '@/dev/testing/createTestServices';
import { importAllFiles } from '@/dev/testing/importContent';
import { selectRecording } from '@/repositories/runs/runRecording';
import { selectExistingRun } from '@/repositories/runs/runRows';
import { updateSettings } from '@/repositories/settings';
import { computeEfforts } from '@/shared/domain/runs/efforts';
import { createRunTimeline } from '@/shared/domain/runs/runTimeline';
import { computeSplits } from '@/shared/domain/runs/splits';

import { openDiskFile, withDiskTemporaryFiles } from './diskFiles';
import { runCommand } from './runCommand';

/** Returns the figures of a run, computed from its stored recording. */
async function describeStoredRun({ database }: TestServices, runId: string) {
  const run = await database.read((reader) => selectExistingRun(reader, runId));
  const recording = await database.read((reader) => selectRecording(reader, run));
  const timeline = createRunTimeline(recording);
  const efforts = computeEfforts(timeline);
  const getFastestSeconds = (meters: number) =>
    efforts.find((effort) => effort.distanceMeters === meters)?.seconds ?? null;
  // A run that is too short to save stays paused, and has no stored totals.
  const { distanceMeters, movingSeconds } = run.endedAt === null ? timeline : run;
  return {
    distanceMeters,
    movingSeconds,
    segmentCount: recording.segments.length,
    splitSeconds: computeSplits(timeline, 'km')
      .filter((split) => !split.isPartial)
      .map((split) => split.seconds),
    fastest1kSeconds: getFastestSeconds(1000),
    fastest5kSeconds: getFastestSeconds(5000),
    name: run.name,
    runType: run.runType,
    elevationGainMeters: run.elevationGainMeters,
    averageHeartRateBpm: run.averageHeartRateBpm,
  };
}

async function replayRouteFile(
  services: TestServices,
  path: string,
  options: Record<'phone' | 'pause-at-stops', boolean>,
) {
  const record = options.phone ? recordRouteAsPhone : recordRoute;
  const points = parseRouteFile(await readFile(path, 'utf8'));
  const run = await record(services, options['pause-at-stops'] ? splitAtStops(points) : points);
  console.log(JSON.stringify(await describeStoredRun(services, run.id)));
}

/** Prints one line for each imported run, and fails if there is none. */
async function replayActivityFile(services: TestServices, path: string) {
  const file = openDiskFile(path);
  const pickedName = await file.readName();
  const results = await importAllFiles(withDiskTemporaryFiles(services), [file]);
  for (const result of results) {
    if (result.status === 'imported') {
      console.log(JSON.stringify(await describeStoredRun(services, result.run.id)));
    } else if (result.status === 'rejected') {
      const { fileName, reason } = result;
      console.error(fileName === pickedName ? reason : `${fileName}: ${reason}`);
    }
  }
  process.exitCode = results.some(({ status }) => status === 'imported') ? 0 : 1;
}

async function replayRun(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      phone: { type: 'boolean', default: false },
      'auto-pause': { type: 'boolean', default: false },
      'pause-at-stops': { type: 'boolean', default: false },
    },
  });
  const [inputPath, ...extraArguments] = positionals;
  if (inputPath === undefined || extraArguments.length > 0) {
    throw new Error('Usage: npm run -s replay-run -- FILE (.route.json, GPX, TCX, FIT or ZIP)');
  }
  // npm runs a script in the package root, and keeps the caller's directory in INIT_CWD.
  const path = resolve(String(process.env.INIT_CWD ?? '.'), inputPath);
  const services = await createTestServices({ time: Date.now() });
  await updateSettings(services, { autoPause: values['auto-pause'] });
  await (/\.json$/i.test(path)
    ? replayRouteFile(services, path, values)
    : replayActivityFile(services, path));
}

runCommand(() => replayRun(process.argv.slice(2)));

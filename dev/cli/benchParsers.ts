import { gzipSync } from 'node:zlib';

import { createFit, createGpx, createTcx } from '@/dev/samples/activityFiles';
import { createSampleTrack } from '@/dev/samples/sampleTrack';
import { createWatchPayload } from '@/dev/samples/watchPayloads';
import { convertActivity } from '@/shared/domain/activityFiles/convertActivity';
import { readActivities } from '@/shared/domain/activityFiles/readActivities';
import { filterWatchPoints } from '@/shared/domain/watch/filterWatchPoints';
import { parseWatchPayload } from '@/shared/domain/watch/watchPayload';

import { runCommand } from './runCommand';

/** A marathon with a point each second: 12,660 points. */
const SAMPLE = { segmentMeters: [42_195], intervalSeconds: 1 };
const REPETITION_COUNT = 5;

async function readActivityFile(bytes: Uint8Array) {
  for (const activity of await readActivities(bytes)) {
    convertActivity(activity, Infinity);
  }
}

async function readWatchFile(bytes: Uint8Array) {
  const payload = await parseWatchPayload(new TextDecoder().decode(bytes));
  if (payload.status !== 'valid') {
    throw new Error(`Expected status valid, received ${payload.status}`);
  }
  return filterWatchPoints(payload.run);
}

/** Returns the duration of `read`, and the longest time for which it blocked the event loop. */
async function measureRead(read: () => unknown) {
  const startTime = performance.now();
  let tickTime = startTime;
  let longestBlockMs = 0;
  function recordTick() {
    longestBlockMs = Math.max(longestBlockMs, performance.now() - tickTime);
    tickTime = performance.now();
  }
  const intervalId = setInterval(recordTick);
  await read();
  clearInterval(intervalId);
  recordTick();
  return { totalMs: Math.round(tickTime - startTime), longestBlockMs: Math.round(longestBlockMs) };
}

async function benchParsers() {
  const tracks = [createSampleTrack(SAMPLE)];
  const cases = [
    ['GPX', Buffer.from(createGpx(tracks)), readActivityFile],
    ['TCX', Buffer.from(createTcx(tracks)), readActivityFile],
    ['TCX in gzip', gzipSync(createTcx(tracks)), readActivityFile],
    ['FIT', createFit(tracks), readActivityFile],
    ['Watch payload', Buffer.from(JSON.stringify(createWatchPayload(SAMPLE))), readWatchFile],
  ] as const;
  const rows = [];
  for (const [name, bytes, read] of cases) {
    const samples = [];
    while (samples.length < REPETITION_COUNT) {
      samples.push(await measureRead(() => read(bytes)));
    }
    const median = samples.sort((a, b) => a.totalMs - b.totalMs)[Math.floor(REPETITION_COUNT / 2)];
    rows.push({ name, kilobytes: Math.round(bytes.length / 1000), ...median });
  }
  console.table(rows);
}

runCommand(benchParsers);

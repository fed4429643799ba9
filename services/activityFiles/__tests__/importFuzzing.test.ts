import { gzipSync } from 'node:zlib';

import * as fc from 'fast-check';
import { FitEncoder } from 'fit-file-parser/encoder';

import { createFit, createGpx, createTcx } from '@/dev/samples/activityFiles';
import { createStravaRows, createZip, formatCsv } from '@/dev/samples/archives';
import { addSensorSamples, createSampleTrack } from '@/dev/samples/sampleTrack';
import { createTestServices } from '@/dev/testing/createTestServices';
import { importFileContent } from '@/dev/testing/importContent';
import {
  createByteMutations,
  createNumberMutations,
  FUZZ_OPTIONS,
} from '@/dev/testing/mutationArbitraries';
import { selectAllRows } from '@/dev/testing/selectAllRows';
import { deleteRun } from '@/repositories/runs/runWrites';

import { formatGpx } from '../formatGpx';
import { IMPORT_ERROR_MESSAGES } from '../importError';

const TRACK = addSensorSamples(
  createSampleTrack({ segmentMeters: [300, 300], intervalSeconds: 15 }),
);
const RUN = {
  name: 'Hills',
  note: null,
  runType: 'run',
  distanceMeters: 600,
  elevationGainMeters: 6,
  averageHeartRateBpm: 150,
  utcOffsetMinutes: 60,
};
const TCX = createTcx([TRACK], { timerSeconds: 170 });
const FIT = createFit([TRACK], { utcOffsetMinutes: 60 });
/** These two stand for an unexpected exception, which no content may cause. */
const FAILURE_REASONS = [IMPORT_ERROR_MESSAGES.unreadable, IMPORT_ERROR_MESSAGES.notSaved];

/** Corrects the length and checksums, so that the mutation reaches the message decoder. */
function repairFitFrame(bytes) {
  const view = new DataView(bytes.buffer);
  view.setUint32(4, bytes.length - 16, true);
  view.setUint16(12, 0);
  view.setUint16(bytes.length - 2, FitEncoder.calculateCRC(bytes.subarray(0, -2)), true);
  return bytes;
}

it.each([
  ['GPX bytes', createByteMutations(Buffer.from(createGpx([TRACK])))],
  ['GPX numbers', createNumberMutations([...formatGpx(RUN, TRACK)].join(''))],
  ['TCX bytes', createByteMutations(Buffer.from(TCX))],
  ['TCX numbers', createNumberMutations(TCX)],
  ['FIT bytes', createByteMutations(FIT)],
  [
    'FIT messages',
    createByteMutations(FIT)
      .filter(({ length }) => length > 16)
      .map(repairFitFrame),
  ],
  ['gzip bytes', createByteMutations(gzipSync(TCX))],
  ['ZIP bytes', createByteMutations(createZip({ 'a.fit': FIT, 'b.zip': createZip({}) }))],
  [
    'CSV numbers',
    createNumberMutations(formatCsv(createStravaRows())).map((csv) =>
      createZip({ 'activities.csv': csv }),
    ),
  ],
])('gives a valid run or a clear rejection for mutated %s', async (_, mutations) => {
  const services = await createTestServices();
  const initialRows = await selectAllRows(services.adapters.connection);

  const property = fc.asyncProperty(mutations, async (content) => {
    const results = await importFileContent(services, content);
    const runs = results.flatMap(({ run }) => run ?? []);
    await Promise.all(runs.map(({ id }) => deleteRun(services, id)));

    expect(results).not.toEqual([]);
    expect(results.filter(({ reason }) => FAILURE_REASONS.includes(reason))).toEqual([]);
    for (const { movingSeconds, distanceMeters } of runs) {
      expect(movingSeconds).toBeGreaterThanOrEqual(60);
      expect(distanceMeters).toBeGreaterThanOrEqual(100);
      expect(distanceMeters).toBeLessThanOrEqual(12 * (movingSeconds + 1));
    }
    const rows = await selectAllRows(services.adapters.connection);
    expect({ ...rows, DeletedRecord: [] }).toEqual(initialRows);
  });
  await fc.assert(property, FUZZ_OPTIONS);
});

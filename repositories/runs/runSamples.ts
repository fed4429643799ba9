import type { RunSample } from '@/shared/domain/runs/run';
import { getWindowStart, type SampleTuple } from '@/shared/domain/runs/sampleBlock';

import type { Reader, Transaction } from '../database';
import { selectRecords } from '../records';
import { RUN_SAMPLE_BLOCK_TABLE } from './tables';

const BLOCKS_PER_STATEMENT = 100;

/** Returns a run's samples in the windows from that of `fromTime`, ordered by time. */
export async function selectRunSamples(
  reader: Reader,
  runKey: number,
  fromTime = 0,
): Promise<RunSample[]> {
  const blocks = await selectRecords(
    reader,
    RUN_SAMPLE_BLOCK_TABLE,
    'WHERE runKey = ? AND windowStart >= ? ORDER BY windowStart',
    [runKey, getWindowStart(fromTime)],
  );
  const samples: RunSample[] = [];
  for (const block of blocks) {
    for (const tuple of block.samples) {
      samples.push({
        t: tuple[0],
        distanceMeters: tuple[1],
        altitudeMeters: tuple[2],
        heartRateBpm: tuple[3],
      });
    }
  }
  return samples;
}

function groupIntoBlocks(samples: readonly RunSample[]): [number, SampleTuple[]][] {
  const tuplesByWindow = new Map<number, SampleTuple[]>();
  for (const { t, distanceMeters, altitudeMeters, heartRateBpm } of samples) {
    const windowStart = getWindowStart(t);
    const tuples = tuplesByWindow.get(windowStart) ?? [];
    tuples.push([t, distanceMeters, altitudeMeters, heartRateBpm]);
    tuplesByWindow.set(windowStart, tuples);
  }
  return [...tuplesByWindow];
}

/** Adds `samples`, which must be normalized and later than the run's stored samples. */
export async function appendRunSamples(
  transaction: Transaction,
  runKey: number,
  samples: readonly RunSample[],
): Promise<void> {
  const blocks = groupIntoBlocks(samples);
  for (let index = 0; index < blocks.length; index += BLOCKS_PER_STATEMENT) {
    const slice = blocks.slice(index, index + BLOCKS_PER_STATEMENT);
    // SQLite has no function that concatenates JSON arrays: "[a]" and "[b]" become "[a,b]".
    await transaction.run(
      `INSERT INTO RunSampleBlock (runKey, windowStart, samples)
       VALUES ${slice.map(() => '(?, ?, ?)').join()}
       ON CONFLICT DO UPDATE
       SET samples = substr(samples, 1, length(samples) - 1) || ',' || substr(excluded.samples, 2)`,
      slice.flatMap(([windowStart, tuples]) => [runKey, windowStart, JSON.stringify(tuples)]),
    );
  }
}

/** Replaces a run's samples from the instant `fromTime` by `samples`, which must be normalized. */
export async function replaceRunSamples(
  transaction: Transaction,
  runKey: number,
  fromTime: number,
  samples: readonly RunSample[],
): Promise<void> {
  const storedSamples = await selectRunSamples(transaction, runKey, fromTime);
  await transaction.run('DELETE FROM RunSampleBlock WHERE runKey = ? AND windowStart >= ?', [
    runKey,
    getWindowStart(fromTime),
  ]);
  const earlierSamples = storedSamples.filter(({ t }) => t < fromTime);
  await appendRunSamples(transaction, runKey, earlierSamples.concat(samples));
}

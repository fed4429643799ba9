import type { RunPoint } from '@/shared/domain/runs/run';
import { getWindowStart, normalizeSamples } from '@/shared/domain/runs/sampleBlock';
import { toAltitudeSamples } from '@/shared/domain/runs/series';

import type { Transaction } from '../database';
import { insertRunPoints, selectRunPoints } from './runPoints';
import { appendRunSamples, replaceRunSamples } from './runSamples';

/** Adds `points`, which are later than the run's stored points, with their altitudes. */
export async function appendRecordedPoints(
  transaction: Transaction,
  runKey: number,
  points: readonly RunPoint[],
): Promise<void> {
  await insertRunPoints(transaction, runKey, points);
  await appendRunSamples(transaction, runKey, normalizeSamples(toAltitudeSamples(points)));
}

/** Deletes the points that are later than `time`, with their altitudes. */
export async function deletePointsAfter(
  transaction: Transaction,
  runKey: number,
  time: number,
): Promise<void> {
  const storedPoints = await selectRunPoints(transaction, runKey, time);
  await transaction.run('DELETE FROM RunPointBlock WHERE runKey = ? AND windowStart >= ?', [
    runKey,
    getWindowStart(time),
  ]);
  await insertRunPoints(
    transaction,
    runKey,
    storedPoints.filter(({ t }) => t <= time),
  );
  await replaceRunSamples(transaction, runKey, time + 1, []);
}

import type { LinkedTask } from '@/repositories/planner/linkedTasks';
import { parseInput } from '@/shared/domain/fieldSchemas';
import { MS_PER_SECOND } from '@/shared/domain/localDate';
import {
  createTreadmillRunSchema,
  type TreadmillRunInput,
} from '@/shared/domain/runs/treadmillRun';
import type { Units } from '@/shared/domain/settings';
import { getUtcOffsetMinutes, toInstant, toLocalDateTime } from '@/shared/domain/timeZone';

import type { RepositoryContext } from '../database';
import { insertCompletedRun } from './insertCompletedRun';

/** Saves a run without a route, and returns the task that it completed. */
export async function addTreadmillRun(
  context: RepositoryContext,
  input: TreadmillRunInput,
  units: Units,
): Promise<LinkedTask | null> {
  const timeZone = context.clock.getTimeZone();
  const now = toLocalDateTime(context.clock.getTime(), timeZone);
  const { date, distance, duration } = parseInput(createTreadmillRunSchema(units, now.date), input);
  // The start time only orders the list: the run is taken to end at the current time of day.
  const minuteOfDay = Math.max(0, now.minuteOfDay - Math.ceil(duration / 60));
  const startedAt = toInstant({ date, minuteOfDay }, timeZone);
  const endedAt = startedAt + duration * MS_PER_SECOND;
  const result = await insertCompletedRun(context, {
    source: 'manual',
    startedAt,
    endedAt,
    utcOffsetMinutes: getUtcOffsetMinutes(startedAt, timeZone),
    distanceMeters: distance,
    segments: [{ segment: 0, startedAt, endedAt }],
    points: [],
  });
  if (result.status !== 'inserted') {
    throw new Error(`A valid treadmill run was rejected with status ${result.status}`);
  }
  return result.linkedTask;
}

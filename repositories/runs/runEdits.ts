import { parseInput } from '@/shared/domain/fieldSchemas';
import { MS_PER_SECOND } from '@/shared/domain/localDate';
import { resolveRecordTime } from '@/shared/domain/recordTime';
import type { RunFeeling } from '@/shared/domain/runs/run';
import { createRunDetailsSchema, type RunDetailsInput } from '@/shared/domain/runs/runDetails';
import {
  createTreadmillRunSchema,
  type TreadmillRunInput,
} from '@/shared/domain/runs/treadmillRun';
import type { Units } from '@/shared/domain/settings';
import { applyUtcOffset, getToday } from '@/shared/domain/timeZone';

import type { RepositoryContext, Transaction } from '../database';
import { defineQuery } from '../defineQuery';
import { editLinkedRecord, type LinkedTask } from '../planner/linkedTasks';
import { finalizeRun } from './finalizeRun';
import { selectRecording, storeRecording } from './runRecording';
import { selectExistingRun, selectRun, updateRun, type StoredRun } from './runRows';

export const loadRun = defineQuery(['runs'], ({ database }, runId: string) =>
  database.read((reader) => selectRun(reader, runId)),
);

/** Runs `edit` in a transaction, and returns the task whose link to the run it changed. */
function editRun(
  context: RepositoryContext,
  runId: string,
  edit: (transaction: Transaction, run: StoredRun) => Promise<void>,
): Promise<LinkedTask | null> {
  return context.database.write(['runs', 'tasks'], (transaction) =>
    editLinkedRecord(context, transaction, { kind: 'run', id: runId }, async () =>
      edit(transaction, await selectExistingRun(transaction, runId)),
    ),
  );
}

export function updateRunDetails(
  context: RepositoryContext,
  runId: string,
  input: RunDetailsInput,
): Promise<LinkedTask | null> {
  return editRun(context, runId, async (transaction, run) => {
    const { start, ...details } = parseInput(createRunDetailsSchema(run.startedAt), input);
    await updateRun(transaction, run.key, { ...details, utcOffsetMinutes: start });
  });
}

export function setRunFeeling(
  { database }: RepositoryContext,
  runId: string,
  feeling: RunFeeling | null,
): Promise<void> {
  return database.write(['runs'], async (transaction) => {
    const { key } = await selectExistingRun(transaction, runId);
    await updateRun(transaction, key, { feeling });
  });
}

/**
 * Stores the typed distance of a treadmill run or of a watch run without GPS. Only a treadmill run
 * also takes the date and the duration.
 */
export function updateTypedRun(
  context: RepositoryContext,
  runId: string,
  input: TreadmillRunInput,
  units: Units,
): Promise<LinkedTask | null> {
  return editRun(context, runId, async (transaction, run) => {
    const schema = createTreadmillRunSchema(units, getToday(context.clock), run);
    const { date, distance, duration } = parseInput(schema, input);
    const storedRecording = await selectRecording(transaction, run);
    let { segments } = storedRecording;
    if (run.source === 'manual') {
      const { instant: startedAt, utcOffsetMinutes } = resolveRecordTime(
        { ...applyUtcOffset(run.startedAt, run.utcOffsetMinutes), date },
        context.clock.getTimeZone(),
        { instant: run.startedAt, utcOffsetMinutes: run.utcOffsetMinutes },
      );
      const endedAt = startedAt + duration * MS_PER_SECOND;
      await updateRun(transaction, run.key, { startedAt, endedAt, utcOffsetMinutes });
      segments = [{ segment: 0, startedAt, endedAt }];
    }
    // The few fixes that a watch gets indoors are noise, which must not become a route or splits.
    // A heart rate from an imported file stays.
    const recording = {
      ...storedRecording,
      segments,
      points: [],
      samples: storedRecording.samples.flatMap(({ t, heartRateBpm }) =>
        heartRateBpm === null
          ? []
          : { t, heartRateBpm, distanceMeters: null, altitudeMeters: null },
      ),
      reportedMeters: distance,
    };
    await storeRecording(transaction, run.key, recording, storedRecording);
    await finalizeRun(transaction, run.key);
  });
}

import { defineQuery } from '@/repositories/defineQuery';
import type { LinkedTask } from '@/repositories/planner/linkedTasks';
import {
  roundTimerDuration,
  type MeditationSessionInput,
  type MeditationTimer,
} from '@/shared/domain/meditation/meditationSession';
import { getUtcOffsetMinutes } from '@/shared/domain/timeZone';

import type { Reader, RepositoryContext, Transaction } from '../database';
import { parseSessionInput, storeSession } from './sessions';
import { selectRecord } from '../records';
import { MEDITATION_TIMER_TABLE } from './tables';

/** The timer keeps running after `tooShort` and `tooLong`. */
type StopResult =
  | { status: 'saved'; minutes: number; linkedTask: LinkedTask | null }
  | { status: 'notRunning' | 'tooShort' | 'tooLong' };

function selectTimer(reader: Reader): Promise<MeditationTimer | null> {
  return selectRecord(reader, MEDITATION_TIMER_TABLE, 1);
}

async function deleteTimer(transaction: Transaction): Promise<void> {
  await transaction.run('DELETE FROM MeditationTimer WHERE id = 1');
}

export const loadMeditationTimer = defineQuery(
  ['meditation'],
  ({ database }): Promise<MeditationTimer | null> => database.read(selectTimer),
);

/** Has no effect on a timer that is already running. */
export function startMeditationTimer({ database, clock }: RepositoryContext): Promise<void> {
  const now = clock.getTime();
  return database.write(['meditation'], async (transaction) => {
    await transaction.run(
      `INSERT INTO MeditationTimer (id, startedAt, utcOffsetMinutes) VALUES (1, ?, ?)
       ON CONFLICT DO NOTHING`,
      [now, getUtcOffsetMinutes(now, clock.getTimeZone())],
    );
  });
}

/** Replaces the timer by a session of the elapsed time. */
export function stopMeditationTimer(context: RepositoryContext): Promise<StopResult> {
  const { database, clock, generateId } = context;
  const now = clock.getTime();
  return database.write(['meditation', 'tasks'], async (transaction): Promise<StopResult> => {
    const timer = await selectTimer(transaction);
    if (!timer) {
      return { status: 'notRunning' };
    }
    const minutes = roundTimerDuration(now - timer.startedAt);
    if (typeof minutes === 'string') {
      return { status: minutes };
    }
    await deleteTimer(transaction);
    const session = { ...timer, id: generateId(), minutes, note: null };
    return {
      status: 'saved',
      minutes,
      linkedTask: await storeSession(context, transaction, session),
    };
  });
}

/** Replaces the timer by a session whose real duration the user entered. */
export function saveMeditationTimer(
  context: RepositoryContext,
  input: MeditationSessionInput,
): Promise<LinkedTask | null> {
  const { database, clock, generateId } = context;
  return database.write(['meditation', 'tasks'], async (transaction) => {
    const timer = await selectTimer(transaction);
    if (!timer) {
      return null;
    }
    const session = { id: generateId(), ...parseSessionInput(clock, input, timer) };
    await deleteTimer(transaction);
    return storeSession(context, transaction, session);
  });
}

export function discardMeditationTimer({ database }: RepositoryContext): Promise<void> {
  return database.write(['meditation'], deleteTimer);
}

import { parseInput } from '@/shared/domain/fieldSchemas';
import type {
  MeditationSession,
  MeditationSessionInput,
} from '@/shared/domain/meditation/meditationSession';
import {
  getPlausibleLimitMinutes,
  getSessionMinutes,
  hasTimerEnded,
  meditationTimerSchema,
  type MeditationTimer,
  type TimerOptions,
} from '@/shared/domain/meditation/meditationTimer';
import { getUtcOffsetMinutes } from '@/shared/domain/timeZone';

import type { Reader, RepositoryContext, Transaction } from '../database';
import { defineQuery } from '../defineQuery';
import type { LinkedTask } from '../planner/linkedTasks';
import { insertRecord, selectRecord, updateRecords } from '../records';
import { parseSessionInput, storeSession } from './sessions';
import { MEDITATION_TIMER_TABLE } from './tables';

/** The number of latest sessions that count as the user's usual ones. */
const RECENT_SESSION_COUNT = 20;

export interface SavedSession {
  sessionId: string;
  minutes: number;
  linkedTask: LinkedTask | null;
}

/** The timer keeps running after `tooShort` and `tooLong`. */
type StopResult =
  ({ status: 'saved' } & SavedSession) | { status: 'notRunning' | 'tooShort' | 'tooLong' };

export function selectMeditationTimer(reader: Reader): Promise<MeditationTimer | null> {
  return selectRecord(reader, MEDITATION_TIMER_TABLE, 1);
}

async function selectPlausibleLimitMinutes(reader: Reader): Promise<number> {
  const sessions = await reader.getAll<{ minutes: number }>(
    'SELECT minutes FROM MeditationSession ORDER BY date DESC, startedAt DESC LIMIT ?',
    [RECENT_SESSION_COUNT],
  );
  return getPlausibleLimitMinutes(sessions.map(({ minutes }) => minutes));
}

async function deleteTimer(transaction: Transaction): Promise<void> {
  await transaction.run('DELETE FROM MeditationTimer WHERE id = 1');
}

async function replaceTimerBySession(
  context: RepositoryContext,
  transaction: Transaction,
  timer: MeditationTimer,
  fields: Pick<MeditationSession, 'minutes'> & Partial<MeditationSession>,
): Promise<SavedSession> {
  const { startedAt, utcOffsetMinutes, taskId } = timer;
  const session = { id: context.generateId(), startedAt, utcOffsetMinutes, note: null, ...fields };
  await deleteTimer(transaction);
  const linkedTask = await storeSession(context, transaction, session, taskId);
  return { sessionId: session.id, minutes: session.minutes, linkedTask };
}

export const loadMeditationTimer = defineQuery(
  ['meditation'],
  ({ database }): Promise<MeditationTimer | null> => database.read(selectMeditationTimer),
);

/** Resolves to null once started. If a timer is running already, resolves to it and starts none. */
export function startMeditationTimer(
  { database, clock }: RepositoryContext,
  options?: Partial<TimerOptions>,
): Promise<MeditationTimer | null> {
  const startedAt = clock.getTime();
  const utcOffsetMinutes = getUtcOffsetMinutes(startedAt, clock.getTimeZone());
  return database.write(['meditation'], async (transaction) => {
    const runningTimer = await selectMeditationTimer(transaction);
    if (!runningTimer) {
      const timer = parseInput(meditationTimerSchema, { ...options, startedAt, utcOffsetMinutes });
      await insertRecord(transaction, MEDITATION_TIMER_TABLE, timer);
    }
    return runningTimer;
  });
}

/** Has no effect on a timer that is in that state already, or that has ended. */
export function setMeditationPaused(
  { database, clock }: RepositoryContext,
  isPaused: boolean,
): Promise<void> {
  const now = clock.getTime();
  return database.write(['meditation'], async (transaction) => {
    const timer = await selectMeditationTimer(transaction);
    if (!timer || hasTimerEnded(timer, now)) {
      return;
    }
    const pausedAt = timer.pausedAt ?? now;
    const changes = isPaused
      ? { pausedAt }
      : { pausedAt: null, pausedMs: timer.pausedMs + now - pausedAt };
    await updateRecords(transaction, MEDITATION_TIMER_TABLE, changes, 'id = 1', []);
  });
}

/** Replaces the timer by a session of the elapsed time, without its pauses. */
export function stopMeditationTimer(context: RepositoryContext): Promise<StopResult> {
  const now = context.clock.getTime();
  return context.database.write(
    ['meditation', 'tasks'],
    async (transaction): Promise<StopResult> => {
      const timer = await selectMeditationTimer(transaction);
      if (!timer) {
        return { status: 'notRunning' };
      }
      const minutes = getSessionMinutes(timer, now, await selectPlausibleLimitMinutes(transaction));
      return typeof minutes === 'string'
        ? { status: minutes }
        : {
            status: 'saved',
            ...(await replaceTimerBySession(context, transaction, timer, { minutes })),
          };
    },
  );
}

/** Replaces a timed session's timer that has ended by a session of the planned length. */
export function saveEndedMeditationTimer(context: RepositoryContext): Promise<SavedSession | null> {
  const now = context.clock.getTime();
  return context.database.write(['meditation', 'tasks'], async (transaction) => {
    const timer = await selectMeditationTimer(transaction);
    return timer?.plannedMinutes && hasTimerEnded(timer, now)
      ? replaceTimerBySession(context, transaction, timer, { minutes: timer.plannedMinutes })
      : null;
  });
}

/** Replaces the timer by a session whose real duration the user entered. */
export function saveMeditationTimer(
  context: RepositoryContext,
  input: MeditationSessionInput,
): Promise<LinkedTask | null> {
  return context.database.write(['meditation', 'tasks'], async (transaction) => {
    const timer = await selectMeditationTimer(transaction);
    if (!timer) {
      return null;
    }
    const fields = parseSessionInput(context.clock, input, timer);
    return (await replaceTimerBySession(context, transaction, timer, fields)).linkedTask;
  });
}

export function discardMeditationTimer({ database }: RepositoryContext): Promise<void> {
  return database.write(['meditation'], deleteTimer);
}

import { defineQuery } from '@/repositories/defineQuery';
import { editLinkedRecord, type LinkedTask } from '@/repositories/planner/linkedTasks';
import { parseInput } from '@/shared/domain/fieldSchemas';
import { getPeriodRange, type DateRange, type LocalDate } from '@/shared/domain/localDate';
import {
  createSessionInputSchema,
  getStartTime,
  type MeditationSession,
  type MeditationSessionInput,
  type MeditationSessionItem,
  type MeditationStart,
} from '@/shared/domain/meditation/meditationSession';
import { resolveRecordTime } from '@/shared/domain/recordTime';
import type { Clock } from '@/shared/types/clock';
import type { PageRequest } from '@/shared/types/page';

import type { Reader, RepositoryContext, Transaction } from '../database';
import { moveToRecentlyDeleted } from '../recentlyDeleted/moveToRecentlyDeleted';
import { upsertRecord } from '../records';
import { MEDITATION_SESSION_TABLE } from './tables';

const SELECT_ITEMS = `SELECT ${MEDITATION_SESSION_TABLE.columns}, date FROM MeditationSession`;

const FIRST_PAGE_CURSOR = { date: '9999-12-31', startedAt: 0, id: '' };

/** Returns a page of sessions, newest first. */
export const loadMeditationSessions = defineQuery(
  ['meditation'],
  (
    { database },
    { after, limit }: PageRequest<MeditationSessionItem>,
  ): Promise<MeditationSessionItem[]> => {
    const { date, startedAt, id } = after ?? FIRST_PAGE_CURSOR;
    return database.read((reader) =>
      reader.getAll(
        `${SELECT_ITEMS} WHERE (date, startedAt, id) < (?, ?, ?)
       ORDER BY date DESC, startedAt DESC, id DESC LIMIT ?`,
        [date, startedAt, id, limit],
      ),
    );
  },
);

export function selectDayMeditationSessions(
  reader: Reader,
  date: LocalDate,
): Promise<MeditationSessionItem[]> {
  return reader.getAll(`${SELECT_ITEMS} WHERE date = ? ORDER BY startedAt`, [date]);
}

function selectSession(reader: Reader, sessionId: string): Promise<MeditationSessionItem | null> {
  return reader.getFirst(`${SELECT_ITEMS} WHERE id = ?`, [sessionId]);
}

export function loadMeditationSession(
  { database }: RepositoryContext,
  sessionId: string,
): Promise<MeditationSessionItem | null> {
  return database.read((reader) => selectSession(reader, sessionId));
}

export async function selectMeditationMinutes(reader: Reader, range: DateRange): Promise<number> {
  const row = await reader.getFirst<{ minutes: number | null }>(
    'SELECT sum(minutes) AS minutes FROM MeditationSession WHERE date BETWEEN ? AND ?',
    [range.startDate, range.endDate],
  );
  return row?.minutes ?? 0;
}

interface MeditationTotals {
  weekMinutes: number;
  monthMinutes: number;
  allTimeMinutes: number;
}

export const loadMeditationTotals = defineQuery(
  ['meditation'],
  ({ database }, today: LocalDate): Promise<MeditationTotals> =>
    database.read(async (reader) => {
      const allTime = await reader.getFirst<{ minutes: number | null }>(
        'SELECT sum(minutes) AS minutes FROM MeditationSession',
      );
      return {
        weekMinutes: await selectMeditationMinutes(reader, getPeriodRange(today, 'week')),
        monthMinutes: await selectMeditationMinutes(reader, getPeriodRange(today, 'month')),
        allTimeMinutes: allTime?.minutes ?? 0,
      };
    }),
);

/** Validates `input`, which edits `storedRecord` unless that is null, and converts its time. */
export function parseSessionInput(
  clock: Clock,
  input: MeditationSessionInput,
  storedRecord: MeditationStart | null,
): Omit<MeditationSession, 'id'> {
  const { dateTime, ...fields } = parseInput(createSessionInputSchema(clock, storedRecord), input);
  const time = resolveRecordTime(dateTime, clock.getTimeZone(), getStartTime(storedRecord));
  return { ...fields, startedAt: time.instant, utcOffsetMinutes: time.utcOffsetMinutes };
}

/** Creates or updates `session`. `taskId` is the task that it was started from. */
export function storeSession(
  context: RepositoryContext,
  transaction: Transaction,
  session: MeditationSession,
  taskId?: string | null,
): Promise<LinkedTask | null> {
  const key = { kind: 'meditation', id: session.id, taskId } as const;
  return editLinkedRecord(context, transaction, key, () =>
    upsertRecord(transaction, MEDITATION_SESSION_TABLE, session),
  );
}

/** Creates or updates the session, and returns the linked task that this affects. */
export function saveMeditationSession(
  context: RepositoryContext,
  sessionId: string,
  input: MeditationSessionInput,
): Promise<LinkedTask | null> {
  return context.database.write(['meditation', 'tasks'], async (transaction) => {
    const storedSession = await selectSession(transaction, sessionId);
    const fields = parseSessionInput(context.clock, input, storedSession);
    return storeSession(context, transaction, { id: sessionId, ...fields });
  });
}

/** Resolves to the id for `restoreDeletedRecord`, or to null if there is no such record. */
export function deleteMeditationSession(
  context: RepositoryContext,
  sessionId: string,
): Promise<string | null> {
  return context.database.write(['meditation', 'tasks'], (transaction) =>
    moveToRecentlyDeleted(context, transaction, 'MeditationSession', sessionId),
  );
}

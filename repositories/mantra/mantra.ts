import { defineQuery } from '@/repositories/defineQuery';
import { parseInput } from '@/shared/domain/fieldSchemas';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  type LocalDate,
} from '@/shared/domain/localDate';
import { mantraInputSchema } from '@/shared/domain/mantra/mantra';
import { getToday } from '@/shared/domain/timeZone';

import type { Reader, RepositoryContext } from '../database';
import { findLongestStreak } from './streak';

const STREAK_BLOCK_DAYS = 365;

export interface MantraStatus {
  /** Null until the user writes a mantra. */
  text: string | null;
  isReadToday: boolean;
  /** Consecutive read days that end today, or yesterday if today is not yet read. */
  currentStreak: number;
}

async function selectMantraText(reader: Reader): Promise<string | null> {
  const row = await reader.getFirst<{ text: string }>('SELECT text FROM Mantra WHERE id = 1');
  return row?.text ?? null;
}

export async function selectMantraReadDates(
  reader: Reader,
  { startDate, endDate }: DateRange,
): Promise<LocalDate[]> {
  const rows = await reader.getAll<{ date: LocalDate }>(
    'SELECT date FROM MantraRead WHERE date BETWEEN ? AND ? ORDER BY date',
    [startDate, endDate],
  );
  return rows.map((row) => row.date);
}

async function selectReadCount(reader: Reader, { startDate, endDate }: DateRange): Promise<number> {
  const row = await reader.getFirst<{ readCount: number }>(
    'SELECT count(*) AS readCount FROM MantraRead WHERE date BETWEEN ? AND ?',
    [startDate, endDate],
  );
  return row?.readCount ?? 0;
}

/** Returns the first date of the streak that contains the read on `readDate`. */
async function selectStreakStartDate(reader: Reader, readDate: LocalDate): Promise<LocalDate> {
  // Counting reads is far cheaper than testing each one, so a block without a gap is skipped whole.
  const block = { startDate: addDays(readDate, 1 - STREAK_BLOCK_DAYS), endDate: readDate };
  if ((await selectReadCount(reader, block)) === STREAK_BLOCK_DAYS) {
    return selectStreakStartDate(reader, block.startDate);
  }
  const firstRead = await reader.getFirst<{ date: LocalDate }>(
    `SELECT date FROM MantraRead
     WHERE date <= ? AND NOT EXISTS (
       SELECT 1 FROM MantraRead AS previousRead
       WHERE previousRead.date = date(MantraRead.date, '-1 day')
     )
     ORDER BY date DESC LIMIT 1`,
    [readDate],
  );
  return firstRead?.date ?? readDate;
}

async function selectStreakLength(reader: Reader, lastReadDate: LocalDate): Promise<number> {
  return countDaysBetween(await selectStreakStartDate(reader, lastReadDate), lastReadDate) + 1;
}

export const loadMantraStatus = defineQuery(
  ['mantra'],
  ({ database }, today: LocalDate): Promise<MantraStatus> =>
    database.read(async (reader) => {
      const recentRange = { startDate: addDays(today, -1), endDate: today };
      const lastReadDate = (await selectMantraReadDates(reader, recentRange)).at(-1);
      return {
        text: await selectMantraText(reader),
        isReadToday: lastReadDate === today,
        currentStreak: lastReadDate ? await selectStreakLength(reader, lastReadDate) : 0,
      };
    }),
);

export const loadLongestStreak = defineQuery(['mantra'], async ({ database }): Promise<number> => {
  // One JSON array reaches JavaScript several times faster than a row for each read.
  const row = await database.read((reader) =>
    reader.getFirst<{ epochDays: string }>(
      `SELECT json_group_array(unixepoch(date) / 86400) AS epochDays
       FROM (SELECT date FROM MantraRead ORDER BY date)`,
    ),
  );
  return findLongestStreak(JSON.parse(row?.epochDays ?? '[]') as number[]);
});

export function loadMantraText({ database }: RepositoryContext): Promise<string | null> {
  return database.read(selectMantraText);
}

export const loadMantraReadDates = defineQuery(
  ['mantra'],
  ({ database }, range: DateRange): Promise<LocalDate[]> =>
    database.read((reader) => selectMantraReadDates(reader, range)),
);

export function saveMantra({ database, clock }: RepositoryContext, text: string): Promise<void> {
  return database.write(['mantra'], async (transaction) => {
    await transaction.run('INSERT OR REPLACE INTO Mantra (id, text, updatedAt) VALUES (1, ?, ?)', [
      parseInput(mantraInputSchema, { text }).text,
      clock.getTime(),
    ]);
  });
}

/** Keeps the read days, which a later mantra continues. */
export function deleteMantra({ database }: RepositoryContext): Promise<void> {
  return database.write(['mantra'], async (transaction) => {
    await transaction.run('DELETE FROM Mantra');
  });
}

/** Records a read on the current local date. A second call on that date changes nothing. */
export function markMantraRead({ database, clock }: RepositoryContext): Promise<void> {
  const params = [getToday(clock), clock.getTime()];
  return database.write(['mantra'], async (transaction) => {
    await transaction.run(
      'INSERT INTO MantraRead (date, readAt) VALUES (?, ?) ON CONFLICT DO NOTHING',
      params,
    );
  });
}

import { defineQuery } from '@/repositories/defineQuery';
import {
  getPeriodRange,
  listDates,
  type DateRange,
  type LocalDate,
} from '@/shared/domain/localDate';
import type { RunListItem } from '@/shared/domain/runs/run';
import type { PageRequest } from '@/shared/types/page';

import type { Reader } from '../database';
import { RUN_LIST_COLUMNS } from './runRows';

interface DayDistance {
  date: LocalDate;
  distanceMeters: number;
}

export interface RunTabSummary {
  /** Monday to Sunday of the current week. */
  weekDays: DayDistance[];
  weekMeters: number;
  monthMeters: number;
  /** Finished runs that are neither saved nor discarded, newest first. */
  unsavedRuns: RunListItem[];
  hasActiveRun: boolean;
}

/** Returns saved runs, newest first. */
export const loadRunPage = defineQuery(
  ['runs'],
  ({ database }, { after, limit }: PageRequest<RunListItem>): Promise<RunListItem[]> =>
    database.read((reader) =>
      reader.getAll(
        `SELECT ${RUN_LIST_COLUMNS} FROM Run
       WHERE state = 'saved' AND (startedAt, id) < (?, ?)
       ORDER BY startedAt DESC, id DESC LIMIT ?`,
        [after?.startedAt ?? Number.MAX_SAFE_INTEGER, after?.id ?? '', limit],
      ),
    ),
);

/** Returns the saved runs that started on `date`, oldest first. */
export function selectDayRuns(reader: Reader, date: LocalDate): Promise<RunListItem[]> {
  // The unary plus keeps SQLite from choosing the index on startedAt for the order.
  return reader.getAll(
    `SELECT ${RUN_LIST_COLUMNS} FROM Run WHERE state = 'saved' AND date = ? ORDER BY +startedAt`,
    [date],
  );
}

/** Returns the total distance of the saved runs in `range`. */
export async function selectRunMeters(reader: Reader, range: DateRange): Promise<number> {
  const row = await reader.getFirst<{ meters: number }>(
    `SELECT total(distanceMeters) AS meters FROM Run WHERE state = 'saved' AND date BETWEEN ? AND ?`,
    [range.startDate, range.endDate],
  );
  return row?.meters ?? 0;
}

export const loadRunTabSummary = defineQuery(
  ['runs'],
  ({ database }, today: LocalDate): Promise<RunTabSummary> =>
    database.read(async (reader) => {
      const week = getPeriodRange(today, 'week');
      const runDays = await reader.getAll<DayDistance>(
        `SELECT date, total(distanceMeters) AS distanceMeters FROM Run
       WHERE state = 'saved' AND date BETWEEN ? AND ? GROUP BY date`,
        [week.startDate, week.endDate],
      );
      const weekDays = listDates(week).map(
        (date) => runDays.find((day) => day.date === date) ?? { date, distanceMeters: 0 },
      );
      const activeRun = await reader.getFirst(
        `SELECT 1 FROM Run WHERE state IN ('recording', 'paused')`,
      );
      return {
        weekDays,
        weekMeters: weekDays.reduce((sum, day) => sum + day.distanceMeters, 0),
        monthMeters: await selectRunMeters(reader, getPeriodRange(today, 'month')),
        unsavedRuns: await reader.getAll<RunListItem>(
          `SELECT ${RUN_LIST_COLUMNS} FROM Run WHERE state = 'finished' ORDER BY startedAt DESC`,
        ),
        hasActiveRun: activeRun !== null,
      };
    }),
);

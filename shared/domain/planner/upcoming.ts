import { addDays, getPeriodRange, listDates, type LocalDate } from '../localDate';
import type { TaskListItem, TaskSummary } from './task';

/** Upcoming lists this many days one by one, and the rest by month. */
export const UPCOMING_DAY_COUNT = 7;

/** A stored task, or an occurrence beyond 60 days, whose `series.id` is the series' id. */
export type UpcomingEntry = {
  date: LocalDate;
  /** A month lists only the first entry with this key: the id of its series, plan or task. */
  key: string;
} & ({ kind: 'task'; task: TaskListItem } | { kind: 'occurrence'; series: TaskSummary });

export interface UpcomingHeading {
  kind: 'day' | 'month';
  date: LocalDate;
  /** The number of a day's daily tasks, which have no rows. */
  dailyCount: number;
}

export type UpcomingItem = UpcomingHeading | UpcomingEntry;

function groupByMonth(entries: readonly UpcomingEntry[]): UpcomingItem[] {
  const items: UpcomingItem[] = [];
  const listedKeys = new Set<string>();
  let monthEndDate = '';
  for (const entry of entries) {
    if (entry.date > monthEndDate) {
      items.push({ kind: 'month', date: entry.date, dailyCount: 0 });
      monthEndDate = getPeriodRange(entry.date, 'month').endDate;
      listedKeys.clear();
    }
    if (!listedKeys.has(entry.key)) {
      items.push(entry);
      listedKeys.add(entry.key);
    }
  }
  return items;
}

/** Returns `entries`, which are in date order, each below the heading of its day or its month. */
export function groupUpcoming(
  entries: readonly UpcomingEntry[],
  dailyCounts: ReadonlyMap<LocalDate, number>,
  today: LocalDate,
): UpcomingItem[] {
  const endDate = addDays(today, UPCOMING_DAY_COUNT);
  const dayItems = listDates({ startDate: addDays(today, 1), endDate }).flatMap((date) => {
    const dayEntries = entries.filter((entry) => entry.date === date);
    const heading = { kind: 'day', date, dailyCount: dailyCounts.get(date) ?? 0 } as const;
    return dayEntries.length > 0 ? [heading, ...dayEntries] : [];
  });
  return [...dayItems, ...groupByMonth(entries.filter(({ date }) => date > endDate))];
}

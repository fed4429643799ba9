import { isDeepEqual } from '@/shared/utils/structuralSharing';

import { addDays, type LocalDate } from '../localDate';
import { getLaterDate } from './dateOrder';
import { isOccurrenceDate, listNextDates, type Schedule } from './repeat';
import type { TaskTemplate } from './task';

/** The template and the schedule of a series for a stretch of time: one RepeatSeries row. */
export interface SeriesVersion {
  /** Null until the version is stored. */
  id: string | null;
  template: TaskTemplate;
  schedule: Schedule;
  /** The occurrences up to this date are stored. */
  generatedUntil: LocalDate | null;
  sortIndex: number;
  /** True if the latest miss stays in Earlier after `endDate`. */
  keepsLastMiss: boolean;
}

export interface Occurrence {
  id: string;
  /** The index in `Series.versions`, or null for an occurrence that becomes a single task. */
  versionIndex: number | null;
  /** The date of the schedule that this row stands for. No version generates that date again. */
  occurrenceDate: LocalDate;
  dueDate: LocalDate | null;
  status: 'open' | 'completed' | 'deleted';
  template: TaskTemplate;
}

/** A repeating task, as far as an edit needs it. */
export interface Series {
  /** The id of the first version, which every version stores as `originId`. */
  id: string;
  /** Every version, ordered by `startDate` when it is read. An edit appends to the list. */
  versions: SeriesVersion[];
  /** The stored occurrences from today on, the latest before today, and the edited one. */
  occurrences: Occurrence[];
}

/** Returns the versions that can occur on or after `date`, in order. */
export function listVersionsFrom({ versions }: Series, date: LocalDate): SeriesVersion[] {
  return versions.filter(
    ({ schedule: { startDate, endDate } }) =>
      endDate === null || endDate >= getLaterDate(date, startDate),
  );
}

/** Returns the version that applies on `date` or next, else the last one; null once it has ended. */
export function findVersion(
  series: Series,
  date: LocalDate,
  today: LocalDate,
): SeriesVersion | null {
  const [version] = listVersionsFrom(series, getLaterDate(date, today));
  return version ?? listVersionsFrom(series, today).at(-1) ?? null;
}

/** Returns the last date on which the series can occur, or null if it has no end or has ended. */
export function getEndDate(series: Series, today: LocalDate): LocalDate | null {
  return listVersionsFrom(series, today).at(-1)?.schedule.endDate ?? null;
}

export function getVersion(series: Series, { versionIndex }: Occurrence): SeriesVersion {
  const version = series.versions[versionIndex ?? -1];
  if (!version) {
    throw new RangeError(`versionIndex must be an index of versions, received ${versionIndex}`);
  }
  return version;
}

/** True if the user moved or edited this occurrence by itself, so it differs from its version. */
export function isException(series: Series, occurrence: Occurrence): boolean {
  const { template, schedule } = getVersion(series, occurrence);
  return (
    occurrence.dueDate !== occurrence.occurrenceDate ||
    !isOccurrenceDate(schedule, occurrence.occurrenceDate) ||
    !isDeepEqual(occurrence.template, template)
  );
}

/** Returns the first date from `today` on which a version has yet to store its occurrence. */
export function getFirstUnstoredDate(generatedUntil: LocalDate | null, today: LocalDate) {
  return generatedUntil === null ? today : getLaterDate(addDays(generatedUntil, 1), today);
}

/** Returns the first `count` dates from `today` with an open occurrence, stored yet or not. */
export function listDueDates(series: Series, today: LocalDate, count: number): LocalDate[] {
  const takenDates = new Set(series.occurrences.map(({ occurrenceDate }) => occurrenceDate));
  const unstoredDates = series.versions
    .flatMap(({ schedule, generatedUntil }) =>
      listNextDates(schedule, getFirstUnstoredDate(generatedUntil, today), count + takenDates.size),
    )
    .filter((date) => !takenDates.has(date));
  const storedDates = series.occurrences.flatMap(({ status, dueDate }) =>
    status === 'open' && dueDate !== null && dueDate >= today ? [dueDate] : [],
  );
  return [...new Set([...storedDates, ...unstoredDates])].sort().slice(0, count);
}

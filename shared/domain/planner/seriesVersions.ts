import { addDays, type LocalDate } from '../localDate';
import { getEarlierDate } from './dateOrder';
import { findMatchingDate, isOccurrenceDate, type Schedule } from './repeat';
import {
  isException,
  listVersionsFrom,
  type Occurrence,
  type Series,
  type SeriesVersion,
} from './series';

// Every change to a series ends its versions before a date, and appends their successors.

export function isOpenFrom({ status, dueDate }: Occurrence, date: LocalDate): boolean {
  return status === 'open' && dueDate !== null && dueDate >= date;
}

function limitEndDate(schedule: Schedule, lastDate: LocalDate): Schedule {
  return { ...schedule, endDate: getEarlierDate(schedule.endDate ?? lastDate, lastDate) };
}

/** Returns the versions of `series`, of which none occurs on or after `fromDate`. */
export function endVersions(series: Series, fromDate: LocalDate, keepsLastMiss: boolean) {
  return series.versions.map((version) => ({
    ...version,
    keepsLastMiss,
    schedule: limitEndDate(version.schedule, addDays(fromDate, -1)),
  }));
}

/** Returns unstored copies of the versions that apply from `fromDate`, with the same dates. */
export function copyVersionsFrom(series: Series, fromDate: LocalDate): SeriesVersion[] {
  return listVersionsFrom(series, fromDate).map((version) => ({
    ...version,
    id: null,
    schedule: { ...version.schedule, startDate: findMatchingDate(version.schedule, fromDate) },
  }));
}

/** Puts `versions` on `schedule`. Each keeps its template for the stretch of time that it had. */
export function rescheduleVersions(versions: SeriesVersion[], schedule: Schedule): SeriesVersion[] {
  return versions.map((version, index) => {
    const fromDate = index === 0 ? schedule.startDate : version.schedule.startDate;
    const ownSchedule = { ...schedule, startDate: findMatchingDate(schedule, fromDate) };
    const nextStartDate = versions[index + 1]?.schedule.startDate;
    return {
      ...version,
      generatedUntil: null,
      schedule: nextStartDate ? limitEndDate(ownSchedule, addDays(nextStartDate, -1)) : ownSchedule,
    };
  });
}

/** Returns the index of the version whose stretch of time has `date`. */
function findVersionIndex(versions: SeriesVersion[], date: LocalDate): number {
  const index = versions.findIndex(({ schedule }) => date <= (schedule.endDate ?? date));
  return index === -1 ? versions.length - 1 : index;
}

/** Removes the open occurrences from `fromDate` that are no exception and that `successors` lack. */
export function listKeptOccurrences(
  series: Series,
  fromDate: LocalDate,
  successors: SeriesVersion[],
): Occurrence[] {
  return series.occurrences.filter(
    (occurrence) =>
      !isOpenFrom(occurrence, fromDate) ||
      isException(series, occurrence) ||
      successors.some(({ schedule }) => isOccurrenceDate(schedule, occurrence.occurrenceDate)),
  );
}

/**
 * Moves each of `occurrences` to one of `successors`, which will follow the versions of `series`.
 * A version has one row for a date, so a later row with the same `occurrenceDate` stays behind.
 */
export function linkOccurrences(
  series: Series,
  successors: SeriesVersion[],
  occurrences: Occurrence[],
): Occurrence[] {
  return occurrences.map((occurrence) => {
    const { occurrenceDate } = occurrence;
    const versionIndex = series.versions.length + findVersionIndex(successors, occurrenceDate);
    const first = occurrences.find((other) => other.occurrenceDate === occurrenceDate);
    return first === occurrence ? { ...occurrence, versionIndex } : occurrence;
  });
}

/** Skips the occurrences from `today` to the day before `skipUntil`. Null ends a break. */
export function planSeriesBreak(
  series: Series,
  skipUntil: LocalDate | null,
  today: LocalDate,
): Series {
  const successors = copyVersionsFrom(series, today).map((version) => ({
    ...version,
    generatedUntil: null,
    schedule: { ...version.schedule, skipUntil },
  }));
  const occurrences = listKeptOccurrences(series, today, successors);
  const followers = occurrences.filter((occurrence) => isOpenFrom(occurrence, today));
  return {
    id: series.id,
    versions: [...endVersions(series, today, false), ...successors],
    occurrences: [
      ...occurrences.filter((occurrence) => !followers.includes(occurrence)),
      ...linkOccurrences(series, successors, followers),
    ],
  };
}

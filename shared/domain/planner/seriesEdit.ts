import { isDeepEqual } from '@/shared/utils/structuralSharing';

import type { LocalDate } from '../localDate';
import { getEarlierDate, getLaterDate } from './dateOrder';
import { findCycleDate, findMatchingDate, type Repeat, type Schedule } from './repeat';
import { moveRepeat } from './repeatFromDate';
import {
  findVersion,
  getEndDate,
  getVersion,
  isException,
  type Occurrence,
  type Series,
  type SeriesVersion,
} from './series';
import {
  copyVersionsFrom,
  endVersions,
  isOpenFrom,
  linkOccurrences,
  listKeptOccurrences,
  rescheduleVersions,
} from './seriesVersions';
import type { SeriesSubject, SeriesValues } from './task';
import { applyChanges, getChanges, type TemplateChanges } from './templateChanges';

// "All future" as pure functions. The editor previews their result, and the repository stores it.

interface Edit {
  subject: SeriesSubject;
  repeat: Repeat;
  /** Null if the user left the date alone. */
  newDate: LocalDate | null;
  isEndDateRemoved: boolean;
  today: LocalDate;
}

/** Applies `changes`, except to a field that differs from the version and so is a one-off edit. */
function followChanges(series: Series, occurrence: Occurrence, changes: TemplateChanges) {
  const oneOffEdits = getChanges(getVersion(series, occurrence).template, occurrence.template);
  return {
    ...occurrence,
    template: applyChanges(occurrence.template, { ...changes, ...oneOffEdits }),
  };
}

function findOpenTask({ series, task }: SeriesSubject): Occurrence | undefined {
  return series.occurrences.find(({ id, status }) => id === task?.id && status === 'open');
}

/** Without a task, a new date moves the next occurrence if the schedule could not recreate it. */
function findNextException({ series, dueDate }: SeriesSubject): Occurrence | undefined {
  return series.occurrences.find(
    (occurrence) =>
      occurrence.status === 'open' &&
      occurrence.dueDate === dueDate &&
      isException(series, occurrence),
  );
}

/** Returns the edited occurrence's date. The past never changes, so it is today at the earliest. */
function getSelectedDate({ task, dueDate }: SeriesSubject, today: LocalDate): LocalDate {
  return task ? getLaterDate(dueDate, today) : today;
}

/** A new rule applies from today. Any other change applies from the occurrence's old or new date. */
function getFromDate({ subject, repeat, newDate, today }: Edit): LocalDate {
  if (!isDeepEqual(repeat, subject.repeat)) {
    return today;
  }
  const dates = [getSelectedDate(subject, today), newDate, getEndDate(subject.series, today)];
  return getLaterDate(dates.filter((date) => date !== null).reduce(getEarlierDate), today);
}

/** Returns `today`, or the start of a series that the user set to wait beyond its next match. */
function getEarliestStartDate({ versions }: Series, today: LocalDate): LocalDate {
  const waitingDates = versions.map(({ schedule }) =>
    findMatchingDate({ ...schedule, startDate: today }, today) < schedule.startDate
      ? schedule.startDate
      : today,
  );
  return waitingDates.reduce(getEarlierDate);
}

/** A new interval counts from the latest occurrence up to today, or else from the edited one. */
function getStartOfNewRule({ subject: { series, dueDate }, repeat, today }: Edit): LocalDate {
  const pastDates = series.occurrences.flatMap(({ status, dueDate: date }) =>
    status !== 'deleted' && date !== null && date <= today ? [date] : [],
  );
  const anchorDate = pastDates.sort().at(-1) ?? dueDate;
  return findCycleDate(repeat, anchorDate, getEarliestStartDate(series, today));
}

/** Returns the schedule that replaces the future, or null if the date and the rule are unchanged. */
function getNewSchedule(edit: Edit): Schedule | null {
  const { subject, newDate, today } = edit;
  const isRuleChanged = !isDeepEqual(edit.repeat, subject.repeat);
  const endDate = getEndDate(subject.series, today);
  if (newDate === null) {
    const skipUntil = findVersion(subject.series, today, today)?.schedule.skipUntil;
    return isRuleChanged
      ? { repeat: edit.repeat, startDate: getStartOfNewRule(edit), endDate, skipUntil }
      : null;
  }
  const oldDate = findOpenTask(subject)?.occurrenceDate ?? subject.dueDate;
  const repeat = isRuleChanged ? edit.repeat : moveRepeat(edit.repeat, oldDate, newDate);
  const startDate = findCycleDate(repeat, newDate, getLaterDate(newDate, today));
  return { repeat, startDate, endDate: endDate && getLaterDate(endDate, startDate) };
}

function removeEndDate(versions: SeriesVersion[]): SeriesVersion[] {
  return versions.map((version) =>
    version === versions.at(-1)
      ? { ...version, generatedUntil: null, schedule: { ...version.schedule, endDate: null } }
      : version,
  );
}

function createSuccessors(edit: Edit, fromDate: LocalDate, changes: TemplateChanges) {
  const copies = copyVersionsFrom(edit.subject.series, fromDate).map((version) => ({
    ...version,
    template: applyChanges(version.template, changes),
  }));
  const schedule = getNewSchedule(edit);
  const versions = schedule ? rescheduleVersions(copies, schedule) : copies;
  return edit.isEndDateRemoved ? removeEndDate(versions) : versions;
}

/**
 * True for a row that holds a date which the edit gives back to the schedule. That includes the
 * deleted rows after the end date, which is how release 1.0 stored a deletion of "All future".
 */
function isSuperseded(occurrence: Occurrence, { subject, newDate, today }: Edit): boolean {
  const { status, occurrenceDate } = occurrence;
  const endDate = getEndDate(subject.series, today);
  if (status === 'deleted') {
    return occurrenceDate === newDate || (endDate !== null && occurrenceDate > endDate);
  }
  return (
    isOpenFrom(occurrence, today) &&
    occurrenceDate === newDate &&
    !isException(subject.series, occurrence)
  );
}

function continueSeries(edit: Edit, changes: TemplateChanges): Series {
  const { subject, newDate } = edit;
  const { series } = subject;
  const fromDate = getFromDate(edit);
  const successors = createSuccessors(edit, fromDate, changes);
  const openTask = findOpenTask(subject);
  const moved = newDate && (subject.task ? openTask : findNextException(subject));
  const editOccurrence = (occurrence: Occurrence) =>
    occurrence === openTask
      ? { ...occurrence, template: applyChanges(occurrence.template, changes) }
      : followChanges(series, occurrence, changes);

  const others = listKeptOccurrences(series, fromDate, successors).filter(
    (occurrence) => occurrence !== moved && !isSuperseded(occurrence, edit),
  );
  const isFollower = (occurrence: Occurrence) =>
    occurrence === openTask || isOpenFrom(occurrence, fromDate);
  const followers = [
    ...(moved ? [{ ...editOccurrence(moved), occurrenceDate: newDate, dueDate: newDate }] : []),
    ...others.filter(isFollower).map(editOccurrence),
  ];
  return {
    id: series.id,
    versions: [...endVersions(series, fromDate, true), ...successors],
    occurrences: [
      ...others.filter((occurrence) => !isFollower(occurrence)),
      ...linkOccurrences(series, successors, followers),
    ],
  };
}

/**
 * Returns the series after deleting "All future": without the edited occurrence and the open ones
 * after it. An earlier miss stays in Earlier, unless the user deleted a miss or the whole series.
 */
export function planSeriesDeletion(subject: SeriesSubject, today: LocalDate): Series {
  const { series, task, dueDate } = subject;
  const fromDate = getSelectedDate(subject, today);
  const openTask = findOpenTask(subject);
  return {
    id: series.id,
    versions: endVersions(series, fromDate, task !== null && dueDate >= today),
    occurrences: series.occurrences.filter(
      (occurrence) => occurrence !== openTask && !isOpenFrom(occurrence, fromDate),
    ),
  };
}

/** Ends the series at the edited occurrence, which stays as a single task if it is open. */
function stopRepeating(subject: SeriesSubject, values: SeriesValues, today: LocalDate): Series {
  const series = planSeriesDeletion(subject, today);
  const openTask = findOpenTask(subject);
  if (!openTask) {
    return series;
  }
  const template = applyChanges(openTask.template, getChanges(subject.template, values));
  const singleTask = { ...openTask, versionIndex: null, dueDate: values.dueDate, template };
  return { ...series, occurrences: [...series.occurrences, singleTask] };
}

/**
 * Returns the series after saving `values` for "All future". Only the fields that differ from
 * `subject` change. Completed occurrences stay as they are, and exceptions keep their dates.
 */
export function planSeriesEdit(
  subject: SeriesSubject,
  values: SeriesValues,
  today: LocalDate,
): Series {
  const { repeat, dueDate, isEndDateRemoved } = values;
  if (repeat === null) {
    return stopRepeating(subject, values, today);
  }
  const newDate = dueDate === subject.dueDate ? null : dueDate;
  const edit = { subject, repeat, newDate, isEndDateRemoved, today };
  return continueSeries(edit, getChanges(subject.template, values));
}

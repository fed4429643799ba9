import { addDays, type LocalDate } from '../localDate';
import { getEarlierDate, getLaterDate } from './dateOrder';
import { findMatchingDate, listNextDates, type Repeat, type Schedule } from './repeat';
import type { EditorSubject } from './task';

interface ScheduleInput {
  dueDate: LocalDate;
  repeat: Repeat;
}

export interface ScheduleChange {
  schedule: Schedule;
  /** Open occurrences from this date follow `schedule`; earlier ones keep their dates. */
  effectiveDate: LocalDate;
  /** True if `schedule` creates the occurrence of the new date, so the edited row must be removed. */
  replacesTask: boolean;
}

const PREVIEW_DATE_COUNT = 3;

/** Both rules must have the key and weekday order that `repeatSchema` outputs. */
export function isSameRepeat(first: Repeat | null, second: Repeat | null): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/**
 * Returns the schedule after an "All future" edit, or null if the edit leaves it alone.
 * A new rule applies from `today`. A new date restarts the cycle from that date.
 */
export function getScheduleChange(
  subject: EditorSubject,
  { dueDate, repeat }: ScheduleInput,
  today: LocalDate,
): ScheduleChange | null {
  if (!subject.series) {
    return null;
  }
  const { schedule } = subject.series;
  const isRuleChanged = !isSameRepeat(repeat, schedule.repeat);
  if (dueDate === subject.dueDate) {
    const startDate = getLaterDate(schedule.startDate, today);
    return isRuleChanged
      ? { schedule: { ...schedule, repeat, startDate }, effectiveDate: today, replacesTask: false }
      : null;
  }
  const restartedSchedule = { ...schedule, repeat, startDate: dueDate };
  const isOpenTask = subject.task?.isCompleted === false;
  // A row that moved earlier would keep its occurrenceDate, and leave a gap in the cycle there.
  const replacesTask =
    isOpenTask &&
    dueDate < subject.dueDate &&
    findMatchingDate(restartedSchedule, today) === dueDate;
  // Any other open occurrence moves to dueDate itself, so the series resumes after that date.
  const firstFreeDate = isOpenTask && !replacesTask ? addDays(dueDate, 1) : dueDate;
  const startDate = findMatchingDate(restartedSchedule, getLaterDate(firstFreeDate, today));
  const firstChangedDate = getLaterDate(getEarlierDate(subject.dueDate, dueDate), today);
  return {
    schedule: { ...restartedSchedule, startDate },
    effectiveDate: isRuleChanged ? today : firstChangedDate,
    replacesTask,
  };
}

/** Returns the next three dates of the series that saving the editor would give. */
export function previewDates(
  subject: EditorSubject | null,
  input: ScheduleInput,
  today: LocalDate,
): LocalDate[] {
  const { dueDate, repeat } = input;
  const schedule =
    subject?.series && dueDate === subject.dueDate
      ? (getScheduleChange(subject, input, today) ?? subject.series).schedule
      : { repeat, startDate: dueDate, endDate: subject?.series?.schedule.endDate ?? null };
  return listNextDates(schedule, today, PREVIEW_DATE_COUNT);
}

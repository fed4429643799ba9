import type { LocalDate } from '../localDate';
import { listNextDates, type Repeat } from './repeat';
import { getEndDate, listDueDates, listVersionsFrom } from './series';
import { planSeriesEdit } from './seriesEdit';
import type { EditorSubject } from './task';

const PREVIEW_DATE_COUNT = 3;

interface ScheduleInput {
  dueDate: LocalDate | null;
  repeat: Repeat;
  isEndDateRemoved: boolean;
}

interface SchedulePreview {
  dates: LocalDate[];
  /** Differs from the input when a new date moves the rule to another day. */
  repeat: Repeat;
  endDate: LocalDate | null;
}

/** Returns the schedule that saving the editor would give, for "All future" if there is a series. */
export function previewSchedule(
  subject: EditorSubject | null,
  input: ScheduleInput,
  today: LocalDate,
): SchedulePreview {
  const { dueDate, repeat } = input;
  if (!subject?.series) {
    const schedule = { repeat, startDate: dueDate ?? today, endDate: null };
    return { dates: listNextDates(schedule, today, PREVIEW_DATE_COUNT), repeat, endDate: null };
  }
  const series = planSeriesEdit(subject, { ...subject.template, ...input }, today);
  return {
    dates: listDueDates(series, today, PREVIEW_DATE_COUNT),
    repeat: listVersionsFrom(series, today).at(-1)?.schedule.repeat ?? repeat,
    endDate: getEndDate(series, today),
  };
}

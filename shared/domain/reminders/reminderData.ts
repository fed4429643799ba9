import type { LocalDate } from '../localDate';
import type { TaskTime } from '../planner/taskTime';
import type { Settings } from '../settings';

/** iOS silently drops pending notifications beyond this count. */
export const MAX_PENDING_COUNT = 64;

/**
 * The dates to consider of anything that repeats. The first two may have fired already, and one
 * more than fits shows that the reminders will run out.
 */
export const LOOKAHEAD_COUNT = MAX_PENDING_COUNT + 3;

export const SNOOZE_MINUTES = 10;

/** An open task, or an occurrence that is not stored yet. */
export interface ReminderTask {
  id: string;
  title: string;
  dueDate: LocalDate;
  time: TaskTime | null;
  snoozedUntil: number | null;
}

/** Everything stored that decides which notifications are pending. */
export interface ReminderData {
  settings: Settings;
  /** Those with a reminder; all of them if the morning summary is on. */
  tasks: ReminderTask[];
  hasMantra: boolean;
  /** From today on. A date after today was read in a time zone that is further ahead. */
  mantraReadDates: LocalDate[];
  /** When the running meditation ends, if it is timed. */
  meditationEndTime: number | null;
}

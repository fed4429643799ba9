import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../localDate';
import { toLocalDateTime } from '../timeZone';

const REMINDER_INTERVAL_DAYS = 90;

interface ReminderInput {
  today: LocalDate;
  timeZone: string;
  firstRecordDate: LocalDate | null;
  /** The last backup, export and answer to the reminder. */
  postponingTimes: readonly (number | null)[];
}

/** For a user without automatic backups: due after a week of data, and then every 90 days. */
export function isBackupReminderDue(input: ReminderInput): boolean {
  const { today, timeZone, firstRecordDate, postponingTimes } = input;
  const countDaysSince = (time: number) =>
    countDaysBetween(toLocalDateTime(time, timeZone).date, today);
  return (
    firstRecordDate !== null &&
    countDaysBetween(firstRecordDate, today) >= DAYS_PER_WEEK &&
    postponingTimes.every((time) => time === null || countDaysSince(time) >= REMINDER_INTERVAL_DAYS)
  );
}

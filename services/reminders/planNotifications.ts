import type { Formatter } from '@/shared/domain/formatter';
import {
  addDays,
  DAYS_PER_WEEK,
  getPeriodRange,
  MINUTES_PER_DAY,
  MS_PER_DAY,
  MS_PER_MINUTE,
  toEpochDay,
  type LocalDate,
} from '@/shared/domain/localDate';
import {
  LOOKAHEAD_COUNT,
  MAX_PENDING_COUNT,
  type ReminderData,
} from '@/shared/domain/reminders/reminderData';
import { toInstant, toLocalDateTime, type LocalDateTime } from '@/shared/domain/timeZone';
import type { LocalNotification } from '@/shared/types/notifications';

import {
  describeDay,
  describeReview,
  describeTask,
  LAST_REMINDER_TEXT,
  MANTRA_CONTENT,
  MEDITATION_CONTENT,
  type NotificationContent,
} from './notificationText';

/** Leaves time to cancel the notification when the end bell plays. */
const BELL_FALLBACK_DELAY_MS = 6000;
const MAX_DAYLIGHT_SAVING_MINUTES = 120;

export interface NotificationPlan {
  /** In order of `fireAt`, which is in the future. */
  pending: LocalNotification[];
  /** Came due in the last day and still apply, so they may be on screen or arrive late. */
  dueIds: string[];
}

export interface PlanContext {
  now: number;
  timeZone: string;
  formatter: Formatter;
}

/** A notification that is due `leadMinutes` before a wall clock time. */
interface Reminder {
  dateTime: LocalDateTime;
  leadMinutes: number;
  getContent: (fireDate: LocalDate) => NotificationContent;
}

function listTaskReminders(data: ReminderData, formatter: Formatter): Reminder[] {
  return data.tasks.flatMap((task) => {
    const { dueDate, time } = task;
    if (!time || time.reminderLeadMinutes === null) {
      return [];
    }
    // "1 day before" keeps the time of day, also across a daylight saving change.
    const date = addDays(dueDate, -Math.floor(time.reminderLeadMinutes / MINUTES_PER_DAY));
    return {
      dateTime: { date, minuteOfDay: time.minuteOfDay },
      leadMinutes: time.reminderLeadMinutes % MINUTES_PER_DAY,
      getContent: (fireDate) => describeTask(task, fireDate, data, formatter),
    };
  });
}

/** Returns `LOOKAHEAD_COUNT` dates that are `intervalDays` apart, none of them in `excludedDates`. */
function listLookaheadDates(
  startDate: LocalDate,
  intervalDays: number,
  excludedDates: readonly LocalDate[] = [],
): LocalDate[] {
  const length = LOOKAHEAD_COUNT + excludedDates.length;
  const dates = Array.from({ length }, (_, index) => addDays(startDate, index * intervalDays));
  return dates.filter((date) => !excludedDates.includes(date));
}

/** Returns no reminders for a null `minuteOfDay`, which is a setting that is off. */
function createReminders(
  minuteOfDay: number | null,
  listDates: () => LocalDate[],
  getContent: Reminder['getContent'],
): Reminder[] {
  return minuteOfDay === null
    ? []
    : listDates().map((date) => ({ dateTime: { date, minuteOfDay }, leadMinutes: 0, getContent }));
}

function listReminders(data: ReminderData, today: LocalDate, formatter: Formatter): Reminder[] {
  const { settings, hasMantra, mantraReadDates } = data;
  return [
    ...listTaskReminders(data, formatter),
    ...createReminders(
      settings.morningSummaryMinute,
      () => listLookaheadDates(today, 1),
      (date) => describeDay(date, data, formatter),
    ),
    ...createReminders(
      hasMantra ? settings.mantraReminderMinute : null,
      () => listLookaheadDates(today, 1, mantraReadDates),
      () => MANTRA_CONTENT,
    ),
    ...createReminders(
      settings.reviewReminderMinute,
      () => listLookaheadDates(getPeriodRange(today, 'week').endDate, DAYS_PER_WEEK),
      describeReview,
    ),
  ];
}

function toEpochMinute({ date, minuteOfDay }: LocalDateTime): number {
  return toEpochDay(date) * MINUTES_PER_DAY + minuteOfDay;
}

/** Drops the reminders that cannot fit, since converting a time through `Intl` is slow on Hermes. */
function listEarliestReminders(reminders: Reminder[], now: LocalDateTime): Reminder[] {
  const nowMinute = toEpochMinute(now);
  const entries = reminders
    .map((reminder) => ({
      reminder,
      minute: toEpochMinute(reminder.dateTime) - reminder.leadMinutes,
    }))
    .sort((a, b) => a.minute - b.minute);
  const maybeDueCount = entries.filter(
    ({ minute }) => minute <= nowMinute + MAX_DAYLIGHT_SAVING_MINUTES,
  ).length;
  return entries.slice(0, maybeDueCount + MAX_PENDING_COUNT + 1).map(({ reminder }) => reminder);
}

/** The id changes with the time, so a notification for an outdated time is never kept. */
function createNotification(
  content: NotificationContent,
  fireAt: number,
  wallClockTime: LocalDateTime | null,
): LocalNotification {
  const { target } = content;
  const subject = target.kind === 'task' ? target.taskId : target.kind;
  return { ...content, id: `${subject}@${fireAt}`, fireAt, wallClockTime };
}

function listNotifications(data: ReminderData, context: PlanContext): LocalNotification[] {
  const { now, timeZone, formatter } = context;
  const localNow = toLocalDateTime(now, timeZone);
  const reminders = listEarliestReminders(listReminders(data, localNow.date, formatter), localNow);
  const notifications = reminders.map(({ dateTime, leadMinutes, getContent }) => {
    const fireAt = toInstant(dateTime, timeZone) - leadMinutes * MS_PER_MINUTE;
    const wallClockTime = toLocalDateTime(fireAt, timeZone);
    return createNotification(getContent(wallClockTime.date), fireAt, wallClockTime);
  });
  for (const task of data.tasks) {
    if (task.snoozedUntil !== null) {
      const { date } = toLocalDateTime(task.snoozedUntil, timeZone);
      const content = describeTask(task, date, data, formatter);
      notifications.push(createNotification(content, task.snoozedUntil, null));
    }
  }
  if (data.meditationEndTime !== null) {
    const fireAt = data.meditationEndTime + BELL_FALLBACK_DELAY_MS;
    notifications.push(createNotification(MEDITATION_CONTENT, fireAt, null));
  }
  return notifications.sort((a, b) => a.fireAt - b.fireAt);
}

/** Returns the notifications that the system should hold at `context.now`. */
export function planNotifications(data: ReminderData, context: PlanContext): NotificationPlan {
  const { now } = context;
  const notifications = listNotifications(data, context);
  const upcoming = notifications.filter(({ fireAt }) => fireAt > now);
  const exceedsLimit = upcoming.length > MAX_PENDING_COUNT;
  return {
    pending: upcoming
      .slice(0, MAX_PENDING_COUNT)
      .map((notification, index) =>
        exceedsLimit && index === MAX_PENDING_COUNT - 1
          ? { ...notification, body: `${notification.body}\n${LAST_REMINDER_TEXT}` }
          : notification,
      ),
    dueIds: notifications
      .filter(({ fireAt }) => fireAt <= now && fireAt > now - MS_PER_DAY)
      .map(({ id }) => id),
  };
}

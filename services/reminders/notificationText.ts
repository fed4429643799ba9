import type { Formatter } from '@/shared/domain/formatter';
import { countDaysBetween, MINUTES_PER_DAY, type LocalDate } from '@/shared/domain/localDate';
import type { ReminderData, ReminderTask } from '@/shared/domain/reminders/reminderData';
import type { LocalNotification } from '@/shared/types/notifications';

export type NotificationContent = Pick<LocalNotification, 'title' | 'body' | 'target'>;

const MAX_SUMMARY_TITLE_COUNT = 3;
const DAY_NAMES = ['Today', 'Tomorrow'];

export const LAST_REMINDER_TEXT = 'This is the last reminder until you open Daystride again.';

export const MANTRA_CONTENT: NotificationContent = {
  title: 'Your mantra',
  body: 'Take a moment to read it.',
  target: { kind: 'mantra' },
};

export const MEDITATION_CONTENT: NotificationContent = {
  title: 'Your meditation has ended',
  body: 'Take your time.',
  target: { kind: 'meditation' },
};

/** The target has `date`, so that a tap on the following Monday opens the week that has ended. */
export function describeReview(date: LocalDate): NotificationContent {
  return {
    title: 'Weekly review',
    body: 'Look back on your week, and ahead to the next.',
    target: { kind: 'review', date },
  };
}

/** Returns the content of the notification for `task` that arrives on `fireDate`. */
export function describeTask(
  { id, title, dueDate, time }: ReminderTask,
  fireDate: LocalDate,
  { settings }: ReminderData,
  formatter: Formatter,
): NotificationContent {
  const day =
    DAY_NAMES[countDaysBetween(fireDate, dueDate)] ?? formatter.formatDate(dueDate, 'long');
  return {
    title: settings.hideTaskTitles ? 'Task reminder' : title,
    body: time ? `${day} at ${formatter.formatTime(time.minuteOfDay)}` : day,
    target: { kind: 'task', taskId: id, dueDate },
  };
}

/** Names the first tasks, those with a time before the rest. */
function describeTaskList(tasks: ReminderTask[], formatter: Formatter): string {
  const getMinute = ({ time }: ReminderTask) => time?.minuteOfDay ?? MINUTES_PER_DAY;
  const labels = [...tasks]
    .sort((a, b) => getMinute(a) - getMinute(b))
    .slice(0, MAX_SUMMARY_TITLE_COUNT)
    .map(({ title, time }) =>
      time ? `${formatter.formatTime(time.minuteOfDay)} ${title}` : title,
    );
  const otherCount = tasks.length - labels.length;
  return [...labels, ...(otherCount > 0 ? [`${otherCount} more`] : [])].join(' · ');
}

/** Returns the content of the morning summary of `date`. */
export function describeDay(
  date: LocalDate,
  { tasks, settings }: ReminderData,
  formatter: Formatter,
): NotificationContent {
  const target = { kind: 'summary' } as const;
  const dayTasks = tasks.filter(({ dueDate }) => dueDate === date);
  if (dayTasks.length === 0) {
    return { title: 'A clear day', body: 'Nothing is planned yet.', target };
  }
  return {
    title: `${formatter.formatCount(dayTasks.length, 'task')} today`,
    body: settings.hideTaskTitles
      ? 'Open Daystride to see your day.'
      : describeTaskList(dayTasks, formatter),
    target,
  };
}

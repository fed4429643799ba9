import {
  acceptLinkedTask,
  reopenLinkedTasks,
  type LinkedTask,
} from '@/repositories/planner/linkedTasks';
import type { Services } from '@/services/createServices';
import { showToast } from '@/shared/components/overlays/toastStore';
import { createFormatter } from '@/shared/domain/formatter';
import { countDaysBetween, DAYS_PER_WEEK } from '@/shared/domain/localDate';
import { getToday } from '@/shared/domain/timeZone';

import { runWrite } from './runWrite';

/** Quotes the title, with the task's day unless that is today. */
function describeTask({ clock, adapters }: Services, { title, dueDate }: LinkedTask): string {
  const today = getToday(clock);
  if (dueDate === null || dueDate === today) {
    return `“${title}”`;
  }
  const { formatDate } = createFormatter(adapters.getLocale(), today);
  return Math.abs(countDaysBetween(today, dueDate)) < DAYS_PER_WEEK
    ? `${formatDate(dueDate, 'weekday')}’s “${title}”`
    : `“${title}” of ${formatDate(dueDate, 'dayMonthShort')}`;
}

function showCompletedTasks(services: Services, tasks: readonly LinkedTask[]): void {
  const [firstTask] = tasks;
  if (firstTask) {
    const subject = tasks.length > 1 ? `${tasks.length} tasks` : describeTask(services, firstTask);
    showToast(`Checked off ${subject}`, {
      label: 'Undo',
      onPress: () => void runWrite(() => reopenLinkedTasks(services, tasks)),
    });
  }
}

function offerTask(services: Services, task: LinkedTask): void {
  async function acceptOffer() {
    await acceptLinkedTask(services, task);
    showCompletedTasks(services, [task]);
  }
  showToast(`Count this as ${describeTask(services, task)}?`, {
    label: 'Count it',
    onPress: () => void runWrite(acceptOffer),
  });
}

/** Reports what saved activities did to their tasks. Ignores null entries. */
export function showLinkedTaskToast(
  services: Services,
  results: readonly (LinkedTask | null)[],
): void {
  const tasks = results.filter((task) => task !== null);
  showCompletedTasks(
    services,
    tasks.filter(({ status }) => status === 'completed'),
  );
  for (const task of tasks) {
    if (task.status === 'offered') {
      offerTask(services, task);
    } else if (task.status === 'reopened') {
      showToast(`${describeTask(services, task)} is open again`);
    }
  }
}

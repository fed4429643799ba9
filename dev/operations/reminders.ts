import type { TestServices } from '@/dev/testing/createTestServices';
import { createTask } from '@/repositories/planner/tasks';
import { loadRemindedTask, snoozeTask } from '@/repositories/reminders/remindedTask';
import { loadHasReminders, loadReminderData } from '@/repositories/reminders/reminderData';
import { updateSettings } from '@/repositories/settings';
import { planNotifications } from '@/services/reminders/planNotifications';
import { createFormatter } from '@/shared/domain/formatter';
import { createTaskTime } from '@/shared/domain/planner/taskTime';
import { getToday } from '@/shared/domain/timeZone';

import type { Operation } from './operation';

async function createTimedTask(services: TestServices) {
  const dueDate = getToday(services.clock);
  const { id } = await createTask(services, { title: 'Dentist', dueDate, time: createTaskTime(0) });
  return { taskId: id, dueDate };
}

/** Returns the work that follows each commit to a task, once notifications are allowed. */
function createPlanOperation(name: string, morningSummaryMinute: number | null): Operation {
  return {
    name,
    kind: 'read',
    async prepare(services) {
      const { clock, adapters } = services;
      const today = getToday(clock);
      await updateSettings(services, { morningSummaryMinute });
      return async () =>
        planNotifications(await loadReminderData(services, today), {
          now: clock.getTime(),
          timeZone: clock.getTimeZone(),
          formatter: createFormatter(adapters.getLocale(), today),
        });
    },
  };
}

export const REMINDER_OPERATIONS: Operation[] = [
  createPlanOperation('planNotifications', null),
  createPlanOperation('planNotificationsWithSummary', 480),
  {
    name: 'loadHasReminders',
    kind: 'read',
    prepare: (services) => () => loadHasReminders(services, getToday(services.clock)),
  },
  {
    name: 'loadRemindedTask',
    kind: 'read',
    async prepare(services) {
      const key = await createTimedTask(services);
      return () => loadRemindedTask(services, key);
    },
  },
  {
    name: 'snoozeTask',
    kind: 'write',
    async prepare(services) {
      const key = await createTimedTask(services);
      return () => snoozeTask(services, key);
    },
  },
];

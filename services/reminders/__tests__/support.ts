import { createTestServices } from '@/dev/testing/createTestServices';
import { createTask } from '@/repositories/planner/tasks';

export const TODAY = '2027-01-21';

/** It is Thursday 21 January, 08:00 in London, and notifications are allowed. */
export async function createReminderServices() {
  const services = await createTestServices({ time: `${TODAY}T08:00Z`, timeZone: 'Europe/London' });
  await services.reminders.requestAccess();
  return services;
}

export function createTime(hour, minute = 0, reminderLeadMinutes = 0) {
  return { minuteOfDay: hour * 60 + minute, reminderLeadMinutes };
}

export async function addTask(services, fields = {}) {
  const input = { title: 'Dentist', dueDate: TODAY, time: createTime(9), ...fields };
  return (await createTask(services, input)).id;
}

/** Waits for the work that the last change started, without starting any. */
export async function getSystemState(services) {
  await new Promise((resolve) => setImmediate(resolve));
  return services.adapters.notifications.getCurrentState();
}

export function toUtcText({ fireAt }) {
  return new Date(fireAt).toISOString().slice(5, 16);
}

export async function listPending(services) {
  return (await getSystemState(services)).pending;
}

export async function listPendingTimes(services) {
  return (await listPending(services)).map(toUtcText);
}

export async function setTime(services, time) {
  await getSystemState(services);
  services.clock.setTime(time);
  return getSystemState(services);
}

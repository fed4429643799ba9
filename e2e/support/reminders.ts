import type { AppDriver } from './AppDriver';
import { fillTime } from './log';
import { openNewTask } from './planner';

export function setNotificationState(app: AppDriver, changes) {
  return app.page.evaluate(
    (value) => globalThis.devTools.adapters.notifications.state.setState(value),
    changes,
  );
}

export function getNotificationState(app: AppDriver) {
  return app.page.evaluate(() => globalThis.devTools.adapters.notifications.getCurrentState());
}

/** Returns each pending notification as "HH:mm title", in UTC. */
export async function listPendingNotifications(app: AppDriver) {
  const { pending } = await getNotificationState(app);
  return pending.map(
    ({ fireAt, title }) => `${new Date(fireAt).toISOString().slice(11, 16)} ${title}`,
  );
}

/** Opens the editor of a new task, and gives it a time. */
export async function openTimedTask(app: AppDriver, title: string, time: string) {
  await openNewTask(app, title);
  await app.tapButton('Time, None');
  await fillTime(app, time);
}

export async function openReminderSettings(app: AppDriver) {
  await app.tapButton('Settings');
  await app.tapButton(/^Reminders/);
}

import { exportFile, restoreFile } from './support/backup';
import {
  getTaskButton,
  getTaskCheckbox,
  pickOption,
  quickAddTask,
  saveEditor,
} from './support/planner';
import {
  getNotificationState,
  listPendingNotifications,
  openReminderSettings,
  openTimedTask,
  setNotificationState,
} from './support/reminders';
import { openSettings } from './support/settings';
import { expect, test } from './support/test';

/** Adds a task, lets its reminder arrive, and returns that reminder's target. */
async function receiveReminder(app) {
  await openTimedTask(app, 'Dentist', '14:30');
  await saveEditor(app);
  await expect.poll(() => listPendingNotifications(app)).toEqual(['14:30 Dentist']);
  await app.setTime('2027-01-21T14:30:01Z');
  return (await getNotificationState(app)).delivered[0].target;
}

async function launchFromNotification(app, action, target) {
  await setNotificationState(app, { launchResponse: { action, target } });
  await app.restart();
}

test('the first reminder asks for permission, and reminds the chosen while before', async ({
  app,
}) => {
  expect((await getNotificationState(app)).promptCount).toBe(0);

  await openTimedTask(app, 'Dentist', '14:30');
  await pickOption(app, 'Reminder', '30 min before');
  await saveEditor(app);

  await expect.poll(() => listPendingNotifications(app)).toEqual(['14:00 Dentist']);
  expect((await getNotificationState(app)).promptCount).toBe(1);
});

test('a time typed in quick add shows on the row, and asks for permission', async ({ app }) => {
  await quickAddTask(app, 'Dentist 14:30');

  await expect(getTaskButton(app, 'Dentist')).toHaveAccessibleName(/14:30/);
  await expect.poll(() => listPendingNotifications(app)).toEqual(['14:30 Dentist']);
});

test('Done checks the task off from a cold start, and twice is the same as once', async ({
  app,
}) => {
  const target = await receiveReminder(app);

  await launchFromNotification(app, 'done', target);
  await expect(getTaskCheckbox(app, 'Dentist')).toBeChecked();
  await launchFromNotification(app, 'done', target);

  await expect(app.getText('Checked off “Dentist”')).toBeVisible();
  await expect(getTaskCheckbox(app, 'Dentist')).toBeChecked();
});

test('Snooze from a cold start reminds again in ten minutes', async ({ app }) => {
  await launchFromNotification(app, 'snooze', await receiveReminder(app));

  await expect(app.getText('Snoozed “Dentist” for 10 minutes')).toBeVisible();
  await expect.poll(() => listPendingNotifications(app)).toEqual(['14:40 Dentist']);
});

test('a notification opens its task once, from a cold start', async ({ app, page }) => {
  const target = await receiveReminder(app);

  await launchFromNotification(app, 'open', target);
  await expect(app.getField('Title')).toHaveValue('Dentist');
  await page.evaluate(
    (value) => globalThis.devTools.adapters.notifications.respond({ target: value }, 'open'),
    target,
  );
  await app.tapButton('Close');

  await expect(getTaskCheckbox(app, 'Dentist')).toBeVisible();
});

test('the weekly reminder opens the review of its own week from a cold start', async ({ app }) => {
  await launchFromNotification(app, 'open', { kind: 'review', date: '2027-01-17' });

  await expect(app.getText('11 Jan – 17 Jan')).toBeVisible();
});

test('after a denial, the editor and Settings say so and lead to the system setting', async ({
  app,
}) => {
  await setNotificationState(app, { promptResult: 'denied' });
  await openTimedTask(app, 'Dentist', '14:30');
  await expect(app.getText('Reminders won’t arrive')).toBeVisible();
  await saveEditor(app);

  await openReminderSettings(app);
  await app.tapButton('Open settings');

  await expect
    .poll(async () => (await getNotificationState(app)).openedSettings)
    .toEqual(['denied']);
});

test('a restore asks for the permission that its reminders need', async ({ app }) => {
  await quickAddTask(app, 'Dentist 14:30');
  await openSettings(app, /^Export all data/);
  const backup = await exportFile(app);
  await setNotificationState(app, { access: 'requestable', pending: [] });
  await app.restart();

  await restoreFile(app, backup);

  await expect.poll(() => listPendingNotifications(app)).toEqual(['14:30 Dentist']);
});

test('the morning summary is sent once it is turned on', async ({ app }) => {
  await openReminderSettings(app);

  await app.getControl('switch', 'Morning summary').tap();

  await expect.poll(async () => (await listPendingNotifications(app))[0]).toBe('08:00 A clear day');
});

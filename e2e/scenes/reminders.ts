import { saveEditor } from '../support/planner';
import { openReminderSettings, openTimedTask, setNotificationState } from '../support/reminders';
import { expect } from '../support/test';

export const REMINDER_SCENES = {
  async visitReminders(app, capture) {
    await setNotificationState(app, { promptResult: 'inexact' });
    await openTimedTask(app, 'Dentist', '14:30');
    await app.getButton('Open settings').scrollIntoViewIfNeeded();
    await capture('editor');
    await saveEditor(app);

    await setNotificationState(app, { access: 'denied' });
    await openReminderSettings(app);
    await app.getControl('switch', 'Morning summary').tap();
    await expect(app.getText('Reminders won’t arrive')).toBeVisible();
    await capture('settings');
  },
};

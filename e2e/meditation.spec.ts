import { getFigure, openLogSegment, saveForm, selectDate } from './support/log';
import { writeMantra } from './support/mantra';
import { startTimer, stopTimer } from './support/meditation';
import { openNewTask, pickOption, quickAddTask, saveEditor } from './support/planner';
import { listPendingNotifications } from './support/reminders';
import { expect, test } from './support/test';

test.describe('meditation', () => {
  test('a timer survives a restart past midnight, and a double tap saves it once', async ({
    app,
  }) => {
    await app.setTime('2027-01-21T23:50:00Z');
    await startTimer(app);
    await app.restart();
    await openLogSegment(app, 'Calm');
    await app.setTime('2027-01-22T00:10:00Z');
    await app.tapButton('Meditating. Return to meditation');

    await app.doubleTap(app.getButton('Stop'));
    await app.tapButton('Done');

    await expect(app.getButton(/^Yesterday, 20 minutes, 23:50$/)).toHaveCount(1);
    expect(await app.selectRows('SELECT * FROM MeditationTimer')).toEqual([]);
  });

  test('stopping under a minute offers to discard', async ({ app }) => {
    await startTimer(app);

    await app.tapButton('Stop');
    await app.tapDialogButton('Discard');

    await expect(app.getButton('Start')).toBeVisible();
    await expect(app.getText('No sessions yet')).toBeVisible();
  });

  test('stopping a timer forgotten for 295 minutes asks for the real duration', async ({ app }) => {
    await startTimer(app);
    await app.advanceSeconds(295 * 60);

    await app.tapButton('Stop');
    await app.getField('Minutes').fill('25');
    await saveForm(app, 'Finish session');

    await expect(app.getButton(/^Today, 25 minutes/)).toBeVisible();
    await expect(app.getButton('Start')).toBeVisible();
  });

  test('a timed session shows the mantra, excludes a pause, and offers a note', async ({ app }) => {
    await writeMantra(app, 'Slow is smooth.');
    await startTimer(app, '10 minutes');
    await expect(app.getText('Slow is smooth.')).toBeVisible();
    await app.tapButton('Pause');
    await expect(app.getButton('Resume')).toBeVisible();
    await app.advanceSeconds(3600);
    await app.tapButton('Resume');
    await expect(app.getControl('timer', /^(10:00|9:\d\d) left$/)).toBeVisible();

    await app.advanceSeconds(600);
    await app.tapButton('Add note');
    await app.getField('Note').fill('Restless at first');
    await saveForm(app, 'Edit session');

    await expect(app.getButton(/^Today, 10 minutes, .*Restless at first$/)).toBeVisible();
  });

  test('a timed session that ends while the app is killed is saved, and its length remembered', async ({
    app,
    page,
  }) => {
    await startTimer(app, '15 minutes');
    await page.evaluate(() => {
      const clock = JSON.parse(localStorage['daystride.clock']);
      localStorage['daystride.clock'] = JSON.stringify({
        ...clock,
        anchorTime: clock.anchorTime + 3 * 3600_000,
      });
    });

    await app.restart();

    await expect(app.getText('Session saved: 15 minutes')).toBeVisible();
    await expect(app.getButton('Add note')).toBeVisible();
    await openLogSegment(app, 'Calm');
    await expect(app.getControl('radio', '15 minutes')).toBeChecked();
  });

  test('Start on a task settles yesterday’s timer, then runs for the task’s minutes', async ({
    app,
  }) => {
    await startTimer(app);
    await app.tapButton('Minimise');
    await app.setTime('2027-01-22T09:00:00Z');
    await app.openTab('Today');
    await openNewTask(app, 'Sit');
    await pickOption(app, 'Activity', 'Meditation');
    await app.getField('Minutes').fill('12');
    await saveEditor(app);

    await app.tapButton('Start Sit');
    await app.tapDialogButton('Finish it and start');
    await app.getField('Minutes').fill('25');
    await saveForm(app, 'Finish session');

    await expect(app.getControl('timer', /^(12:00|11:\d\d) left$/)).toBeVisible();
    expect(await app.selectRows('SELECT date, minutes FROM MeditationSession')).toEqual([
      { date: '2027-01-21', minutes: 25 },
    ]);
  });

  test('Start on a task from yesterday does not reuse its old timer', async ({ app }) => {
    await quickAddTask(app, 'Meditate');
    await app.tapButton('Start Meditate');
    await app.tapButton('Minimise');
    await app.setTime('2027-01-22T09:00:00Z');
    await app.tapButton('Move Meditate to today');

    await app.tapButton('Start Meditate');

    await expect(app.getText('Finish your last session first?')).toBeVisible();
  });

  test('a timed session asks to notify, in case its bell is interrupted', async ({ app }) => {
    await startTimer(app, '10 minutes');

    await expect
      .poll(() => listPendingNotifications(app))
      .toEqual([expect.stringMatching(/^09:1\d Your meditation has ended$/)]);
  });

  test('a manual session counts in the totals of its date', async ({ app }) => {
    await openLogSegment(app, 'Calm');

    await app.tapButton('Add session');
    await app.getField('Minutes').fill('12');
    await selectDate(app, 'Sunday 17 January');
    await saveForm(app, 'New session');

    await expect(getFigure(app, 'This week, 0 min')).toBeVisible();
    await expect(getFigure(app, 'This month, 12 min')).toBeVisible();
    await expect(getFigure(app, 'All time, 12 min')).toBeVisible();
  });

  test('Undo restores a deleted session', async ({ app }) => {
    await startTimer(app);
    await app.advanceSeconds(600);
    await stopTimer(app);
    await app.tapButton(/^Today, 10 minutes/);
    await app.tapButton('Delete session');
    await expect(app.getText('No sessions yet')).toBeVisible();

    await app.tapButton('Undo');

    await expect(app.getButton(/^Today, 10 minutes/)).toBeVisible();
  });
});

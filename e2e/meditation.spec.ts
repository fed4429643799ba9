import { getFigure, openLogSegment, saveForm, selectDate } from './support/log';
import { startTimer, stopTimer } from './support/meditation';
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

    await app.doubleTap(app.getButton('Stop'));

    await expect(app.getButton(/^Yesterday, 20 minutes, 23:50$/)).toHaveCount(1);
    expect(await app.selectRows('SELECT * FROM MeditationTimer')).toEqual([]);
  });

  test('stopping under a minute offers to discard', async ({ app }) => {
    await startTimer(app);

    await stopTimer(app);
    await app.tapDialogButton('Discard');

    await expect(app.getButton('Start')).toBeVisible();
    await expect(app.getText('No sessions yet')).toBeVisible();
  });

  test('stopping over 300 minutes asks for the real duration', async ({ app }) => {
    await startTimer(app);
    await app.advanceSeconds(20 * 3600);

    await stopTimer(app);
    await app.getField('Minutes').fill('25');
    await saveForm(app, 'Finish session');

    await expect(app.getButton(/^Yesterday, 25 minutes/)).toBeVisible();
    await expect(app.getButton('Start')).toBeVisible();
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

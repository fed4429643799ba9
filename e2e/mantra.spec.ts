import { getFigure, saveForm } from './support/log';
import { markMantraRead, writeMantra } from './support/mantra';
import { expect, test } from './support/test';

test.describe('mantra', () => {
  test('acceptance 10: three days give a streak of 3, and a skipped day restarts it', async ({
    app,
  }) => {
    await writeMantra(app);
    for (const date of ['2027-01-21', '2027-01-22', '2027-01-23']) {
      await app.setTime(`${date}T09:00:00Z`);
      await markMantraRead(app);
    }
    await expect(getFigure(app, 'Current streak, 3 days')).toBeVisible();

    await app.setTime('2027-01-25T09:00:00Z');
    await markMantraRead(app);

    await expect(getFigure(app, 'Current streak, 1 day')).toBeVisible();
    await expect(getFigure(app, 'Longest streak, 3 days')).toBeVisible();
  });

  test('the calendar marks a read day', async ({ app }) => {
    await writeMantra(app);

    await markMantraRead(app);

    await expect(app.getControl('img', /, read$/)).toHaveAccessibleName(
      'Thursday 21 January, read',
    );
  });

  test('the card on Today invites writing a mantra, then shows it', async ({ app }) => {
    await app.tapButton('Write a mantra to read each day');
    await app.getField('Mantra').fill('Begin again.');
    await saveForm(app, 'New mantra');

    await expect(app.getButton('Mantra: Begin again., Start a streak')).toBeVisible();
  });

  test('the card on Today opens the Mantra segment', async ({ app }) => {
    await writeMantra(app);
    await app.selectOption('Calm');
    await app.openTab('Today');

    await app.tapButton(/^Mantra: /);

    await expect(app.getControl('radio', 'Mantra')).toBeChecked();
  });

  test('returning the morning after a read at 23:50 starts a new day', async ({ app }) => {
    await app.setTime('2027-01-11T23:50:00Z');
    await writeMantra(app);
    await app.openTab('Today');
    await app.getField(/focus/i).fill('Finish the proposal');
    await markMantraRead(app);

    await app.setForeground(false);
    await app.setTime('2027-01-12T07:00:00Z');
    await app.setForeground(true);

    await expect(app.getText('12 January')).toBeVisible();
    await expect(app.getField(/focus/i)).toHaveValue('');
    await expect(app.getButton('Mark read')).toBeEnabled();
  });
});

test.describe('on a Sunday in the en-US locale', () => {
  test.use({ locale: 'en-US' });

  test('the mantra calendar starts on Monday', async ({ app }) => {
    await app.setTime('2027-01-10T09:00:00Z');
    await writeMantra(app);

    const monday = await app.getControl('img', 'Monday, January 4').boundingBox();
    const sunday = await app.getControl('img', 'Sunday, January 10').boundingBox();

    expect(sunday.y).toBe(monday.y);
  });
});

test('Undo restores a removed mantra', async ({ app }) => {
  await writeMantra(app);

  await app.tapButton('Edit mantra');
  await app.tapButton('Remove mantra');
  await expect(app.getText('No mantra yet')).toBeVisible();
  await app.tapButton('Undo');

  await expect(app.getButton('Mark read')).toBeVisible();
});

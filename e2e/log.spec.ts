import {
  addEntry,
  createCategoryInline,
  fillTime,
  getFigure,
  markMantraRead,
  openLogSegment,
  saveForm,
  selectDate,
  startTimer,
  stopTimer,
  writeMantra,
} from './support/log';
import { expect, test } from './support/test';

const DOUBLE_TAP_INTERVAL_MS = 120;

/** Touches the button's position twice, whatever is there the second time. */
async function doubleTapButton(app, name) {
  await app.getButton(name).tap({ trial: true });
  const { x, y, width, height } = await app.getButton(name).boundingBox();
  await app.page.touchscreen.tap(x + width / 2, y + height / 2);
  await app.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await app.page.touchscreen.tap(x + width / 2, y + height / 2);
}

test.describe('training', () => {
  test.beforeEach(({ app }) => openLogSegment(app, 'Training'));

  test('acceptance 9: entries of 20 and 30 minutes give a weekly total of 50', async ({ app }) => {
    await app.tapButton('Categories');
    await app.tapButton('Add category');
    await app.getField('Name').fill('Strength');
    await saveForm(app, 'New category');
    await app.tapButton('Back');

    await addEntry(app, { minutes: '20', date: 'Monday 18 January' });
    await addEntry(app, { minutes: '30' });

    await expect(getFigure(app, '50 min')).toBeVisible();
    await expect(app.getText('Strength 50 min')).toBeVisible();
  });

  test('totals step to an earlier week', async ({ app }) => {
    await addEntry(app, { minutes: '40', newCategory: 'Yoga', date: 'Sunday 17 January' });
    await expect(getFigure(app, '0 min')).toBeVisible();

    await app.tapButton('Previous week');

    await expect(app.getControl('img', 'Training chart: Sunday 40 minutes')).toBeVisible();
  });

  test('the form starts from the last category used', async ({ app }) => {
    await addEntry(app, { minutes: '20', newCategory: 'Cycling' });
    await addEntry(app, { minutes: '20', newCategory: 'Yoga' });

    await app.tapButton('Add training');

    await expect(app.getControl('radio', 'Yoga')).toBeChecked();
  });

  test('an edit shows in the list', async ({ app }) => {
    await addEntry(app, { minutes: '20', newCategory: 'Strength' });

    await app.tapButton(/^Strength, 20 minutes/);
    await app.tapButton('45 minutes');
    await fillTime(app, '06:15');
    await app.getField('Reps or count').fill('60');
    await app.getField('Note').fill('Squats');
    await saveForm(app, 'Edit entry');

    await expect(app.getButton(/^Strength, 45 minutes, 0?6:15, 60 reps, Squats$/)).toBeVisible();
  });

  test('Undo restores a deleted entry', async ({ app }) => {
    await addEntry(app, { minutes: '20', newCategory: 'Strength' });
    await app.tapButton(/^Strength, 20 minutes/);
    await app.tapButton('Delete entry');
    await expect(app.getText('No training yet')).toBeVisible();

    await app.tapButton('Undo');

    await expect(app.getButton(/^Strength, 20 minutes/)).toBeVisible();
  });

  test('a future time is refused beside its field', async ({ app }) => {
    await app.tapButton('Add training');
    await fillTime(app, '18:00');

    await app.tapButton('Save');

    await expect(app.getText(/^That’s in the future/)).toBeVisible();
  });

  test('a failed save keeps the input for another try', async ({ app }) => {
    await app.tapButton('Add training');
    await createCategoryInline(app, 'Yoga');
    await app.getField('Minutes').fill('25');
    await app.injectFault();
    await app.tapButton('Save');
    await expect(app.getText(/^That wasn’t saved/)).toBeVisible();

    await app.clearFaults();
    await saveForm(app, 'New entry');

    await expect(app.getButton(/^Yoga, 25 minutes/)).toBeVisible();
  });

  test('renaming a category renames its entries', async ({ app }) => {
    await addEntry(app, { minutes: '20', newCategory: 'Yoga' });
    await app.tapButton('Categories');

    await app.tapButton('Yoga, 1 entry');
    await app.getField('Name').fill('Pilates');
    await saveForm(app, 'Edit category');
    await app.tapButton('Back');

    await expect(app.getButton(/^Pilates, 20 minutes/)).toBeVisible();
  });

  test('deleting the only category moves its entries to a new one', async ({ app }) => {
    await addEntry(app, { minutes: '20', newCategory: 'Yoga' });
    await app.tapButton('Categories');

    await app.tapButton('Delete Yoga');
    await createCategoryInline(app, 'Mobility');
    await app.tapDialogButton('Move and delete');

    await expect(app.getButton('Mobility, 1 entry')).toBeVisible();
    await expect(app.getButton('Delete Yoga')).toBeHidden();
  });

  test('scrolling loads entries beyond the first page', async ({ app, page }) => {
    await app.loadDemoData();
    await app
      .getButton(/^Yoga, /)
      .first()
      .hover();

    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(app.getControl('heading', /28 November 2026$/)).toBeVisible({ timeout: 500 });
    }).toPass();
  });
});

test.describe('meditation', () => {
  test('a timer survives a restart past midnight, and a double tap saves it once', async ({
    app,
  }) => {
    await app.setTime('2027-01-21T23:50:00Z');
    await startTimer(app);
    await app.restart();
    await openLogSegment(app, 'Calm');
    await app.setTime('2027-01-22T00:10:00Z');

    await doubleTapButton(app, 'Stop');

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

import { fillTime, getFigure, openLogSegment, saveForm } from './support/log';
import { expect, test } from './support/test';
import { addEntry, createCategoryInline } from './support/training';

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

  test('a new entry shows although an earlier week was selected', async ({ app }) => {
    await addEntry(app, { minutes: '40', newCategory: 'Yoga', date: 'Sunday 17 January' });
    await app.tapButton('Previous week');

    await addEntry(app, { minutes: '25' });

    await expect(app.getButton(/^Yoga, 25 minutes/)).toBeVisible();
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

  test('a future time is rejected beside its field', async ({ app }) => {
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

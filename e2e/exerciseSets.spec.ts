import { openLogSegment, saveForm } from './support/log';
import { addTask, getTaskCheckbox } from './support/planner';
import { expect, test } from './support/test';
import { addExercise, createCategoryInline } from './support/training';

/** Leaves the form open with two sets of 5 × 80. */
async function fillSquatSession(app) {
  await openLogSegment(app, 'Training');
  await app.tapButton('Add training');
  await createCategoryInline(app, 'Strength');
  await app.tapButton('45 minutes');
  await addExercise(app, 'Squat', { reps: '5', weight: '80' });
  await app.tapButton('Add set to Squat');
}

test('an entry with exercises has its category as its title', async ({ app }) => {
  await fillSquatSession(app);

  await expect(app.getControl('heading', 'Strength')).toBeVisible();
});

test('a repeated session with one changed weight takes four taps', async ({ app, page }) => {
  await fillSquatSession(app);
  await expect(app.getField('Reps or count')).toBeHidden();
  await saveForm(app, 'Strength');
  await app.advanceSeconds(86_400);

  await app.tapButton('Add training');
  await app.tapButton(/^Repeat last session/);
  await app.getField('Squat, set 2, kg').tap();
  // The tap selects the old weight, which react-native-web does in a timer.
  await page.waitForFunction(() => document.getSelection()?.toString() === '80');
  await page.keyboard.type('82,5');
  await expect(app.getText('5 × 80')).toHaveCount(2);
  await expect(app.getText('Heaviest yet')).toBeVisible();
  await saveForm(app, 'Strength');

  await expect(app.getButton(/^Strength, 45 minutes, .*Squat, 10 reps$/)).toHaveCount(2);
  await app.tapButton(/^Exercises/);
  await app.tapButton(/^Squat/);
  await expect(app.getButton('Today, 5 × 80, 5 × 82.5 kg, Heaviest yet')).toBeVisible();
});

test('a weight in pounds reads back as typed, and its name is suggested', async ({ app }) => {
  await fillSquatSession(app);
  await app.tapButton('Options for Squat');
  await app.tapButton(/^Switch to lb/);
  await app.getField('Squat, set 1, lb').fill('1002.25');
  await saveForm(app, 'Strength');

  await app.tapButton('Add training');
  await app.tapButton('Add exercise');
  await app.tapButton('Use Squat');

  await expect(app.getField('Squat, set 1, lb')).toHaveValue('1002.25');
});

test('an entry being filled in survives a kill, until it is discarded', async ({ app }) => {
  await fillSquatSession(app);
  await app.getField('Squat, set 2, reps').fill('4');
  await app.setForeground(false);
  await expect.poll(() => app.selectRows('SELECT id FROM EntryDraft')).toHaveLength(1);

  await app.restart();
  await openLogSegment(app, 'Training');
  await app.tapButton('Continue');
  await expect(app.getField('Squat, set 2, reps')).toHaveValue('4');
  await app.tapButton('Close');
  await app.tapDialogButton('Discard');

  await expect(app.getText('No training yet')).toBeVisible();
  expect(await app.selectRows('SELECT id FROM EntryDraft')).toEqual([]);
});

test('an exercise that is left empty neither blocks the save nor drops the count', async ({
  app,
}) => {
  await openLogSegment(app, 'Training');
  await app.tapButton('Add training');
  await createCategoryInline(app, 'Strength');
  await app.tapButton('45 minutes');
  await app.getField('Reps or count').fill('30');
  await app.tapButton('Add exercise');

  await saveForm(app, 'Strength');

  await expect(app.getButton(/^Strength, 45 minutes, .*30 reps$/)).toBeVisible();
  expect(await app.selectRows('SELECT id FROM EntryDraft')).toEqual([]);
});

test('the Undo of a removed exercise closes with its form', async ({ app }) => {
  await fillSquatSession(app);
  await app.tapButton('Options for Squat');
  await app.tapButton('Remove exercise');

  await saveForm(app, 'New entry');

  await expect(app.getText('Exercise removed')).toBeHidden({ timeout: 1000 });
});

test('an entry completes the task that it was started from', async ({ app }) => {
  await fillSquatSession(app);
  await saveForm(app, 'Strength');
  await app.openTab('Today');
  await addTask(app, 'First', { Activity: 'Strength' });
  await addTask(app, 'Second', { Activity: 'Strength' });

  await app.tapButton('Start Second');
  await app.tapButton(/^Repeat last session/);
  await saveForm(app, 'Strength');

  await expect(getTaskCheckbox(app, 'Second')).toBeChecked();
  await expect(getTaskCheckbox(app, 'First')).not.toBeChecked();
  expect(await app.selectRows('SELECT id FROM EntryDraft')).toEqual([]);
});

import { fillTime, openLogSegment, saveForm } from '../support/log';
import { expect } from '../support/test';
import { createCategoryInline } from '../support/training';

const LONGEST_CATEGORY_NAME = 'Mountaineering and bouldering!';
const LONG_NOTE =
  'Warmed up slowly, then worked the overhang on the left wall until my fingers gave out. '.repeat(
    3,
  );

export const TRAINING_SCENES = {
  async visitFirstTraining(app, capture) {
    await openLogSegment(app, 'Training');
    await capture('empty');
    await app.tapButton('Categories');
    await capture('noCategories');
    await app.tapButton('Back');

    await app.tapButton('Log your first entry');
    await fillTime(app, '18:00');
    await app.tapButton('Save');
    await capture('entryErrors');

    await createCategoryInline(app, LONGEST_CATEGORY_NAME);
    await fillTime(app, '07:00');
    await app.getField('Minutes').fill('600');
    await app.getField('Reps or count').fill('999999');
    await app.getField('Note').fill(LONG_NOTE);
    await saveForm(app, 'New entry');
    await capture('longestText');
  },

  async visitTraining(app, capture) {
    await app.loadDemoData();
    await openLogSegment(app, 'Training');
    await capture('week');
    await app.selectOption('Month');
    await capture('month');
    await app.selectOption('Year');
    await app.tapButton('Previous year');
    await capture('year');

    await app
      .getButton(/^Yoga, /)
      .first()
      .tap();
    await capture('editEntry');
    await app.tapButton('Close');

    await app.tapButton('Categories');
    await capture('categories');
    await app.tapButton('Delete Cycling');
    await app.getControl('radio', 'Strength').tap();
    await capture('moveEntries');
    await app.tapDialogButton('New category');
    await app.getField('Name').fill('yoga');
    await app.tapButton('Save');
    await capture('duplicateCategory');
  },

  async visitExerciseSets(app, capture) {
    await app.loadDemoData();
    await openLogSegment(app, 'Training');
    await app.tapButton('Add training');
    await app.selectOption('Strength');
    await expect(app.getButton(/^Repeat last session/)).toBeVisible();
    await capture('repeatOffer');

    await app.tapButton(/^Repeat last session/);
    await app.getField('Squat, set 1, kg').fill('82.5');
    await expect(app.getText('Heaviest yet')).toBeVisible();
    await capture('sets');

    await app.tapButton(/^When, /);
    await capture('when');
    await app.tapDialogButton('Done');

    await app.tapButton('Add exercise');
    await app.getField('Exercise 3, set 1, reps').fill('8');
    await app.tapButton('Save');
    await expect(app.getText('Name this exercise, or remove it.')).toBeVisible();
    await capture('errors');

    await app.tapButton('Options for Squat');
    await capture('menu');
    await app.tapButton('See progress');
    await expect(app.getControl('img', /^Best set over time/)).toBeVisible();
    await capture('progress');

    await app.setForeground(false);
    await app.restart();
    await openLogSegment(app, 'Training');
    await expect(app.getButton('Continue')).toBeVisible();
    await capture('draft');

    await app.tapButton(/^Exercises/);
    await capture('exercises');
  },

  async visitTrainingLoadFailure(app, capture) {
    await app.injectFault('FROM ExerciseEntry');
    await app.openTab('Log');
    await expect(app.getButton('Try again')).toBeVisible();
    await capture('error');
  },
};

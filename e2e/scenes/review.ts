import { addLifeArea } from '../support/direction';
import { getTaskCheckbox, pickOption, saveEditor } from '../support/planner';
import { openDayPage, openWeeklyReview } from '../support/review';
import { expect } from '../support/test';

export const REVIEW_SCENES = {
  async visitDayPage(app, capture) {
    await openDayPage(app);
    await expect(app.getText('Nothing here yet')).toBeVisible();
    await capture('empty');

    await app.loadDemoData();
    await app.tapButton('Previous day');
    await expect(app.getControl('heading', 'Runs')).toBeVisible();
    await capture('filled');

    await app.getButton('You read your mantra').scrollIntoViewIfNeeded();
    await capture('filledEnd');
  },

  async visitDayPageWithLateTask(app, capture) {
    await app.loadDemoData();
    await getTaskCheckbox(app, 'Book dentist').tap();
    await openDayPage(app);
    await app.getButton(/^Book dentist/).scrollIntoViewIfNeeded();
    await expect(app.getControl('heading', 'Also finished')).toBeVisible();
    await capture('alsoFinished');
  },

  async visitWeeklyReview(app, capture) {
    await app.openTab('Direction');
    await addLifeArea(app, 'Friends, neighbours and my community too');
    await openWeeklyReview(app);
    await expect(app.getText('A quiet week')).toBeVisible();
    await capture('empty');

    await app.loadDemoData();
    await app.updateSettings({ weeklyGoalMeters: 30_000 });
    await expect(app.getControl('group', /^Running/)).toBeVisible();
    await capture('filled');

    await app.getButton(/^Add task to Friends/).scrollIntoViewIfNeeded();
    await capture('filledEnd');

    await app.tapButton('Back');
    await app.setTime('2027-02-18T09:00:00Z');
    await app.tapButton('Weekly review');
    await app.getButton('Add task to Learning').scrollIntoViewIfNeeded();
    await capture('inactiveAreas');
  },

  async visitWeekPlanning(app, capture) {
    await app.loadDemoData();
    await app.openTab('Direction');
    await addLifeArea(app, 'Friends, neighbours and my community too');
    await openWeeklyReview(app);
    await app.tapButton('Plan next week');
    await app
      .getButton(/^Next week: /)
      .first()
      .tap();
    await expect(app.getButton(/^Undo: /)).toBeVisible();
    await capture('unfinished');

    await app.tapButton('See the week ahead');
    await app.tapButton(/^Thursday, /);
    await app.tapButton('Add a task on Thursday');
    await app.getField('Title').fill('Tempo run');
    await pickOption(app, 'Activity', 'Run');
    await saveEditor(app);
    await capture('selectedDay');

    await app.tapButton(/^Thursday, .*with a run$/);
    await capture('weekAhead');

    await app.tapButton('Finish review');
    await expect(app.getText('Last review: Today')).toBeVisible();
    await capture('finished');
  },
};

import { openPlanAhead } from '../support/planAhead';
import { getTaskButton, getTaskCheckbox, pickOption, selectDay } from '../support/planner';
import { expect } from '../support/test';

export const PLAN_AHEAD_SCENES = {
  async visitEmptyPlanAhead(app, capture) {
    await openPlanAhead(app, 'Upcoming');
    await expect(app.getText('The days ahead are open')).toBeVisible();
    await capture('upcoming');
    await app.selectOption('Someday');
    await expect(app.getText('Room for someday')).toBeVisible();
    await capture('someday');
  },

  async visitPlanAhead(app, capture) {
    await app.loadDemoData();
    await openPlanAhead(app, 'Upcoming');
    await expect(getTaskCheckbox(app, 'Send the proposal')).toBeVisible();
    await capture('upcoming');
    await app.selectOption('Someday');
    await expect(getTaskCheckbox(app, 'Learn Italian')).toBeVisible();
    await capture('someday');
    await app.selectOption('Repeating');
    await getTaskButton(app, 'Stretch').tap();
    await app.tapButton(/^Take a break/);
    await expect(app.page.getByRole('dialog')).toBeVisible();
    await capture('breakSheet');
    await selectDay(app, '26 January');
    await app.setTime('2027-01-24T09:00:00Z');
    await expect(app.getControl('img', /3 skipped/)).toBeVisible();
    await capture('series');
    await app.tapButton('Edit repeating task');
    await pickOption(app, 'Repeat', 'Monthly');
    await app.getField('Months apart').scrollIntoViewIfNeeded();
    await capture('monthly');
  },

  async visitMovedTask(app, capture) {
    await app.loadDemoData();
    await app.tapButton('Move Book dentist to today');
    await app.tapButton('History');
    await selectDay(app, '19 January');
    await app.getButton(/^Book dentist, .*Moved to today/).scrollIntoViewIfNeeded();
    await capture('history');

    await app.tapButton('Open day');
    await expect(app.getControl('heading', 'Your day')).toBeVisible();
    await app.getButton(/^Book dentist, .*Moved to today/).scrollIntoViewIfNeeded();
    await capture('dayPage');
  },

  async visitSeriesEndDate(app, capture) {
    await app.loadDemoData();
    await selectDay(app, '24 January');
    await expect(getTaskCheckbox(app, 'Dinner with the family')).toBeVisible();
    await getTaskButton(app, 'Stretch').tap();
    await app.tapButton('Delete task');
    await app.tapDialogButton('All future');
    await selectDay(app, '22 January');
    await expect(getTaskCheckbox(app, 'Send the proposal')).toBeVisible();
    await getTaskButton(app, 'Stretch').tap();
    await app.getButton('Remove end date').scrollIntoViewIfNeeded();
    await capture('editor');
  },
};

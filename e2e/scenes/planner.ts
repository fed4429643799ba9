import {
  addTask,
  getTaskButton,
  getTaskCheckbox,
  LONGEST_TITLE,
  openNewTask,
  pickOption,
  saveEditor,
  selectDay,
} from '../support/planner';
import { expect } from '../support/test';

async function showText(app, text: string | RegExp) {
  await app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export const PLANNER_SCENES = {
  async visitEmptyPlanner(app, capture) {
    await expect(app.getButton('Add your first task')).toBeVisible();
    await capture('today');
    await app.tapButton('History');
    await expect(app.getText('No tasks on this day.')).toBeVisible();
    await capture('history');
    await app.tapButton('Repeating tasks');
    await expect(app.getText('Nothing repeats yet')).toBeVisible();
    await capture('repeatingTasks');
  },

  async visitToday(app, capture) {
    await app.loadDemoData();
    await expect(getTaskCheckbox(app, 'Call Mum')).toBeVisible();
    await capture('filled');
    await app.setTime('2027-01-21T18:30:00Z');
    for (const title of ['Write the proposal', 'Evening run', 'Call Mum']) {
      await getTaskCheckbox(app, title).tap();
    }
    await showText(app, 'All done for today');
    await capture('allDoneAndEarlier');
    await selectDay(app, '22 January');
    await expect(getTaskCheckbox(app, 'Send the proposal')).toBeVisible();
    await capture('tomorrow');
  },

  async visitPlannerHistory(app, capture) {
    await app.loadDemoData();
    await app.tapButton('History');
    await selectDay(app, '19 January');
    await expect(getTaskCheckbox(app, 'Book dentist')).toBeVisible();
    await capture('filled');
    await app.tapButton('Repeating tasks');
    await expect(getTaskButton(app, 'Change the water filter')).toBeVisible();
    await capture('repeatingTasks');
    await getTaskButton(app, 'Change the water filter').tap();
    await app.tapButton('Edit repeating task');
    await expect(app.getField('Days apart')).toHaveValue('90');
    await capture('seriesEditor');
  },

  async visitTaskEditor(app, capture) {
    await app.loadDemoData();
    await openNewTask(app, 'Run 5 km every Mon and Thu !high #health');
    await expect(app.getButton('Apply all')).toBeVisible();
    await capture('suggestions');
    await app.tapButton('Apply all');
    await expect(app.getField('Distance in km')).toHaveValue('5');
    await capture('weekly');
    for (const [stateName, rowName] of [
      ['dateSheet', /^Starts, /],
      ['lifeAreaSheet', /^Life area, /],
      ['repeatSheet', /^Repeat, /],
      ['activitySheet', /^Activity, /],
    ]) {
      await app.tapButton(rowName);
      await expect(app.page.getByRole('dialog')).toBeVisible();
      await capture(stateName);
      await app.tapDialogButton('Close');
      await app.waitUntilSheetCloses();
    }
    await pickOption(app, 'Repeat', 'Every few days');
    await app.getField('Days apart').fill('400');
    await app.getField('Title').fill('');
    await app.tapButton('Save');
    await expect(app.getText('Give the task a title.')).toBeVisible();
    await capture('invalid');
  },

  async visitTaskDialogs(app, capture) {
    await addTask(app, 'Stretch', { Repeat: 'Daily' });
    await getTaskButton(app, 'Stretch').tap();
    await app.getField('Title').fill('Stretch for longer');
    await app.tapButton('Save');
    await expect(app.getButton('This one')).toBeVisible();
    await capture('editScope');
    await app.tapDialogButton('Cancel');
    await app.tapButton('Delete task');
    await expect(app.getText('Delete “Stretch”?')).toBeVisible();
    await capture('deleteScope');
  },

  async visitPlannerLongText(app, capture) {
    await app.loadDemoData();
    await app.getField('Today’s focus').fill(LONGEST_TITLE);
    await openNewTask(app, LONGEST_TITLE);
    await app.getField('Notes').fill('Ask for the reference number.\nThe office closes at four.');
    await app.selectOption('High');
    await pickOption(app, 'Life area', 'Learning');
    await pickOption(app, 'Repeat', 'Weekdays');
    await pickOption(app, 'Activity', 'Meditation');
    await showText(app, 'Priority');
    await capture('editor');
    await saveEditor(app);
    await showText(app, /^Tasks · /);
    await capture('today');
  },

  async visitPlannerFailures(app, capture) {
    await addTask(app, 'Stretch', { Repeat: 'Daily' });
    await expect(getTaskCheckbox(app, 'Stretch')).toBeVisible();
    await app.injectFault();
    await app.setTime('2027-01-22T22:00:00Z');
    await expect(app.getText(/^Some repeating tasks are missing/)).toBeVisible();
    await app.getField('Today’s focus').fill('Rest');
    await expect(app.getText('Your focus isn’t saved yet.')).toBeVisible();
    await capture('diskFull');
    await app.injectFault('FROM DayFocus');
    await app.tapButton('History');
    await expect(app.getText('This didn’t load')).toBeVisible();
    await capture('historyError');
  },
};

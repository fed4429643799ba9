import { addLifeArea } from './support/direction';
import { openLogSegment, saveForm } from './support/log';
import { stopTimer } from './support/meditation';
import { writeNote } from './support/notes';
import {
  addTask,
  getTaskButton,
  getTaskCheckbox,
  openNewTask,
  pickOption,
  saveEditor,
} from './support/planner';
import { holdToEnd, setLocationState } from './support/recording';
import { openDayPage, openWeeklyReview } from './support/review';
import { expect, test } from './support/test';
import { addEntry } from './support/training';

test.describe('a task linked to a 1 km run', () => {
  test.beforeEach(async ({ app }) => {
    await setLocationState(app, { access: 'always' });
    await app.page.evaluate(() => {
      const { clock, routeReplay } = globalThis.devTools.adapters;
      clock.setRate(0);
      routeReplay.selectSampleRoute('1.2 km in 6:00');
    });
    await openNewTask(app, 'Park loop');
    await pickOption(app, 'Activity', 'Run');
    await app.getField('Distance in km').fill('1');
    await saveEditor(app);
    await app.tapButton('Start Park loop');
  });

  /** Records from Run Setup at 5:00 per kilometer, and saves the run. */
  async function recordRun(app, durationSeconds: number) {
    await app.tapButton('Start');
    await expect(app.getButton('Pause')).toBeVisible();
    await app.advanceSeconds(durationSeconds);
    await holdToEnd(app);
    await app.tapButton('Save');
  }

  test('opens Run Setup with its target', async ({ app }) => {
    await expect(app.getField('Target in kilometres')).toHaveValue(/^1(\.0)?$/);
  });

  test('stays open after a run of 600 m', async ({ app }) => {
    await recordRun(app, 180);
    await expect(app.getText('Run saved')).toBeVisible();

    expect(await app.selectRows('SELECT completedAt FROM Task')).toEqual([{ completedAt: null }]);
    await app.openTab('Today');
    await expect(app.getButton('Start Park loop')).toBeVisible();
  });

  test('is checked off by a run of 1.2 km, until Undo', async ({ app }) => {
    await recordRun(app, 360);

    await expectCheckOffAndUndo(app, 'Park loop');
  });
});

/** Expects the toast and the checked row on Today, and that Undo unchecks the row. */
async function expectCheckOffAndUndo(app, title: string) {
  await expect(app.getText(`Checked off “${title}”`)).toBeVisible();
  await app.openTab('Today');
  await expect(getTaskCheckbox(app, title)).toBeChecked();

  await app.tapButton('Undo');

  await expect(getTaskCheckbox(app, title)).not.toBeChecked();
}

test('a training task opens the form in its category, and is checked off until Undo', async ({
  app,
}) => {
  await openLogSegment(app, 'Training');
  await addEntry(app, { minutes: '20', newCategory: 'Yoga' });
  await app.openTab('Today');
  await openNewTask(app, 'Gym');
  await app.tapButton('Activity, None');
  await app.tapDialogButton('New training category');
  await app.getField('Name').fill('Strength');
  await saveForm(app, 'New category');
  await expect(app.getButton('Activity, Strength')).toBeVisible();
  await saveEditor(app);

  await app.tapButton('Start Gym');
  await expect(app.getControl('radio', 'Strength')).toBeChecked();
  await app.tapButton('30 minutes');
  await saveForm(app, 'New entry');

  await expectCheckOffAndUndo(app, 'Gym');
});

test('a daily meditation task starts the timer, and is checked off until Undo', async ({ app }) => {
  await addTask(app, 'Sit', { Repeat: 'Daily', Activity: 'Meditation' });

  await app.tapButton('Start Sit');
  await expect(app.getButton('Stop')).toBeVisible();
  await app.advanceSeconds(600);
  await stopTimer(app);

  await expectCheckOffAndUndo(app, 'Sit');
});

test.describe('a typed title', () => {
  test('shows chips, and one tap applies them and shortens the title', async ({ app }) => {
    await app.openTab('Direction');
    await addLifeArea(app, 'Health');
    await app.openTab('Today');
    await openNewTask(app, 'Run 5 km on Saturday !high #health');

    await app.tapButton('Apply all');
    await saveEditor(app);

    await app.tapButton('View');
    await expect(app.getControl('heading', 'Saturday')).toBeVisible();
    await expect(getTaskButton(app, 'Run')).toHaveAccessibleName('Run, High, 5 km, Health');
  });

  test('is saved as typed without that tap', async ({ app }) => {
    await openNewTask(app, 'Gym every Mon and Thu');
    await expect(app.getButton('Apply Every Mon, Thu')).toBeVisible();

    await saveEditor(app);

    await expect(getTaskButton(app, 'Gym.*')).toHaveAccessibleName('Gym every Mon and Thu');
  });

  test('"Call May" shows no chip and stays due today', async ({ app }) => {
    await openNewTask(app, 'Call May');
    await expect(app.getButton(/^Apply/)).toHaveCount(0);

    await saveEditor(app);

    await expect(getTaskButton(app, 'Call May')).toHaveAccessibleName('Call May');
  });
});

test.describe('day page', () => {
  test('shows only the sections that have records', async ({ app, page }) => {
    await app.openTab('Notes');
    await writeNote(app, 'Shopping');
    await app.openTab('Today');

    await openDayPage(app);

    await expect(page.getByRole('heading')).toHaveText(['Your day', '21 January', 'Notes']);
  });

  test('opens a note written that day', async ({ app }) => {
    await app.openTab('Notes');
    await writeNote(app, 'After the long run');
    await app.openTab('Today');
    await openDayPage(app);

    await app.tapButton('After the long run');

    await expect(app.getField('Title')).toHaveValue('After the long run');
  });

  test('opens each record of a full day', async ({ app }) => {
    test.slow();
    await app.loadDemoData();
    await openDayPage(app);
    await app.tapButton('Previous day');
    await expect(app.getControl('heading', 'Runs')).toBeVisible();

    for (const [rowName, expectedControl] of [
      [/^Stretch/, app.getField('Title')],
      [/^8\.20 km/, app.getButton('Run options')],
      [/^Strength/, app.getButton('Delete entry')],
      [/^Meditation/, app.getControl('heading', 'Edit session')],
    ] as const) {
      await app.tapButton(rowName);
      await expect(expectedControl).toBeVisible();
      await app.tapButton(/^(Back|Close)$/);
    }
    await app.tapButton('You read your mantra');
    await expect(app.getControl('radio', 'Mantra')).toBeChecked();
  });

  test('opens the day’s focus on the Today tab', async ({ app }) => {
    await app.getField('Today’s focus').fill('Go gently');
    await openDayPage(app);

    await app.tapButton('Focus, Go gently');

    await expect(app.getField('Today’s focus')).toHaveValue('Go gently');
  });
});

test.describe('weekly review', () => {
  test('shows each chosen week beside the week before', async ({ app }) => {
    test.slow();
    await app.loadDemoData();
    await openWeeklyReview(app);
    await expect(
      app.getControl('group', 'Running, 13.4 km, 23.0 km the week before'),
    ).toBeVisible();

    await app.tapButton('Previous week');

    await expect(app.getControl('group', /^Running, 23\.0 km/)).toBeVisible();
  });

  test('adds a task to an area that has none', async ({ app }) => {
    await app.openTab('Direction');
    await addLifeArea(app, 'Family');
    await openWeeklyReview(app);

    await app.tapButton('Add task to Family');
    await app.getField('Title').fill('Call Mum');
    await app.tapButton('Save');
    await app.tapButton('Back');

    await expect(app.getButton('Family, 0 of 1 this week')).toBeVisible();
  });

  test('titles a reflection for the week', async ({ app }) => {
    await openWeeklyReview(app);

    await app.tapButton('Write a reflection');

    await expect(app.getField('Title')).toHaveValue('Reflection, 18 Jan – 24 Jan');
  });

  test('reopens the reflection that was written for the week', async ({ app }) => {
    await openWeeklyReview(app);
    await app.tapButton('Write a reflection');
    await app.getField('Note').fill('A good week.');
    await app.tapButton('Back');

    await app.tapButton('Open your reflection');

    await expect(app.getField('Note')).toHaveValue('A good week.');
  });

  test('keeps no reflection in which nothing was typed', async ({ app }) => {
    await openWeeklyReview(app);
    await app.tapButton('Write a reflection');
    await expect(app.getField('Note')).toBeVisible();

    await app.tapButton('Back');

    expect(await app.selectRows('SELECT id FROM Note')).toEqual([]);
  });
});

import { openNewTask, pickOption, saveEditor } from './support/planner';
import {
  getFigure,
  getPlayedCues,
  holdToEnd,
  openRunSetup,
  prepareRoute,
  setLocationState,
  startRun,
  waitUntilStored,
} from './support/recording';
import { expect, test } from './support/test';

/** No step is shorter than this, so no two of them end in one batch of fixes. */
const STRIDE_SECONDS = 30;

async function runFor(app, seconds: number) {
  for (let elapsedSeconds = 0; elapsedSeconds < seconds; elapsedSeconds += STRIDE_SECONDS) {
    await app.advanceSeconds(STRIDE_SECONDS);
    await waitUntilStored(app);
  }
}

async function editStep(app, rowName: RegExp, edit: () => Promise<void>) {
  await app.tapButton(rowName);
  await edit();
  await app.tapDialogButton('Done');
  await app.waitUntilSheetCloses();
}

test('4 × 400 m gives each cue once, in order, across a pause and a kill', async ({ app }) => {
  await prepareRoute(app, '5 km');
  await setLocationState(app, { minSpacingMeters: 5 });
  await openRunSetup(app);
  await app.selectOption('Intervals');
  await editStep(app, /^Warm up/, () => app.getControl('radio', 'None').tap());
  await editStep(app, /^Recover/, () => app.tapDialogButton('1 min'));
  await editStep(app, /^Cool down/, () => app.getControl('radio', 'None').tap());
  await app.tapButton('Start');
  await expect(app.getText('Fast · 1 of 4')).toBeVisible();

  await runFor(app, 150);
  await app.tapButton('Pause');
  await runFor(app, 90);
  await app.tapButton('Resume');
  await expect(app.getText('Recording')).toBeVisible();
  await runFor(app, 90);
  const cuesBeforeKill = await getPlayedCues(app);
  await app.restart();
  await app.tapDialogButton('Resume');
  await expect(app.getText('Fast · 2 of 4')).toBeVisible();
  await expect(app.getText('Recording')).toBeVisible();
  await runFor(app, 480);
  await holdToEnd(app);

  expect([...cuesBeforeKill.spokenTexts, ...(await getPlayedCues(app)).spokenTexts]).toEqual([
    'Fast, 1 of 4. 400 metres.',
    'Recover. 1 minute.',
    'Fast, 2 of 4. 400 metres.',
    'Recover. 1 minute.',
    'Fast, 3 of 4. 400 metres.',
    'Recover. 1 minute.',
    'Fast, 4 of 4. 400 metres.',
    expect.stringMatching(/^Workout complete\./),
  ]);
  await expect(app.getControl('group', /^Fast \d, 400 m,/)).toHaveCount(4);
  await expect(app.getControl('group', /^Recover, \d+ m, 1:00,/)).toHaveCount(3);
});

test('Setup remembers the last workout', async ({ app }) => {
  await prepareRoute(app, '40 m');
  await openRunSetup(app);
  await app.selectOption('Intervals');
  await editStep(app, /^Repeats/, () => app.tapDialogButton('6'));
  await app.tapButton('Start');
  await holdToEnd(app);
  await app.tapButton('Discard');
  await app.tapDialogButton('Discard');

  await app.tapButton('Start a run');

  await expect(app.getText('6 × 400 m')).toBeVisible();
});

test('a task’s start button sets up its workout', async ({ app }) => {
  await prepareRoute(app, '5 km');
  await openNewTask(app, 'Track session');
  await pickOption(app, 'Activity', 'Run');
  await app.selectOption('Intervals');
  await editStep(app, /^Fast/, () => app.tapDialogButton('800 m'));
  await saveEditor(app);

  await app.tapButton('Start Track session');
  await app.tapButton('Start');

  await expect(getFigure(app, 'To go, then fast 800 m, 10:00')).toBeVisible();
  expect(await app.selectRows('SELECT title FROM Run JOIN Task ON Task.id = taskId')).toEqual([
    { title: 'Track session' },
  ]);
});

test('auto-pause leaves a 5-minute stop out of 3 km in 15:00', async ({ app }) => {
  await app.updateSettings({ autoPause: true });
  await startRun(app, { routeName: '3 km with a stop' });

  await app.advanceSeconds(600);
  await expect(app.getText('Auto-paused')).toBeVisible();
  await app.advanceSeconds(600);

  await expect(getFigure(app, /^kilometres, (2\.9[7-9]|3\.0[0-3])$/)).toBeVisible();
  await expect(getFigure(app, /^Time, (14:5\d|15:0\d)$/)).toBeVisible();
});

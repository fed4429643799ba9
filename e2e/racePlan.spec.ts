import { holdToEnd, setLocationState } from './support/recording';
import { createHalfMarathonPlan, openPlanForm } from './support/racePlan';
import { expect, test } from './support/test';

const LONG_RUNS_SQL = "SELECT activityMeters FROM Task WHERE title = 'Long run' ORDER BY dueDate";

/** Starts today's run from the plan's screen, and records `minutes` at 5:35 /km. */
async function runTodaysTask(app, date, title, minutes) {
  await app.setTime(`${date}T09:00:00Z`);
  await app.page.evaluate(() => {
    const { clock, routeReplay } = globalThis.devTools.adapters;
    clock.setRate(0);
    routeReplay.selectSampleRoute('Half marathon');
  });
  await app.tapButton(`Start ${title}`);
  await app.tapButton('Start');
  await expect(app.getButton('Pause')).toBeVisible();
  await app.advanceSeconds(minutes * 60);
  await holdToEnd(app);
  await app.tapButton('Save');
  await app.tapButton(/^Race plan/);
}

test('creates a half marathon plan, runs a week, misses one and rebuilds it', async ({ app }) => {
  test.slow();
  await setLocationState(app, { access: 'always' });
  await createHalfMarathonPlan(app);
  await expect(app.getText('Week 1 of 12')).toBeVisible();

  await runTodaysTask(app, '2027-01-26', 'Easy run', 40);
  await runTodaysTask(app, '2027-01-28', 'Intervals', 45);
  await runTodaysTask(app, '2027-01-31', 'Long run', 80);
  await expect(app.page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await expect(app.getText(/^Tue · 7 km, ran 7\.\d+ km$/)).toBeVisible();
  await expect(app.getText(/^29\.\d of 28 km$/)).toBeVisible();
  await expect(app.getText(/^Recent runs suggest about 2\sh\s\d\smin$/)).toBeVisible();

  await app.setTime('2027-02-08T09:00:00Z');
  await app.tapButton('Rebuild the plan');
  await app.tapButton('Preview plan');
  await app.tapButton('Use this plan');

  await expect(app.getText('0 of 21 km')).toBeVisible();
  await expect(app.getButton('Rebuild the plan')).toBeHidden();
  expect((await app.selectRows(LONG_RUNS_SQL)).slice(0, 3)).toEqual([
    { activityMeters: 14_000 },
    { activityMeters: 15_000 },
    { activityMeters: 10_500 },
  ]);
});

test('offers a shorter race when the date is too near', async ({ app }) => {
  await openPlanForm(app, 'Marathon');
  await expect(app.getButton('Preview plan')).toBeDisabled();

  await app.tapButton('5K instead');

  await expect(app.getButton('Preview plan')).toBeEnabled();
});

test('ends a plan after a restart, and removes its open tasks', async ({ app }) => {
  await createHalfMarathonPlan(app);
  await expect(app.getButton('Plan options')).toBeVisible();
  await app.restart();
  await app.openTab('Run');
  await app.tapButton(/^Race plan/);

  await app.tapButton('Plan options');
  await app.tapDialogButton('End this plan');
  await expect(app.getText('End this plan?')).toBeVisible();
  await app.tapDialogButton('End plan');

  await expect(app.getText('No runs yet. Start one.')).toBeVisible();
  expect(await app.selectRows('SELECT id FROM Task')).toEqual([]);
});

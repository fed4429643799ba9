import {
  enableRenderLog,
  listLaunchModules,
  listReloadStatements,
  listRenderedTexts,
} from './support/instrumentation';
import { addTask, getTaskCheckbox } from './support/planner';
import { getFigure, startRun } from './support/recording';
import { expect, test } from './support/test';

const LAZY_MODULE_PATTERN =
  /features\/\w+\/screens\/|gifted-charts|react-native-calendars|flash-list|chrono-node|saxen|fflate|fitMessages/;

test('launch evaluates no screen but Today, and no chart or parser', async ({ app }) => {
  const paths = await listLaunchModules(app);

  expect(paths.filter((path) => LAZY_MODULE_PATTERN.test(path))).toEqual([
    '/features/planner/screens/TodayScreen.tsx',
  ]);
});

test('checking a task renders its row and the count, but no other row', async ({ app }) => {
  await enableRenderLog(app);
  await addTask(app, 'Water the plants');
  await addTask(app, 'Call the bank');
  await getTaskCheckbox(app, 'Call the bank').tap({ trial: true });

  const texts = await listRenderedTexts(app, async () => {
    await getTaskCheckbox(app, 'Water the plants').tap();
    await expect(app.getText('Tasks · 1 of 2 done')).toBeVisible();
  });

  expect(texts).toEqual(expect.arrayContaining(['Water the plants', 'Tasks · 1 of 2 done']));
  expect(texts).not.toContain('Call the bank');
});

test('a GPS fix renders only the live figures', async ({ app }) => {
  await enableRenderLog(app);
  await startRun(app);
  await app.advanceSeconds(30);
  await expect(getFigure(app, 'kilometres, 0.10')).toBeVisible();

  const texts = await listRenderedTexts(app, async () => {
    await app.advanceSeconds(6);
    await expect(getFigure(app, 'kilometres, 0.12')).toBeVisible();
  });

  expect(texts).toContain('0.12');
  expect(texts.filter((text) => /Recording|Pause|Hold to end/.test(text))).toEqual([]);
});

test('a hidden tab runs no queries', async ({ app }) => {
  const todayStatements = await listReloadStatements(app);
  for (const tabName of ['Run', 'Log', 'Direction', 'Notes', 'Today']) {
    await app.openTab(tabName);
  }

  expect(todayStatements).not.toEqual([]);
  expect(await listReloadStatements(app)).toEqual(todayStatements);
});

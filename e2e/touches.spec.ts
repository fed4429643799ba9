import { openLogSegment } from './support/log';
import { addTask } from './support/planner';
import { openRunSetup, prepareRoute } from './support/recording';
import { expect, test } from './support/test';

test('a double tap on Save does not open the form that is under it', async ({ app }) => {
  await openLogSegment(app, 'Calm');
  await app.tapButton('Add session');
  await app.tapButton('15 minutes');

  await app.doubleTap(app.getButton('Save'));

  await expect(app.getButton(/^Today, 15 minutes/)).toBeVisible();
});

test('a double tap on Start leaves the run recording', async ({ app }) => {
  await prepareRoute(app, '1.2 km in 6:00');
  await openRunSetup(app);

  await app.doubleTap(app.getButton('Start'));

  await expect(app.getButton('Pause')).toBeVisible();
  expect(await app.selectRows('SELECT state FROM Run')).toEqual([{ state: 'recording' }]);
});

test('a double tap on a checkbox in a life area completes one task', async ({ app, page }) => {
  await app.loadDemoData();
  await app.openTab('Direction');
  await app.tapButton(/^Work/);
  const countCompleted = async () =>
    (await app.selectRows('SELECT id FROM Task WHERE completedAt IS NOT NULL')).length;
  const initialCount = await countCompleted();

  await app.doubleTap(page.getByRole('checkbox', { checked: false }).first());

  expect(await countCompleted()).toBe(initialCount + 1);
});

test('a double tap on Earlier’s arrow moves one task', async ({ app }) => {
  await addTask(app, 'Shop');
  await addTask(app, 'Call');
  await app.setTime('2027-01-22T09:00:00Z');

  await app.doubleTap(app.getButton(/^Move (Shop|Call) to today$/).first());

  expect(await app.selectRows(`SELECT id FROM Task WHERE dueDate = '2027-01-22'`)).toHaveLength(1);
});

test('a double tap on a row leaves its sheet open, and a later tap outside closes it', async ({
  app,
  page,
}) => {
  await app.tapButton('Settings');

  await app.doubleTap(app.getButton(/^Units, /));
  await app.getControl('radio', 'Miles').tap({ trial: true });
  await page.touchscreen.tap(195, 150);

  await app.waitUntilSheetCloses();
  await expect(app.getButton('Units, Kilometres')).toBeVisible();
});

test('both taps of a double tap count on a stepper', async ({ app }) => {
  await app.loadDemoData();
  await openLogSegment(app, 'Training');

  await app.doubleTap(app.getButton('Previous week'));

  await expect(app.getText('4 Jan – 10 Jan')).toBeVisible();
});

test('the last row scrolls clear of a toast', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openLogSegment(app, 'Calm');
  for (const minutes of [5, 10]) {
    await app.tapButton('Add session');
    await app.tapButton(`${minutes} minutes`);
    await app.tapButton('Save');
  }
  await app.tapButton(/^Today, 5 minutes/);
  await app.tapButton('Delete session');
  const row = app.getButton(/^Today, 10 minutes/);
  const toast = page.getByRole('status');

  await expect(async () => {
    await row.evaluate((element) => element.scrollIntoView({ block: 'start' }));
    const [rowBox, toastBox] = [await row.boundingBox(), await toast.boundingBox()];
    expect(rowBox.y + rowBox.height).toBeLessThanOrEqual(toastBox.y);
  }).toPass({ timeout: 5000 });
});

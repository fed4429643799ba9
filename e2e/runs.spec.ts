import { createWatchPayload } from '../dev/samples/watchPayloads';
import {
  addTreadmillRun,
  addWeeklyRuns,
  FIVE_KILOMETER_ROW,
  openRunTab,
  openSampleRun,
  selectMenuAction,
} from './support/runs';
import { expect, test } from './support/test';
import { sendWatchFile } from './support/watch';

async function openTrim(app) {
  await openSampleRun(app);
  await selectMenuAction(app, 'Run options', 'Trim the end');
}

test.describe('Run tab', () => {
  test('adds a treadmill run to the weekly total', async ({ app }) => {
    await app.openTab('Run');
    await expect(app.getText('No runs yet. Start one.')).toBeVisible();

    await addTreadmillRun(app, '7,5', '40');

    await expect(app.getControl('group', 'This week, 7.5 km')).toBeVisible();
  });

  test('edits a treadmill run, and clears the error once the time is corrected', async ({
    app,
  }) => {
    await app.openTab('Run');
    await addTreadmillRun(app, '5', '25');
    await app.tapButton(/^5\.00 km/);
    await app.tapButton('Edit distance and time');
    await app.getField('Minutes').fill('3');
    await app.tapButton('Save');
    await expect(app.getText(/faster than anyone runs/)).toBeVisible();

    await app.getField('Minutes').fill('30');

    await expect(app.getText(/faster than anyone runs/)).toBeHidden();
    await app.tapButton('Save');
    await expect(app.getControl('group', 'Moving time, 30:00')).toBeVisible();
  });

  test('returns to the top of the list after Save', async ({ app, page }) => {
    await addWeeklyRuns(app);
    await app.openTab('Run');
    await app.getButton(/ km, /).first().hover();
    await page.mouse.wheel(0, 1500);
    await expect(app.getButton(/^Progress/)).not.toBeInViewport();

    await addTreadmillRun(app, '5', '25');

    await expect(app.getButton(/^Progress/)).toBeInViewport();
  });

  test('steps Progress back and sets a weekly goal', async ({ app }) => {
    await app.openTab('Run');
    await addTreadmillRun(app, '5', '25');
    await app.tapButton(/^Progress/);
    await app.tapButton('Previous week');
    await expect(app.getText('No runs in this period.')).toBeVisible();

    await app.tapButton('Weekly goal, None');
    await app.getField('Distance a week (km)').fill('20');
    await app.tapButton('Save');
    await app.tapButton('Back');

    await expect(app.getControl('progressbar', 'Weekly goal, 5.0 of 20 km')).toBeVisible();
  });

  test('shows miles in the list, the detail and the share image', async ({ app }) => {
    await app.openTab('Run');
    await addTreadmillRun(app, '5', '25');

    await app.updateSettings({ units: 'mi' });

    await app.tapButton('3.11 mi, Today, 25:00, 8:03 /mi, Treadmill');
    await expect(app.getControl('group', 'Average pace, 8:03 /mi')).toBeVisible();
    await app.tapButton('Share image');
    await expect(app.getControl('img', 'Share image: 3.11 mi in 25:00 at 8:03 /mi')).toBeVisible();
  });

  test('loads older runs as the list scrolls', async ({ app, page }) => {
    await app.runSql(`WITH RECURSIVE counter (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM counter WHERE n < 90)
       INSERT INTO Run (id, source, mode, startedAt, endedAt, utcOffsetMinutes, state, movingSeconds, distanceMeters)
       SELECT n, 'manual', 'open', n * 86400000, n * 86400000, 0, 'saved', 1800, n * 100 FROM counter`);
    await app.openTab('Run');
    await app.getButton(/^9\.00 km/).hover();

    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(app.getButton(/^0\.10 km/)).toBeVisible({ timeout: 500 });
    }).toPass();
  });

  test('opens the summary of an unsaved run with its new personal best', async ({ app }) => {
    await openRunTab(app);
    await app.runSql(`UPDATE Run SET state = 'finished' WHERE movingSeconds = 1594`);

    await app.tapButton(/^5\.21 km.*Review$/);

    await expect(app.getText('New personal best')).toBeVisible();
  });
});

test.describe('Run Detail', () => {
  test('updates the personal bests after a delete', async ({ app }) => {
    await openRunTab(app);
    await app.tapButton('Personal bests');
    await app.tapButton(/^Best 5 km, .*18 Jan$/);

    await selectMenuAction(app, 'Run options', 'Delete run');
    await app.tapDialogButton('Delete');

    await expect(app.getButton(/^Best 5 km, .*14 Jan$/)).toBeVisible();
    await app.tapButton('Back');
    await expect(app.getButton(FIVE_KILOMETER_ROW)).toBeHidden();
  });

  test('moves a marker on the route while the chart is dragged', async ({ app, page }) => {
    await openSampleRun(app);

    await app.performGesture(app.getControl('slider', /^Pace over distance/), { deltaX: 60 });

    await expect(page.getByTestId('routeSelection')).toBeVisible();
  });

  test('names a run and turns it into a walk', async ({ app }) => {
    await openSampleRun(app);
    await selectMenuAction(app, 'Run options', 'Edit run');

    await app.getField('Name').fill('Park and back');
    await app.selectOption('Walk');
    await app.tapButton('Save');
    await app.tapButton('Back');

    await expect(app.getButton(/^5\.21 km, Park and back, Walk/)).toBeVisible();
    await expect(app.getControl('group', 'This week, 0.0 km')).toBeVisible();
  });

  test('exports a GPX file', async ({ app, page }) => {
    await openSampleRun(app);
    const download = page.waitForEvent('download');

    await selectMenuAction(app, 'Run options', 'Export GPX');

    expect((await download).suggestedFilename()).toMatch(/\.gpx$/);
  });

  test('previews a trim while the handle moves', async ({ app }) => {
    await openTrim(app);

    await app.performGesture(app.getControl('slider', 'End of the run'), { deltaX: -85 });

    await expect(app.getControl('img', /^Route of 1\.\d\d km/)).toBeVisible();
  });

  test('undoes a saved trim', async ({ app }) => {
    await openTrim(app);
    await app.tapButton('End 10 seconds earlier');
    await app.tapButton('Save');
    await expect(app.getText(/Phone · Trimmed$/)).toBeVisible();

    await app.tapButton('Undo');

    await expect(app.getControl('group', 'Moving time, 26:34')).toBeVisible();
  });
});

test.describe('a watch run', () => {
  test('without GPS is saved with a typed distance', async ({ app }) => {
    await sendWatchFile(app, { ...createWatchPayload(), points: [] });
    await app.tapDialogButton('No GPS? Type the distance');

    await app.getField('Distance (km)').fill('1.3');
    await app.tapButton('Save');
    await app.selectOption('Good');
    await app.tapButton('Save');

    await app.tapButton(/^1\.30 km.*Watch$/);
    await expect(app.getText('Felt good')).toBeVisible();
  });

  test('that was recorded twice offers to remove one', async ({ app }) => {
    await app.openTab('Run');
    await sendWatchFile(app, createWatchPayload());
    await sendWatchFile(app, createWatchPayload({ id: '0b9f6c52-6a57-4c0e-8f5d-2f3c1d7a9e10' }));
    await app
      .getButton(/Recorded twice\?$/)
      .first()
      .tap();

    await app.tapButton('Remove one');
    await app.tapDialogButton('Remove this one');

    await expect(app.getButton(/^1\.20 km.*Watch$/)).toHaveCount(1);
  });
});

import { readFile } from 'node:fs/promises';

import { createFit, createGpx, createTcx } from '../dev/samples/activityFiles';
import { createGarminArchive, createStravaArchive } from '../dev/samples/archives';
import {
  createTracks,
  openFromOtherApp,
  openImportScreen,
  pickFiles,
  suspendFileRead,
} from './support/activityFiles';
import { openNewTask, saveEditor } from './support/planner';
import { expect, test } from './support/test';

test.beforeEach(({ app }) => openImportScreen(app));

test('shows what was imported, skipped and rejected', async ({ app }) => {
  await pickFiles(app, {
    'monday.FIT': createFit(createTracks(18)),
    'copy.fit': createFit(createTracks(18)),
    'ride.tcx': createTcx(createTracks(19), { sport: 'Biking' }),
  });

  await expect(app.getText('1 run imported')).toBeVisible();
  await expect(app.getButton(/^1\.20 km.*6:00/)).toBeVisible();
  await expect(app.getText(/^You already have this run: Mon,? 18 Jan, 0?7:00/)).toBeVisible();
  await expect(app.getText(/^This activity is marked as cycling/)).toBeVisible();
});

test('lists an imported run on the Run tab', async ({ app }) => {
  await pickFiles(app, { 'run.fit': createFit(createTracks(18)) });

  await app.tapButton('Done');

  await expect(app.getButton(/^1\.20 km.*Imported$/)).toBeVisible();
});

test('stops after the file that is being read, and continues', async ({ app }) => {
  const resumeRead = await suspendFileRead(app, 0);
  await pickFiles(app, {
    'a.gpx': createGpx(createTracks(18)),
    'b.gpx': createGpx(createTracks(19)),
  });
  await expect(app.getText('Importing 1 of 2')).toBeVisible();

  await app.tapButton('Stop');
  await resumeRead();

  await expect(app.getText('Stopped at 50%')).toBeVisible();
  expect(await app.selectRows('SELECT date FROM Run')).toEqual([{ date: '2027-01-18' }]);

  await app.tapButton('Continue');

  await expect(app.getText('2 runs imported')).toBeVisible();
});

test('reports the task that an imported run checked off', async ({ app }) => {
  await app.tapButton('Back');
  await app.openTab('Today');
  await openNewTask(app, 'Run 1 km');
  await app.tapButton(/^Apply/);
  await saveEditor(app);
  await openImportScreen(app);

  await pickFiles(app, { 'run.gpx': createGpx(createTracks(21)) });

  await expect(app.getText(/^Checked off/)).toBeVisible();
});

test('skips the GPX export of a run that the app has', async ({ app, page }) => {
  await pickFiles(app, { 'run.tcx': createTcx(createTracks(18)) });
  await app.tapButton(/^1\.20 km/);
  await app.tapButton('Run options');
  const downloadPromise = page.waitForEvent('download');
  await app.tapDialogButton(/^Export GPX/);
  const gpx = await readFile(await (await downloadPromise).path());
  await app.tapButton('Back');

  await pickFiles(app, { 'export.gpx': gpx }, 'Import more');

  await expect(app.getText(/^You already have this run/)).toBeVisible();
});

test('drops a deleted run from the results of an archive', async ({ app }) => {
  await pickFiles(app, { 'garmin.zip': createGarminArchive() });
  await expect(app.getText('2 runs imported')).toBeVisible();

  await app.tapButton(/5\.00 km/);
  await app.tapButton('Run options');
  await app.tapDialogButton('Delete run');
  await app.tapDialogButton('Delete');

  await expect(app.getText('1 run imported')).toBeVisible();
});

test('imports a file from another app after one confirmation', async ({ app }) => {
  await app.tapButton('Back');

  await openFromOtherApp(app, 'export.zip', createStravaArchive());
  await app.tapDialogButton('Import');

  await expect(app.getText('2 runs and 1 walk imported')).toBeVisible();
});

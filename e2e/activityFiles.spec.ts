import { readFile } from 'node:fs/promises';

import { createFit, createGpx, createTcx } from '../dev/samples/activityFiles';
import {
  createTracks,
  openImportScreen,
  pickFiles,
  suspendFileRead,
} from './support/activityFiles';
import { openNewTask, saveEditor } from './support/planner';
import { expect, test } from './support/test';

test.beforeEach(({ app }) => openImportScreen(app));

test('shows what was imported, skipped and rejected', async ({ app }) => {
  await pickFiles(app, {
    'monday.GPX': createGpx(createTracks(18)),
    'monday.fit': createFit(createTracks(18)),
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

test('stops after the file that is being read', async ({ app }) => {
  const resumeRead = await suspendFileRead(app, 0);
  await pickFiles(app, {
    'a.gpx': createGpx(createTracks(18)),
    'b.gpx': createGpx(createTracks(19)),
  });
  await expect(app.getText('Importing 1 of 2')).toBeVisible();

  await app.tapButton('Stop');
  await resumeRead();

  await expect(app.getText('Import stopped after 1 of 2 files')).toBeVisible();
  expect(await app.selectRows('SELECT date FROM Run')).toEqual([{ date: '2027-01-18' }]);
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
  await pickFiles(app, { 'run.fit': createFit(createTracks(18)) });
  await app.tapButton(/^1\.20 km/);
  await app.tapButton('Run options');
  const downloadPromise = page.waitForEvent('download');
  await app.tapDialogButton(/^Export GPX/);
  const gpx = await readFile(await (await downloadPromise).path());
  await app.tapButton('Back');

  await pickFiles(app, { 'export.gpx': gpx }, 'Import more');

  await expect(app.getText(/^You already have this run/)).toBeVisible();
});

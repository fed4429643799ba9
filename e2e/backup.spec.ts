import {
  blockDatabase,
  chooseFile,
  confirmErase,
  countRows,
  exportFile,
  pauseExport,
  pauseRestore,
  restoreFile,
  resumeTransfer,
  SAMPLE_BACKUP,
  unblockDatabase,
} from './support/backup';
import { swipeNote, writeNote } from './support/notes';
import { addTask, listTaskTitles } from './support/planner';
import { startRun } from './support/recording';
import { openSettings } from './support/settings';
import { expect, test } from './support/test';

const TASK_TITLES = ['Buy oats', 'Call home', 'Stretch'];

const EMPTY_STATE_TITLES = {
  Today: 'A clear day',
  Run: 'No runs yet. Start one.',
  Log: 'No training yet',
  Direction: 'No life areas yet',
  Notes: 'No notes yet',
};

async function expectEmptyApp(app) {
  for (const [tabName, title] of Object.entries(EMPTY_STATE_TITLES)) {
    await app.openTab(tabName);
    await expect(app.getText(title)).toBeVisible();
  }
  expect(await countRows(app)).toEqual({});
}

async function startBackgroundRun(app) {
  await startRun(app);
  await app.tapButton('Minimise run');
}

/** Keeps a toast from expiring by itself. */
async function disableLongTimeouts(app) {
  await app.page.evaluate(() => {
    const scheduleTimeout = globalThis.setTimeout;
    globalThis.setTimeout = (handler, delayMs = 0, ...args) =>
      delayMs < 5000 ? scheduleTimeout(handler, delayMs, ...args) : 0;
  });
}

/** Returns the records of a backup, without the time of the export. */
function parseRecords(json) {
  const { exportedAt, Settings, ...records } = JSON.parse(json);
  return { ...records, Settings: Settings.map(({ lastExportAt, ...settings }) => settings) };
}

test('acceptance check 1: a fresh install shows each empty state and has no records', async ({
  app,
}) => {
  await expectEmptyApp(app);
});

test('acceptance check 12: the export contains all the records as JSON', async ({ app }) => {
  test.slow();
  await app.loadDemoData();
  await openSettings(app, /^Export all data/);
  const expectedCounts = await countRows(app);

  const backup = JSON.parse(await exportFile(app));

  const lists = Object.entries(backup).filter(([, value]) => Array.isArray(value) && value.length);
  expect(Object.fromEntries(lists.map(([name, list]) => [name, list.length]))).toEqual(
    expectedCounts,
  );
  expect(backup.LifeArea.map((area) => area.name)).toContain('Health');
});

test('export, erase and restore reproduce every record', async ({ app }) => {
  test.slow();
  await app.loadDemoData();
  await app.updateSettings({ units: 'mi' });
  await openSettings(app, 'Erase all data');
  await app.tapButton(/^Export a copy first/);
  const json = await exportFile(app);
  await confirmErase(app);
  await expectEmptyApp(app);

  await restoreFile(app, json);
  await app.restart();

  await openSettings(app, /^Export all data/);
  expect(parseRecords(await exportFile(app))).toEqual(parseRecords(json));
});

test('restore shows three erased tasks, and still three when repeated', async ({ app }) => {
  for (const title of TASK_TITLES) {
    await addTask(app, title);
  }
  await openSettings(app, /^Export all data/);
  const json = await exportFile(app);
  await app.tapButton('Erase all data');
  await confirmErase(app);

  await restoreFile(app, json);
  await expect.poll(() => listTaskTitles(app)).toEqual(TASK_TITLES);
  await restoreFile(app, json);

  await expect.poll(() => listTaskTitles(app)).toEqual(TASK_TITLES);
});

test('a truncated file names the cause and changes nothing', async ({ app }) => {
  await addTask(app, 'Stretch');
  await openSettings(app, 'Restore from a file');

  await chooseFile(app, SAMPLE_BACKUP.slice(0, -20));

  await expect(app.getText(/^This file is incomplete/)).toBeVisible();
  expect(await countRows(app)).toEqual({ Task: 1 });
});

test('a file that breaks a constraint names the cause and changes nothing', async ({ app }) => {
  await addTask(app, 'Stretch');
  await openSettings(app, 'Restore from a file');

  await chooseFile(app, SAMPLE_BACKUP.replace('"weekdays":[1,4]', '"weekdays":[]'));
  await app.tapButton('Replace all data');

  await expect(app.getText(/a repeating task is in it twice, or contradicts/)).toBeVisible();
  expect(await countRows(app)).toEqual({ Task: 1 });
});

test('restore compares record counts before it changes anything', async ({ app }) => {
  await addTask(app, 'Stretch');
  await openSettings(app, 'Restore from a file');

  await chooseFile(app, SAMPLE_BACKUP);

  await expect(app.getControl('group', 'Tasks, Phone 1, Backup 2')).toBeVisible();
  expect(await countRows(app)).toEqual({ Task: 1 });
});

test('Cancel during a restore changes nothing', async ({ app }) => {
  await addTask(app, 'Stretch');
  await openSettings(app, 'Restore from a file');
  await pauseRestore(app, 2);
  await chooseFile(app, SAMPLE_BACKUP);
  await app.tapButton('Replace all data');
  await expect(app.getText('50%')).toBeVisible();

  await app.tapButton('Cancel');
  await resumeTransfer(app);

  await expect(app.getButton('Replace all data')).toBeVisible();
  expect(await countRows(app)).toEqual({ Task: 1 });
});

test('Cancel during an export records no export', async ({ app }) => {
  await restoreFile(app, SAMPLE_BACKUP);
  await openSettings(app, /^Export all data/);
  await pauseExport(app);
  await app.tapButton('Export');

  await app.tapButton('Cancel');
  await resumeTransfer(app);

  await expect(app.getButton('Export')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getText('Last export: 11 Jan')).toBeVisible();
});

test('an export whose file was not saved is not recorded', async ({ app }) => {
  await openSettings(app, /^Export all data/);
  await app.tapButton('Export');

  await app.tapDialogButton('No');

  await app.tapButton('Back');
  await expect(app.getText('Last export: Never')).toBeVisible();
});

test('Erase shows a read that failed', async ({ app }) => {
  await openSettings(app);
  await app.injectFault('FROM Run ');

  await app.tapButton('Erase all data');

  await expect(app.getText('This didn’t load')).toBeVisible();
});

test('Settings shows the date of the last export', async ({ app }) => {
  await openSettings(app, /^Export all data/);
  await exportFile(app);

  await app.advanceSeconds(24 * 3600);

  await expect(app.getText('Last export: Yesterday')).toBeVisible();
});

test('export and restore are unavailable during a run, and say why', async ({ app }) => {
  await startBackgroundRun(app);

  await openSettings(app);

  await expect(app.getText(/unavailable until you end your run/)).toBeVisible();
  await expect(app.getButton(/^Export all data/)).toBeDisabled();
  await expect(app.getButton('Restore from a file')).toBeDisabled();
});

test('erase stays disabled until ERASE is typed', async ({ app }) => {
  await openSettings(app, 'Erase all data');

  await app.getField('Type “ERASE” to confirm').fill('ERAS');

  await expect(app.getButton('Erase all data')).toBeDisabled();
});

test('the erase button does not appear before the warning about a run', async ({ app }) => {
  await startBackgroundRun(app);
  await openSettings(app);
  await blockDatabase(app);

  await app.tapButton('Erase all data');
  await expect(app.getControl('heading', 'Erase')).toBeVisible();

  await expect(app.getButton('Erase all data')).toBeHidden();
  await unblockDatabase(app);
  await expect(app.getText(/^Erasing stops it/)).toBeVisible();
  await expect(app.getButton('Erase all data')).toBeVisible();
});

test('erase stops a run', async ({ app }) => {
  await startBackgroundRun(app);
  await openSettings(app, 'Erase all data');

  await confirmErase(app);
  await app.advanceSeconds(60);

  await expectEmptyApp(app);
});

test('erase removes an Undo toast that would bring a note back', async ({ app }) => {
  await disableLongTimeouts(app);
  await app.openTab('Notes');
  await writeNote(app, 'Private');
  await swipeNote(app, /^Private/);
  await expect(app.getButton('Undo')).toBeVisible();
  await openSettings(app, 'Erase all data');

  await confirmErase(app);

  await expect(app.getButton('Undo')).toBeHidden();
});

test('erase drops a focus whose autosave had failed', async ({ app }) => {
  await app.injectFault();
  await app.getField('Today’s focus').fill('Private');
  await openSettings(app, 'Erase all data');
  await app.clearFaults();

  await confirmErase(app);

  await expect(app.getField('Today’s focus')).toHaveValue('');
  await expectEmptyApp(app);
});

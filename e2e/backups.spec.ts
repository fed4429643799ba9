import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  advanceDays,
  enableBackups,
  failSafetyCopies,
  listDirectoryNames,
  restartWithUnusableDatabase,
  returnToToday,
  setDirectoryError,
} from './support/automaticBackups';
import { chooseFile, confirmErase, countRows } from './support/backup';
import { writeNote } from './support/notes';
import { openSettings } from './support/settings';
import { expect, test } from './support/test';

async function addNote(app, title) {
  await app.openTab('Notes');
  await writeNote(app, title);
}

async function selectAllRows(app) {
  const rowsByTable = {};
  for (const { name } of await app.selectRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  )) {
    const columns = await app.selectRows(`SELECT name FROM pragma_table_info('${name}')`);
    const values = columns.map((column) => `quote(${column.name})`).join(" || ',' || ");
    rowsByTable[name] = await app.selectRows(`SELECT ${values} AS row FROM ${name} ORDER BY 1`);
  }
  return rowsByTable;
}

async function restoreListedSnapshot(app, rowName) {
  await app.tapButton(rowName);
  await app.tapButton('Replace all data');
  await expect(app.getText('Backup restored')).toBeVisible();
}

/** Leaves the note "First" in a backup, "Second" outside it, and the Backups screen open. */
async function addBackupAndLaterNote(app) {
  await addNote(app, 'First');
  await enableBackups(app);
  await returnToToday(app);
  await addNote(app, 'Second');
  await openSettings(app, /^Backups/);
}

test('weeks of use are restored from the directory after an erase', async ({ app }) => {
  test.slow();
  await app.loadDemoData();
  await enableBackups(app);
  await returnToToday(app);
  for (let visit = 1; visit <= 10; visit += 1) {
    await addNote(app, `Visit ${visit}`);
    await advanceDays(app, 2);
  }
  await app.restart();
  await openSettings(app, /^Backups/);
  await app.tapButton('Back up now');
  await expect(app.getButton(/^Today, /)).toHaveCount(2);
  const expectedRows = await selectAllRows(app);
  const expectedNames = await listDirectoryNames(app);
  await app.tapButton('Back');
  await app.tapButton('Erase all data');
  await expect(app.getText('Your backups stay in their folder')).toBeVisible();
  await confirmErase(app);
  expect(await countRows(app)).toEqual({});

  await app.tapButton('Restore a backup');
  await app.tapButton('Open your backup folder');
  await app
    .getButton(/^Today, /)
    .first()
    .tap();
  await app.tapButton('Replace all data');
  await expect(app.getText('Backup restored')).toBeVisible();

  expect(await selectAllRows(app)).toEqual(expectedRows);
  // Seven days, the week and month before them, and today's second backup.
  expect(expectedNames).toHaveLength(9);
  expect(await listDirectoryNames(app)).toEqual(expectedNames);
});

test('a restore is undone from the same list', async ({ app }) => {
  await addBackupAndLaterNote(app);
  await restoreListedSnapshot(app, /^Today, /);
  expect(await countRows(app)).toEqual({ Note: 1 });

  await openSettings(app, /^Backups/);
  await restoreListedSnapshot(app, /^Before a restore/);

  expect(await countRows(app)).toEqual({ Note: 2 });
});

test('a restore without room for a safety copy asks first', async ({ app }) => {
  await addBackupAndLaterNote(app);
  await failSafetyCopies(app);
  await app.tapButton(/^Today, /);

  await app.tapButton('Replace all data');
  await app.tapDialogButton('Cancel');
  expect(await countRows(app)).toEqual({ Note: 2 });
  await app.tapButton('Replace all data');
  await app.tapDialogButton('Restore anyway');

  await expect(app.getText('Backup restored')).toBeVisible();
  expect(await countRows(app)).toEqual({ Note: 1 });
});

test('a picked database is rejected when cut short, and migrated when whole', async ({ app }) => {
  const fileBytes = readFileSync(join(__dirname, '../fixtures/database-v1.sqlite'));
  await app.tapButton('Restore a backup');

  await chooseFile(app, fileBytes.subarray(0, fileBytes.length / 2));
  await expect(app.getText(/^This backup is damaged/)).toBeVisible();
  await chooseFile(app, fileBytes);
  await app.tapButton('Replace all data');

  await expect.poll(() => countRows(app)).toMatchObject({ Note: 1, Run: 1 });
});

test('Today shows a failure until its recovery action succeeds', async ({ app }) => {
  await addBackupAndLaterNote(app);
  await returnToToday(app);
  await setDirectoryError(app, 'directoryMissing');
  await advanceDays(app, 1);

  await app.tapButton('The backup folder is gone. Choose folder');

  await expect(app.getText('The backup folder is gone')).toBeHidden();
  await expect.poll(() => listDirectoryNames(app)).toHaveLength(2);
});

test('Today asks about backups after a week, and again 90 days later', async ({ app }) => {
  const reminder = app.getText('Keep a copy of your data?');
  await addNote(app, 'First');
  await app.openTab('Today');

  await advanceDays(app, 7);
  await app.tapButton('Not now');
  await app.restart();
  await advanceDays(app, 89);
  await expect(reminder).toBeHidden();
  await advanceDays(app, 1);

  await expect(reminder).toBeVisible();
});

test('a database that will not open is replaced from the failure screen', async ({ app }) => {
  await addBackupAndLaterNote(app);
  await restartWithUnusableDatabase(app);

  await app.tapButton(/^Today, /);
  await app.tapDialogButton('Restore');

  await app.openTab('Notes');
  await expect(app.getButton(/^First/)).toBeVisible();
});

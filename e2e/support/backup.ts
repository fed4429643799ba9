import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { getEntityName } from '../../repositories/backup/entities';
import { SELECT_POINT_COUNT } from '../../repositories/runs/runPoints';
import type { AppDriver } from './AppDriver';
import { openSettings } from './settings';

export const SAMPLE_BACKUP = readFileSync(join(__dirname, '../../fixtures/backup-v1.json'), 'utf8');

/** Taps Export on the Export screen, and returns the text of the shared file. */
export async function exportFile(app: AppDriver) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapButton('Export'),
  ]);
  await app.tapDialogButton('Yes, it’s saved');
  await expect(app.getText('Everything in one file')).toBeHidden();
  return readFileSync(await download.path(), 'utf8');
}

/** Picks a file with `content` on the Restore screen. */
export async function chooseFile(app: AppDriver, content: string | Buffer) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tapButton(/^Choose (a|another) file$/),
  ]);
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}

export async function restoreFile(app: AppDriver, content: string) {
  await openSettings(app, 'Restore from a file');
  await chooseFile(app, content);
  await app.tapButton('Replace all data');
  await expect(app.getText('Backup restored')).toBeVisible();
}

/** Types the confirmation word on the Erase screen, and erases. */
export async function confirmErase(app: AppDriver) {
  await app.getField('Type “ERASE” to confirm').fill('ERASE');
  await app.tapButton('Erase all data');
  await expect(app.getText('All data erased')).toBeVisible();
}

/** Returns the record count of each entity that has a record. */
export async function countRows(app: AppDriver) {
  const counts = {};
  for (const { name } of await app.selectRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  )) {
    const sql = name === 'RunPointBlock' ? SELECT_POINT_COUNT : `SELECT count(*) FROM ${name}`;
    const [count] = Object.values((await app.selectRows(sql))[0]);
    if (count > 0) {
      counts[getEntityName(name)] = count;
    }
  }
  return counts;
}

/** Delays every query, as a long read does, until `unblockDatabase`. */
export async function blockDatabase(app: AppDriver) {
  await app.page.evaluate(async () => {
    const { database } = await globalThis.devTools.loadServices();
    const blocker = new Promise((resolve) => (globalThis.unblockDatabase = resolve));
    void database.read(() => blocker);
  });
}

export async function unblockDatabase(app: AppDriver) {
  await app.page.evaluate(() => globalThis.unblockDatabase());
}

/** Holds an export before its run points, until `resumeTransfer`. */
export async function pauseExport(app: AppDriver) {
  await app.page.evaluate(() => {
    const { fileSharing } = globalThis.devTools.adapters;
    const { shareFile } = fileSharing;
    const resumed = new Promise((resolve) => (globalThis.resumeTransfer = resolve));
    const wrapAppend = (append) => async (chunk) => {
      if (chunk.includes('"lat":')) {
        await resumed;
      }
      await append(chunk);
    };
    fileSharing.shareFile = (file) =>
      shareFile({ ...file, writeContent: (append) => file.writeContent(wrapAppend(append)) });
  });
}

/** Holds the next picked file half-way through its pass `passNumber`, until `resumeTransfer`. */
export async function pauseRestore(app: AppDriver, passNumber: 1 | 2) {
  await app.page.evaluate((pausedPassNumber) => {
    const { filePicker } = globalThis.devTools.adapters;
    const { pickFiles } = filePicker;
    const resumed = new Promise((resolve) => (globalThis.resumeTransfer = resolve));
    let passCount = 0;
    const wrapFile = (file) => ({
      ...file,
      async readBytes(offset, byteCount) {
        // A short read only identifies the format.
        if (byteCount < 100) {
          return file.readBytes(offset, byteCount);
        }
        if (offset === 0) {
          passCount += 1;
        } else if (passCount === pausedPassNumber) {
          await resumed;
        }
        return file.readBytes(offset, Math.ceil(file.sizeBytes / 2));
      },
    });
    filePicker.pickFiles = async (options) => (await pickFiles(options)).map(wrapFile);
  }, passNumber);
}

export async function resumeTransfer(app: AppDriver) {
  await app.page.evaluate(() => globalThis.resumeTransfer());
}

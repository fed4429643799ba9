import type { AppDriver } from './AppDriver';
import { openSettings } from './settings';
import { expect } from './test';

const SECONDS_PER_DAY = 86_400;

async function waitForBackup(app: AppDriver) {
  await app.page.evaluate(async () => {
    const { backups } = await globalThis.devTools.loadServices();
    await backups.waitUntilIdle();
  });
}

export async function advanceDays(app: AppDriver, dayCount: number) {
  await app.advanceSeconds(dayCount * SECONDS_PER_DAY);
  await waitForBackup(app);
}

/** Chooses the directory on the Backups screen, and stays there. */
export async function enableBackups(app: AppDriver) {
  await openSettings(app, /^Backups/);
  await app.tapButton('Choose a folder');
  await expect(app.getText(/^Backed up today/)).toBeVisible();
}

export async function returnToToday(app: AppDriver) {
  await app.tapButton('Back');
  await expect(app.getButton('Erase all data')).toBeVisible();
  await app.tapButton('Back');
}

export async function setDirectoryError(app: AppDriver, errorCode: string | null) {
  await app.page.evaluate(
    (code) => globalThis.devTools.adapters.backupDirectory.state.setState({ errorCode: code }),
    errorCode,
  );
}

export function listDirectoryNames(app: AppDriver) {
  return app.page.evaluate(async () => {
    const files = await globalThis.devTools.adapters.backupDirectory.files.listFiles();
    return files.map(({ name }) => name);
  });
}

export async function failSafetyCopies(app: AppDriver) {
  await app.page.evaluate(() => {
    globalThis.devTools.adapters.snapshots.copyLiveDatabase = () =>
      Promise.reject(new Error('database or disk is full'));
  });
}

/** Relaunches the app on a database that it cannot open. */
export async function restartWithUnusableDatabase(app: AppDriver) {
  await app.selectRows('PRAGMA user_version = 99');
  await app.page.reload();
  await expect(app.getText('Daystride can’t open your data')).toBeVisible({ timeout: 45_000 });
}

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { restartWithUnusableDatabase } from '../support/automaticBackups';
import { expect } from '../support/test';

const VERSION_1_DATABASE_PATH = join(__dirname, '../../fixtures/database-v1.sqlite');

/** Runs in the page. Installs a version 1 database whose migration stops part of the way. */
async function prepareBlockedMigration(byteValues: number[]) {
  const { snapshots, faults } = globalThis.devTools.adapters;
  const bytes = Uint8Array.from(byteValues);
  await snapshots.importFile({ sizeBytes: bytes.length, readBytes: async () => bytes }, 'version1');
  await snapshots.overwriteLiveDatabase('version1');
  faults.blockWhen((sql) => sql === 'DROP TABLE CategoryHandle');
}

export const FAILURE_SCENES = {
  async visitAppFailure(app, capture) {
    await app.injectRenderFault();
    await app.openTab('Log');
    await app.tapButton('Add training');
    await capture('screen');

    await app.injectFault('FROM Settings');
    // A new revision makes the app read its settings again.
    await app.page.evaluate(async () => {
      const { database } = await globalThis.devTools.loadServices();
      database.revisions.setState({ settings: 1 });
    });
    await expect(app.getText('Daystride can’t read your settings')).toBeVisible();
    await capture('settings');
  },

  async visitStartup(app, capture) {
    await restartWithUnusableDatabase(app);
    await capture('failure');

    await app.page.evaluate(prepareBlockedMigration, [...readFileSync(VERSION_1_DATABASE_PATH)]);
    await app.tapButton('Try again');
    await expect(app.getControl('progressbar', 'Updating your data')).toBeVisible();
    await capture('migration');
  },
};

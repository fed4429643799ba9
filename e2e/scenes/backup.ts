import {
  advanceDays,
  restartWithUnusableDatabase,
  returnToToday,
  setDirectoryError,
} from '../support/automaticBackups';
import {
  chooseFile,
  exportFile,
  pauseExport,
  pauseRestore,
  resumeTransfer,
  SAMPLE_BACKUP,
} from '../support/backup';
import { openSettings } from '../support/settings';
import { expect } from '../support/test';

export const BACKUP_SCENES = {
  async visitBackups(app, capture) {
    await app.loadDemoData();
    await app.updateSettings({ lastExportAt: null });
    await app.getButton('Set up backups').scrollIntoViewIfNeeded();
    await capture('reminder');
    await app.tapButton('Set up backups');
    await capture('off');
    await app.tapButton('Choose a folder');
    await app.tapButton(/^Today, /);
    await app.tapButton('Replace all data');
    await expect(app.getText('Backup restored')).toBeVisible();
    await app.restart();
    for (const units of ['mi', 'km']) {
      await app.updateSettings({ units });
      await advanceDays(app, 1);
    }
    await openSettings(app, /^Backups/);
    await expect(app.getButton(/^Before a restore/)).toBeVisible();
    await capture('on');
    await setDirectoryError(app, 'accessDenied');
    await advanceDays(app, 1);
    await capture('failed');
    await returnToToday(app);
    await app.getButton(/^No access to the backup folder/).scrollIntoViewIfNeeded();
    await capture('failedOnToday');
    await setDirectoryError(app, null);
    await restartWithUnusableDatabase(app);
    await capture('recovery');
  },

  async visitExport(app, capture) {
    await app.loadDemoData();
    await openSettings(app, /^Export all data/);
    await capture('ready');
    await app.injectFault('FROM Note ');
    await app.tapButton('Export');
    await expect(app.getText('The export didn’t finish')).toBeVisible();
    await capture('failed');
    await app.clearFaults();
    await pauseExport(app);
    await app.tapButton('Export');
    await expect(app.getButton('Cancel')).toBeVisible();
    await capture('progress');
  },

  async visitRestore(app, capture) {
    await openSettings(app, 'Restore from a file');
    await capture('start');
    await chooseFile(app, SAMPLE_BACKUP.slice(0, 2000));
    await expect(app.getText('Nothing was changed')).toBeVisible();
    await capture('rejected');
    await pauseRestore(app, 1);
    await chooseFile(app, SAMPLE_BACKUP);
    await expect(app.getText('50%')).toBeVisible();
    await capture('checking');
    await resumeTransfer(app);
    await expect(app.getText('Restore this backup?')).toBeVisible();
    await capture('preview');
  },

  async visitErase(app, capture) {
    await openSettings(app, 'Erase all data');
    await capture('start');
    await app.tapButton(/^Export a copy first/);
    await exportFile(app);
    await app.getField('Type “ERASE” to confirm').fill('ERASE');
    await capture('confirmed');
  },
};

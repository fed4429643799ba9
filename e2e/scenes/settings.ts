import { startRun } from '../support/recording';
import {
  chooseFile,
  exportFile,
  openSettings,
  pauseExport,
  pauseRestore,
  resumeTransfer,
  SAMPLE_BACKUP,
} from '../support/settings';
import { expect } from '../support/test';

export const SETTINGS_SCENES = {
  async settings(app, capture) {
    await openSettings(app);
    await capture('default');
    await app.tapButton(/^Units/);
    await capture('units');
    await app.selectOption('Miles');
    await app.tapButton(/^Appearance/);
    await capture('appearance');
  },

  async settingsDuringRun(app, capture) {
    await startRun(app);
    await app.tapButton('Minimise run');
    await app.updateSettings({ voiceCues: false });
    await openSettings(app);
    await app.getText('A run is in progress').scrollIntoViewIfNeeded();
    await capture('unavailable');
    await app.tapButton('Erase all data');
    await capture('erase');
  },

  async settingsExport(app, capture) {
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

  async settingsRestore(app, capture) {
    await openSettings(app, 'Restore from a file');
    await capture('start');
    await chooseFile(app, SAMPLE_BACKUP.slice(0, 2000));
    await expect(app.getText('Nothing was changed')).toBeVisible();
    await capture('refused');
    await pauseRestore(app, 1);
    await chooseFile(app, SAMPLE_BACKUP);
    await expect(app.getText('50%')).toBeVisible();
    await capture('checking');
    await resumeTransfer(app);
    await expect(app.getText('Restore this backup?')).toBeVisible();
    await capture('preview');
  },

  async settingsErase(app, capture) {
    await openSettings(app, 'Erase all data');
    await capture('start');
    await app.tapButton(/^Export a copy first/);
    await exportFile(app);
    await app.getField('Type “ERASE” to confirm').fill('ERASE');
    await capture('confirmed');
  },
};

import { startRun } from '../support/recording';
import { openSettings } from '../support/settings';

export const SETTINGS_SCENES = {
  async visitSettings(app, capture) {
    await openSettings(app);
    await capture('default');
    await app.tapButton(/^Units/);
    await capture('units');
    await app.selectOption('Miles');
    await app.tapButton(/^Appearance/);
    await capture('appearance');
  },

  async visitSettingsDuringRun(app, capture) {
    await startRun(app);
    await app.tapButton('Minimise run');
    await app.updateSettings({ voiceCues: false });
    await openSettings(app);
    await app.getText('A run is in progress').scrollIntoViewIfNeeded();
    await capture('unavailable');
    await app.tapButton('Erase all data');
    await capture('erase');
  },
};

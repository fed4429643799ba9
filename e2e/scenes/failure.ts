import { expect } from '../support/test';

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
};

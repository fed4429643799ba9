import { openSettings } from '../support/settings';
import { expect } from '../support/test';

export const RECENTLY_DELETED_SCENES = {
  async visitRecentlyDeleted(app, capture) {
    await openSettings(app, 'Recently deleted');
    await expect(app.getText('Nothing here')).toBeVisible();
    await capture('empty');
    await app.loadDemoData();
    await expect(app.getButton('Delete all now')).toBeVisible();
    await capture('list');
    await app
      .getButton(/, Note · /)
      .first()
      .tap();
    await capture('actions');
  },
};

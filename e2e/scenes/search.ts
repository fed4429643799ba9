import { addUnindexedTasks } from '../support/search';
import { expect } from '../support/test';

export const SEARCH_SCENES = {
  async visitSearch(app, capture) {
    await app.loadDemoData();
    await app.tapButton('Search');
    await expect(app.getText('Find anything')).toBeVisible();
    await capture('empty');
    await app.getField('Search everything').fill('the');
    await expect(app.getText('Coming up')).toBeVisible();
    await capture('results');
    await app.getField('Search everything').fill('théorbe');
    await expect(app.getText('Nothing found')).toBeVisible();
    await capture('noResults');
    await app.injectFault('FROM Note');
    await app.selectOption('Notes');
    await expect(app.getText('This didn’t load')).toBeVisible();
    await capture('error');
  },

  async visitSearchIndexing(app, capture) {
    await addUnindexedTasks(app, 5000);
    await app.page.evaluate(() => {
      let batchCount = 0;
      globalThis.devTools.adapters.faults.blockWhen(
        (sql) => sql.startsWith('UPDATE Task SET searchText') && (batchCount += 1) > 4,
      );
    });
    await app.tapButton('Search');
    const progressBar = app.getControl('progressbar', 'Getting search ready');
    await expect(progressBar).toHaveAttribute('aria-valuenow', '40');
    await capture('progress');
  },
};

import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

export { expect };

export const test = base.extend({
  /** The opened app. A console error or a request to another host fails the test. */
  app: async ({ page, baseURL }, provide) => {
    const app = new AppDriver(page);
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(`Uncaught error: ${error.stack}`));
    page.on('console', (message) => {
      if (message.type() === 'error' && !app.isExpectedError(message.text())) {
        errorMessages.push(`Console error: ${message.text()}`);
      }
    });
    page.context().on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) {
        errorMessages.push(`Request to another host: ${request.url()}`);
      }
    });

    await app.open();
    await provide(app);

    expect(errorMessages).toEqual([]);
  },
});

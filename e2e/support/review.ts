import type { AppDriver } from './AppDriver';

/** Opens today's page from the Today tab. */
export async function openDayPage(app: AppDriver) {
  await app.tapButton('History');
  await app.tapButton('Open day');
}

export async function openWeeklyReview(app: AppDriver) {
  await app.openTab('Direction');
  await app.tapButton('Weekly review');
}

import type { AppDriver } from './AppDriver';

export async function openSettings(app: AppDriver, rowName?: string | RegExp) {
  await app.openTab('Today');
  await app.tapButton('Settings');
  if (rowName) {
    await app.tapButton(rowName);
  }
}

import type { AppDriver } from './AppDriver';
import { expect } from './test';

/** Creates a life area from the Direction tab. */
export async function addLifeArea(app: AppDriver, name: string, description = '') {
  await app.tapButton('Add life area');
  await app.getField('Name').fill(name);
  await app.getField('Description').fill(description);
  await app.tapButton('Save');
  await expect(app.getText(name)).toBeVisible();
}

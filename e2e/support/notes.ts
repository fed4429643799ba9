import type { AppDriver } from './AppDriver';
import { expect } from './test';

/** Writes a note from the Notes tab, and returns to the list. */
export async function writeNote(app: AppDriver, title: string, body = '') {
  await app.tapButton('New note');
  await app.getField('Title').fill(title);
  await app.getField('Note').fill(body);
  await app.tapButton('Back');
  await expect(app.getButton('New note')).toBeVisible();
}

export async function swipeNote(app: AppDriver, name: RegExp, deltaX = -140) {
  await app.performGesture(app.getButton(name), { deltaX });
}

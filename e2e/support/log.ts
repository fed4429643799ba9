import type { AppDriver } from './AppDriver';
import { expect } from './test';

export async function openLogSegment(app: AppDriver, name: 'Training' | 'Calm' | 'Mantra') {
  await app.openTab('Log');
  await app.selectOption(name);
}

/** Finds a figure by its label and value, such as "Current streak, 3 days". */
export function getFigure(app: AppDriver, name: string) {
  return app.getControl('group', name);
}

export async function selectDate(app: AppDriver, name: string) {
  await app.tapButton(/^Date, /);
  await app.selectOption(name);
}

export async function fillTime(app: AppDriver, time: string) {
  await app.page.getByLabel('Time', { exact: true }).fill(time);
}

/** Saves the open form, and waits until the screen with `title` has closed. */
export async function saveForm(app: AppDriver, title: string) {
  await app.tapButton('Save');
  await expect(app.getControl('heading', title)).toBeHidden();
}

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

/** Creates a category from the entry form or from the dialog that moves entries. */
export async function createCategoryInline(app: AppDriver, name: string) {
  await app.tapButton('New category');
  await app.getField('Name').fill(name);
  await saveForm(app, 'New category');
  await expect(app.getControl('radio', name)).toBeChecked();
}

/** Adds an entry from the Training segment, in `newCategory` or else in the last one used. */
export async function addEntry(app: AppDriver, { minutes, newCategory = '', date = '' }) {
  await app.tapButton('Add training');
  if (newCategory) {
    await createCategoryInline(app, newCategory);
  }
  await app.getField('Minutes').fill(minutes);
  if (date) {
    await selectDate(app, date);
  }
  await saveForm(app, 'New entry');
}

/** Writes the first mantra, and stays on the Mantra segment. */
export async function writeMantra(app: AppDriver, text = 'Slow is smooth.') {
  await openLogSegment(app, 'Mantra');
  await app.tapButton('Write your mantra');
  await app.getField('Mantra').fill(text);
  await saveForm(app, 'New mantra');
}

export async function markMantraRead(app: AppDriver) {
  await app.tapButton('Mark read');
  await expect(app.getText(/^Read( today)?$/)).toBeVisible();
}

export async function startTimer(app: AppDriver) {
  await openLogSegment(app, 'Calm');
  await app.tapButton('Start');
  await expect(app.getButton('Stop')).toBeVisible();
}

/** Taps Stop once the button's double tap guard has ended. */
export async function stopTimer(app: AppDriver) {
  await expect(app.getButton('Stop')).toHaveCSS('pointer-events', 'auto');
  await app.tapButton('Stop');
}

import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';

export const LONGEST_TITLE =
  'Ask the council about the recycling collection, then write to our neighbour with the new dates and pin a copy on the noticeboard in the hall';

/** Opens the editor from Today, whether its list is empty or not, and types `title`. */
export async function openNewTask(app: AppDriver, title: string) {
  await app.tapButton(/^Add (a|your first) task$/);
  await app.getField('Title').fill(title);
}

/** Opens the sheet of an editor row, such as "Repeat", and selects `option`. */
export async function pickOption(app: AppDriver, rowTitle: string, option: string | RegExp) {
  await app.tapButton(new RegExp(`^${rowTitle}, `));
  await app.selectOption(option);
}

export async function saveEditor(app: AppDriver) {
  await app.tapButton('Save');
  await expect(app.getField('Title')).toBeHidden();
}

/** Adds a task from Today. `rows` maps editor rows to options, such as `{ Repeat: 'Daily' }`. */
export async function addTask(app: AppDriver, title: string, { priority = '', ...rows } = {}) {
  await openNewTask(app, title);
  if (priority) {
    await app.selectOption(priority);
  }
  for (const [rowTitle, option] of Object.entries<string>(rows)) {
    await pickOption(app, rowTitle, option);
  }
  await saveEditor(app);
}

/** The button of a task's row, whose name is the title followed by any details. */
export function getTaskButton(app: AppDriver, title: string) {
  return app.getButton(new RegExp(`^${title}(,|$)`));
}

export function getTaskCheckbox(app: AppDriver, title: string) {
  return app.getControl('checkbox', title);
}

/** Returns the titles of the visible tasks from top to bottom. */
export function listTaskTitles(app: AppDriver) {
  return app.page.getByRole('checkbox').evaluateAll((checkboxes) =>
    checkboxes
      .map((checkbox) => ({ title: checkbox.ariaLabel, y: checkbox.getBoundingClientRect().y }))
      .sort((first, second) => first.y - second.y)
      .map(({ title }) => title),
  );
}

/** Selects a day in the week strip or the History calendar, such as "22 January". */
export async function selectDay(app: AppDriver, dayMonth: string) {
  await app.selectOption(new RegExp(` ${dayMonth}`));
}

import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** Chromium takes a tap this soon after a swipe as the end of a fling, and sends no click. */
const FLING_TIMEOUT_MS = 400;

export const LONGEST_TITLE =
  'Ask the council about the recycling collection, then write to our neighbour with the new dates and pin a copy on the noticeboard in the hall';

/** Types `text` into Today's quick add field, and presses Return. */
export async function quickAddTask(app: AppDriver, text: string) {
  await app.getField('Add a task').fill(text);
  await app.getField('Add a task').press('Enter');
}

/** Reveals the actions of a task's row. */
export async function swipeTask(app: AppDriver, title: string) {
  await app.performGesture(getTaskButton(app, title), { deltaX: -140 });
  await app.page.waitForTimeout(FLING_TIMEOUT_MS);
}

/** Opens the editor from Today, and types `title`. */
export async function openNewTask(app: AppDriver, title: string) {
  await app.tapButton('New task');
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

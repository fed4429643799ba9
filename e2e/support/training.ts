import type { AppDriver } from './AppDriver';
import { saveForm, selectDate } from './log';
import { expect } from './test';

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

/** Adds the entry form's first exercise, with one set in kilograms. */
export async function addExercise(app: AppDriver, name: string, { reps, weight }) {
  await app.tapButton('Add exercise');
  await app.getField('Name of exercise 1').fill(name);
  await app.getField(`${name}, set 1, reps`).fill(reps);
  await app.getField(`${name}, set 1, kg`).fill(weight);
}

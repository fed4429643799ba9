import { quickAddTask } from './support/planner';
import { addUnindexedTasks } from './support/search';
import { expect, test } from './support/test';

test('a search from Today finds a focus and a task, and shows an edit', async ({ app }) => {
  await app.getField('Today’s focus').fill('Rest the knee');
  await quickAddTask(app, 'Physio for the knée on Tuesday');
  await app.tapButton('Search');
  await app.getField('Search everything').fill('KNEE');
  await expect(app.getButton('Rest the knee, Focus · Thu 21')).toBeVisible();

  await app.tapButton(/^Physio for the knée, Task/);
  await app.getField('Title').fill('Knee scan');
  await app.tapButton('Save');

  await expect(app.getButton(/^Knee scan, Task/)).toBeVisible();
});

test('a word typed while the records are indexed is found afterwards', async ({ app }) => {
  await addUnindexedTasks(app, 5000);
  await app.tapButton('Search');

  await app.getField('Search everything').fill('errand 5000');

  await expect(app.getButton(/^Errand 5000, Task/)).toBeVisible();
});

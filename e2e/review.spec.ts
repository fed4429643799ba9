import { addLifeArea, writeNote } from './support/direction';
import { openDayPage, openWeeklyReview } from './support/review';
import { expect, test } from './support/test';

test.describe('day page', () => {
  test('shows only the sections that have records', async ({ app, page }) => {
    await app.openTab('Notes');
    await writeNote(app, 'Shopping');
    await app.openTab('Today');

    await openDayPage(app);

    await expect(page.getByRole('heading')).toHaveText(['Your day', '21 January', 'Notes']);
  });

  test('opens a note written that day', async ({ app }) => {
    await app.openTab('Notes');
    await writeNote(app, 'After the long run');
    await app.openTab('Today');
    await openDayPage(app);

    await app.tapButton('After the long run');

    await expect(app.getField('Title')).toHaveValue('After the long run');
  });

  test.describe('of a full day', () => {
    test.beforeEach(async ({ app }) => {
      await app.loadDemoData();
      await openDayPage(app);
      await app.tapButton('Previous day');
      await expect(app.getControl('heading', 'Runs')).toBeVisible();
    });

    for (const [kind, rowName, role, expectedName] of [
      ['the focus', /^Focus, /, 'tab', 'Today'],
      ['a task', /^Stretch/, 'textbox', 'Title'],
      ['a run', /^8\.20 km/, 'button', 'Run options'],
      ['a training entry', /^Strength/, 'heading', 'Edit entry'],
      ['the mantra', 'You read your mantra', 'radio', 'Mantra'],
    ] as const) {
      test(`opens ${kind}`, async ({ app }) => {
        await app.tapButton(rowName);

        await expect(app.getControl(role, expectedName)).toBeVisible();
      });
    }
  });
});

test.describe('weekly review', () => {
  test('shows a week beside the week before', async ({ app }) => {
    await app.loadDemoData();

    await openWeeklyReview(app);

    await expect(
      app.getControl('group', 'Running, 13.4 km, 23.0 km the week before'),
    ).toBeVisible();
  });

  test('steps to an earlier week', async ({ app }) => {
    await app.loadDemoData();
    await openWeeklyReview(app);

    await app.tapButton('Previous week');

    await expect(app.getControl('group', /^Running, 23\.0 km/)).toBeVisible();
  });

  test('adds a task to an area with nothing done for two weeks', async ({ app }) => {
    await app.openTab('Direction');
    await addLifeArea(app, 'Family');
    await openWeeklyReview(app);

    await app.tapButton('Add task to Family');
    await app.getField('Title').fill('Call Mum');
    await app.tapButton('Save');
    await app.tapButton('Back');

    await expect(app.getButton('Family, 0 of 1 this week')).toBeVisible();
  });

  test('titles a reflection for the week', async ({ app }) => {
    await openWeeklyReview(app);

    await app.tapButton('Write a reflection');

    await expect(app.getField('Title')).toHaveValue('Reflection, 18 Jan – 24 Jan');
  });

  test('reopens the reflection that was written for the week', async ({ app }) => {
    await openWeeklyReview(app);
    await app.tapButton('Write a reflection');
    await app.getField('Note').fill('A good week.');
    await app.tapButton('Back');

    await app.tapButton('Open your reflection');

    await expect(app.getField('Note')).toHaveValue('A good week.');
  });

  test('keeps no reflection in which nothing was typed', async ({ app }) => {
    await openWeeklyReview(app);
    await app.tapButton('Write a reflection');
    await expect(app.getField('Note')).toBeVisible();

    await app.tapButton('Back');

    expect(await app.selectRows('SELECT id FROM Note')).toEqual([]);
  });
});

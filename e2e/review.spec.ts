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

  test('opens each record of a full day', async ({ app }) => {
    test.slow();
    await app.loadDemoData();
    await openDayPage(app);
    await app.tapButton('Previous day');
    await expect(app.getControl('heading', 'Runs')).toBeVisible();

    for (const [rowName, expectedControl] of [
      [/^Stretch/, app.getField('Title')],
      [/^8\.20 km/, app.getButton('Run options')],
      [/^Strength/, app.getControl('heading', 'Edit entry')],
      [/^Meditation/, app.getControl('heading', 'Edit session')],
    ] as const) {
      await app.tapButton(rowName);
      await expect(expectedControl).toBeVisible();
      await app.tapButton(/^(Back|Close)$/);
    }
    await app.tapButton('You read your mantra');
    await expect(app.getControl('radio', 'Mantra')).toBeChecked();
  });

  test('opens the day’s focus on the Today tab', async ({ app }) => {
    await app.getField('Today’s focus').fill('Go gently');
    await openDayPage(app);

    await app.tapButton('Focus, Go gently');

    await expect(app.getField('Today’s focus')).toHaveValue('Go gently');
  });
});

test.describe('weekly review', () => {
  test('shows each chosen week beside the week before', async ({ app }) => {
    test.slow();
    await app.loadDemoData();
    await openWeeklyReview(app);
    await expect(
      app.getControl('group', 'Running, 13.4 km, 23.0 km the week before'),
    ).toBeVisible();

    await app.tapButton('Previous week');

    await expect(app.getControl('group', /^Running, 23\.0 km/)).toBeVisible();
  });

  test('adds a task to an area that has none', async ({ app }) => {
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

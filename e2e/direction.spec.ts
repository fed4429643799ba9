import { addLifeArea } from './support/direction';
import { expect, test } from './support/test';

const DRAG_DOWN_ONE_ROW = { holdMs: 700, deltaY: 80 };

async function listStoredNames(app) {
  const rows = await app.selectRows('SELECT name FROM LifeArea ORDER BY sortIndex');
  return rows.map((row) => row.name);
}

test.beforeEach(({ app }) => app.openTab('Direction'));

test.describe('mission', () => {
  test.beforeEach(({ app }) => app.tapButton('Write your mission'));

  test('shows the typed text on the card after Back', async ({ app }) => {
    await app.getField('Mission').fill('Be useful.');

    await app.tapButton('Back');

    await expect(app.getButton('Mission, Be useful.')).toBeVisible();
  });

  test('saves when the app backgrounds', async ({ app }) => {
    await app.getField('Mission').fill('Be useful.');

    await app.setForeground(false);

    expect(await app.selectRows('SELECT text FROM Mission')).toEqual([{ text: 'Be useful.' }]);
  });

  test('keeps text over the limit in the field, and asks before leaving', async ({ app }) => {
    await app.getField('Mission').fill('x'.repeat(2003));

    await app.tapButton('Done');
    await app.tapDialogButton('Keep editing');

    await expect(app.getText('Remove 3 characters to save your changes.')).toBeVisible();
    await expect(app.getField('Mission')).toHaveValue('x'.repeat(2003));
  });

  test('keeps text over the limit through a kill', async ({ app }) => {
    await app.getField('Mission').fill('x'.repeat(2003));
    await expect.poll(() => app.selectRows('SELECT id FROM MissionDraft')).toHaveLength(1);

    await app.restart();
    await app.openTab('Direction');
    await app.tapButton('Write your mission');

    await expect(app.getField('Mission')).toHaveValue('x'.repeat(2003));
  });

  test('keeps the last text within the limit after leaving without saving', async ({ app }) => {
    await app.getField('Mission').fill('Be useful.');
    await app.getField('Mission').fill('x'.repeat(2003));

    await app.tapButton('Done');
    await app.tapDialogButton('Leave without saving');

    await expect(app.getButton('Mission, Be useful.')).toBeVisible();
  });
});

test.describe('Roadmap', () => {
  test.beforeEach(async ({ app }) => {
    for (const name of ['Health', 'Work', 'Family']) {
      await addLifeArea(app, name);
    }
  });

  test('stores the order after a drag', async ({ app }) => {
    await app.performGesture(app.getButton(/^Health/), DRAG_DOWN_ONE_ROW);

    await expect.poll(() => listStoredNames(app)).toEqual(['Work', 'Health', 'Family']);
    await expect(app.getButton('Add life area')).toBeVisible();
  });

  test('returns a dragged row when the write fails', async ({ app }) => {
    const healthRow = app.getButton(/^Health/);
    await healthRow.tap({ trial: true });
    const { y: expectedY } = await healthRow.boundingBox();
    await app.injectFault();

    await app.performGesture(healthRow, DRAG_DOWN_ONE_ROW);

    await expect(app.getText(/^That wasn’t saved/)).toBeVisible();
    await expect.poll(async () => (await healthRow.boundingBox())?.y).toBe(expectedY);
  });
});

test.describe('life area', () => {
  test.beforeEach(({ app }) => addLifeArea(app, 'Health'));

  test('shows a duplicate name’s error by the field', async ({ app, page }) => {
    await app.tapButton('Add life area');
    await app.getField('Name').fill('HEALTH');

    await app.tapButton('Save');

    await expect(page.getByRole('alert')).toContainText('You already have “Health”.');
  });

  test('shows a new name after an edit', async ({ app }) => {
    await app.tapButton(/^Health/);
    await app.tapButton('Edit life area');
    await app.getField('Name').fill('Fitness');

    await app.tapButton('Save');

    await expect(app.getControl('heading', 'Fitness')).toBeVisible();
  });

  test('counts a task that is added and checked off there on the Roadmap', async ({ app }) => {
    await app.tapButton(/^Health/);
    await app.tapButton('Add task');
    await app.getField('Title').fill('Book the physio');
    await app.tapButton('Save');

    await app.getControl('checkbox', /Book the physio/).tap();
    await expect(app.getControl('heading', 'Done')).toBeVisible();
    await app.tapButton('Back');

    await expect(app.getButton('Health, 1 of 1 this week')).toBeVisible();
  });

  test('returns to the Roadmap after a delete', async ({ app }) => {
    await app.tapButton(/^Health/);
    await app.tapButton('Edit life area');

    await app.tapButton('Delete life area');
    await app.tapDialogButton('Delete');

    await expect(app.getText('No life areas yet')).toBeVisible();
  });
});

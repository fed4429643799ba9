import { countRows } from './support/backup';
import { swipeNote, writeNote } from './support/notes';
import { openSettings } from './support/settings';
import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.openTab('Notes');
  await writeNote(app, 'Soup');
  await swipeNote(app, /^Soup/);
  await expect(app.getButton('Undo')).toBeVisible();
  await app.restart();
  await openSettings(app, 'Recently deleted');
  await app.tapButton('Soup, Note · 21 Jan · 30 days left');
});

test('Restore brings a note back after a restart', async ({ app }) => {
  await app.tapDialogButton('Restore');

  await expect(app.getText('Nothing here')).toBeVisible();
  expect(await countRows(app)).toEqual({ Note: 1 });
});

test('Delete now removes a note for good', async ({ app }) => {
  await app.tapDialogButton('Delete now');
  await app.tapDialogButton('Delete');

  await expect(app.getText('Nothing here')).toBeVisible();
  expect(await countRows(app)).toEqual({});
});

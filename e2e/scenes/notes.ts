import { swipeNote, writeNote } from '../support/notes';
import { expect } from '../support/test';

const LONG_TITLE = 'Everything I want to remember from the walk along the coast path last summer';
const LONG_BODY = 'We left before the bakery opened, and had the cliffs to ourselves.\n\n'.repeat(
  40,
);

export const NOTE_SCENES = {
  async visitNoteList(app, capture) {
    await app.openTab('Notes');
    await expect(app.getText('No notes yet')).toBeVisible();
    await capture('empty');

    await app.loadDemoData();
    await app.getField('Search notes').fill('half');
    await expect(app.getButton(/^Proposal/)).toBeHidden();
    await capture('results');

    await app.getField('Search notes').fill('zebra');
    await expect(app.getText('No matching notes')).toBeVisible();
    await capture('noResults');

    await app.tapButton('Clear search');
    await writeNote(app, LONG_TITLE, LONG_BODY);
    await swipeNote(app, /^Proposal/);
    await expect(app.getText('Note deleted')).toBeVisible();
    await capture('deleted');
  },

  async visitNoteEditor(app, capture) {
    await app.openTab('Notes');
    await app.tapButton('New note');
    await expect(app.getField('Note')).toBeVisible();
    await capture('empty');

    await app.getField('Title').fill(LONG_TITLE);
    await app.getField('Note').fill(LONG_BODY);
    await capture('longText');

    await app.tapButton('Note options');
    await capture('menu');
    await app.tapButton('Turn a line into a task');
    await expect(app.getButton(/^We left/)).toBeVisible();
    await capture('lines');
    await app.tapButton('Close');

    await app.injectFault();
    await app.getField('Title').fill('Coast path');
    await expect(app.getButton('Try again')).toBeVisible();
    await capture('saveFailed');
  },
};

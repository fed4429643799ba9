import { writeNote } from '@/dev/testing/noteRecords';
import type { RepositoryContext } from '@/repositories/database';
import { loadHasNotes, searchNotes } from '@/repositories/notes/noteLists';
import { deleteNote, loadNoteDraft, saveNote, setNotePinned } from '@/repositories/notes/notes';
import { parseSearchTerms } from '@/shared/domain/notes/searchText';

import type { Operation } from './operation';

const FIRST_PAGE = { after: null, limit: 40 };
const SHORT_BODY = 'Buy oats, and a lime for the soup.';
const LONG_BODY = 'A café by the river, with bread to take home.\n'.repeat(2200);
const LONG_NOTE_ID = '00000000-0000-4000-8000-000000100000';

/** Returns a function that saves a change to the note with `noteId`. */
async function prepareEdit(context: RepositoryContext, noteId: string, body: string) {
  const draft = await loadNoteDraft(context, await writeNote(context, { body }, noteId));
  return () => saveNote(context, noteId, { ...draft, body: `${body} More.` });
}

export const NOTE_OPERATIONS: Operation[] = [
  {
    name: 'loadNoteList',
    kind: 'read',
    prepare: (services) => () =>
      Promise.all([loadHasNotes(services), searchNotes(services, FIRST_PAGE, [])]),
  },
  {
    name: 'loadNextNotePage',
    kind: 'read',
    async prepare(services) {
      const after = (await searchNotes(services, FIRST_PAGE, [])).at(-1) ?? null;
      return () => searchNotes(services, { ...FIRST_PAGE, after }, []);
    },
  },
  {
    // The slowest search: no note has the last term, so every note is read to its end.
    name: 'searchNotes',
    kind: 'read',
    budgetMs: 50,
    isBounded: false,
    prepare: (services) => () => searchNotes(services, FIRST_PAGE, parseSearchTerms('e théorbe')),
  },
  {
    name: 'loadNote',
    kind: 'read',
    async prepare(services) {
      const [note] = await searchNotes(services, FIRST_PAGE, []);
      return () => loadNoteDraft(services, note?.id ?? services.generateId());
    },
  },
  {
    name: 'saveNote',
    kind: 'write',
    prepare: (services) => prepareEdit(services, services.generateId(), SHORT_BODY),
  },
  {
    name: 'saveLongNote',
    kind: 'write',
    prepare: (services) => prepareEdit(services, LONG_NOTE_ID, LONG_BODY),
  },
  {
    name: 'pinNote',
    kind: 'write',
    async prepare(services) {
      const noteId = await writeNote(services, { body: SHORT_BODY });
      return () => setNotePinned(services, noteId, true);
    },
  },
  {
    name: 'deleteNote',
    kind: 'write',
    async prepare(services) {
      const noteId = await writeNote(services, { body: SHORT_BODY });
      return () => deleteNote(services, noteId);
    },
  },
];

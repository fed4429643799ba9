import { createTestServices } from '@/dev/testing/createTestServices';
import { writeNote } from '@/dev/testing/noteRecords';

import { loadHasNotes, searchNotes, selectDayNotes } from '../noteLists';
import { loadNoteDraft, saveNote, setNotePinned } from '../notes';

async function listTitles(services) {
  const notes = await searchNotes(services, { after: null, limit: 10 }, []);
  return notes.map((note) => note.title);
}

it('lists the newest edit first', async () => {
  const services = await createTestServices();
  const noteId = await writeNote(services, { title: 'First' });
  services.clock.advanceSeconds(1);
  await writeNote(services, { title: 'Second' });
  services.clock.advanceSeconds(1);

  await writeNote(services, { body: 'Edited' }, noteId);

  expect(await listTitles(services)).toEqual(['First', 'Second']);
});

it('keeps updatedAt when a save changes no text', async () => {
  const services = await createTestServices({ time: 1000 });
  const noteId = await writeNote(services, { body: 'Buy oats' });
  services.clock.advanceSeconds(60);

  await writeNote(services, { body: 'Buy oats ' }, noteId);

  expect(await loadNoteDraft(services, noteId)).toMatchObject({ updatedAt: 1000 });
});

it('does not store a note of only white space', async () => {
  const services = await createTestServices();

  await writeNote(services, { title: ' ', body: '\n\t' });

  expect(await loadHasNotes(services)).toBe(false);
});

it('deletes a note whose text is removed', async () => {
  const services = await createTestServices();
  const noteId = await writeNote(services, { body: 'Buy oats' });

  await writeNote(services, { body: '' }, noteId);

  expect(await loadHasNotes(services)).toBe(false);
});

it('keeps createdAt when a note is emptied and rewritten in one editor', async () => {
  const services = await createTestServices({ time: 1000 });
  const draft = await loadNoteDraft(services, await writeNote(services, { body: 'Buy oats' }));
  services.clock.advanceSeconds(86_400);

  await saveNote(services, draft.id, { ...draft, body: '' });
  await saveNote(services, draft.id, { ...draft, body: 'Buy rye' });

  expect(await loadNoteDraft(services, draft.id)).toMatchObject({ createdAt: 1000 });
});

it('keeps a note on the local date where it was started', async () => {
  const services = await createTestServices({
    time: '2027-06-07T07:00:00+09:00',
    timeZone: 'Asia/Tokyo',
  });
  const noteId = await writeNote(services, { title: 'Tokyo' });
  services.clock.setTimeZone('America/Los_Angeles');

  await writeNote(services, { body: 'Edited at home' }, noteId);

  const notes = await services.database.read((reader) => selectDayNotes(reader, '2027-06-07'));
  expect(notes).toMatchObject([{ title: 'Tokyo' }]);
});

it('stores a body of 100,000 characters whole', async () => {
  const services = await createTestServices();

  const noteId = await writeNote(services, { body: 'é'.repeat(100_000) });

  expect((await loadNoteDraft(services, noteId)).body).toHaveLength(100_000);
});

it('keeps the indentation of the first line', async () => {
  const services = await createTestServices();

  const noteId = await writeNote(services, { body: '\n  oats\n  rye\n' });

  expect((await loadNoteDraft(services, noteId)).body).toBe('  oats\n  rye');
});

it('rejects a body of over a million characters', async () => {
  const services = await createTestServices();

  await expect(writeNote(services, { body: 'a'.repeat(1_000_001) })).rejects.toThrow('too long');
});

it('lets a longer note from version 1 be shortened', async () => {
  const services = await createTestServices();
  const noteId = await writeNote(services, { body: 'a' });
  await services.database.write(['notes'], (transaction) =>
    transaction.run('UPDATE Note SET body = ?', ['a'.repeat(1_000_002)]),
  );

  await writeNote(services, { body: 'a'.repeat(1_000_001) }, noteId);

  expect((await loadNoteDraft(services, noteId)).body).toHaveLength(1_000_001);
});

it('lists a pinned note first, also after an edit and across pages', async () => {
  const services = await createTestServices();
  const noteId = await writeNote(services, { title: 'Pinned' });
  await setNotePinned(services, noteId, true);
  await writeNote(services, { body: 'Edited' }, noteId);
  services.clock.advanceSeconds(1);
  await writeNote(services, { title: 'Newer' });

  const [first] = await searchNotes(services, { after: null, limit: 1 }, []);
  const [second] = await searchNotes(services, { after: first, limit: 1 }, []);

  expect([first.title, second.title]).toEqual(['Pinned', 'Newer']);
});

import { createTestServices } from '@/dev/testing/createTestServices';
import { writeNote } from '@/dev/testing/noteRecords';
import { getNotePreview } from '@/shared/domain/notes/notePreview';
import { parseSearchTerms } from '@/shared/domain/notes/searchText';

import { searchNotes } from '../noteLists';

const FIRST_PAGE = { after: null, limit: 10 };

async function findNotes(query, contents) {
  const services = await createTestServices();
  for (const content of contents) {
    await writeNote(services, content);
  }
  return searchNotes(services, FIRST_PAGE, parseSearchTerms(query));
}

it.each([
  ['утро', 'Утро'],
  ['cafe', 'Café'],
  ['CAFÉ', 'cafe\u0301'],
  ['елка', 'Ёлка'],
  ['οδος', 'ΟΔΟΣΤΡΩΜΑ'],
  ['καλημερα', 'Καλημέρα'],
  ['strasse', 'Straße'],
  ['istanbul', 'İstanbul'],
  ['lodz', 'Łódź'],
  ['viet', 'Việt'],
  ['שלום', 'שָׁלוֹם'],
  ['احمد', 'أَحْمَد'],
  ['カメラ', 'ｶﾒﾗ'],
  ['한글', '한글날'],
  ["don't", 'Don’t'],
  ["don't", 'don\u02BCt'],
  ['バス', 'ﾊﾞｽ'],
  ['oat', 'Buy goats'],
  ['"\\', 'a "\\ b'],
])('finds with %j the body %j', async (query, body) => {
  expect(await findNotes(query, [{ body }])).toHaveLength(1);
});

it.each([
  ['कल', 'कुल'],
  ['하', '한'],
  ['バス', 'パス'],
  ['ハス', 'バス'],
  ['ไม่', 'ไม้'],
  ["' OR 1=1 --", 'Buy oats'],
])('does not find with %j the body %j', async (query, body) => {
  expect(await findNotes(query, [{ body }])).toEqual([]);
});

it.each([
  ['_', 'snake_case'],
  ['%', '100%'],
])('matches %j only with itself', async (query, expectedTitle) => {
  const contents = [{ title: 'snake_case' }, { title: '100%' }, { title: 'plain' }];

  expect(await findNotes(query, contents)).toMatchObject([{ title: expectedTitle }]);
});

it('requires every term, in the title or the body', async () => {
  const contents = [
    { title: 'Soup', body: 'Carrots and ginger' },
    { title: 'Tea', body: 'Ginger' },
  ];

  expect(await findNotes(' ginger  soup ', contents)).toMatchObject([{ title: 'Soup' }]);
});

it('does not match a term across the end of the body and the title', async () => {
  expect(await findNotes('ab', [{ title: 'b', body: 'a' }])).toEqual([]);
});

it('previews the matching line at the end of a long body', async () => {
  const body = `${'Café notes.\n'.repeat(9000)}Call the plumber`;

  const [note] = await findNotes('plumber', [{ title: 'Long', body }]);

  expect(getNotePreview(note, ['PLUMBER']).detail).toBe('Call the plumber');
});

it('returns a bounded part of a long title and body', async () => {
  const text = 'x'.repeat(100_000);

  const notes = await findNotes('x', [{ title: text, body: text }]);

  expect(JSON.stringify(notes).length).toBeLessThan(1200);
});

it('pages through notes with equal updatedAt without a gap or a repeat', async () => {
  const services = await createTestServices();
  for (const title of ['A', 'B', 'C']) {
    await writeNote(services, { title });
  }

  const firstPage = await searchNotes(services, { after: null, limit: 2 }, []);
  const secondPage = await searchNotes(services, { after: firstPage[1], limit: 2 }, []);

  expect([...firstPage, ...secondPage].map((note) => note.title).sort()).toEqual(['A', 'B', 'C']);
});

import type { Reader } from '@/repositories/database';
import { defineQuery } from '@/repositories/defineQuery';
import type { LocalDate } from '@/shared/domain/localDate';
import type { NoteListItem } from '@/shared/domain/notes/notePreview';
import type { PageRequest } from '@/shared/types/page';
import type { SqlValue } from '@/shared/types/sqlConnection';
import { toGlobPattern } from '../search/globPattern';

const ITEM_COLUMNS = 'id, substr(title, 1, 200) AS title, excerpt, updatedAt, isPinned';

// Removing accents shifts offsets, so the excerpt has a wide margin on both sides of the term.
const MATCH_EXCERPT = `substr(body, max(1, instr(searchText, ?4 ->> 0) - 200), 400)`;

async function selectItems(
  reader: Reader,
  sql: string,
  params: SqlValue[],
): Promise<NoteListItem[]> {
  const rows = await reader.getAll<Omit<NoteListItem, 'isPinned'> & { isPinned: number }>(
    sql,
    params,
  );
  return rows.map((row) => ({ ...row, isPinned: row.isPinned === 1 }));
}

/**
 * Returns a page of the notes that contain every one of `terms`, the pinned ones first and then
 * by latest edit. `terms` comes from `parseSearchTerms`; with none, every note matches.
 */
export const searchNotes = defineQuery(
  ['notes'],
  (
    { database },
    { after, limit }: PageRequest<NoteListItem>,
    terms: readonly string[],
  ): Promise<NoteListItem[]> =>
    database.read((reader) =>
      selectItems(
        reader,
        `SELECT ${ITEM_COLUMNS}, CASE WHEN ?4 <> '[]' THEN ${MATCH_EXCERPT} END AS matchExcerpt
       FROM Note
       WHERE (isPinned, updatedAt, id) < (?5, ?1, ?2)
         AND NOT EXISTS (SELECT 1 FROM json_each(?6) WHERE searchText NOT GLOB value)
       ORDER BY isPinned DESC, updatedAt DESC, id DESC LIMIT ?3`,
        [
          after?.updatedAt ?? Number.MAX_SAFE_INTEGER,
          after?.id ?? '',
          limit,
          JSON.stringify(terms),
          Number(after?.isPinned ?? true),
          JSON.stringify(terms.map(toGlobPattern)),
        ],
      ),
    ),
);

export const loadHasNotes = defineQuery(['notes'], ({ database }): Promise<boolean> =>
  database.read(async (reader) => {
    const row = await reader.getFirst<{ id: string | null }>('SELECT min(id) AS id FROM Note');
    return Boolean(row?.id);
  }),
);

/** Returns the notes that were started on `date`, oldest first. */
export function selectDayNotes(reader: Reader, date: LocalDate): Promise<NoteListItem[]> {
  return selectItems(
    reader,
    `SELECT ${ITEM_COLUMNS}, NULL AS matchExcerpt FROM Note WHERE date = ? ORDER BY createdAt`,
    [date],
  );
}

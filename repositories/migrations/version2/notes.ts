import { toNoteSearchText } from '@/shared/domain/notes/searchText';

import type { Transaction } from '../../database';
import type { MigrationStep } from '../migrationStep';

const PAGE_SIZE = 200;

export const NOTE_STEPS: MigrationStep[] = [
  'ALTER TABLE Note ADD COLUMN isPinned INTEGER NOT NULL DEFAULT 0 CHECK (isPinned IN (0, 1))',
  'DROP INDEX NoteByUpdate',
  'CREATE INDEX NoteByPin ON Note (isPinned, updatedAt, id)',
  upgradeSearchText,
];

/** Version 2 folds text differently for search. A restore derives the search text by itself. */
async function upgradeSearchText(transaction: Transaction): Promise<void> {
  let lastRowid: number | undefined = 0;
  while (lastRowid !== undefined) {
    const notes: { rowid: number; title: string; body: string; searchText: string }[] =
      await transaction.getAll(
        'SELECT rowid, title, body, searchText FROM Note WHERE rowid > ? ORDER BY rowid LIMIT ?',
        [lastRowid, PAGE_SIZE],
      );
    for (const note of notes) {
      const searchText = toNoteSearchText(note);
      if (searchText !== note.searchText) {
        const sql = 'UPDATE Note SET searchText = ? WHERE rowid = ?';
        await transaction.run(sql, [searchText, note.rowid]);
      }
    }
    lastRowid = notes.at(-1)?.rowid;
  }
}

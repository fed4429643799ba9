import type { EntryDraft } from '@/shared/domain/training/exerciseEntry';

import type { Reader, RepositoryContext } from '../database';
import { selectRecords, upsertRecord } from '../records';
import { ENTRY_DRAFT_TABLE } from './tables';

// A draft exists while an entry's form has unsaved input, so one outlives only a killed app.

/** Returns the drafts, newest first. */
export function selectEntryDrafts(reader: Reader): Promise<EntryDraft[]> {
  return selectRecords(reader, ENTRY_DRAFT_TABLE, 'ORDER BY rowid DESC');
}

export function saveEntryDraft({ database }: RepositoryContext, draft: EntryDraft): Promise<void> {
  return database.write(['drafts'], (transaction) =>
    upsertRecord(transaction, ENTRY_DRAFT_TABLE, draft),
  );
}

export function deleteEntryDraft({ database }: RepositoryContext, entryId: string): Promise<void> {
  return database.write(['drafts'], async (transaction) => {
    await transaction.run('DELETE FROM EntryDraft WHERE id = ?', [entryId]);
  });
}

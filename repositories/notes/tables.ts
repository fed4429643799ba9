import { noteSchema } from '@/shared/domain/notes/note';
import { toNoteSearchText } from '@/shared/domain/notes/searchText';

import { defineTable } from '../defineTable';

export const NOTE_TABLE = defineTable({
  name: 'Note',
  schema: noteSchema,
  deriveColumns: (note) => ({ searchText: toNoteSearchText(note) }),
});

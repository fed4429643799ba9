import { defineLocalDateColumns } from './columns';

// SQLite reads a row from its first column on, so the columns that lists need precede the long ones.
export const NOTES_SCHEMA = `
CREATE TABLE Note (
  id TEXT PRIMARY KEY,
  createdAt INTEGER NOT NULL,
  ${defineLocalDateColumns('createdAt')},
  updatedAt INTEGER NOT NULL,
  title TEXT NOT NULL,
  excerpt TEXT GENERATED ALWAYS AS (substr(body, 1, 400)) STORED,
  -- Derived by toNoteSearchText.
  searchText TEXT NOT NULL,
  body TEXT NOT NULL,
  CHECK (title <> '' OR body <> '')
) STRICT;

CREATE INDEX NoteByUpdate ON Note (updatedAt, id);
CREATE INDEX NoteByDate ON Note (date, createdAt);
`;

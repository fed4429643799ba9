export const NOTES_SCHEMA = `
CREATE TABLE Note (
  id TEXT PRIMARY KEY,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  title TEXT NOT NULL,
  body TEXT NOT NULL,
  -- Title and body with case and accents removed. Derived.
  searchText TEXT NOT NULL
) STRICT;

CREATE INDEX NoteByUpdate ON Note (updatedAt);
CREATE INDEX NoteByCreation ON Note (createdAt);
`;

export const SETTINGS_SCHEMA = `
-- The row is absent until a setting changes.
CREATE TABLE Settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  units TEXT NOT NULL CHECK (units IN ('km', 'mi')),
  voiceCues INTEGER NOT NULL CHECK (voiceCues IN (0, 1)),
  spokenSplits INTEGER NOT NULL CHECK (spokenSplits IN (0, 1)),
  appearance TEXT NOT NULL CHECK (appearance IN ('system', 'light', 'dark')),
  lastExportAt INTEGER
) STRICT;
`;

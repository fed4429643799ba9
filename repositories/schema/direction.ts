import { NAME_AND_COLOR_COLUMNS } from './columns';

export const DIRECTION_SCHEMA = `
CREATE TABLE Mission (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  text TEXT NOT NULL CHECK (text <> ''),
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE LifeArea (
  id TEXT PRIMARY KEY,
  ${NAME_AND_COLOR_COLUMNS},
  description TEXT,
  sortIndex INTEGER NOT NULL
) STRICT;
`;

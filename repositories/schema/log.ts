import { defineDateColumn, defineLocalDateColumns, NAME_AND_COLOR_COLUMNS } from './columns';

export const LOG_SCHEMA = `
CREATE TABLE ExerciseCategory (
  id TEXT PRIMARY KEY,
  ${NAME_AND_COLOR_COLUMNS}
) STRICT;

CREATE TABLE ExerciseEntry (
  id TEXT PRIMARY KEY,
  categoryHandle TEXT NOT NULL REFERENCES CategoryHandle (handle),
  at INTEGER NOT NULL,
  ${defineLocalDateColumns('at')},
  minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 600),
  count INTEGER CHECK (count > 0),
  note TEXT
) STRICT;

CREATE INDEX ExerciseEntryByDate ON ExerciseEntry (date, at, id);
CREATE INDEX ExerciseEntryByCategory ON ExerciseEntry (categoryHandle);

CREATE TABLE MeditationSession (
  id TEXT PRIMARY KEY,
  startedAt INTEGER NOT NULL,
  ${defineLocalDateColumns('startedAt')},
  minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 300),
  note TEXT
) STRICT;

CREATE INDEX MeditationSessionByDate ON MeditationSession (date, startedAt, id);

-- The meditation in progress, if there is one.
CREATE TABLE MeditationTimer (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  startedAt INTEGER NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL
) STRICT;

CREATE TABLE Mantra (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  text TEXT NOT NULL CHECK (text <> ''),
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE MantraRead (
  ${defineDateColumn('date')} PRIMARY KEY,
  readAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
`;

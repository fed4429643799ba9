// FROZEN: this is database version 1, as release 1.0.0 created it. A test compares it with that
// release's fixture. Change the schema in a later migration.
export const VERSION_1_SQL = `
CREATE TABLE Mission (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  text TEXT NOT NULL CHECK (text <> ''),
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE LifeArea (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  nameKey TEXT NOT NULL UNIQUE,
  color TEXT NOT NULL CHECK (color GLOB '#[0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F]'),
  description TEXT,
  sortIndex INTEGER NOT NULL
) STRICT;

CREATE TABLE ExerciseCategory (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  nameKey TEXT NOT NULL UNIQUE,
  color TEXT NOT NULL CHECK (color GLOB '#[0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F]')
) STRICT;

CREATE TABLE ExerciseEntry (
  id TEXT PRIMARY KEY,
  categoryHandle TEXT NOT NULL REFERENCES CategoryHandle (handle),
  at INTEGER NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL,
    date TEXT GENERATED ALWAYS AS (
      date(at / 1000 + utcOffsetMinutes * 60, 'unixepoch')
    ) STORED,
  minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 600),
  count INTEGER CHECK (count > 0),
  note TEXT
) STRICT;

CREATE INDEX ExerciseEntryByDate ON ExerciseEntry (date, at, id);
CREATE INDEX ExerciseEntryByCategory ON ExerciseEntry (categoryHandle);

CREATE TABLE MeditationSession (
  id TEXT PRIMARY KEY,
  startedAt INTEGER NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL,
    date TEXT GENERATED ALWAYS AS (
      date(startedAt / 1000 + utcOffsetMinutes * 60, 'unixepoch')
    ) STORED,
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
  date TEXT CHECK (date IS date(date)) PRIMARY KEY,
  readAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE LifeAreaHandle (
  handle TEXT PRIMARY KEY,
  lifeAreaId TEXT UNIQUE REFERENCES LifeArea (id) ON DELETE SET NULL
) STRICT, WITHOUT ROWID;

CREATE TRIGGER CreateLifeAreaHandle AFTER INSERT ON LifeArea BEGIN
  INSERT INTO LifeAreaHandle (handle, lifeAreaId) VALUES (NEW.id, NEW.id);
END;

CREATE TABLE CategoryHandle (
  handle TEXT PRIMARY KEY,
  categoryId TEXT REFERENCES ExerciseCategory (id) ON DELETE SET NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX CategoryHandleByCategory ON CategoryHandle (categoryId);

CREATE TRIGGER CreateCategoryHandle AFTER INSERT ON ExerciseCategory BEGIN
  INSERT INTO CategoryHandle (handle, categoryId) VALUES (NEW.id, NEW.id);
END;

CREATE TABLE RepeatSeries (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL CHECK (title <> ''),
  notes TEXT,
  priority TEXT NOT NULL CHECK (priority IN ('high', 'medium', 'low', 'none')),
  lifeAreaHandle TEXT REFERENCES LifeAreaHandle (handle),
  activityKind TEXT CHECK (activityKind IN ('run', 'meditation', 'training')),
  activityMeters INTEGER CHECK (activityMeters IS NULL OR (activityMeters > 0 AND activityKind IS 'run')),
  activityCategoryHandle TEXT REFERENCES CategoryHandle (handle)
    CHECK ((activityCategoryHandle IS NOT NULL) = (activityKind IS 'training')),
  sortIndex INTEGER NOT NULL,
  rule TEXT NOT NULL CHECK (rule IN ('daily', 'weekdays', 'weekly', 'everyN')),
  -- JSON array of ISO weekdays: 1 is Monday.
  weekdays TEXT NOT NULL CHECK ((json_array_length(weekdays) > 0) = (rule = 'weekly')),
  intervalDays INTEGER CHECK (intervalDays BETWEEN 1 AND 365),
  -- The date from which the current rule applies. A rule change moves it.
  startDate TEXT CHECK (startDate IS date(startDate)) NOT NULL,
  endDate TEXT CHECK (endDate IS date(endDate)),
  -- Every occurrence up to this date has been created. NULL before the first one.
  generatedUntil TEXT CHECK (generatedUntil IS date(generatedUntil)),
  CHECK ((intervalDays IS NOT NULL) = (rule = 'everyN'))
) STRICT;

CREATE TABLE Task (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL CHECK (title <> ''),
  notes TEXT,
  priority TEXT NOT NULL CHECK (priority IN ('high', 'medium', 'low', 'none')),
  lifeAreaHandle TEXT REFERENCES LifeAreaHandle (handle),
  activityKind TEXT CHECK (activityKind IN ('run', 'meditation', 'training')),
  activityMeters INTEGER CHECK (activityMeters IS NULL OR (activityMeters > 0 AND activityKind IS 'run')),
  activityCategoryHandle TEXT REFERENCES CategoryHandle (handle)
    CHECK ((activityCategoryHandle IS NOT NULL) = (activityKind IS 'training')),
  sortIndex INTEGER NOT NULL,
  dueDate TEXT CHECK (dueDate IS date(dueDate)) NOT NULL,
  seriesId TEXT REFERENCES RepeatSeries (id),
  -- The date that the series generated this row for. It stays fixed when dueDate changes.
  occurrenceDate TEXT CHECK (occurrenceDate IS date(occurrenceDate)),
  completedAt INTEGER,
  createdAt INTEGER NOT NULL,
  deletedAt INTEGER,
  UNIQUE (seriesId, occurrenceDate),
  CHECK ((seriesId IS NULL) = (occurrenceDate IS NULL))
) STRICT;

CREATE INDEX TaskByDueDate ON Task (dueDate);
CREATE INDEX TaskBySeries ON Task (seriesId, dueDate) WHERE seriesId IS NOT NULL;
CREATE INDEX SingleTaskByCompletion ON Task (completedAt, dueDate)
  WHERE seriesId IS NULL AND deletedAt IS NULL;
CREATE INDEX TaskByLifeArea ON Task (lifeAreaHandle, seriesId, deletedAt, completedAt, dueDate)
  WHERE lifeAreaHandle IS NOT NULL;
CREATE INDEX TaskByActivityCategory ON Task (activityCategoryHandle)
  WHERE activityCategoryHandle IS NOT NULL;
CREATE INDEX DeletedTask ON Task (deletedAt) WHERE deletedAt IS NOT NULL;

CREATE TABLE DayFocus (
  date TEXT CHECK (date IS date(date)) PRIMARY KEY,
  text TEXT NOT NULL CHECK (text <> '')
) STRICT, WITHOUT ROWID;

CREATE TABLE Run (
  -- Child tables reference this integer instead of id, which keeps their rows and indexes small.
  key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  source TEXT NOT NULL CHECK (source IN ('phone', 'watch', 'file', 'manual')),
  mode TEXT NOT NULL CHECK (mode IN ('open', 'target')),
  targetMeters INTEGER CHECK (targetMeters > 0),
  targetReachedAt INTEGER,
  startedAt INTEGER NOT NULL,
  endedAt INTEGER CHECK (endedAt >= startedAt),
  utcOffsetMinutes INTEGER NOT NULL,
    date TEXT GENERATED ALWAYS AS (
      date(startedAt / 1000 + utcOffsetMinutes * 60, 'unixepoch')
    ) STORED,
  -- Points after this instant stay stored but are excluded from every figure, so a trim can be undone.
  trimEndAt INTEGER,
  movingSeconds INTEGER NOT NULL DEFAULT 0 CHECK (movingSeconds >= 0),
  distanceMeters REAL NOT NULL DEFAULT 0 CHECK (distanceMeters >= 0),
  avgPaceSecPerKm REAL GENERATED ALWAYS AS (movingSeconds * 1000.0 / distanceMeters) VIRTUAL,
  state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'finished', 'saved')),
  -- Derived from the points, so that the run list reads none.
  thumbnailPath TEXT,
  CHECK ((targetMeters IS NOT NULL) = (mode = 'target')),
  CHECK ((endedAt IS NULL) = (state IN ('recording', 'paused')))
) STRICT;

CREATE INDEX RunByStart ON Run (state, startedAt, id);
CREATE INDEX RunByDate ON Run (state, date);
CREATE UNIQUE INDEX SingleActiveRun ON Run (endedAt IS NULL) WHERE endedAt IS NULL;

CREATE TABLE RunSegment (
  runKey INTEGER NOT NULL REFERENCES Run (key) ON DELETE CASCADE,
  segment INTEGER NOT NULL CHECK (segment >= 0),
  startedAt INTEGER NOT NULL,
  -- Null while the segment is recording.
  endedAt INTEGER CHECK (endedAt >= startedAt),
  PRIMARY KEY (runKey, segment)
) STRICT, WITHOUT ROWID;

-- The points of one segment in one time window. A row for each point would take several frames to
-- pass a marathon to or from JavaScript.
CREATE TABLE RunPointBlock (
  runKey INTEGER NOT NULL REFERENCES Run (key) ON DELETE CASCADE,
  segment INTEGER NOT NULL,
  windowStart INTEGER NOT NULL,
  -- Written by encodePoints.
  pointBytes BLOB NOT NULL CHECK (length(pointBytes) > 0 AND length(pointBytes) % 32 = 0),
  PRIMARY KEY (runKey, segment, windowStart)
) STRICT;

-- The fastest stretch of each personal best distance within a run. Derived from the points.
CREATE TABLE RunEffort (
  runKey INTEGER NOT NULL REFERENCES Run (key) ON DELETE CASCADE,
  distanceMeters REAL NOT NULL,
  seconds REAL NOT NULL CHECK (seconds > 0),
  PRIMARY KEY (runKey, distanceMeters)
) STRICT, WITHOUT ROWID;

CREATE INDEX RunEffortByTime ON RunEffort (distanceMeters, seconds);

-- A watch can send a run again after the user deleted it.
CREATE TABLE DeletedRun (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE Note (
  id TEXT PRIMARY KEY,
  createdAt INTEGER NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL,
    date TEXT GENERATED ALWAYS AS (
      date(createdAt / 1000 + utcOffsetMinutes * 60, 'unixepoch')
    ) STORED,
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

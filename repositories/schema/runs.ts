import { defineLocalDateColumns } from './columns';

export const RUNS_SCHEMA = `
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
  ${defineLocalDateColumns('startedAt')},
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
`;

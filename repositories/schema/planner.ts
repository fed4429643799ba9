import { defineDateColumn } from './columns';

/** The fields that a series copies to each of its occurrences. */
const TEMPLATE_COLUMNS = `title TEXT NOT NULL CHECK (title <> ''),
  notes TEXT,
  priority TEXT NOT NULL CHECK (priority IN ('high', 'medium', 'low', 'none')),
  lifeAreaHandle TEXT REFERENCES LifeAreaHandle (handle),
  activityKind TEXT CHECK (activityKind IN ('run', 'meditation', 'training')),
  activityMeters INTEGER CHECK (activityMeters IS NULL OR (activityMeters > 0 AND activityKind IS 'run')),
  activityCategoryHandle TEXT REFERENCES CategoryHandle (handle)
    CHECK ((activityCategoryHandle IS NOT NULL) = (activityKind IS 'training')),
  sortIndex INTEGER NOT NULL`;

export const PLANNER_SCHEMA = `
CREATE TABLE RepeatSeries (
  id TEXT PRIMARY KEY,
  ${TEMPLATE_COLUMNS},
  rule TEXT NOT NULL CHECK (rule IN ('daily', 'weekdays', 'weekly', 'everyN')),
  -- JSON array of ISO weekdays: 1 is Monday.
  weekdays TEXT NOT NULL CHECK ((json_array_length(weekdays) > 0) = (rule = 'weekly')),
  intervalDays INTEGER CHECK (intervalDays BETWEEN 1 AND 365),
  -- The date from which the current rule applies. A rule change moves it.
  ${defineDateColumn('startDate')} NOT NULL,
  ${defineDateColumn('endDate')},
  -- Every occurrence up to this date has been created. NULL before the first one.
  ${defineDateColumn('generatedUntil')},
  CHECK ((intervalDays IS NOT NULL) = (rule = 'everyN'))
) STRICT;

CREATE TABLE Task (
  id TEXT PRIMARY KEY,
  ${TEMPLATE_COLUMNS},
  ${defineDateColumn('dueDate')} NOT NULL,
  seriesId TEXT REFERENCES RepeatSeries (id),
  -- The date that the series generated this row for. It stays fixed when dueDate changes.
  ${defineDateColumn('occurrenceDate')},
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
  ${defineDateColumn('date')} PRIMARY KEY,
  text TEXT NOT NULL CHECK (text <> '')
) STRICT, WITHOUT ROWID;
`;

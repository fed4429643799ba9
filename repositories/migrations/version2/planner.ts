import { rebuildTable, type MigrationStep } from '../migrationStep';
import { defineDateColumn } from './columns';

/** The fields that a series copies to each of its occurrences. */
const TEMPLATE_DEFINITION = `title TEXT NOT NULL CHECK (title <> ''),
  notes TEXT,
  -- JSON array of { id, text }.
  checklist TEXT NOT NULL DEFAULT '[]',
  priority TEXT NOT NULL CHECK (priority IN ('high', 'medium', 'low', 'none')),
  lifeAreaId TEXT REFERENCES LifeArea (id) ON DELETE SET NULL,
  activityKind TEXT CHECK (activityKind IN ('run', 'meditation', 'training')),
  activityMeters INTEGER CHECK (activityMeters IS NULL OR (activityMeters > 0 AND activityKind IS 'run')),
  activitySeconds INTEGER
    CHECK (activitySeconds IS NULL OR (activitySeconds > 0 AND activityKind IS 'run' AND activityMeters IS NULL)),
  -- A JSON object.
  activityWorkout TEXT
    CHECK (activityWorkout IS NULL OR (activityKind IS 'run' AND coalesce(activityMeters, activitySeconds) IS NULL)),
  activityMinutes INTEGER
    CHECK (activityMinutes IS NULL OR (activityMinutes BETWEEN 1 AND 300 AND activityKind IS 'meditation')),
  -- A JSON object: minuteOfDay and reminderLeadMinutes.
  time TEXT,
  activityCategoryId TEXT REFERENCES ExerciseCategory (id)
    CHECK ((activityCategoryId IS NOT NULL) = (activityKind IS 'training'))`;

const CATEGORY_ID = '(SELECT categoryId FROM CategoryHandle WHERE handle = activityCategoryHandle)';

/** Version 1 refers to an area or a category by a handle, which leads to null once it is deleted. */
const RESOLVED_HANDLES = {
  lifeAreaId: '(SELECT lifeAreaId FROM LifeAreaHandle WHERE handle = lifeAreaHandle)',
  activityCategoryId: CATEGORY_ID,
  activityKind: `iif(${CATEGORY_ID} IS NULL, nullif(activityKind, 'training'), activityKind)`,
};

const SERIES_STEPS = rebuildTable({
  tableName: 'RepeatSeries',
  definition: `
    id TEXT PRIMARY KEY,
    ${TEMPLATE_DEFINITION},
    sortIndex INTEGER NOT NULL,
    -- Each row is one version of a series. NULL in the first version.
    firstVersionId TEXT REFERENCES RepeatSeries (id),
    originId TEXT GENERATED ALWAYS AS (ifnull(firstVersionId, id)) STORED,
    rule TEXT NOT NULL CHECK (
      rule IN ('daily', 'weekdays', 'weekly', 'everyN', 'monthly', 'monthlyWeekday', 'yearly')),
    -- JSON array of ISO weekdays: 1 is Monday.
    weekdays TEXT NOT NULL
      CHECK ((json_array_length(weekdays) > 0) = (rule IN ('weekly', 'monthlyWeekday'))),
    intervalDays INTEGER CHECK (intervalDays BETWEEN 1 AND 365),
    intervalMonths INTEGER
      CHECK ((intervalMonths IS NOT NULL) = (rule IN ('monthly', 'monthlyWeekday'))),
    month INTEGER CHECK ((month IS NOT NULL) = (rule = 'yearly')),
    dayOfMonth INTEGER CHECK ((dayOfMonth IS NOT NULL) = (rule IN ('monthly', 'yearly'))),
    weekOfMonth INTEGER CHECK ((weekOfMonth IS NOT NULL) = (rule = 'monthlyWeekday')),
    ${defineDateColumn('startDate')} NOT NULL,
    ${defineDateColumn('endDate')},
    -- Every occurrence up to this date has been created. NULL before the first one.
    ${defineDateColumn('generatedUntil')},
    -- The occurrences before this date are skipped, and get no row.
    ${defineDateColumn('skipUntil')},
    -- 1 if the latest miss stays in Earlier after endDate.
    keepsLastMiss INTEGER NOT NULL DEFAULT 0 CHECK (keepsLastMiss IN (0, 1)),
    CHECK ((intervalDays IS NOT NULL) = (rule = 'everyN'))`,
  keptColumns: `id, title, notes, priority, activityMeters, sortIndex, rule, weekdays, intervalDays,
    startDate, endDate, generatedUntil`,
  computedColumns: RESOLVED_HANDLES,
});

const TASK_STEPS = rebuildTable({
  tableName: 'Task',
  definition: `
    id TEXT PRIMARY KEY,
    ${TEMPLATE_DEFINITION},
    sortIndex INTEGER NOT NULL,
    -- NULL is an undated task.
    ${defineDateColumn('dueDate')},
    seriesId TEXT REFERENCES RepeatSeries (id),
    -- The date that the series generated this row for. It stays fixed when dueDate changes.
    ${defineDateColumn('occurrenceDate')},
    -- JSON array of the ids of the ticked checklist items.
    checkedItemIds TEXT NOT NULL DEFAULT '[]',
    completedAt INTEGER,
    createdAt INTEGER NOT NULL,
    deletedAt INTEGER,
    UNIQUE (seriesId, occurrenceDate),
    CHECK ((seriesId IS NULL) = (occurrenceDate IS NULL))`,
  keptColumns: `id, title, notes, priority, activityMeters, sortIndex, dueDate, seriesId,
    occurrenceDate, completedAt, createdAt, deletedAt`,
  computedColumns: RESOLVED_HANDLES,
});

export const PLANNER_STEPS: MigrationStep[] = [
  ...SERIES_STEPS,
  ...TASK_STEPS,
  `CREATE TABLE TaskMove (
     ${defineDateColumn('date')} NOT NULL,
     taskId TEXT NOT NULL REFERENCES Task (id) ON DELETE CASCADE,
     PRIMARY KEY (date, taskId)
   ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX TaskMoveByTask ON TaskMove (taskId)',
  'CREATE INDEX SeriesByOrigin ON RepeatSeries (originId)',
  'CREATE INDEX TaskByCompletion ON Task (completedAt) WHERE completedAt IS NOT NULL',
  'CREATE INDEX TaskByDueDate ON Task (dueDate)',
  'CREATE INDEX TaskBySeries ON Task (seriesId, dueDate) WHERE seriesId IS NOT NULL',
  `CREATE INDEX SingleTaskByCompletion ON Task (completedAt, dueDate)
   WHERE seriesId IS NULL AND deletedAt IS NULL`,
  `CREATE INDEX TaskByLifeArea ON Task (lifeAreaId, seriesId, deletedAt, completedAt, dueDate)
   WHERE lifeAreaId IS NOT NULL`,
  `CREATE INDEX TaskByActivityCategory ON Task (activityCategoryId)
   WHERE activityCategoryId IS NOT NULL`,
  'CREATE INDEX DeletedTask ON Task (deletedAt) WHERE deletedAt IS NOT NULL',
];

import { rebuildTable, type MigrationStep } from '../migrationStep';
import { defineLocalDateColumns } from './columns';

export const TRAINING_STEPS: MigrationStep[] = [
  ...rebuildTable({
    tableName: 'ExerciseEntry',
    definition: `
      id TEXT PRIMARY KEY,
      categoryId TEXT NOT NULL REFERENCES ExerciseCategory (id),
      at INTEGER NOT NULL,
      ${defineLocalDateColumns('at')},
      minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 600),
      count INTEGER CHECK (count > 0),
      note TEXT`,
    keptColumns: 'id, at, utcOffsetMinutes, minutes, count, note',
    computedColumns: {
      // In version 1, the handle of a merged category leads to the one that took its entries.
      categoryId: '(SELECT categoryId FROM CategoryHandle WHERE handle = categoryHandle)',
    },
  }),
  'CREATE INDEX ExerciseEntryByDate ON ExerciseEntry (date, at, id)',
  'CREATE INDEX ExerciseEntryByCategory ON ExerciseEntry (categoryId, at)',
  'ALTER TABLE ExerciseCategory ADD COLUMN icon TEXT',
  `CREATE TABLE EntryExercise (
    entryId TEXT NOT NULL REFERENCES ExerciseEntry (id) ON DELETE CASCADE,
    sortIndex INTEGER NOT NULL,
    at INTEGER NOT NULL,
    name TEXT NOT NULL CHECK (name <> ''),
    weightUnit TEXT NOT NULL CHECK (weightUnit IN ('kg', 'lb')),
    -- JSON array of { reps, weight }.
    sets TEXT NOT NULL CHECK (json_array_length(sets) > 0),
    -- Derived from name and sets.
    nameKey TEXT NOT NULL,
    bestKilograms REAL NOT NULL,
    bestReps INTEGER NOT NULL,
    PRIMARY KEY (entryId, sortIndex)
  ) STRICT`,
  'CREATE INDEX EntryExerciseByTime ON EntryExercise (nameKey, at, entryId, sortIndex)',
  'CREATE INDEX EntryExerciseByWeight ON EntryExercise (nameKey, bestKilograms, at)',
  `CREATE TABLE EntryDraft (
    -- The id that the entry has, or will have.
    id TEXT PRIMARY KEY,
    taskId TEXT,
    -- JSON of the form's fields, as typed.
    fields TEXT NOT NULL
  ) STRICT`,
];

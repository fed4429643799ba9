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
  'CREATE INDEX ExerciseEntryByCategory ON ExerciseEntry (categoryId)',
];

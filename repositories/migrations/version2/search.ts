import type { MigrationStep } from '../migrationStep';

/**
 * Adds `searchText`, which SQLite cannot compute. It is NULL in a new row and after a change to one
 * of `textColumns`, and the next search fills it in.
 */
function addSearchText(tableName: string, textColumns: string, keyColumn = 'id'): string[] {
  return [
    `ALTER TABLE ${tableName} ADD COLUMN searchText TEXT`,
    `CREATE INDEX Unindexed${tableName} ON ${tableName} (searchText) WHERE searchText IS NULL`,
    `CREATE TRIGGER Clear${tableName}SearchText AFTER UPDATE OF ${textColumns} ON ${tableName}
     BEGIN UPDATE ${tableName} SET searchText = NULL WHERE ${keyColumn} = NEW.${keyColumn}; END`,
  ];
}

/** An entry's search text includes the names of its exercises. */
function clearEntryAfter(event: 'Insert' | 'Update' | 'Delete'): string {
  const row = event === 'Delete' ? 'OLD' : 'NEW';
  return `CREATE TRIGGER ClearSearchTextAfterExercise${event} AFTER ${event} ON EntryExercise
    BEGIN UPDATE ExerciseEntry SET searchText = NULL WHERE id = ${row}.entryId; END`;
}

export const SEARCH_STEPS: MigrationStep[] = [
  ...addSearchText('Task', 'title, notes, checklist'),
  `CREATE INDEX SearchableTask ON Task (completedAt, dueDate, searchText, seriesId)
   WHERE searchText IS NOT NULL AND deletedAt IS NULL`,
  ...addSearchText('RepeatSeries', 'title, notes, checklist'),
  ...addSearchText('DayFocus', 'text', 'date'),
  ...addSearchText('Run', 'name, note'),
  ...addSearchText('ExerciseCategory', 'name'),
  ...addSearchText('ExerciseEntry', 'note'),
  clearEntryAfter('Insert'),
  clearEntryAfter('Update'),
  clearEntryAfter('Delete'),
  ...addSearchText('MeditationSession', 'note'),
];

import { exportBlob } from '@/dev/testing/backupFiles';
import { createTestServices } from '@/dev/testing/createTestServices';
import { selectRows } from '@/dev/testing/selectRows';
import { loadRecordCounts } from '@/repositories/backup/recordCounts';
import { readFixture } from '@/dev/testing/readFixture';

import { dumpTables, editFixture, restoreContent } from './support';

const SCHEMA_SQL = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

const VERSION_1_COUNTS = {
  Task: 2,
  DayFocus: 1,
  LifeArea: 1,
  Run: 1,
  ExerciseEntry: 1,
  MeditationSession: 1,
  MantraRead: 1,
  Note: 1,
  Mission: 1,
  Mantra: 1,
  DeletedRecord: 0,
};

function openDatabaseFixture() {
  return createTestServices({ databaseBytes: readFixture('database-v1.sqlite') });
}

it('opens a version 1 database with its records', async () => {
  expect(await loadRecordCounts(await openDatabaseFixture())).toEqual(VERSION_1_COUNTS);
});

it('migrates a version 1 database to the schema of a new one', async () => {
  const expectedSchema = await selectRows(await createTestServices(), SCHEMA_SQL);

  expect(await selectRows(await openDatabaseFixture(), SCHEMA_SQL)).toEqual(expectedSchema);
});

it('restores a version 1 backup to the tables of the database it was exported from', async () => {
  const services = await createTestServices();

  await restoreContent(services, readFixture('backup-v1.json'));

  expect(await dumpTables(services)).toEqual(await dumpTables(await openDatabaseFixture()));
});

it('restores a version 1 backup of edited data to the tables of its migrated database', async () => {
  const migrated = await createTestServices({
    databaseBytes: readFixture('database-v1-edited.sqlite'),
  });
  // The run started after the export.
  await migrated.adapters.connection.execAsync('DELETE FROM Run WHERE endedAt IS NULL');
  const services = await createTestServices();

  await restoreContent(services, readFixture('backup-v1-edited.json'));

  expect(await dumpTables(services)).toEqual(await dumpTables(migrated));
});

it('has the schema of a new database in the version 2 fixture', async () => {
  const fixture = await createTestServices({ databaseBytes: readFixture('database-v2.sqlite') });
  const expectedSchema = await selectRows(await createTestServices(), SCHEMA_SQL);

  expect(await selectRows(fixture, SCHEMA_SQL)).toEqual(expectedSchema);
});

it('restores a version 2 backup to the tables of the database it was exported from', async () => {
  const fixture = await createTestServices({ databaseBytes: readFixture('database-v2.sqlite') });
  const services = await createTestServices();

  await restoreContent(services, readFixture('backup-v2.json'));

  expect(await dumpTables(services)).toEqual(await dumpTables(fixture));
});

const LONGEST_CHECKLIST = Array.from({ length: 100 }, (_, index) => ({
  id: `00000000-0000-4000-9000-${String(index).padStart(12, '0')}`,
  text: 'x'.repeat(200),
}));

/** Restores a fixture with `value` in the entity's first record, and returns the exported value. */
async function restoreField(fixtureName, entityName, fieldName, value) {
  const services = await createTestServices();
  const setField = (backup) => (backup[entityName][0][fieldName] = value);
  await restoreContent(services, editFixture(setField, fixtureName));
  return JSON.parse(await (await exportBlob(services)).text())[entityName][0][fieldName];
}

// Restore shares its schemas with the forms, so a stricter form would lock users out of a backup.
it.each([
  ['Mission', 'text', 'x'.repeat(2000)],
  ['LifeArea', 'name', 'x'.repeat(40)],
  ['LifeArea', 'description', 'x'.repeat(500)],
  ['ExerciseCategory', 'name', 'x'.repeat(30)],
  ['ExerciseEntry', 'minutes', 600],
  ['ExerciseEntry', 'count', 999_999],
  ['ExerciseEntry', 'note', 'x'.repeat(1000)],
  ['Task', 'title', 'x'.repeat(140)],
  ['Task', 'notes', 'x'.repeat(10_000)],
  ['DayFocus', 'text', 'x'.repeat(120)],
  ['MeditationSession', 'minutes', 300],
  ['MeditationSession', 'note', 'x'.repeat(1000)],
  ['Mantra', 'text', 'x'.repeat(300)],
  ['Note', 'body', 'x'.repeat(1_000_000)],
  ['Run', 'utcOffsetMinutes', 1080],
  ['RunPoint', 'accuracyM', 30],
])('restores a version 1 backup with a large %s.%s', async (entityName, fieldName, value) => {
  expect(await restoreField('backup-v1.json', entityName, fieldName, value)).toBe(value);
});

it.each([
  ['Run', 'name', 'x'.repeat(100)],
  ['Run', 'note', 'x'.repeat(5000)],
  ['Task', 'checklist', LONGEST_CHECKLIST],
  ['EntryExercise', 'name', 'x'.repeat(60)],
  ['EntryExercise', 'sets', Array(30).fill({ reps: 999, weight: 2000 })],
])('restores a version 2 backup with a large %s.%s', async (entityName, fieldName, value) => {
  expect(await restoreField('backup-v2.json', entityName, fieldName, value)).toEqual(value);
});

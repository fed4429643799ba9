import { createTestServices } from '@/dev/testing/createTestServices';
import { loadRecordCounts } from '@/repositories/backup/recordCounts';

import { dumpTables, readFixture, restoreContent, selectRows } from './support';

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

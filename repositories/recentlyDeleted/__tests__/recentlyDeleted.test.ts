import { addSampleRecords } from '@/dev/testing/addSampleRecords';
import { createBackupFile, exportBlob } from '@/dev/testing/backupFiles';
import { createTestServices } from '@/dev/testing/createTestServices';
import { writeNote } from '@/dev/testing/noteRecords';
import { selectAllRows } from '@/dev/testing/selectAllRows';
import { deleteLifeArea } from '@/repositories/direction/lifeAreas';
import { deleteMeditationSession } from '@/repositories/meditation/sessions';
import { deleteNote } from '@/repositories/notes/notes';
import { createTask, deleteTask } from '@/repositories/planner/tasks';
import { deleteRun } from '@/repositories/runs/runWrites';
import { deleteExerciseCategory, saveExerciseCategory } from '@/repositories/training/categories';
import { deleteExerciseEntry } from '@/repositories/training/entries';
import { restoreBackup } from '@/services/backup/restoreBackup';

import { deleteRecordsPermanently, loadDeletedRecords } from '../deletedRecords';
import { restoreDeletedRecord } from '../restoreDeletedRecord';

const SECONDS_PER_DAY = 86_400;

let services;

beforeEach(async () => {
  services = await createTestServices();
  await addSampleRecords(services);
  await deleteRecordsPermanently(services, await listDeletionIds());
});

function selectRows(sql) {
  return services.database.read((reader) => reader.getAll(sql));
}

async function selectId(source) {
  return (await selectRows(`SELECT id FROM ${source} LIMIT 1`))[0].id;
}

async function listDeletionIds() {
  return (await loadDeletedRecords(services)).map(({ id }) => id);
}

async function restoreAll() {
  for (const deletionId of await listDeletionIds()) {
    await restoreDeletedRecord(services, deletionId);
  }
}

/** Ignores the order of rows and a run's integer key, which a restore assigns anew. */
async function dumpRows() {
  const tables = await selectAllRows(services.adapters.connection);
  const runIds = new Map(tables.Run.map(({ key, id }) => [key, id]));
  return Object.entries(tables).map(([name, rows]) => [
    name,
    rows.map(({ key, runKey, ...row }) => JSON.stringify([runIds.get(runKey), row])).sort(),
  ]);
}

describe.each([
  ['Note', 'Note', deleteNote],
  ['Task', 'Task WHERE seriesId IS NULL', deleteTask],
  ['Run', 'Run', deleteRun],
  ['ExerciseEntry', 'ExerciseEntry', deleteExerciseEntry],
  ['MeditationSession', 'MeditationSession', deleteMeditationSession],
])('a deleted %s', (entityName, source, deleteRecord) => {
  it('moves from its table to the list', async () => {
    const id = await selectId(source);

    await deleteRecord(services, id);

    expect(await selectRows(`SELECT id FROM ${entityName} WHERE id = '${id}'`)).toEqual([]);
    expect(await loadDeletedRecords(services)).toMatchObject([{ entityName }]);
  });

  it('is restored with every column and child row', async () => {
    const expectedRows = await dumpRows();
    for (const { id } of await selectRows(`SELECT id FROM ${source}`)) {
      await deleteRecord(services, id);
    }

    await restoreAll();

    expect(await dumpRows()).toEqual(expectedRows);
  });

  it('can still be restored after an export and a restore of all data', async () => {
    await restoreBackup(services, createBackupFile(await exportBlob(services)));
    const expectedRows = await dumpRows();
    await deleteRecord(services, await selectId(source));
    await restoreBackup(services, createBackupFile(await exportBlob(services)));

    await restoreAll();

    expect(await dumpRows()).toEqual(expectedRows);
  });
});

it('keeps no deleted occurrence', async () => {
  await deleteTask(services, await selectId('Task WHERE seriesId NOTNULL AND deletedAt ISNULL'));

  expect(await loadDeletedRecords(services)).toEqual([]);
});

it('restores a task without its life area, if that has been deleted', async () => {
  const lifeAreaId = await selectId('LifeArea');
  const { id } = await createTask(services, { title: 'Swim', dueDate: '2027-01-11', lifeAreaId });
  await deleteTask(services, id);
  await deleteLifeArea(services, lifeAreaId);

  await restoreAll();

  expect(await selectRows(`SELECT lifeAreaId FROM Task WHERE id = '${id}'`)).toEqual([
    { lifeAreaId: null },
  ]);
});

describe('an entry whose category has been deleted', () => {
  const CATEGORY_SQL = `SELECT name, color FROM ExerciseEntry
    JOIN ExerciseCategory ON ExerciseCategory.id = categoryId WHERE note = 'Push-ups'`;

  beforeEach(async () => {
    for (const { id } of await selectRows('SELECT id FROM ExerciseEntry')) {
      await deleteExerciseEntry(services, id);
    }
    await deleteExerciseCategory(services, await selectId('ExerciseCategory'), null);
  });

  it('brings the category back', async () => {
    await restoreAll();

    expect(await selectRows(CATEGORY_SQL)).toEqual([{ name: 'Strength', color: '#1D4ED8' }]);
  });

  it('joins a newer category of the same name', async () => {
    const category = { name: 'STRENGTH', color: '#2C6C54' };
    await saveExerciseCategory(services, { ...category, id: services.generateId() });

    await restoreAll();

    expect(await selectRows(CATEGORY_SQL)).toEqual([category]);
  });
});

it('keeps both notes when a restored note finds its id in use again', async () => {
  const noteId = await writeNote(services, { title: 'Week', body: 'First' });
  await deleteNote(services, noteId);
  await writeNote(services, { title: 'Week', body: 'Second' }, noteId);

  await restoreAll();

  expect(await selectRows("SELECT body FROM Note WHERE title = 'Week' ORDER BY body")).toEqual([
    { body: 'First' },
    { body: 'Second' },
  ]);
});

it('restores once when asked twice', async () => {
  const expectedRows = await dumpRows();
  const deletionId = await deleteNote(services, await selectId('Note'));

  await restoreDeletedRecord(services, deletionId);
  await restoreDeletedRecord(services, deletionId);

  expect(await dumpRows()).toEqual(expectedRows);
});

it('names the cause, and keeps the item, if its content is corrupt', async () => {
  const deletionId = await deleteNote(services, await selectId('Note'));
  await services.adapters.connection.execAsync(`UPDATE DeletedRecord SET content = '{"Note":[1]}'`);

  await expect(restoreDeletedRecord(services, deletionId)).rejects.toThrow('This is damaged');

  expect(await listDeletionIds()).toEqual([deletionId]);
});

it.each([
  [30 * SECONDS_PER_DAY - 1, 1],
  [30 * SECONDS_PER_DAY, 0],
])(
  '%i seconds after a deletion, a launch leaves %i stored items',
  async (seconds, expectedCount) => {
    await deleteNote(services, await selectId('Note'));
    services.clock.advanceSeconds(seconds);

    services = await services.restartApp();

    expect(await selectRows('SELECT id FROM DeletedRecord')).toHaveLength(expectedCount);
  },
);

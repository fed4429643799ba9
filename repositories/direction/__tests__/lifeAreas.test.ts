import { exportBlob } from '@/dev/testing/backupFiles';
import { createTestServices } from '@/dev/testing/createTestServices';
import { addLifeArea } from '@/dev/testing/directionRecords';
import { addFirstTask } from '@/dev/testing/plannerHelpers';
import { selectAllRows } from '@/dev/testing/selectAllRows';
import { loadEditorSubject } from '@/repositories/planner/editorSubject';
import { ensureOccurrences } from '@/repositories/planner/occurrences';
import { selectDayTasks } from '@/repositories/planner/taskListItems';
import { deleteTask, setTaskCompleted } from '@/repositories/planner/tasks';

import { deleteLifeArea, loadLifeAreas, reorderLifeAreas, saveLifeArea } from '../lifeAreas';
import { loadLifeAreaTasks } from '../lifeAreaTasks';
import { loadRoadmap } from '../roadmap';

const MONDAY = '2027-01-11';

let services;
let healthId;

beforeEach(async () => {
  services = await createTestServices();
  healthId = await addLifeArea(services, 'Health');
});

async function listNames() {
  return (await loadLifeAreas(services)).map((area) => area.name);
}

function addTask(fields) {
  const input = { title: 'Stretch', dueDate: MONDAY, lifeAreaId: healthId };
  return addFirstTask(services, { ...input, ...fields });
}

function loadDayTasks(date) {
  return services.database.read((reader) => selectDayTasks(reader, date));
}

describe('saveLifeArea', () => {
  it('appends a new area to the Roadmap', async () => {
    await addLifeArea(services, 'Family');

    expect(await listNames()).toEqual(['Health', 'Family']);
  });

  it('changes the case of a name, and keeps the position', async () => {
    await addLifeArea(services, 'Family');

    await saveLifeArea(services, healthId, { name: 'HEALTH', color: '#1D4ED8', description: '' });

    expect(await listNames()).toEqual(['HEALTH', 'Family']);
  });

  it('rejects a name that differs only in case, in any script', async () => {
    await addLifeArea(services, 'Семья');

    await expect(addLifeArea(services, ' СЕМЬЯ ')).rejects.toThrow('You already have “Семья”.');
  });

  it.each([
    [' ', 'Give this life area a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
  ])('rejects the name %j', async (name, expectedMessage) => {
    await expect(addLifeArea(services, name)).rejects.toThrow(expectedMessage);
  });
});

it('stores a new order', async () => {
  const workId = await addLifeArea(services, 'Work');
  const familyId = await addLifeArea(services, 'Family');

  await reorderLifeAreas(services, [workId, familyId, healthId]);

  expect(await listNames()).toEqual(['Work', 'Family', 'Health']);
});

describe('deleteLifeArea', () => {
  it('keeps the tasks, without an area', async () => {
    await addTask({});

    await deleteLifeArea(services, healthId);

    expect(await loadDayTasks(MONDAY)).toMatchObject([{ title: 'Stretch', lifeArea: null }]);
  });

  it('clears the area from a series template', async () => {
    await addTask({ repeat: { rule: 'daily' } });

    await deleteLifeArea(services, healthId);
    await ensureOccurrences(services, '2027-02-01');

    expect(await loadDayTasks('2027-02-01')).toMatchObject([{ title: 'Stretch', lifeArea: null }]);
  });

  it('leaves no area in the editor of a task or its series', async () => {
    const taskId = await addTask({ repeat: { rule: 'daily' } });

    await deleteLifeArea(services, healthId);

    const taskSubject = await loadEditorSubject(services, { taskId });
    const seriesSubject = await loadEditorSubject(services, { seriesId: taskSubject.series.id });
    expect([taskSubject, seriesSubject].map(({ template }) => template.lifeAreaId)).toEqual([
      null,
      null,
    ]);
  });

  it('leaves no trace of the area in an export', async () => {
    await addTask({ repeat: { rule: 'daily' } });

    await deleteLifeArea(services, healthId);

    expect(await (await exportBlob(services)).text()).not.toContain(healthId);
  });

  it('lists no task under the deleted id', async () => {
    await addTask({});

    await deleteLifeArea(services, healthId);

    expect(await loadLifeAreaTasks(services, { after: null, limit: 10 }, healthId)).toEqual([]);
  });

  it('keeps neither the name nor the description in any table', async () => {
    await saveLifeArea(services, healthId, {
      name: 'Health',
      color: '#2C6C54',
      description: 'Healthy knees',
    });
    await addTask({});

    await deleteLifeArea(services, healthId);

    expect(JSON.stringify(await selectAllRows(services.adapters.connection))).not.toMatch(
      /health/i,
    );
  });

  it('gives no area to a later task that names it', async () => {
    await deleteLifeArea(services, healthId);

    await addTask({});

    expect(await loadDayTasks(MONDAY)).toMatchObject([{ lifeArea: null }]);
  });

  it('frees the name for a new area, which has none of the tasks', async () => {
    await addTask({});
    await deleteLifeArea(services, healthId);

    await addLifeArea(services, 'Health');

    expect(await loadRoadmap(services, MONDAY)).toMatchObject([{ name: 'Health', totalCount: 0 }]);
  });
});

describe('loadRoadmap', () => {
  it('counts the tasks that are due from Monday to Sunday', async () => {
    for (const dueDate of ['2027-01-10', MONDAY, '2027-01-18']) {
      await setTaskCompleted(services, await addTask({ dueDate }), true);
    }
    await addTask({ dueDate: '2027-01-17' });

    expect(await loadRoadmap(services, MONDAY)).toMatchObject([{ doneCount: 1, totalCount: 2 }]);
  });

  it('counts the occurrences of days that were never viewed', async () => {
    await addTask({ repeat: { rule: 'weekdays' } });

    expect(await loadRoadmap(services, MONDAY)).toMatchObject([{ totalCount: 5 }]);
  });

  it('excludes a deleted occurrence', async () => {
    await deleteTask(services, await addTask({ repeat: { rule: 'daily' } }));

    expect(await loadRoadmap(services, MONDAY)).toMatchObject([{ totalCount: 6 }]);
  });
});

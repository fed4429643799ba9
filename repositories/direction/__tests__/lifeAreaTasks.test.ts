import { createTestServices } from '@/dev/testing/createTestServices';
import { addLifeArea } from '@/dev/testing/directionRecords';
import { addFirstTask, loadTask } from '@/dev/testing/plannerHelpers';
import { deleteSeries } from '@/repositories/planner/series';
import { setTaskCompleted, updateTask } from '@/repositories/planner/tasks';

import { loadLifeAreaOverview, loadLifeAreaTasks } from '../lifeAreaTasks';

const MONDAY = '2027-01-11';
const DAILY_TASK = { title: 'Stretch', dueDate: MONDAY, repeat: { rule: 'daily' } } as const;

let services;
let lifeAreaId;

beforeEach(async () => {
  services = await createTestServices();
  lifeAreaId = await addLifeArea(services, 'Health');
});

async function addTask(input, isCompleted = false) {
  const id = await addFirstTask(services, { dueDate: MONDAY, lifeAreaId, ...input });
  services.clock.advanceSeconds(1);
  await setTaskCompleted(services, id, isCompleted);
  return id;
}

async function loadSeries() {
  return (await loadLifeAreaOverview(services, lifeAreaId, MONDAY)).series;
}

describe('loadLifeAreaTasks', () => {
  it.each([1, 2, 3, 10])('lists open and then done tasks in pages of %i', async (limit) => {
    await addTask({ title: 'Done first' }, true);
    await addTask({ title: 'Due later', dueDate: '2027-03-01' });
    await addTask({ title: 'Done last' }, true);
    await addTask({ title: 'Due sooner' });
    await addTask({ title: 'Added second' });
    await addTask({ title: 'Urgent', priority: 'high' });
    await addTask({ title: 'Someday', dueDate: null });
    await addTask({ title: 'Someday too', dueDate: null });

    const tasks = [];
    let page;
    do {
      page = await loadLifeAreaTasks(services, { after: tasks.at(-1) ?? null, limit }, lifeAreaId);
      tasks.push(...page);
    } while (page.length === limit);

    const titles = tasks.map((task) => task.title);
    expect(titles).toEqual([
      'Urgent',
      'Due sooner',
      'Added second',
      'Due later',
      'Someday',
      'Someday too',
      'Done last',
      'Done first',
    ]);
  });

  it('excludes occurrences, and tasks without this area', async () => {
    await addTask(DAILY_TASK);
    await addTask({ title: 'Call the bank', lifeAreaId: null });

    expect(await loadLifeAreaTasks(services, { after: null, limit: 10 }, lifeAreaId)).toEqual([]);
  });
});

describe('loadLifeAreaOverview', () => {
  it('counts the open and done tasks that do not repeat', async () => {
    await addTask(DAILY_TASK, true);
    await addTask({ title: 'Book the physio' }, true);
    await addTask({ title: 'Buy shoes' });
    await addTask({ title: 'Enter the race' });

    const overview = await loadLifeAreaOverview(services, lifeAreaId, MONDAY);

    expect(overview).toMatchObject({ openTaskCount: 2, doneTaskCount: 1 });
  });

  it('lists a series once, with its next date and done count', async () => {
    await addTask(DAILY_TASK, true);

    expect(await loadSeries()).toMatchObject([
      { title: 'Stretch', nextDate: '2027-01-12', doneCount: 1, taskId: null },
    ]);
  });

  it('finds a next date beyond the 60 days of stored occurrences', async () => {
    await addTask({ title: 'Check-up', repeat: { rule: 'everyN', intervalDays: 90 } }, true);

    expect(await loadSeries()).toMatchObject([{ nextDate: '2027-04-11' }]);
  });

  it('keeps the done count of a deleted series', async () => {
    const taskId = await addTask(DAILY_TASK, true);

    await deleteSeries(services, { taskId });

    expect(await loadSeries()).toMatchObject([{ nextDate: null, doneCount: 1, taskId }]);
  });

  it('omits a deleted series that was never done', async () => {
    await deleteSeries(services, { taskId: await addTask(DAILY_TASK) });

    expect(await loadSeries()).toEqual([]);
  });

  it('lists a series of which one occurrence is in the area', async () => {
    const taskId = await addTask({ ...DAILY_TASK, lifeAreaId: null });

    await updateTask(services, taskId, { ...DAILY_TASK, lifeAreaId });

    expect(await loadSeries()).toMatchObject([{ nextDate: MONDAY, doneCount: 0, taskId }]);
  });

  it('returns null for an unknown area', async () => {
    expect(await loadLifeAreaOverview(services, services.generateId(), MONDAY)).toBeNull();
  });
});

it('lists a series that has only missed occurrences', async () => {
  await addTask(DAILY_TASK);
  services.clock.setTime('2027-01-14T09:00Z');
  await deleteSeries(services, { taskId: (await loadTask(services, '2027-01-14')).id });

  const { series } = await loadLifeAreaOverview(services, lifeAreaId, '2027-01-14');

  expect(series).toMatchObject([{ title: 'Stretch', nextDate: null, doneCount: 0 }]);
});

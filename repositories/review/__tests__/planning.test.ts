import { createTestServices } from '@/dev/testing/createTestServices';
import { addLifeArea } from '@/dev/testing/directionRecords';
import { addFirstTask, loadTitles, setToday } from '@/dev/testing/plannerHelpers';
import { addSampleRacePlan } from '@/dev/testing/racePlanRecords';
import { createTask, setTaskCompleted } from '@/repositories/planner/tasks';

import { loadUnfinishedTasks, loadWeekAhead } from '../planning';
import { applyTaskDecision } from '../taskDecisions';

const TODAY = '2027-01-21';
const NEXT_WEEK = { startDate: '2027-01-25', endDate: '2027-01-31' };

let services;
beforeEach(async () => {
  services = await createTestServices();
  setToday(services, TODAY);
});

async function loadUnfinishedTitles(weekAhead = NEXT_WEEK) {
  return (await loadUnfinishedTasks(services, weekAhead, TODAY)).map(({ title }) => title);
}

describe('loadUnfinishedTasks', () => {
  beforeEach(async () => {
    await createTask(services, { title: 'Last week', dueDate: '2027-01-14' });
    await createTask(services, { title: 'Today', dueDate: TODAY });
    await createTask(services, { title: 'Saturday', dueDate: '2027-01-23' });
    await addFirstTask(services, { title: 'Routine', dueDate: TODAY, repeat: { rule: 'daily' } });
  });

  it('has the tasks that are due by now, without today’s routines', async () => {
    expect(await loadUnfinishedTitles()).toEqual(['Today', 'Last week']);
  });

  it('leaves out the tasks of the week that is being planned', async () => {
    const thisWeek = { startDate: '2027-01-18', endDate: '2027-01-24' };

    expect(await loadUnfinishedTitles(thisWeek)).toEqual(['Last week']);
  });
});

describe('loadUnfinishedTasks with a missed occurrence', () => {
  async function addMissedSeries(repeat) {
    setToday(services, '2027-01-19');
    await addFirstTask(services, { title: 'Missed', dueDate: '2027-01-19', repeat });
    setToday(services, TODAY);
  }

  it('omits a daily one although no screen has created today’s', async () => {
    await addMissedSeries({ rule: 'daily' });

    expect(await loadUnfinishedTitles()).toEqual([]);
  });

  it('omits a weekly one, which a move to next week would double', async () => {
    await addMissedSeries({ rule: 'weekly', weekdays: [2] });

    expect(await loadUnfinishedTitles()).toEqual([]);
  });

  it('has one whose series recurs only after the week ahead', async () => {
    await addMissedSeries({ rule: 'everyN', intervalDays: 30 });

    expect(await loadUnfinishedTitles()).toEqual(['Missed']);
  });
});

it('leaves a race plan’s run of today out of the unfinished tasks', async () => {
  await addSampleRacePlan(services);
  const [{ dueDate }] = await services.database.read((reader) =>
    reader.getAll('SELECT dueDate FROM Task ORDER BY dueDate'),
  );
  setToday(services, dueDate);

  const weekAhead = { startDate: '2027-02-01', endDate: '2027-02-07' };

  expect(await loadUnfinishedTasks(services, weekAhead, dueDate)).toEqual([]);
});

it('brings a deleted occurrence back on undo', async () => {
  const id = await addFirstTask(services, {
    title: 'Rent',
    dueDate: TODAY,
    repeat: { rule: 'daily' },
  });
  const undo = await applyTaskDecision(services, id, { kind: 'delete' });

  await undo();

  expect(await loadTitles(services, TODAY)).toEqual(['Rent']);
});

describe('loadWeekAhead', () => {
  it('has occurrences that no screen has created', async () => {
    await createTask(services, { title: 'Stand-up', dueDate: TODAY, repeat: { rule: 'weekdays' } });

    const { days } = await loadWeekAhead(services, NEXT_WEEK);

    expect(days.map(({ tasks }) => tasks.length)).toEqual([1, 1, 1, 1, 1, 0, 0]);
  });

  it('reports an area with nothing planned, and when its last task was done', async () => {
    const [healthId, workId] = [
      await addLifeArea(services, 'Health'),
      await addLifeArea(services, 'Work'),
    ];
    await createTask(services, { title: 'Report', dueDate: '2027-01-26', lifeAreaId: workId });
    const { id } = await createTask(services, {
      title: 'Swim',
      dueDate: TODAY,
      lifeAreaId: healthId,
    });
    await setTaskCompleted(services, id, true);

    expect((await loadWeekAhead(services, NEXT_WEEK)).unplannedAreas).toMatchObject([
      { name: 'Health', lastCompletedAt: Date.parse('2027-01-21T09:00Z') },
    ]);
  });
});

import { addSampleRun } from '@/dev/testing/addSampleRecords';
import { createTestServices } from '@/dev/testing/createTestServices';
import { deleteLifeArea, saveLifeArea } from '@/repositories/direction/lifeAreas';
import { loadLifeAreaTasks } from '@/repositories/direction/lifeAreaTasks';
import { loadDayPlan } from '@/repositories/planner/plans';
import { createTask, deleteTask, setTaskCompleted, updateTask } from '@/repositories/planner/tasks';
import { loadUpcoming } from '@/repositories/planner/upcoming';
import { restoreDeletedRecord } from '@/repositories/recentlyDeleted/restoreDeletedRecord';

import { loadPlanDefaults } from '../planDefaults';
import { loadPlanOverview } from '../planOverview';
import {
  endRacePlan,
  keepRacePlan,
  loadPlanPreview,
  movePlanRun,
  saveRacePlan,
} from '../planWrites';

const MONDAY = '2027-01-11';
const SUNDAY = '2027-01-17';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function createRequest(overrides = {}, resumeDate = null) {
  return { ...(await loadPlanDefaults(services, resumeDate)), units: 'km', ...overrides };
}

async function createPlan(overrides = {}) {
  await saveRacePlan(services, await createRequest({ startingMeters: 24_000, ...overrides }));
}

function selectTasks() {
  return services.adapters.connection.getAllAsync('SELECT * FROM Task ORDER BY dueDate', []);
}

function setDate(date) {
  services.clock.setTime(Date.parse(`${date}T09:00:00Z`));
}

function addRun(date, distanceMeters) {
  const startedAt = Date.parse(`${date}T06:00:00Z`);
  return addSampleRun(services, { startedAt, distanceMeters, intervalSeconds: 10 });
}

async function addLifeArea() {
  const lifeAreaId = services.generateId();
  await saveLifeArea(services, lifeAreaId, { name: 'Health', color: '#2C6C54', description: null });
  return lifeAreaId;
}

describe('a new plan', () => {
  it('starts from the mean of the last four weeks', async () => {
    await addRun('2026-12-01', 9000);
    await addRun('2027-01-02', 8000);

    const { startingMeters } = await loadPlanDefaults(services, null);

    expect(startingMeters / 1000).toBeCloseTo(2, 1);
  });

  it('does not count the days until its first Monday as days off', async () => {
    setDate('2027-01-12');
    await addRun('2026-12-16', 8000);

    const { startingMeters } = await loadPlanDefaults(services, null);

    expect(startingMeters / 1000).toBeCloseTo(2, 1);
  });

  it('keeps its start and distance when it is changed before it begins', async () => {
    setDate('2027-01-12');
    await createPlan();

    expect(await loadPlanDefaults(services, null)).toMatchObject({
      startDate: '2027-01-18',
      resumeDate: '2027-01-18',
      startingMeters: 24_000,
    });
  });

  it('writes each run as a task with its activity', async () => {
    await createPlan();

    const { weekTasks } = await loadPlanOverview(services, MONDAY);

    expect(weekTasks).toMatchObject([
      { dueDate: '2027-01-12', title: 'Easy run', activity: { distanceMeters: 6000 } },
      { dueDate: '2027-01-14', title: 'Intervals', activity: { workout: { repeatCount: 3 } } },
      { dueDate: SUNDAY, title: 'Long run', activity: { distanceMeters: 12_000 } },
    ]);
  });

  it('is rejected if the race is too near', async () => {
    await expect(createPlan({ race: 'marathon' })).rejects.toThrow('Choose another date');
  });

  it('has the same tasks after a second save', async () => {
    await createPlan();
    const expectedCount = (await selectTasks()).length;

    await createPlan();

    expect(await selectTasks()).toHaveLength(expectedCount);
  });
});

describe('an active plan', () => {
  beforeEach(() => createPlan());

  it('compares the planned and the actual distance of a week', async () => {
    setDate('2027-01-12');
    await addRun('2027-01-12', 6100);

    const { weeks } = await loadPlanOverview(services, '2027-01-12');

    expect(weeks[0]).toMatchObject({
      plannedMeters: 24_000,
      actualMeters: expect.closeTo(6100, -2),
    });
  });

  it('keeps missed runs out of Earlier', async () => {
    setDate('2027-01-18');

    expect((await loadDayPlan(services, '2027-01-18')).earlierTasks).toEqual([]);
  });

  it('stops offering a rebuild once the user keeps the plan', async () => {
    setDate('2027-01-20');
    expect((await loadPlanOverview(services, '2027-01-20')).hasMissedWeek).toBe(true);

    await keepRacePlan(services);

    expect((await loadPlanOverview(services, '2027-01-20')).hasMissedWeek).toBe(false);
  });

  it('moves the long run off a day with six other tasks', async () => {
    for (const title of 'abcdef') {
      await createTask(services, { title, dueDate: SUNDAY });
    }
    const { run, toDate } = (await loadPlanOverview(services, MONDAY)).moveSuggestion;

    await movePlanRun(services, run.taskId, toDate);

    const { weekTasks } = await loadPlanOverview(services, MONDAY);
    expect(weekTasks.at(-1)).toMatchObject({ title: 'Long run', dueDate: '2027-01-16' });
  });

  it('has no runs until the day of return after a break', async () => {
    await saveRacePlan(services, await createRequest({}, '2027-01-21'));

    expect((await selectTasks())[0].dueDate).toBe('2027-01-21');
  });

  it('keeps the days off when it is changed during a break', async () => {
    await saveRacePlan(services, await createRequest({}, '2027-01-21'));

    expect((await createRequest()).resumeDate).toBe('2027-01-21');
  });

  it('proposes the same distance for a second rebuild', async () => {
    setDate('2027-01-18');
    await saveRacePlan(services, await createRequest());

    expect((await createRequest()).startingMeters).toBe(18_000);
  });

  it('rebuilds from the runs that were checked off by hand', async () => {
    for (const { id } of (await selectTasks()).slice(0, 3)) {
      await setTaskCompleted(services, id, true);
    }
    setDate('2027-01-18');

    expect((await createRequest()).startingMeters).toBe(24_000);
  });

  it('counts the done runs toward the week in which its days change', async () => {
    for (const { id } of (await selectTasks()).slice(0, 2)) {
      await setTaskCompleted(services, id, true);
    }
    setDate('2027-01-15');

    await createPlan({ weekdays: [5, 6, 7] });

    expect((await loadPlanOverview(services, SUNDAY)).weeks[0].plannedMeters).toBe(24_000);
  });

  it('plans a week with the distance that the user gave a run', async () => {
    const [{ id, title, dueDate }] = await selectTasks();

    await updateTask(services, id, {
      title,
      dueDate,
      activity: { kind: 'run', distanceMeters: 4000 },
    });

    expect((await loadPlanOverview(services, MONDAY)).weeks[0].plannedMeters).toBe(22_000);
  });

  it('takes back a run that is restored from Recently deleted', async () => {
    const [{ id }] = await selectTasks();

    await restoreDeletedRecord(services, await deleteTask(services, id));

    expect((await loadPlanOverview(services, MONDAY)).weeks[0].plannedMeters).toBe(24_000);
  });

  it('restores a deleted run as an ordinary task after it has ended', async () => {
    const deletionId = await deleteTask(services, (await selectTasks())[0].id);
    await endRacePlan(services);
    await restoreDeletedRecord(services, deletionId);
    setDate('2027-01-18');

    expect((await loadDayPlan(services, '2027-01-18')).earlierTasks).toHaveLength(1);
  });

  it('keeps missed runs out of its life area', async () => {
    await endRacePlan(services);
    const lifeAreaId = await addLifeArea();
    await createPlan({ lifeAreaId });
    setDate('2027-01-18');

    const [task] = await loadLifeAreaTasks(services, { after: null, limit: 1 }, lifeAreaId);

    expect(task.dueDate).toBe('2027-01-19');
  });

  it('has its next week, one run a month and the race in Upcoming', async () => {
    const items = await loadUpcoming(services, MONDAY);

    expect(items.flatMap(({ task }) => (task ? [[task.dueDate, task.planName]] : []))).toEqual(
      ['01-12', '01-14', '01-17', '01-19', '02-02', '03-02', '04-01', '04-04'].map((day) => [
        `2027-${day}`,
        '10K plan',
      ]),
    );
  });

  it('stores the dates that the preview of a rebuild showed', async () => {
    setDate('2027-01-20');
    const request = await createRequest();
    const runs = await loadPlanPreview(services, request);

    await saveRacePlan(services, request);

    expect((await selectTasks()).map(({ dueDate }) => dueDate)).toEqual(
      runs.map(({ date }) => date),
    );
  });

  describe('with a completed and an edited run', () => {
    let keptTasks;

    beforeEach(async () => {
      const [completed, edited] = await selectTasks();
      await setTaskCompleted(services, completed.id, true);
      await updateTask(services, edited.id, {
        title: 'Track with the club',
        dueDate: edited.dueDate,
      });
      keptTasks = (await selectTasks()).slice(0, 2);
    });

    it('leaves both unchanged in a rebuild', async () => {
      await saveRacePlan(services, await createRequest({ startingMeters: 15_000 }));

      expect((await selectTasks()).filter(({ dueDate }) => dueDate < SUNDAY)).toEqual(keptTasks);
    });

    it('leaves only those two when it ends', async () => {
      await endRacePlan(services);

      expect(await selectTasks()).toEqual(keptTasks);
    });
  });
});

it('does not count the deletion of its life area as an edit', async () => {
  const lifeAreaId = await addLifeArea();
  await createPlan({ lifeAreaId });
  await deleteLifeArea(services, lifeAreaId);

  await endRacePlan(services);

  expect(await selectTasks()).toEqual([]);
});

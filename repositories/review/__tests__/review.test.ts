import { createTestServices } from '@/dev/testing/createTestServices';
import { addLifeArea } from '@/dev/testing/directionRecords';
import { writeNote } from '@/dev/testing/noteRecords';
import { addFirstTask } from '@/dev/testing/plannerHelpers';
import { markMantraRead, saveMantra } from '@/repositories/mantra/mantra';
import { saveMeditationSession } from '@/repositories/meditation/sessions';
import { saveFocus } from '@/repositories/planner/focus';
import { moveTask } from '@/repositories/planner/taskMoves';
import { createTask, setTaskCompleted } from '@/repositories/planner/tasks';
import { insertCompletedRun } from '@/repositories/runs/insertCompletedRun';
import { saveExerciseCategory } from '@/repositories/training/categories';
import { saveExerciseEntry } from '@/repositories/training/entries';
import { getReflectionNoteId } from '@/shared/domain/review/reflection';

import { loadDay } from '../day';
import { loadWeeklyReview } from '../weeklyReview';

const TODAY = '2027-01-21';

let services;
let lifeAreaId;
let categoryId;

beforeEach(async () => {
  services = await createTestServices();
  lifeAreaId = await addLifeArea(services, 'Health');
  categoryId = services.generateId();
  await saveExerciseCategory(services, { id: categoryId, name: 'Yoga', color: '#1D4ED8' });
  await saveMantra(services, 'Begin again.');
});

function setDate(date) {
  services.clock.setTime(`${date}T12:00:00Z`);
}

async function addDoneTask(dueDate, completionDate = dueDate, repeat = null) {
  setDate(dueDate);
  const id = await addFirstTask(services, { title: 'Stretch', dueDate, lifeAreaId, repeat });
  setDate(completionDate);
  await setTaskCompleted(services, id, true);
}

/** Adds one record of each kind on `date`. The run lasts `minutes` at 200 m a minute. */
async function recordDay(date, minutes) {
  await addDoneTask(date);
  const fields = { minutes, note: null, dateTime: { date, minuteOfDay: 480 } };
  await saveExerciseEntry(services, services.generateId(), { ...fields, categoryId, count: null });
  await saveMeditationSession(services, services.generateId(), { ...fields, minutes: minutes / 2 });
  const startedAt = Date.parse(`${date}T06:00:00Z`);
  const interval = { startedAt, endedAt: startedAt + minutes * 60_000 };
  await insertCompletedRun(services, {
    ...interval,
    source: 'manual',
    utcOffsetMinutes: 0,
    distanceMeters: minutes * 200,
    segments: [{ segment: 0, ...interval }],
    points: [],
  });
  await markMantraRead(services);
  await saveFocus(services, date, `Focus of ${date}`);
  await writeNote(services, { title: `Note of ${date}` });
}

async function listInactiveNames(date = TODAY) {
  const { inactiveAreas } = await loadWeeklyReview(services, date, TODAY);
  return inactiveAreas.map((area) => area.name);
}

describe('loadDay', () => {
  it('returns the records of that day only', async () => {
    await recordDay('2027-01-19', 10);
    await recordDay('2027-01-20', 20);
    await recordDay('2027-01-21', 30);

    expect(await loadDay(services, '2027-01-20')).toMatchObject({
      focus: 'Focus of 2027-01-20',
      tasks: [{ dueDate: '2027-01-20' }],
      runs: [{ distanceMeters: 4000 }],
      exerciseEntries: [{ minutes: 20 }],
      meditationSessions: [{ minutes: 10 }],
      isMantraRead: true,
      notes: [{ title: 'Note of 2027-01-20' }],
    });
  });

  it('creates the occurrences of a future day', async () => {
    await addDoneTask(TODAY, TODAY, { rule: 'daily' });

    expect((await loadDay(services, '2027-02-10')).tasks).toMatchObject([{ title: 'Stretch' }]);
  });
});

describe('loadWeeklyReview', () => {
  it('compares each figure with the week before, split between Sunday and Monday', async () => {
    await recordDay('2027-01-10', 60);
    await recordDay('2027-01-17', 10);
    await recordDay('2027-01-18', 20);
    await recordDay('2027-01-21', 30);

    expect(await loadWeeklyReview(services, TODAY, TODAY)).toMatchObject({
      doneCount: { current: 2, previous: 1 },
      areas: [{ name: 'Health', doneCount: { current: 2, previous: 1 } }],
      distanceMeters: { current: 10_000, previous: 2000 },
      trainingMinutes: { current: 50, previous: 10 },
      meditationMinutes: { current: 25, previous: 5 },
      mantraDayCount: { current: 2, previous: 1 },
    });
  });

  it('counts a task completed late in the week that it was due and the week that it was done', async () => {
    await addDoneTask('2027-01-15', TODAY);

    const { doneCount } = await loadWeeklyReview(services, TODAY, TODAY);

    expect(doneCount).toEqual({ current: 1, previous: 1 });
  });

  it.each([
    ['2027-01-07', ['Health']],
    ['2027-01-08', []],
  ])('after a task done on %s, reports the inactive areas %j', async (date, expected) => {
    await addDoneTask(date);

    expect(await listInactiveNames()).toEqual(expected);
  });

  it.each([null, { rule: 'everyN', intervalDays: 90 }])(
    'treats an area as active after an old task with repeat %j is completed',
    async (repeat) => {
      await addDoneTask('2026-12-01', '2027-01-20', repeat);

      expect(await listInactiveNames()).toEqual([]);
    },
  );

  it('ignores later tasks when it finds the inactive areas of a past week', async () => {
    await addDoneTask('2026-12-01');
    await addDoneTask(TODAY);

    expect(await listInactiveNames('2027-01-13')).toEqual(['Health']);
  });

  it('does not report a new area without tasks as inactive', async () => {
    expect(await listInactiveNames()).toEqual([]);
  });

  it.each([
    ['2027-01-08', ['Health']],
    ['2027-01-09', []],
  ])(
    'with an open first task due on %s, reports the inactive areas %j',
    async (dueDate, expected) => {
      await addFirstTask(services, { title: 'Stretch', dueDate, lifeAreaId });

      expect(await listInactiveNames()).toEqual(expected);
    },
  );

  it('reports only the areas without tasks as unused', async () => {
    await addLifeArea(services, 'Family');
    await addFirstTask(services, { title: 'Stretch', dueDate: TODAY, lifeAreaId });

    const { unusedAreas } = await loadWeeklyReview(services, TODAY, TODAY);

    expect(unusedAreas).toMatchObject([{ name: 'Family' }]);
  });

  it('finds the reflection of the week, whatever its title', async () => {
    const { week } = await loadWeeklyReview(services, '2027-01-18', TODAY);
    await writeNote(services, { title: 'Renamed' }, getReflectionNoteId(week));

    expect((await loadWeeklyReview(services, TODAY, TODAY)).hasReflection).toBe(true);
  });
});

describe('a task finished late', () => {
  beforeEach(() => addDoneTask('2027-01-05', TODAY));

  it('is on the page of the day that it was finished', async () => {
    expect((await loadDay(services, TODAY)).lateTasks).toMatchObject([{ dueDate: '2027-01-05' }]);
  });

  it('counts in the review of that week, and in its life area', async () => {
    expect(await loadWeeklyReview(services, TODAY, TODAY)).toMatchObject({
      doneCount: { current: 1 },
      areas: [{ doneCount: { current: 1 } }],
    });
  });
});

it('lists a task as moved on the page of the day that it left', async () => {
  const { id } = await createTask(services, { title: 'Bike', dueDate: '2027-01-20' });
  setDate(TODAY);

  await moveTask(services, id, TODAY);

  expect((await loadDay(services, '2027-01-20')).movedTasks).toMatchObject([{ title: 'Bike' }]);
});

it('does not call an area unused whose series starts in two weeks', async () => {
  setDate(TODAY);
  await createTask(services, {
    title: 'Swim',
    dueDate: '2027-02-04',
    lifeAreaId,
    repeat: { rule: 'daily' },
  });

  expect((await loadWeeklyReview(services, TODAY, TODAY)).unusedAreas).toEqual([]);
});

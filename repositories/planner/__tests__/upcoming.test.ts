import { createTestServices } from '@/dev/testing/createTestServices';
import { setToday } from '@/dev/testing/plannerHelpers';
import { loadDueDates, loadTaskKey } from '@/dev/testing/seriesHelpers';

import { loadDayPlan, loadHistory } from '../plans';
import { moveTask } from '../taskMoves';
import { createTask, deleteTask, setTaskCompleted } from '../tasks';
import { loadUndatedTasks, loadUpcoming } from '../upcoming';

const TODAY = '2027-01-21';
const TOMORROW = '2027-01-22';
const DAILY = { rule: 'daily' };
const MONTHLY = { rule: 'monthly', intervalMonths: 1, dayOfMonth: 1 };

let services;
beforeEach(async () => {
  services = await createTestServices({ time: `${TODAY}T09:00:00Z` });
});

const addTask = async (title, dueDate, repeat = null) =>
  (await createTask(services, { title, dueDate, repeat })).id;

const loadRows = async () =>
  (await loadUpcoming(services, TODAY)).map(({ kind, date }) => `${kind} ${date}`);

describe('loadUpcoming', () => {
  it('lists a week by day, and the rest by month', async () => {
    for (const date of [TODAY, '2027-01-28', '2027-01-29', '2027-01-31', '2029-05-05']) {
      await addTask('A', date);
    }

    expect(await loadRows()).toEqual([
      'day 2027-01-28',
      'task 2027-01-28',
      'month 2027-01-29',
      'task 2027-01-29',
      'task 2027-01-31',
      'month 2029-05-05',
      'task 2029-05-05',
    ]);
  });

  it('folds daily series into a count', async () => {
    await addTask('Stretch', TODAY, DAILY);
    await addTask('Read', TODAY, { rule: 'everyN', intervalDays: 1 });
    await addTask('Shop', TOMORROW);

    expect(await loadUpcoming(services, TODAY)).toMatchObject([
      { kind: 'day', dailyCount: 2 },
      { task: { title: 'Shop' } },
    ]);
  });

  it('lists a daily occurrence that was moved', async () => {
    await addTask('Stretch', TODAY, DAILY);

    await moveTask(services, (await loadTaskKey(services, TODAY)).taskId, TOMORROW);

    expect(await loadRows()).toEqual(['day 2027-01-22', 'task 2027-01-22']);
  });

  it('computes the occurrences beyond 60 days', async () => {
    await addTask('Rent', TODAY, MONTHLY);

    const rows = (await loadRows()).filter((row) => !row.startsWith('month'));

    expect(rows.slice(0, 3)).toEqual([
      'task 2027-02-01',
      'task 2027-03-01',
      'occurrence 2027-04-01',
    ]);
  });

  it('stores no occurrence beyond 60 days', async () => {
    await addTask('Rent', TODAY, MONTHLY);

    await loadRows();

    expect(await loadDueDates(services, '2028-01-01')).toEqual(['02-01', '03-01']);
  });

  it('shows a weekly series once in a month', async () => {
    await addTask('Bins', '2027-03-01', { rule: 'weekly', weekdays: [1] });

    expect((await loadRows()).slice(0, 3)).toEqual([
      'month 2027-03-01',
      'task 2027-03-01',
      'month 2027-04-05',
    ]);
  });
});

describe('an undated task', () => {
  it('is in no list of a day and no ratio', async () => {
    await addTask('Learn Italian', null);

    expect(await loadDayPlan(services, TODAY)).toMatchObject({
      tasks: [],
      earlierTasks: [],
      weekProgress: [],
    });
  });

  it.each([
    [TODAY, 1],
    [TOMORROW, 0],
  ])('is listed until the end of the day on which it was completed: %s', async (date, expected) => {
    await setTaskCompleted(services, await addTask('Learn Italian', null), true);

    setToday(services, date);

    expect(await loadUndatedTasks(services, date)).toHaveLength(expected);
  });
});

describe('plannedDates', () => {
  it('has the later days of the week with something other than a daily task', async () => {
    await addTask('Stretch', TODAY, DAILY);
    await addTask('Shop', TODAY);
    await addTask('Call', TOMORROW);
    await addTask('Long run', TODAY, { rule: 'weekly', weekdays: [7] });

    expect((await loadDayPlan(services, TODAY)).plannedDates).toEqual([TOMORROW, '2027-01-24']);
  });

  it('has an occurrence beyond 60 days', async () => {
    await addTask('Rent', TODAY, MONTHLY);

    expect((await loadHistory(services, '2027-09-15')).plannedDates).toEqual(['2027-09-01']);
  });

  it('omits a deleted occurrence', async () => {
    await addTask('Long run', TODAY, { rule: 'weekly', weekdays: [7] });

    await deleteTask(services, (await loadTaskKey(services, '2027-01-24')).taskId);

    expect((await loadDayPlan(services, TODAY)).plannedDates).toEqual([]);
  });
});

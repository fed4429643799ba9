import { createTestServices } from '@/dev/testing/createTestServices';
import { loadEarlierRows, loadTask, loadTitles, setToday } from '@/dev/testing/plannerHelpers';
import { addDays } from '@/shared/domain/localDate';

import { countEarlierTasks, moveTasksToToday } from '../earlierTasks';
import { loadDayPlan } from '../plans';
import { deleteSeries } from '../series';
import { restoreTaskPositions } from '../taskMoves';
import { createTask, deleteTask, setTaskCompleted, updateTask } from '../tasks';

const SATURDAY = '2027-01-16';
const FRIDAY = '2027-01-15';

let services;
beforeEach(async () => {
  services = await createTestServices({ time: `${SATURDAY}T09:00:00Z` });
});

const addTask = (title, dueDate) => createTask(services, { title, dueDate });

async function addDailyBacklog(taskCount) {
  for (let dayCount = 1; dayCount <= taskCount; dayCount += 1) {
    await addTask('Old', addDays(SATURDAY, -dayCount));
  }
}

describe('single tasks', () => {
  it('lists open tasks from before today, newest first', async () => {
    await addTask('Old', '2020-05-01');
    await addTask('Recent', FRIDAY);
    await addTask('Today', SATURDAY);

    expect(await loadEarlierRows(services)).toEqual(['Recent 2027-01-15', 'Old 2020-05-01']);
  });

  it('keeps the row of a task completed today', async () => {
    await setTaskCompleted(services, (await addTask('A', FRIDAY)).id, true);

    expect(await loadEarlierRows(services)).toEqual(['A 2027-01-15']);
  });

  it('drops the row of a task completed yesterday', async () => {
    await setTaskCompleted(services, (await addTask('A', FRIDAY)).id, true);

    setToday(services, '2027-01-17');

    expect(await loadEarlierRows(services)).toEqual([]);
  });

  it.each([
    [10, false],
    [25, true],
  ])('returns ten of %i tasks, with hasMoreEarlierTasks %p', async (taskCount, expected) => {
    await addDailyBacklog(taskCount);

    const plan = await loadDayPlan(services, SATURDAY);

    expect([plan.earlierTasks.length, plan.hasMoreEarlierTasks]).toEqual([10, expected]);
  });

  it('fills the page by priority when one day has more tasks than fit', async () => {
    for (let index = 0; index < 12; index += 1) {
      await addTask('None', FRIDAY);
    }
    await createTask(services, { title: 'High', dueDate: FRIDAY, priority: 'high' });

    expect((await loadEarlierRows(services))[0]).toBe('High 2027-01-15');
  });

  it('counts the tasks beyond the first page', async () => {
    await addDailyBacklog(25);

    expect(await countEarlierTasks(services)).toBe(25);
  });
});

describe('with more open tasks than one move takes', () => {
  beforeEach(() => addDailyBacklog(103));

  it('counts up to 101', async () => {
    expect(await countEarlierTasks(services)).toBe(101);
  });

  it('moves the newest 100', async () => {
    await moveTasksToToday(services, null);

    expect(await loadEarlierRows(services)).toEqual([
      'Old 2026-10-07',
      'Old 2026-10-06',
      'Old 2026-10-05',
    ]);
  });

  it('includes a missed occurrence in the 100', async () => {
    await createTask(services, {
      title: 'Stand-up',
      dueDate: FRIDAY,
      repeat: { rule: 'weekdays' },
    });
    await loadDayPlan(services, SATURDAY);

    await moveTasksToToday(services, null);

    const titles = await loadTitles(services, SATURDAY);
    expect([titles.length, titles.includes('Stand-up')]).toEqual([100, true]);
  });
});

describe('a weekdays series on Saturday', () => {
  let seriesId;
  let fridayId;
  beforeEach(async () => {
    const input = { title: 'Stand-up', dueDate: '2027-01-11', repeat: { rule: 'weekdays' } };
    seriesId = (await createTask(services, input)).id;
    fridayId = (await loadTask(services, FRIDAY)).id;
  });

  it('shows only its latest miss', async () => {
    expect(await loadEarlierRows(services)).toEqual(['Stand-up 2027-01-15']);
  });

  it('shows no older miss once the latest is completed', async () => {
    await setTaskCompleted(services, fridayId, true);

    setToday(services, '2027-01-17');

    expect(await loadEarlierRows(services)).toEqual([]);
  });

  it('shows no older miss once the latest is deleted', async () => {
    await deleteTask(services, fridayId);

    expect(await loadEarlierRows(services)).toEqual([]);
  });

  it('shows no older miss once the latest is postponed', async () => {
    await updateTask(services, fridayId, { title: 'Stand-up', dueDate: '2027-01-17' });

    expect(await loadEarlierRows(services)).toEqual([]);
  });

  it('shows a postponed occurrence that is missed again', async () => {
    await moveTasksToToday(services, fridayId);

    setToday(services, '2027-01-17');

    expect(await loadEarlierRows(services)).toEqual(['Stand-up 2027-01-16']);
  });

  it('shows nothing once the series is deleted', async () => {
    await deleteSeries(services, { seriesId });

    expect(await loadEarlierRows(services)).toEqual([]);
  });

  it('shows an occurrence that was moved past the end of its series and missed', async () => {
    await deleteSeries(services, { seriesId });
    await updateTask(services, fridayId, { title: 'Stand-up', dueDate: SATURDAY });

    setToday(services, '2027-01-20');

    expect(await loadEarlierRows(services)).toEqual(['Stand-up 2027-01-16']);
  });

  it('moves only its latest miss with "Move all"', async () => {
    await moveTasksToToday(services, null);

    expect(await loadTitles(services, SATURDAY)).toEqual(['Stand-up']);
  });
});

describe('moveTasksToToday', () => {
  beforeEach(async () => {
    await addTask('Old', '2027-01-02');
    await addTask('Recent', FRIDAY);
    await addTask('Today', SATURDAY);
  });

  it('moves one task', async () => {
    await moveTasksToToday(services, (await loadTask(services, FRIDAY)).id);

    expect(await loadEarlierRows(services)).toEqual(['Old 2027-01-02']);
  });

  it('appends all tasks in the order of the section', async () => {
    await moveTasksToToday(services, null);

    expect(await loadTitles(services, SATURDAY)).toEqual(['Today', 'Recent', 'Old']);
  });

  it('is reverted by restoreTaskPositions', async () => {
    await restoreTaskPositions(services, await moveTasksToToday(services, null));

    expect(await loadEarlierRows(services)).toEqual(['Recent 2027-01-15', 'Old 2027-01-02']);
  });
});

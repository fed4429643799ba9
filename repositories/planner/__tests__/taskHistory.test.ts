import { createTestServices } from '@/dev/testing/createTestServices';
import { loadEarlierRows, loadTitles, setToday } from '@/dev/testing/plannerHelpers';
import { editAllFuture, editThisOne, loadDueDates, loadTaskKey } from '@/dev/testing/seriesHelpers';

import { moveTasksToToday } from '../earlierTasks';
import { loadDayPlan, loadHistory } from '../plans';
import { selectTasksCompletedLate } from '../taskHistory';
import { moveTask, restoreTaskPositions } from '../taskMoves';
import { createTask, createTasks, setTaskCompleted } from '../tasks';

const YESTERDAY = '2027-01-20';
const TODAY = '2027-01-21';
const TOMORROW = '2027-01-22';

let services;
beforeEach(async () => {
  services = await createTestServices({ time: `${TODAY}T09:00:00Z` });
});

const addTask = async (title, dueDate, repeat = null) =>
  (await createTask(services, { title, dueDate, repeat })).id;

async function loadMovedRows(date) {
  const { movedTasks } = await loadDayPlan(services, date);
  return movedTasks.map(({ title, dueDate }) => `${title} ${dueDate}`);
}

describe('a task that leaves a past day unfinished', () => {
  it('is counted as moved, beside the ratio of the rest', async () => {
    await setTaskCompleted(services, await addTask('A', YESTERDAY), true);
    await setTaskCompleted(services, await addTask('B', YESTERDAY), true);

    await moveTasksToToday(services, await addTask('C', YESTERDAY));

    expect((await loadHistory(services, YESTERDAY)).monthProgress[0]).toEqual({
      date: YESTERDAY,
      doneCount: 2,
      totalCount: 2,
      movedCount: 1,
    });
  });

  it.each([
    ['Earlier', (taskId) => moveTasksToToday(services, taskId)],
    ['a swipe', (taskId) => moveTask(services, taskId, TODAY)],
    ['This one', () => editThisOne(services, YESTERDAY, { dueDate: TODAY })],
    ['All future', () => editAllFuture(services, YESTERDAY, { dueDate: TODAY })],
  ])('is listed on that day after a move by %s', async (_name, move) => {
    await addTask('A', YESTERDAY, { rule: 'everyN', intervalDays: 7 });

    await move((await loadTaskKey(services, YESTERDAY)).taskId);

    expect(await loadMovedRows(YESTERDAY)).toEqual(['A 2027-01-21']);
  });

  it('is listed on each day that it left', async () => {
    const taskId = await addTask('A', YESTERDAY);
    await moveTask(services, taskId, TODAY);
    setToday(services, TOMORROW);

    await moveTask(services, taskId, null);

    expect([await loadMovedRows(YESTERDAY), await loadMovedRows(TODAY)]).toEqual([
      ['A null'],
      ['A null'],
    ]);
  });

  it('is not listed after an undo', async () => {
    const positions = await moveTask(services, await addTask('A', YESTERDAY), TODAY);

    await restoreTaskPositions(services, positions);

    expect(await loadMovedRows(YESTERDAY)).toEqual([]);
  });
});

describe('moveTask', () => {
  it('leaves no trace on a day that has not ended', async () => {
    await moveTask(services, await addTask('A', TODAY), TOMORROW);

    setToday(services, TOMORROW);

    expect(await loadMovedRows(TODAY)).toEqual([]);
  });

  it('moves one occurrence, and leaves its series alone', async () => {
    await addTask('A', TODAY, { rule: 'everyN', intervalDays: 3 });

    await moveTask(services, (await loadTaskKey(services, TODAY)).taskId, TOMORROW);

    expect(await loadDueDates(services, '2027-01-27')).toEqual(['01-22', '01-24', '01-27']);
  });

  it('returns a task to its position on undo', async () => {
    const [{ id }] = await createTasks(services, [
      { title: 'A', dueDate: TODAY },
      { title: 'B', dueDate: TODAY },
    ]);

    await restoreTaskPositions(services, await moveTask(services, id, null));

    expect(await loadTitles(services, TODAY)).toEqual(['A', 'B']);
  });

  it('takes a task out of Earlier when it becomes undated', async () => {
    await moveTask(services, await addTask('A', YESTERDAY), null);

    expect(await loadEarlierRows(services)).toEqual([]);
  });
});

describe('selectTasksCompletedLate', () => {
  it('returns the overdue and undated tasks that were completed that day', async () => {
    for (const dueDate of [YESTERDAY, null, TODAY, TOMORROW]) {
      await setTaskCompleted(services, await addTask('A', dueDate), true);
      services.clock.advanceSeconds(1);
    }

    const tasks = await services.database.read((reader) =>
      selectTasksCompletedLate(reader, { startDate: TODAY, endDate: TODAY }, 'UTC'),
    );

    expect(tasks.map((task) => task.dueDate)).toEqual([YESTERDAY, null]);
  });
});

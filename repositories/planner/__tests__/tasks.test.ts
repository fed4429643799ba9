import { createTestServices } from '@/dev/testing/createTestServices';
import { loadTask, loadTitles, setToday } from '@/dev/testing/plannerHelpers';

import { saveFocus } from '../focus';
import { loadDayPlan, loadHistory } from '../plans';
import { reorderTask } from '../taskOrder';
import { createTask, deleteTask, setTaskCompleted, updateTask } from '../tasks';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const DAILY = { rule: 'daily' };

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const addTask = (title, changes = {}) =>
  createTask(services, { title, dueDate: MONDAY, ...changes });

describe('createTask', () => {
  it('trims the title and joins its lines', async () => {
    await addTask('  Buy\noats ');

    expect(await loadTitles(services, MONDAY)).toEqual(['Buy oats']);
  });

  it('rejects a blank title', async () => {
    await expect(addTask('  ')).rejects.toThrow('Give the task a title.');
  });

  it('rejects a title of 141 characters', async () => {
    await expect(addTask('a'.repeat(141))).rejects.toThrow('Use 140 characters or fewer.');
  });

  it('counts an emoji sequence as one character', async () => {
    await addTask('👩‍👩‍👧'.repeat(140));

    expect(await loadTitles(services, MONDAY)).toEqual(['👩‍👩‍👧'.repeat(140)]);
  });
});

describe('updateTask', () => {
  it('puts a task that changes its day last on that day', async () => {
    const { id } = await addTask('A');
    await addTask('B', { dueDate: TUESDAY });

    await updateTask(services, id, { title: 'A', dueDate: TUESDAY });

    expect(await loadTitles(services, TUESDAY)).toEqual(['B', 'A']);
  });

  it('rejects a deleted task', async () => {
    const { id } = await addTask('A');
    await deleteTask(services, id);

    await expect(updateTask(services, id, { title: 'A', dueDate: MONDAY })).rejects.toThrow(
      'This task no longer exists.',
    );
  });
});

describe('task order', () => {
  it('is by priority and then by creation', async () => {
    await addTask('None');
    await addTask('Low', { priority: 'low' });
    await addTask('High 1', { priority: 'high' });
    await addTask('High 2', { priority: 'high' });

    expect(await loadTitles(services, MONDAY)).toEqual(['High 1', 'High 2', 'Low', 'None']);
  });

  it('keeps a completed task in position', async () => {
    const { id } = await addTask('A');
    await addTask('B');

    await setTaskCompleted(services, id, true);

    expect(await loadTitles(services, MONDAY)).toEqual(['A', 'B']);
  });

  it.each([
    ['A', 1, ['High', 'B', 'A', 'C']],
    ['A', 2, ['High', 'B', 'C', 'A']],
    ['C', 0, ['High', 'C', 'A', 'B']],
  ])('moves %s to index %i within its priority', async (title, toIndex, expected) => {
    await addTask('High', { priority: 'high' });
    await Promise.all(['A', 'B', 'C'].map((name) => addTask(name)));

    await reorderTask(services, (await loadTask(services, MONDAY, title)).id, toIndex);

    expect(await loadTitles(services, MONDAY)).toEqual(expected);
  });

  it('moves a task between two that share a sortIndex', async () => {
    await Promise.all(['A', 'B', 'C'].map((name) => addTask(name)));
    await services.database.write([], (writer) => writer.run('UPDATE Task SET sortIndex = 0'));
    const [first, second, third] = await loadTitles(services, MONDAY);

    await reorderTask(services, (await loadTask(services, MONDAY, third)).id, 1);

    expect(await loadTitles(services, MONDAY)).toEqual([first, third, second]);
  });

  it.each([TUESDAY, '2027-01-20'])('keeps a dragged series in position on %s', async (date) => {
    await addTask('A', { repeat: DAILY });
    await addTask('B', { repeat: DAILY });
    await loadDayPlan(services, TUESDAY);

    await reorderTask(services, (await loadTask(services, MONDAY, 'B')).id, 0);

    expect(await loadTitles(services, date)).toEqual(['B', 'A']);
  });

  it('keeps the position of a series that does not occur on the dragged day', async () => {
    await addTask('A', { repeat: DAILY });
    await addTask('B', { repeat: { rule: 'weekly', weekdays: [2] } });
    await addTask('C', { repeat: DAILY });
    const { id } = await addTask('Single');
    await loadDayPlan(services, MONDAY);

    await reorderTask(services, id, 0);

    expect(await loadTitles(services, TUESDAY)).toEqual(['A', 'B', 'C']);
  });

  it('leaves today alone after a drag on a past day', async () => {
    await addTask('A', { repeat: DAILY });
    await addTask('B', { repeat: DAILY });
    setToday(services, TUESDAY);

    await reorderTask(services, (await loadTask(services, MONDAY, 'B')).id, 0);

    expect(await loadTitles(services, TUESDAY)).toEqual(['A', 'B']);
  });
});

describe('loadHistory', () => {
  it('counts a task completed late toward its due date', async () => {
    const { id } = await addTask('A');
    setToday(services, '2027-01-14');

    await setTaskCompleted(services, id, true);

    expect((await loadHistory(services, '2027-01-14')).monthProgress).toEqual([
      { date: MONDAY, doneCount: 1, totalCount: 1, movedCount: 0 },
    ]);
  });

  it('gives no ratio for a future day', async () => {
    await addTask('A', { dueDate: TUESDAY });

    expect((await loadHistory(services, TUESDAY)).monthProgress).toEqual([]);
  });

  it('takes 01-04 to 01-10 as the week of Sunday 01-10', async () => {
    for (const dueDate of ['2027-01-03', '2027-01-04', '2027-01-10', MONDAY]) {
      await addTask('A', { dueDate });
    }

    const { weekProgress } = await loadHistory(services, '2027-01-10');

    expect(weekProgress.map((day) => day.date)).toEqual(['2027-01-04', '2027-01-10']);
  });
});

describe('saveFocus', () => {
  it('removes the focus for blank text', async () => {
    await saveFocus(services, MONDAY, 'Rest');

    await saveFocus(services, MONDAY, '  ');

    expect((await loadDayPlan(services, MONDAY)).focus).toBeNull();
  });

  it('rejects 121 characters', async () => {
    await expect(saveFocus(services, MONDAY, 'a'.repeat(121))).rejects.toThrow(
      'Use 120 characters or fewer.',
    );
  });
});

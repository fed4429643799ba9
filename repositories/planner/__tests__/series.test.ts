import { createTestServices } from '@/dev/testing/createTestServices';
import { loadTask, loadTitles, setToday } from '@/dev/testing/plannerHelpers';
import { getDayOfMonth } from '@/shared/domain/localDate';

import { loadDayPlan, loadHistory } from '../plans';
import { deleteSeries, updateSeries } from '../series';
import { loadSeriesList } from '../seriesList';
import { createTask, deleteTask, setTaskCompleted, updateTask } from '../tasks';

const DAILY = { rule: 'daily' };
const EVERY_THREE_DAYS = { rule: 'everyN', intervalDays: 3 };

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const addSeries = (repeat, dueDate = '2027-01-11') =>
  createTask(services, { title: 'Stretch', dueDate, repeat });

const getKey = async (date) => ({ taskId: (await loadTask(services, date)).id });

async function editAllFuture(date, changes) {
  const input = { title: 'Stretch', dueDate: date, repeat: DAILY, ...changes };
  await updateSeries(services, await getKey(date), input);
}

/** Views `endDate`, and returns the day of the month of each task up to it. */
async function loadDueDays(endDate) {
  await loadDayPlan(services, endDate);
  const rows = await services.database.read((reader) =>
    reader.getAll('SELECT dueDate FROM Task WHERE deletedAt IS NULL AND dueDate <= ? ORDER BY 1', [
      endDate,
    ]),
  );
  return rows.map(({ dueDate }) => getDayOfMonth(dueDate));
}

describe('occurrences', () => {
  it('repeats every 3 days across the start of daylight saving in New York', async () => {
    services = await createTestServices({
      time: '2027-03-12T23:30:00-05:00',
      timeZone: 'America/New_York',
    });

    await addSeries(EVERY_THREE_DAYS, '2027-03-12');

    expect(await loadDueDays('2027-03-19')).toEqual([12, 15, 18]);
  });

  it('counts a Friday between two launches as 0/1', async () => {
    setToday(services, '2027-01-08');
    await addSeries({ rule: 'weekly', weekdays: [5] }, '2027-01-08');
    setToday(services, '2027-01-17');

    const { weekProgress } = await loadHistory(await services.restartApp(), '2027-01-17');

    expect(weekProgress).toEqual([
      { date: '2027-01-15', doneCount: 0, totalCount: 1, movedCount: 0 },
    ]);
  });

  it('creates the missed days at launch, before any screen reads', async () => {
    await addSeries(DAILY);
    setToday(services, '2027-01-14');

    const { database } = await services.restartApp();

    expect(await database.read((reader) => reader.getAll('SELECT id FROM Task'))).toHaveLength(4);
  });

  it('shows one row on Today for a daily task that was never checked', async () => {
    await addSeries(DAILY);
    setToday(services, '2027-01-14');

    const { tasks, earlierTasks } = await loadDayPlan(services, '2027-01-14');

    expect([...tasks, ...earlierTasks].map((task) => task.dueDate)).toEqual(['2027-01-14']);
  });

  it('gives each day 0/1 after two concurrent views', async () => {
    await addSeries(DAILY);
    setToday(services, '2027-01-14');

    const [, { monthProgress }] = await Promise.all([
      loadDayPlan(services, '2027-01-14'),
      loadHistory(services, '2027-01-14'),
    ]);

    expect(monthProgress).toEqual(
      [11, 12, 13, 14].map((day) => ({
        date: `2027-01-${day}`,
        doneCount: 0,
        totalCount: 1,
        movedCount: 0,
      })),
    );
  });

  it.each([
    ['2027-03-12', ['Stretch']],
    ['2027-03-13', []],
  ])('creates no more than 60 days ahead when %s is viewed', async (date, expected) => {
    await addSeries(DAILY);

    expect(await loadTitles(services, date)).toEqual(expected);
  });

  it('reports missing occurrences with the stored tasks when the disk is full', async () => {
    await createTask(services, { title: 'Single', dueDate: '2027-01-11' });
    await addSeries(DAILY);
    services.adapters.faults.failWhen((sql) => sql === 'COMMIT');
    const consoleError = jest.spyOn(console, 'error').mockImplementation();

    const plan = await loadDayPlan(services, '2027-01-11');

    consoleError.mockRestore();
    expect(plan).toMatchObject({ hasMissingOccurrences: true, tasks: [{ title: 'Single' }] });
  });
});

describe('deleting', () => {
  it('does not create "This one" again after a restart', async () => {
    await addSeries(DAILY);
    await deleteTask(services, (await getKey('2027-01-12')).taskId);

    services = await services.restartApp();

    expect(await loadDueDays('2027-01-13')).toEqual([11, 13]);
  });

  it('removes "All future" from the selected occurrence on', async () => {
    await addSeries(DAILY);
    await loadDayPlan(services, '2027-01-16');

    await deleteSeries(services, await getKey('2027-01-14'));

    expect(await loadDueDays('2027-01-31')).toEqual([11, 12, 13]);
  });

  it('keeps a completed occurrence after "All future"', async () => {
    await addSeries(DAILY);
    await setTaskCompleted(services, (await getKey('2027-01-13')).taskId, true);

    await deleteSeries(services, await getKey('2027-01-11'));

    expect(await loadDueDays('2027-01-31')).toEqual([13]);
  });
});

describe('editing', () => {
  it('renames and reschedules from Wednesday, and leaves the completed Monday', async () => {
    await addSeries(DAILY);
    await setTaskCompleted(services, (await getKey('2027-01-11')).taskId, true);
    setToday(services, '2027-01-13');
    await loadDayPlan(services, '2027-01-14');

    await editAllFuture('2027-01-13', {
      title: 'Yoga',
      repeat: { rule: 'weekly', weekdays: [1, 3] },
    });

    const titles = [11, 13, 14, 18].map((day) => loadTitles(services, `2027-01-${day}`));
    expect(await Promise.all(titles)).toEqual([['Stretch'], ['Yoga'], [], ['Yoga']]);
  });

  it('renames only "This one"', async () => {
    await addSeries(DAILY);
    const { taskId } = await getKey('2027-01-11');

    await updateTask(services, taskId, { title: 'Yoga', dueDate: '2027-01-11', repeat: DAILY });

    expect(await loadTitles(services, '2027-01-12')).toEqual(['Stretch']);
  });

  it('renames "All future" from the selected occurrence, not from today', async () => {
    await addSeries(DAILY);

    await editAllFuture('2027-01-13', { title: 'Yoga' });

    const titles = [12, 13, 14].map((day) => loadTitles(services, `2027-01-${day}`));
    expect(await Promise.all(titles)).toEqual([['Stretch'], ['Yoga'], ['Yoga']]);
  });

  it('adds no past occurrence when a rule becomes more frequent', async () => {
    await addSeries({ rule: 'weekly', weekdays: [1] });
    setToday(services, '2027-01-16');

    await editAllFuture('2027-01-18', { repeat: DAILY });

    expect(await loadDueDays('2027-01-19')).toEqual([11, 16, 17, 18, 19]);
  });

  it('does not create a moved occurrence again', async () => {
    await addSeries(EVERY_THREE_DAYS);
    const { taskId } = await getKey('2027-01-14');

    await updateTask(services, taskId, { title: 'Stretch', dueDate: '2027-01-15' });

    expect(await loadDueDays('2027-01-20')).toEqual([11, 15, 17, 20]);
  });

  it('restarts the cycle when "All future" changes the date', async () => {
    await addSeries(EVERY_THREE_DAYS);
    await loadDayPlan(services, '2027-01-31');

    await editAllFuture('2027-01-14', { dueDate: '2027-01-15', repeat: EVERY_THREE_DAYS });

    expect(await loadDueDays('2027-01-21')).toEqual([11, 15, 18, 21]);
  });

  it.each([
    [DAILY, [12, 13, 14, 15, 16]],
    [EVERY_THREE_DAYS, [12, 15]],
  ])('leaves no gap when "All future" starts %j earlier', async (repeat, expected) => {
    await addSeries(repeat, '2027-01-15');

    await editAllFuture('2027-01-15', { dueDate: '2027-01-12', repeat });

    expect(await loadDueDays('2027-01-16')).toEqual(expected);
  });

  it('keeps the edited occurrence as a single task when the rule becomes None', async () => {
    await addSeries(DAILY);

    await editAllFuture('2027-01-13', { repeat: null });

    expect(await loadTask(services, '2027-01-13')).toMatchObject({ seriesId: null, repeat: null });
  });

  it('makes a single task the first occurrence of its new rule', async () => {
    const { id } = await addSeries(null);
    const repeat = { rule: 'weekly', weekdays: [3] };

    await updateTask(services, id, { title: 'Stretch', dueDate: '2027-01-11', repeat });

    expect(await loadDueDays('2027-01-21')).toEqual([13, 20]);
  });
});

describe('loadSeriesList', () => {
  const loadNextDates = async () =>
    (await loadSeriesList(services, '2027-01-11')).map((series) => series.nextDate);

  it('gives a next date beyond 60 days once the current occurrence is done', async () => {
    await addSeries({ rule: 'everyN', intervalDays: 90 });

    await setTaskCompleted(services, (await getKey('2027-01-11')).taskId, true);

    expect(await loadNextDates()).toEqual(['2027-04-11']);
  });

  it('skips a deleted occurrence', async () => {
    await addSeries(DAILY);

    await deleteTask(services, (await getKey('2027-01-11')).taskId);

    expect(await loadNextDates()).toEqual(['2027-01-12']);
  });

  it('omits a deleted series', async () => {
    const { id } = await addSeries(DAILY);

    await deleteSeries(services, { seriesId: id });

    expect(await loadNextDates()).toEqual([]);
  });
});

import { createTestServices } from '@/dev/testing/createTestServices';
import { loadEarlierRows, loadTask, loadTitles, setToday } from '@/dev/testing/plannerHelpers';
import { editAllFuture, loadDueDates, loadTaskKey } from '@/dev/testing/seriesHelpers';

import { deleteSeries } from '../series';
import { createTask, deleteTask } from '../tasks';

const TODAY = '2027-01-21';
const MONDAY = '2027-01-25';
const NEXT_THURSDAY = '2027-01-28';

const DAILY = { rule: 'daily' };
const createWeekly = (...weekdays) => ({ rule: 'weekly', weekdays });

let services;
beforeEach(async () => {
  services = await createTestServices({ time: `${TODAY}T09:00:00Z` });
});

async function addSeries(repeat, dueDate = TODAY) {
  return { seriesId: (await createTask(services, { title: 'Stretch', dueDate, repeat })).id };
}

describe('ending a series', () => {
  it('keeps the earlier occurrences when Repeat becomes None', async () => {
    await addSeries(createWeekly(4, 5));

    await editAllFuture(services, NEXT_THURSDAY, { repeat: null });

    expect(await loadDueDates(services, '2027-02-28')).toEqual(['01-21', '01-22', '01-28']);
  });

  it.each([
    [DAILY, '2027-01-20', TODAY],
    [createWeekly(1), '2027-01-18', MONDAY],
  ])('keeps a miss of %j in Earlier', async (repeat, missedDate, nextDate) => {
    await addSeries(repeat, missedDate);

    await deleteSeries(services, await loadTaskKey(services, nextDate));

    setToday(services, '2027-02-10');
    expect(await loadEarlierRows(services)).toEqual([`Stretch ${missedDate}`]);
  });

  it('keeps the days after an old miss in History', async () => {
    await addSeries(DAILY, '2027-01-17');

    await deleteSeries(services, await loadTaskKey(services, '2027-01-18'));

    expect(await loadDueDates(services, MONDAY)).toEqual(['01-17', '01-19', '01-20']);
  });
});

describe('an end date', () => {
  let key;
  beforeEach(async () => {
    key = await addSeries(DAILY);
    await deleteSeries(services, await loadTaskKey(services, '2027-01-23'));
  });

  it('survives another edit', async () => {
    await editAllFuture(services, key, { title: 'Yoga' });

    expect(await loadDueDates(services, MONDAY)).toEqual(['01-21', '01-22']);
  });

  it('can be removed', async () => {
    await editAllFuture(services, key, { isEndDateRemoved: true });

    expect(await loadDueDates(services, '2027-01-24')).toEqual([
      '01-21',
      '01-22',
      '01-23',
      '01-24',
    ]);
  });

  it('restores every later day when it is removed, also one with a deleted row', async () => {
    await editAllFuture(services, key, { isEndDateRemoved: true });
    await deleteTask(services, (await loadTask(services, MONDAY)).id);
    await deleteSeries(services, await loadTaskKey(services, '2027-01-24'));

    await editAllFuture(services, key, { isEndDateRemoved: true });

    expect(await loadTitles(services, MONDAY)).toEqual(['Stretch']);
  });

  it('moves to a Next date beyond it', async () => {
    await editAllFuture(services, key, { dueDate: NEXT_THURSDAY });

    expect(await loadDueDates(services, '2027-02-28')).toEqual(['01-28']);
  });
});

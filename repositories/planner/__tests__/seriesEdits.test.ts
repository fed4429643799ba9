import { createTestServices } from '@/dev/testing/createTestServices';
import { loadTask, loadTitles, setToday } from '@/dev/testing/plannerHelpers';
import { readFixture } from '@/dev/testing/readFixture';
import { editAllFuture, editThisOne, loadDueDates, loadTaskKey } from '@/dev/testing/seriesHelpers';

import { moveTasksToToday } from '../earlierTasks';
import { loadEditorSubject } from '../editorSubject';
import { loadSeriesList } from '../seriesList';
import { createTask, deleteTask, setTaskCompleted } from '../tasks';

const TODAY = '2027-01-21';
const TOMORROW = '2027-01-22';
const MONDAY = '2027-01-25';
const NEXT_THURSDAY = '2027-01-28';

const DAILY = { rule: 'daily' };
const WEEKDAYS = { rule: 'weekdays' };
const createWeekly = (...weekdays) => ({ rule: 'weekly', weekdays });
const createEveryN = (intervalDays) => ({ rule: 'everyN', intervalDays });

let services;
beforeEach(async () => {
  services = await createTestServices({ time: `${TODAY}T09:00:00Z` });
});

async function addSeries(repeat, dueDate = TODAY) {
  return { seriesId: (await createTask(services, { title: 'Stretch', dueDate, repeat })).id };
}

async function completeTask(date) {
  await setTaskCompleted(services, (await loadTask(services, date)).id, true);
}

async function loadTemplate(date) {
  return (await loadEditorSubject(services, await loadTaskKey(services, date))).template;
}

describe('a new rule', () => {
  // Version 1 stored the first occurrence's date as startDate.
  it.each([TODAY, MONDAY])('applies from today to a series that starts on %s', async (date) => {
    await addSeries(createWeekly(1, 3), date);

    await editAllFuture(services, MONDAY, { repeat: createWeekly(1, 3, 4, 5) });

    expect(await loadDueDates(services, MONDAY)).toEqual(['01-21', '01-22', '01-25']);
  });

  it('keeps the start of a series that waits for a later week', async () => {
    await addSeries(createWeekly(1), '2027-02-01');

    await editAllFuture(services, '2027-02-01', { repeat: createWeekly(1, 3) });

    expect(await loadDueDates(services, '2027-02-03')).toEqual(['02-01', '02-03']);
  });

  it('leaves no gap after the series was moved', async () => {
    await addSeries(createEveryN(10));
    await editAllFuture(services, TODAY, { dueDate: TOMORROW });

    await editAllFuture(services, TOMORROW, { repeat: DAILY });

    expect(await loadDueDates(services, '2027-01-24')).toEqual([
      '01-21',
      '01-22',
      '01-23',
      '01-24',
    ]);
  });

  it('keeps the occurrences before a later move', async () => {
    await addSeries(DAILY);
    await editAllFuture(services, MONDAY, { dueDate: NEXT_THURSDAY });

    await editAllFuture(services, TODAY, { repeat: WEEKDAYS });

    expect(await loadDueDates(services, '2027-01-26')).toEqual([
      '01-21',
      '01-22',
      '01-25',
      '01-26',
    ]);
  });

  it('counts an interval from the latest occurrence', async () => {
    const key = await addSeries(createEveryN(30));
    await completeTask(TODAY);
    setToday(services, TOMORROW);

    await editAllFuture(services, key, { repeat: createEveryN(31) });

    expect(await loadDueDates(services, '2027-02-28')).toEqual(['01-21', '02-21']);
  });

  it('does not repeat a day that is completed', async () => {
    await addSeries(DAILY);
    await completeTask(TODAY);

    await editAllFuture(services, TOMORROW, { repeat: WEEKDAYS });

    expect(await loadDueDates(services, TOMORROW)).toEqual(['01-21', '01-22']);
  });

  it('leaves a completed row the rule that it had', async () => {
    await addSeries(DAILY);
    await completeTask(TODAY);

    await editAllFuture(services, TOMORROW, { repeat: WEEKDAYS });

    expect((await loadTask(services, TODAY)).repeat).toEqual(DAILY);
  });

  it('gives an open row the new rule, and keeps its id', async () => {
    await addSeries(DAILY);
    const { taskId } = await loadTaskKey(services, TOMORROW);

    await editAllFuture(services, TODAY, { repeat: WEEKDAYS });

    expect(await loadTask(services, TOMORROW)).toMatchObject({ id: taskId, repeat: WEEKDAYS });
  });

  it('keeps an occurrence with its own note on a day that the rule lacks', async () => {
    await addSeries(DAILY);
    await editThisOne(services, '2027-01-23', { notes: 'Bring the mat' });

    await editAllFuture(services, TODAY, { repeat: WEEKDAYS });

    expect(await loadDueDates(services, '2027-01-24')).toEqual(['01-21', '01-22', '01-23']);
  });

  it('keeps a title that begins on a later day', async () => {
    await addSeries(DAILY);
    await editAllFuture(services, MONDAY, { title: 'Yoga' });

    await editAllFuture(services, TODAY, { repeat: WEEKDAYS });

    const titles = [
      await loadTitles(services, TOMORROW),
      await loadTitles(services, NEXT_THURSDAY),
    ];
    expect(titles).toEqual([['Stretch'], ['Yoga']]);
  });

  it('leaves one row in the list of series', async () => {
    const { seriesId } = await addSeries(DAILY);

    await editAllFuture(services, MONDAY, { dueDate: NEXT_THURSDAY });

    expect(await loadSeriesList(services, TODAY)).toMatchObject([
      { id: seriesId, nextDate: TODAY },
    ]);
  });
});

describe('a new date', () => {
  it('is due on a day whose occurrence was deleted', async () => {
    await addSeries(DAILY);
    await deleteTask(services, (await loadTask(services, TODAY)).id);

    await editAllFuture(services, TOMORROW, { dueDate: TODAY });

    expect(await loadDueDates(services, TOMORROW)).toEqual(['01-21', '01-22']);
  });

  it('moves a weekly rule to its weekday', async () => {
    await addSeries(createWeekly(4));

    await editAllFuture(services, TODAY, { dueDate: TOMORROW });

    expect(await loadDueDates(services, '2027-02-06')).toEqual(['01-22', '01-29', '02-05']);
  });

  it('moves one of several weekdays', async () => {
    await addSeries(createWeekly(1, 4));

    await editAllFuture(services, TODAY, { dueDate: TOMORROW });

    expect(await loadDueDates(services, '2027-01-29')).toEqual(['01-22', '01-25', '01-29']);
  });

  it('moves a monthly rule to its day of the month', async () => {
    await addSeries({ rule: 'monthly', intervalMonths: 1, dayOfMonth: 21 });

    await editAllFuture(services, TODAY, { dueDate: MONDAY });

    expect(await loadDueDates(services, '2027-03-01')).toEqual(['01-25', '02-25']);
  });

  it('does not list a deleted occurrence that was moved beyond 60 days', async () => {
    await addSeries(createEveryN(30));
    await editAllFuture(services, TODAY, { dueDate: '2027-06-10' });

    await deleteTask(services, (await loadTask(services, '2027-06-10')).id);

    expect(await loadSeriesList(services, TODAY)).toMatchObject([{ nextDate: '2027-07-10' }]);
  });

  it('takes along a missed occurrence that was moved to today', async () => {
    const key = await addSeries(createEveryN(7), '2027-01-18');
    await moveTasksToToday(services, (await loadTask(services, '2027-01-18')).id);

    await editAllFuture(services, key, { dueDate: TOMORROW });

    expect(await loadDueDates(services, NEXT_THURSDAY)).toEqual(['01-22']);
  });

  it.each([DAILY, createWeekly(4)])(
    'reports the next date of %j after a completed occurrence',
    async (repeat) => {
      await addSeries(repeat);
      await completeTask(TODAY);

      const nextDate = await editAllFuture(services, TODAY, { dueDate: TOMORROW });

      expect([nextDate, await loadDueDates(services, TOMORROW)]).toEqual([
        TOMORROW,
        ['01-21', '01-22'],
      ]);
    },
  );
});

describe('a changed field', () => {
  beforeEach(() => addSeries(DAILY));

  it('leaves the note of a later occurrence', async () => {
    await editThisOne(services, TOMORROW, { notes: 'Bring the mat' });

    await editAllFuture(services, TODAY, { priority: 'high' });

    expect(await loadTemplate(TOMORROW)).toMatchObject({
      notes: 'Bring the mat',
      priority: 'high',
    });
  });

  it('reaches a stored occurrence when it is nested, such as a checklist', async () => {
    await loadTask(services, TOMORROW);
    const checklist = [{ id: services.generateId(), text: 'The "big" mat' }];

    await editAllFuture(services, TODAY, { checklist });

    expect((await loadTemplate(TOMORROW)).checklist).toEqual(checklist);
  });

  it('does not spread a one-off title', async () => {
    await editThisOne(services, TODAY, { title: 'Yoga' });

    await editAllFuture(services, TODAY, { priority: 'high' });

    expect(await loadTemplate(TOMORROW)).toMatchObject({ title: 'Stretch', priority: 'high' });
  });

  it('does not overwrite a one-off value of the same field', async () => {
    await editThisOne(services, TOMORROW, { title: 'Yoga' });

    await editAllFuture(services, TODAY, { title: 'Unwind' });

    expect(await loadTitles(services, TOMORROW)).toEqual(['Yoga']);
  });

  it('overwrites an earlier "All future" from a later day', async () => {
    await editAllFuture(services, MONDAY, { title: 'Yoga' });

    await editAllFuture(services, TODAY, { title: 'Unwind' });

    expect(await loadTitles(services, MONDAY)).toEqual(['Unwind']);
  });
});

// In the fixture, "Water the plants" is daily from 11 January. The 11th is done, the 12th moved to
// the 20th, the 13th is deleted, and the 14th has a note.
describe('a series that version 1 stored', () => {
  const TITLE = 'Water the plants';
  const loadKey = async (date) => ({ taskId: (await loadTask(services, date, TITLE)).id });

  beforeEach(async () => {
    const databaseBytes = readFixture('database-v1-edited.sqlite');
    services = await createTestServices({ time: '2027-01-11T10:00:00Z', databaseBytes });
  });

  it('keeps a field that differs from the template, as a one-off edit', async () => {
    await editAllFuture(services, await loadKey('2027-01-11'), { notes: 'Half a can' });

    const loadNotes = async (date) =>
      (await loadEditorSubject(services, await loadKey(date))).template.notes;
    expect([await loadNotes('2027-01-14'), await loadNotes('2027-01-15')]).toEqual([
      'Feed them too',
      'Half a can',
    ]);
  });

  it.each(['2027-01-12', '2027-01-13'])('leaves %s empty after a new rule', async (date) => {
    await editAllFuture(services, await loadKey('2027-01-15'), { repeat: WEEKDAYS });

    expect(await loadTitles(services, date)).not.toContain(TITLE);
  });
});

import { exportBlob } from '@/dev/testing/backupFiles';
import { loadTask } from '@/dev/testing/plannerHelpers';
import { setSeriesBreak, updateSeries } from '@/repositories/planner/series';
import { moveTask } from '@/repositories/planner/taskMoves';
import { deleteTask, setTaskCompleted } from '@/repositories/planner/tasks';
import { loadRemindedTask, snoozeTask } from '@/repositories/reminders/remindedTask';
import { updateSettings } from '@/repositories/settings';
import { restoreContent } from '@/services/backup/__tests__/support';
import { eraseAllData } from '@/services/backup/eraseAllData';

import {
  addTask,
  createReminderServices,
  createTime,
  getSystemState,
  listPending,
  listPendingTimes,
  setTime,
  TODAY,
  toUtcText,
} from './support';

const DAILY = { rule: 'daily' };

let services;
beforeEach(async () => {
  services = await createReminderServices();
});

describe('a task with a time', () => {
  it('reminds at that time', async () => {
    const taskId = await addTask(services, { time: createTime(14, 30) });

    expect(await listPending(services)).toMatchObject([
      {
        title: 'Dentist',
        body: 'Today at 14:30',
        fireAt: Date.parse('2027-01-21T14:30Z'),
        wallClockTime: { date: TODAY, minuteOfDay: 870 },
        target: { kind: 'task', taskId },
      },
    ]);
  });

  it('reminds the chosen while before, also across midnight', async () => {
    await addTask(services, { dueDate: '2027-01-22', time: createTime(0, 10, 30) });

    expect(await listPending(services)).toMatchObject([
      { body: 'Tomorrow at 00:10', fireAt: Date.parse('2027-01-21T23:40Z') },
    ]);
  });

  it.each([
    ['without a reminder', { time: createTime(9, 0, null) }],
    ['in Someday', { dueDate: null }],
    ['in the past', { time: createTime(7) }],
  ])('sends nothing %s', async (_name, fields) => {
    await addTask(services, fields);

    expect(await getSystemState(services)).toMatchObject({ pending: [], delivered: [] });
  });

  it('hides its title when the setting says so', async () => {
    await addTask(services);

    await updateSettings(services, { hideTaskTitles: true, morningSummaryMinute: 510 });

    expect(JSON.stringify(await listPending(services))).not.toContain('Dentist');
  });

  it.each([
    ['completed', (taskId) => setTaskCompleted(services, taskId, true)],
    ['deleted', (taskId) => deleteTask(services, taskId)],
    ['moved to Someday', (taskId) => moveTask(services, taskId, null)],
    ['erased', () => eraseAllData(services)],
  ])('never reminds once it is %s', async (_name, change) => {
    const taskId = await addTask(services);
    await getSystemState(services);

    await change(taskId);

    expect(await listPending(services)).toEqual([]);
  });

  it('reminds only on its new date after a move', async () => {
    await moveTask(services, await addTask(services), '2027-01-25');

    expect(await listPendingTimes(services)).toEqual(['01-25T09:00']);
  });

  it('reminds again after a restore', async () => {
    await addTask(services);
    const blob = await exportBlob(services);
    await eraseAllData(services);

    await restoreContent(services, blob);

    expect(await listPendingTimes(services)).toEqual(['01-21T09:00']);
  });

  it('stays on screen until it is completed', async () => {
    const taskId = await addTask(services);
    expect((await setTime(services, '2027-01-21T09:05Z')).delivered).toHaveLength(1);

    await setTaskCompleted(services, taskId, true);

    expect((await getSystemState(services)).delivered).toEqual([]);
  });
});

describe('the wall clock', () => {
  it('keeps 9:00 after a flight', async () => {
    await addTask(services, { dueDate: '2027-01-22' });

    services.clock.setTimeZone('America/New_York');

    expect(await listPendingTimes(services)).toEqual(['01-22T14:00']);
  });

  it('keeps 9:00 after a daylight saving change', async () => {
    await addTask(services, { dueDate: '2027-03-27', repeat: DAILY });

    expect((await listPendingTimes(services)).slice(0, 2)).toEqual(['03-27T09:00', '03-28T08:00']);
  });

  it.each([
    ['skips', '2027-03-28', '03-28T01:30'],
    ['repeats', '2027-10-31', '10-31T00:30'],
  ])('fires 02:30 once on a night that %s it', async (_name, dueDate, expectedTime) => {
    services.clock.setTimeZone('Europe/Berlin');
    await addTask(services, { dueDate, time: createTime(2, 30) });

    await setTime(services, `2027-${expectedTime}:01Z`);
    const { pending, delivered } = await setTime(services, `${dueDate}T05:00Z`);

    expect([...delivered, ...pending].map(toUtcText)).toEqual([expectedTime]);
  });

  it('keeps a lead of 30 minutes before a time just after the change', async () => {
    await addTask(services, { dueDate: '2027-03-28', time: createTime(2, 10, 30) });

    expect(await listPendingTimes(services)).toEqual(['03-28T00:40']);
  });
});

describe('a series', () => {
  it('reminds of an occurrence beyond the stored 60 days', async () => {
    await addTask(services, {
      dueDate: '2027-09-01',
      repeat: { rule: 'yearly', month: 9, dayOfMonth: 1 },
    });

    expect((await listPendingTimes(services))[0]).toBe('09-01T08:00');
  });

  it('finds the task of an occurrence that had no row when it was scheduled', async () => {
    await addTask(services, { repeat: DAILY });
    const { target } = (await listPending(services))[5];
    await setTime(services, '2027-01-26T09:01Z');

    expect(await loadRemindedTask(services, target)).toMatchObject({ title: 'Dentist' });
  });

  it('does not remind of a deleted occurrence, also after an edit of all future ones', async () => {
    const seriesId = await addTask(services, { repeat: DAILY });
    await deleteTask(services, (await loadTask(services, '2027-01-22')).id);

    const input = { title: 'Dentist', dueDate: TODAY, time: createTime(10), repeat: DAILY };
    await updateSeries(services, { seriesId }, input);

    expect((await listPendingTimes(services)).slice(0, 2)).toEqual(['01-21T10:00', '01-23T10:00']);
  });

  it('does not remind of skipped days', async () => {
    await setSeriesBreak(services, await addTask(services, { repeat: DAILY }), '2027-01-28');

    expect((await listPendingTimes(services))[0]).toBe('01-28T09:00');
  });
});

describe('a snooze', () => {
  let target;

  beforeEach(async () => {
    await addTask(services, { repeat: { rule: 'weekly', weekdays: [4] } });
    [{ target }] = (await setTime(services, '2027-01-21T09:02Z')).delivered;
    await loadRemindedTask(services, target);
    await snoozeTask(services, target);
  });

  it('reminds in ten minutes, and does not affect next week', async () => {
    expect((await listPendingTimes(services)).slice(0, 2)).toEqual(['01-21T09:12', '01-28T09:00']);
  });

  it('is the same when it arrives twice', async () => {
    await setTime(services, '2027-01-21T09:03Z');

    await snoozeTask(services, target);

    expect((await listPendingTimes(services))[0]).toBe('01-21T09:12');
  });

  it('can be repeated once it has fired', async () => {
    await setTime(services, '2027-01-21T09:15Z');

    await snoozeTask(services, target);

    expect((await listPendingTimes(services))[0]).toBe('01-21T09:25');
  });

  it('ends when the task is moved', async () => {
    await moveTask(services, target.taskId, '2027-01-22');

    expect((await listPendingTimes(services))[0]).toBe('01-22T09:00');
  });
});

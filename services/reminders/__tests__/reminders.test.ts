import fc from 'fast-check';

import { exportBlob } from '@/dev/testing/backupFiles';
import { createTestServices } from '@/dev/testing/createTestServices';
import { loadTask } from '@/dev/testing/plannerHelpers';
import { markMantraRead, saveMantra } from '@/repositories/mantra/mantra';
import { setMeditationPaused, startMeditationTimer } from '@/repositories/meditation/timer';
import { setSeriesBreak, updateSeries } from '@/repositories/planner/series';
import { moveTask } from '@/repositories/planner/taskMoves';
import {
  createTask,
  createTasks,
  deleteTask,
  setTaskCompleted,
} from '@/repositories/planner/tasks';
import { loadRemindedTask, snoozeTask } from '@/repositories/reminders/remindedTask';
import { updateSettings } from '@/repositories/settings';
import { restoreContent } from '@/services/backup/__tests__/support';
import { eraseAllData } from '@/services/backup/eraseAllData';
import { addDays } from '@/shared/domain/localDate';

const TODAY = '2027-01-21';
const DAILY = { rule: 'daily' };
const LAST_REMINDER_TEXT = 'This is the last reminder until you open Daystride again.';

let services;
let notifications;

/** It is Thursday 21 January, 08:00 in London. */
beforeEach(async () => {
  services = await createTestServices({ time: `${TODAY}T08:00Z`, timeZone: 'Europe/London' });
  ({ notifications } = services.adapters);
  await services.reminders.requestAccess();
});

const createTime = (hour, minute = 0, reminderLeadMinutes = 0) => ({
  minuteOfDay: hour * 60 + minute,
  reminderLeadMinutes,
});

async function addTask(fields = {}) {
  const input = { title: 'Dentist', dueDate: TODAY, time: createTime(9), ...fields };
  return (await createTask(services, input)).id;
}

/** Waits for the work that the last change started, without starting any. */
async function getState() {
  await new Promise((resolve) => setImmediate(resolve));
  return notifications.getCurrentState();
}

const toUtcText = ({ fireAt }) => new Date(fireAt).toISOString().slice(5, 16);
const listPending = async () => (await getState()).pending;
const listPendingTimes = async () => (await listPending()).map(toUtcText);

async function setTime(time) {
  await getState();
  services.clock.setTime(time);
  return getState();
}

describe('a task with a time', () => {
  it('reminds at that time', async () => {
    const taskId = await addTask({ time: createTime(14, 30) });

    expect(await listPending()).toMatchObject([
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
    await addTask({ dueDate: '2027-01-22', time: createTime(0, 10, 30) });

    expect(await listPending()).toMatchObject([
      { body: 'Tomorrow at 00:10', fireAt: Date.parse('2027-01-21T23:40Z') },
    ]);
  });

  it.each([
    ['without a reminder', { time: createTime(9, 0, null) }],
    ['in Someday', { dueDate: null }],
    ['in the past', { time: createTime(7) }],
  ])('sends nothing %s', async (_name, fields) => {
    await addTask(fields);

    expect(await getState()).toMatchObject({ pending: [], delivered: [] });
  });

  it('hides its title when the setting says so', async () => {
    await addTask();

    await updateSettings(services, { hideTaskTitles: true, morningSummaryMinute: 510 });

    expect(JSON.stringify(await listPending())).not.toContain('Dentist');
  });

  it.each([
    ['completed', (taskId) => setTaskCompleted(services, taskId, true)],
    ['deleted', (taskId) => deleteTask(services, taskId)],
    ['moved to Someday', (taskId) => moveTask(services, taskId, null)],
    ['erased', () => eraseAllData(services)],
  ])('never reminds once it is %s', async (_name, change) => {
    const taskId = await addTask();
    await getState();

    await change(taskId);

    expect(await listPending()).toEqual([]);
  });

  it('reminds only on its new date after a move', async () => {
    await moveTask(services, await addTask(), '2027-01-25');

    expect(await listPendingTimes()).toEqual(['01-25T09:00']);
  });

  it('reminds again after a restore', async () => {
    await addTask();
    const blob = await exportBlob(services);
    await eraseAllData(services);

    await restoreContent(services, blob);

    expect(await listPendingTimes()).toEqual(['01-21T09:00']);
  });

  it('stays on screen until it is completed', async () => {
    const taskId = await addTask();
    expect((await setTime('2027-01-21T09:05Z')).delivered).toHaveLength(1);

    await setTaskCompleted(services, taskId, true);

    expect((await getState()).delivered).toEqual([]);
  });
});

describe('the wall clock', () => {
  it('keeps 9:00 after a flight', async () => {
    await addTask({ dueDate: '2027-01-22' });

    services.clock.setTimeZone('America/New_York');

    expect(await listPendingTimes()).toEqual(['01-22T14:00']);
  });

  it('keeps 9:00 after a daylight saving change', async () => {
    await addTask({ dueDate: '2027-03-27', repeat: DAILY });

    expect((await listPendingTimes()).slice(0, 2)).toEqual(['03-27T09:00', '03-28T08:00']);
  });

  it.each([
    ['skips', '2027-03-28', '03-28T01:30'],
    ['repeats', '2027-10-31', '10-31T00:30'],
  ])('fires 02:30 once on a night that %s it', async (_name, dueDate, expectedTime) => {
    services.clock.setTimeZone('Europe/Berlin');
    await addTask({ dueDate, time: createTime(2, 30) });

    await setTime(`2027-${expectedTime}:01Z`);
    const { pending, delivered } = await setTime(`${dueDate}T05:00Z`);

    expect([...delivered, ...pending].map(toUtcText)).toEqual([expectedTime]);
  });

  it('keeps a lead of 30 minutes before a time just after the change', async () => {
    await addTask({ dueDate: '2027-03-28', time: createTime(2, 10, 30) });

    expect(await listPendingTimes()).toEqual(['03-28T00:40']);
  });
});

describe('a series', () => {
  it('reminds of an occurrence beyond the stored 60 days', async () => {
    await addTask({ dueDate: '2027-09-01', repeat: { rule: 'yearly', month: 9, dayOfMonth: 1 } });

    expect((await listPendingTimes())[0]).toBe('09-01T08:00');
  });

  it('finds the task of an occurrence that had no row when it was scheduled', async () => {
    await addTask({ repeat: DAILY });
    const { target } = (await listPending())[5];
    await setTime('2027-01-26T09:01Z');

    expect(await loadRemindedTask(services, target)).toMatchObject({ title: 'Dentist' });
  });

  it('does not remind of a deleted occurrence, also after an edit of all future ones', async () => {
    const seriesId = await addTask({ repeat: DAILY });
    await deleteTask(services, (await loadTask(services, '2027-01-22')).id);

    const input = { title: 'Dentist', dueDate: TODAY, time: createTime(10), repeat: DAILY };
    await updateSeries(services, { seriesId }, input);

    expect((await listPendingTimes()).slice(0, 2)).toEqual(['01-21T10:00', '01-23T10:00']);
  });

  it('does not remind of skipped days', async () => {
    await setSeriesBreak(services, await addTask({ repeat: DAILY }), '2027-01-28');

    expect((await listPendingTimes())[0]).toBe('01-28T09:00');
  });
});

describe('a snooze', () => {
  let target;

  beforeEach(async () => {
    await addTask({ repeat: { rule: 'weekly', weekdays: [4] } });
    [{ target }] = (await setTime('2027-01-21T09:02Z')).delivered;
    await loadRemindedTask(services, target);
    await snoozeTask(services, target);
  });

  it('reminds in ten minutes, and does not affect next week', async () => {
    expect((await listPendingTimes()).slice(0, 2)).toEqual(['01-21T09:12', '01-28T09:00']);
  });

  it('is the same when it arrives twice', async () => {
    await setTime('2027-01-21T09:03Z');

    await snoozeTask(services, target);

    expect((await listPendingTimes())[0]).toBe('01-21T09:12');
  });

  it('can be repeated once it has fired', async () => {
    await setTime('2027-01-21T09:15Z');

    await snoozeTask(services, target);

    expect((await listPendingTimes())[0]).toBe('01-21T09:25');
  });

  it('ends when the task is moved', async () => {
    await moveTask(services, target.taskId, '2027-01-22');

    expect((await listPendingTimes())[0]).toBe('01-22T09:00');
  });
});

describe('the limit of 64', () => {
  const createInputs = (offsets) =>
    offsets.map((offset) => ({
      title: `Task ${offset}`,
      dueDate: addDays(TODAY, 1 + Math.floor(offset / 24)),
      time: createTime(offset % 24),
    }));

  it('keeps the earliest of 200 tasks, in whatever order they were added', async () => {
    const offsets = Array.from({ length: 200 }, (_, index) => index);
    const [shuffled] = fc.sample(fc.shuffledSubarray(offsets, { minLength: 200 }), 1);

    await createTasks(services, createInputs(shuffled));

    expect((await listPending()).map(({ title }) => title)).toEqual(
      offsets.slice(0, 64).map((offset) => `Task ${offset}`),
    );
  });

  it('says so in the last reminder, and in no other', async () => {
    await addTask({ repeat: DAILY });

    const bodies = (await listPending()).map(({ body }) => body);

    expect(bodies.findIndex((body) => body.includes(LAST_REMINDER_TEXT))).toBe(63);
  });

  it('says nothing when exactly 64 fit', async () => {
    await createTasks(services, createInputs(Array.from({ length: 64 }, (_, index) => index)));

    expect(JSON.stringify(await listPending())).not.toContain(LAST_REMINDER_TEXT);
  });
});

describe('the optional reminders', () => {
  it('are off by default', async () => {
    await saveMantra(services, 'Slow is smooth.');
    await addTask({ time: null });

    expect(await listPending()).toEqual([]);
  });

  it('summarise each morning’s open tasks', async () => {
    await addTask({ title: 'Stretch', time: null, repeat: DAILY });
    await addTask({ dueDate: '2027-01-22', time: createTime(14, 30, null) });

    await updateSettings(services, { morningSummaryMinute: 7 * 60 });

    expect((await listPending()).slice(0, 2)).toMatchObject([
      { title: '2 tasks today', body: '14:30 Dentist · Stretch' },
      { title: '1 task today', body: 'Stretch' },
    ]);
  });

  it('skip the mantra on a day when it is read', async () => {
    await saveMantra(services, 'Slow is smooth.');
    await updateSettings(services, { mantraReminderMinute: 20 * 60 });
    expect((await listPendingTimes())[0]).toBe('01-21T20:00');

    await markMantraRead(services);

    expect((await listPendingTimes())[0]).toBe('01-22T20:00');
  });

  it('offer the review on Sundays', async () => {
    await updateSettings(services, { reviewReminderMinute: 18 * 60 });

    expect((await listPendingTimes()).slice(0, 2)).toEqual(['01-24T18:00', '01-31T18:00']);
  });

  it('name the week to review', async () => {
    await updateSettings(services, { reviewReminderMinute: 18 * 60 });

    expect((await listPending())[0].target).toEqual({ kind: 'review', date: '2027-01-24' });
  });
});

describe('a timed meditation', () => {
  beforeEach(() => startMeditationTimer(services, { plannedMinutes: 10 }));

  it('has a notification just after its end, in case the bell is interrupted', async () => {
    expect(await listPending()).toMatchObject([{ fireAt: Date.parse('2027-01-21T08:10:06Z') }]);
  });

  it('cancels it when the session ends', async () => {
    expect(await setTime('2027-01-21T08:10:01Z')).toMatchObject({ pending: [], delivered: [] });
  });

  it('cancels it during a pause', async () => {
    await setMeditationPaused(services, true);

    expect(await listPending()).toEqual([]);
  });
});

describe('the system', () => {
  it('is not asked for permission at launch', async () => {
    const { adapters, reminders } = await createTestServices();
    await reminders.synchronize();

    expect(adapters.notifications.state.getState().promptCount).toBe(0);
  });

  it('receives only what has changed', async () => {
    await addTask({ repeat: { rule: 'weekly', weekdays: [4] } });
    await getState();
    const schedule = jest.spyOn(notifications, 'schedule');

    await addTask({ time: null });
    await getState();

    expect(schedule).not.toHaveBeenCalled();
  });

  it('receives every reminder again once exact alarms are allowed', async () => {
    notifications.state.setState({ access: 'inexact' });
    await addTask();
    await getState();
    const schedule = jest.spyOn(notifications, 'schedule');

    notifications.state.setState({ access: 'granted' });
    await services.reminders.synchronize();

    expect(schedule).toHaveBeenCalledTimes(1);
  });

  it('keeps a reminder that it is delivering late', async () => {
    notifications.state.setState({ access: 'inexact' });
    await addTask();

    expect((await setTime('2027-01-21T09:20Z')).pending).toHaveLength(1);
  });

  it('has a rejection reported, and the reminder retried', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));
    await addTask();
    await getState();
    expect(services.reminders.status.getState().hasFailed).toBe(true);

    await services.reminders.synchronize();

    expect(await listPendingTimes()).toEqual(['01-21T09:00']);
  });
});

import fc from 'fast-check';

import { createTestServices } from '@/dev/testing/createTestServices';
import { createTasks } from '@/repositories/planner/tasks';
import { addDays } from '@/shared/domain/localDate';

import {
  addTask,
  createReminderServices,
  createTime,
  getSystemState,
  listPending,
  listPendingTimes,
  setTime,
  TODAY,
} from './support';

const DAILY = { rule: 'daily' };
const LAST_REMINDER_TEXT = 'This is the last reminder until you open Daystride again.';

let services;
let notifications;
beforeEach(async () => {
  services = await createReminderServices();
  ({ notifications } = services.adapters);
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

    expect((await listPending(services)).map(({ title }) => title)).toEqual(
      offsets.slice(0, 64).map((offset) => `Task ${offset}`),
    );
  });

  it('says so in the last reminder, and in no other', async () => {
    await addTask(services, { repeat: DAILY });

    const bodies = (await listPending(services)).map(({ body }) => body);

    expect(bodies.findIndex((body) => body.includes(LAST_REMINDER_TEXT))).toBe(63);
  });

  it('says nothing when exactly 64 fit', async () => {
    await createTasks(services, createInputs(Array.from({ length: 64 }, (_, index) => index)));

    expect(JSON.stringify(await listPending(services))).not.toContain(LAST_REMINDER_TEXT);
  });
});

describe('the system', () => {
  it('is not asked for permission at launch', async () => {
    const { adapters, reminders } = await createTestServices();
    await reminders.synchronize();

    expect(adapters.notifications.state.getState().promptCount).toBe(0);
  });

  it('receives only what has changed', async () => {
    await addTask(services, { repeat: { rule: 'weekly', weekdays: [4] } });
    await getSystemState(services);
    const schedule = jest.spyOn(notifications, 'schedule');

    await addTask(services, { time: null });
    await getSystemState(services);

    expect(schedule).not.toHaveBeenCalled();
  });

  it('receives every reminder again once exact alarms are allowed', async () => {
    notifications.state.setState({ access: 'inexact' });
    await addTask(services);
    await getSystemState(services);
    const schedule = jest.spyOn(notifications, 'schedule');

    notifications.state.setState({ access: 'granted' });
    await services.reminders.synchronize();

    expect(schedule).toHaveBeenCalledTimes(1);
  });

  it('keeps a reminder that it is delivering late', async () => {
    notifications.state.setState({ access: 'inexact' });
    await addTask(services);

    expect((await setTime(services, '2027-01-21T09:20Z')).pending).toHaveLength(1);
  });

  it('has a rejection reported, and the reminder retried', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));
    await addTask(services);
    await getSystemState(services);
    expect(services.reminders.status.getState().hasFailed).toBe(true);

    await services.reminders.synchronize();

    expect(await listPendingTimes(services)).toEqual(['01-21T09:00']);
  });
});

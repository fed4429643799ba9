import { markMantraRead, saveMantra } from '@/repositories/mantra/mantra';
import { setMeditationPaused, startMeditationTimer } from '@/repositories/meditation/timer';
import { updateSettings } from '@/repositories/settings';

import {
  addTask,
  createReminderServices,
  createTime,
  listPending,
  listPendingTimes,
  setTime,
} from './support';

const DAILY = { rule: 'daily' };

let services;
beforeEach(async () => {
  services = await createReminderServices();
});

describe('the optional reminders', () => {
  it('are off by default', async () => {
    await saveMantra(services, 'Slow is smooth.');
    await addTask(services, { time: null });

    expect(await listPending(services)).toEqual([]);
  });

  it('summarise each morning’s open tasks', async () => {
    await addTask(services, { title: 'Stretch', time: null, repeat: DAILY });
    await addTask(services, { dueDate: '2027-01-22', time: createTime(14, 30, null) });

    await updateSettings(services, { morningSummaryMinute: 7 * 60 });

    expect((await listPending(services)).slice(0, 2)).toMatchObject([
      { title: '2 tasks today', body: '14:30 Dentist · Stretch' },
      { title: '1 task today', body: 'Stretch' },
    ]);
  });

  it('skip the mantra on a day when it is read', async () => {
    await saveMantra(services, 'Slow is smooth.');
    await updateSettings(services, { mantraReminderMinute: 20 * 60 });
    expect((await listPendingTimes(services))[0]).toBe('01-21T20:00');

    await markMantraRead(services);

    expect((await listPendingTimes(services))[0]).toBe('01-22T20:00');
  });

  it('skip the mantra on a read day that comes again after crossing the date line', async () => {
    await saveMantra(services, 'Slow is smooth.');
    await updateSettings(services, { mantraReminderMinute: 20 * 60 });
    // It is 22 January at 01:00 in Auckland, and 21 January at 02:00 in Honolulu.
    await setTime(services, '2027-01-21T12:00Z');
    services.clock.setTimeZone('Pacific/Auckland');
    await markMantraRead(services);

    services.clock.setTimeZone('Pacific/Honolulu');

    const dates = (await listPending(services)).map(({ wallClockTime }) => wallClockTime.date);
    expect(dates.slice(0, 2)).toEqual(['2027-01-21', '2027-01-23']);
  });

  it('offer the review on Sundays', async () => {
    await updateSettings(services, { reviewReminderMinute: 18 * 60 });

    expect((await listPendingTimes(services)).slice(0, 2)).toEqual(['01-24T18:00', '01-31T18:00']);
  });

  it('name the week to review', async () => {
    await updateSettings(services, { reviewReminderMinute: 18 * 60 });

    expect((await listPending(services))[0].target).toEqual({ kind: 'review', date: '2027-01-24' });
  });
});

describe('a timed meditation', () => {
  beforeEach(() => startMeditationTimer(services, { plannedMinutes: 10 }));

  it('has a notification just after its end, in case the bell is interrupted', async () => {
    expect(await listPending(services)).toMatchObject([
      { fireAt: Date.parse('2027-01-21T08:10:06Z') },
    ]);
  });

  it('cancels it when the session ends', async () => {
    expect(await setTime(services, '2027-01-21T08:10:01Z')).toMatchObject({
      pending: [],
      delivered: [],
    });
  });

  it('cancels it during a pause', async () => {
    await setMeditationPaused(services, true);

    expect(await listPending(services)).toEqual([]);
  });
});

import { createTestServices } from '@/dev/testing/createTestServices';

import { createTask } from '../../planner/tasks';
import { loadMeditationSessions, saveMeditationSession } from '../sessions';
import {
  discardMeditationTimer,
  loadMeditationTimer,
  saveMeditationTimer,
  startMeditationTimer,
  stopMeditationTimer,
} from '../timer';

const START_TIME = Date.parse('2027-01-11T23:50Z');

function loadSessions(services) {
  return loadMeditationSessions(services, { after: null, limit: 10 });
}

async function runTimer(elapsedSeconds) {
  const services = await createTestServices({ time: START_TIME });
  await startMeditationTimer(services);
  services.clock.advanceSeconds(elapsedSeconds);
  return services;
}

describe('startMeditationTimer', () => {
  it('resolves to a running timer, and keeps it', async () => {
    const services = await runTimer(90);

    const runningTimer = await startMeditationTimer(services, { plannedMinutes: 10 });

    expect(runningTimer).toMatchObject({ startedAt: START_TIME, plannedMinutes: null });
    expect(await loadMeditationTimer(services)).toEqual(runningTimer);
  });
});

describe('stopMeditationTimer', () => {
  it('saves one session on the start date after a restart past midnight and a double tap', async () => {
    const services = await (await runTimer(20 * 60)).restartApp();

    await Promise.all([stopMeditationTimer(services), stopMeditationTimer(services)]);

    expect(await loadSessions(services)).toMatchObject([{ date: '2027-01-11', minutes: 20 }]);
  });

  it.each([
    [60, 1],
    [89, 1],
    [90, 2],
    [60 * 60 + 29, 60],
  ])('rounds %i seconds to %i minutes', async (elapsedSeconds, minutes) => {
    const services = await runTimer(elapsedSeconds);

    expect(await stopMeditationTimer(services)).toMatchObject({ status: 'saved', minutes });
  });

  it.each([
    [59, 'tooShort'],
    [-3600, 'tooShort'],
    [60 * 60 + 30, 'tooLong'],
  ])('keeps the timer after %i seconds and reports %s', async (elapsedSeconds, status) => {
    const services = await runTimer(elapsedSeconds);

    expect(await stopMeditationTimer(services)).toEqual({ status });
    expect(await loadMeditationTimer(services)).not.toBeNull();
  });

  it.each([
    [5, 30, 'saved'],
    [5, 31, 'tooLong'],
    [45, 135, 'saved'],
    [45, 295, 'tooLong'],
    [120, 300, 'saved'],
    [120, 301, 'tooLong'],
  ])(
    'with usual sessions of %i minutes, reports %i minutes as %s',
    async (usualMinutes, elapsedMinutes, status) => {
      const services = await runTimer(elapsedMinutes * 60);
      const dateTime = { date: '2027-01-10', minuteOfDay: 480 };
      for (const minutes of [usualMinutes, 295, usualMinutes]) {
        await saveMeditationSession(services, services.generateId(), {
          dateTime,
          minutes,
          note: null,
        });
      }

      expect(await stopMeditationTimer(services)).toMatchObject({ status });
    },
  );

  it('keeps the start date after a time zone change', async () => {
    const services = await runTimer(600);
    services.clock.setTimeZone('Asia/Tokyo');

    await stopMeditationTimer(services);

    expect(await loadSessions(services)).toMatchObject([{ date: '2027-01-11' }]);
  });

  it('completes a linked task of the start date', async () => {
    const services = await runTimer(20 * 60);
    const activity = { kind: 'meditation' };
    await createTask(services, { title: 'Next day', dueDate: '2027-01-12', activity });
    await createTask(services, { title: 'Start day', dueDate: '2027-01-11', activity });

    expect((await stopMeditationTimer(services)).linkedTask.title).toBe('Start day');
  });
});

describe('saveMeditationTimer', () => {
  it('replaces the timer by a session of the entered duration', async () => {
    const services = await runTimer(8 * 3600);
    const dateTime = { date: '2027-01-11', minuteOfDay: 23 * 60 + 50 };

    await saveMeditationTimer(services, { dateTime, minutes: 25, note: null });

    expect(await loadSessions(services)).toMatchObject([{ startedAt: START_TIME, minutes: 25 }]);
    expect(await loadMeditationTimer(services)).toBeNull();
  });
});

describe('discardMeditationTimer', () => {
  it('stops the timer without a session', async () => {
    const services = await runTimer(30);

    await discardMeditationTimer(services);

    expect(await loadMeditationTimer(services)).toBeNull();
    expect(await loadSessions(services)).toEqual([]);
  });
});

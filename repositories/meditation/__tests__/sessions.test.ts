import fc from 'fast-check';

import { getNaiveDate, getNaivePeriodKey, timelineArbitrary } from '@/dev/testing/calendarOracle';
import { createTestServices } from '@/dev/testing/createTestServices';
import { getToday } from '@/shared/domain/timeZone';

import { createTask } from '../../planner/tasks';
import {
  deleteMeditationSession,
  loadMeditationSession,
  loadMeditationSessions,
  loadMeditationTotals,
  saveMeditationSession,
} from '../sessions';
import { startMeditationTimer, stopMeditationTimer } from '../timer';

const INPUT = { dateTime: { date: '2027-01-11', minuteOfDay: 420 }, minutes: 15, note: null };
const LINKED_TASK = { title: 'Sit', dueDate: '2027-01-11', activity: { kind: 'meditation' } };

async function addSession(services, changes = {}) {
  const id = services.generateId();
  await saveMeditationSession(services, id, { ...INPUT, ...changes });
  return id;
}

describe('saveMeditationSession', () => {
  it.each([0, 301, 7.5])('rejects %d minutes', async (minutes) => {
    const services = await createTestServices();

    await expect(addSession(services, { minutes })).rejects.toThrow('from 1 to 300');
  });

  it('rejects a future date', async () => {
    const services = await createTestServices();
    const dateTime = { date: '2027-01-12', minuteOfDay: 0 };

    await expect(addSession(services, { dateTime })).rejects.toThrow('That’s in the future.');
  });

  it('updates the session with the same id', async () => {
    const services = await createTestServices();
    const id = await addSession(services);

    await saveMeditationSession(services, id, { ...INPUT, minutes: 300, note: ' Body scan ' });

    expect(await loadMeditationSessions(services, { after: null, limit: 10 })).toMatchObject([
      { id, minutes: 300, note: 'Body scan' },
    ]);
  });

  it('completes a linked task for a new session', async () => {
    const services = await createTestServices();
    const { id } = await createTask(services, LINKED_TASK);

    const task = await saveMeditationSession(services, services.generateId(), INPUT);

    expect(task).toMatchObject({ id, title: 'Sit', status: 'completed' });
  });

  it('completes no task for an edit', async () => {
    const services = await createTestServices();
    const id = await addSession(services);
    await createTask(services, LINKED_TASK);

    expect(await saveMeditationSession(services, id, INPUT)).toBeNull();
  });
});

describe('deleteMeditationSession', () => {
  it('removes the session', async () => {
    const services = await createTestServices();
    const id = await addSession(services);

    await deleteMeditationSession(services, id);

    expect(await loadMeditationSession(services, id)).toBeNull();
  });
});

describe('loadMeditationSessions', () => {
  it('continues a page between sessions with equal start times', async () => {
    const services = await createTestServices();
    const ids = [
      await addSession(services),
      await addSession(services),
      await addSession(services),
    ];

    const firstPage = await loadMeditationSessions(services, { after: null, limit: 2 });
    const secondPage = await loadMeditationSessions(services, { after: firstPage[1], limit: 2 });

    expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(ids.sort());
  });
});

describe('loadMeditationTotals', () => {
  it('equals a naive sum across year ends and daylight saving changes', async () => {
    await fc.assert(
      fc.asyncProperty(timelineArbitrary, async ({ timeZone, instants, now }) => {
        const services = await createTestServices({ timeZone });
        const sessions = instants.map((instant, index) => ({ instant, minutes: 1 + 7 * index }));
        for (const { instant, minutes } of sessions) {
          services.clock.setTime(instant);
          await startMeditationTimer(services);
          services.clock.advanceSeconds(minutes * 60);
          await stopMeditationTimer(services);
        }
        services.clock.setTime(now);
        const getKey = (time, period) => getNaivePeriodKey(getNaiveDate(time, timeZone), period);
        const sumMinutes = (items) => items.reduce((sum, { minutes }) => sum + minutes, 0);
        const sumPeriod = (period) =>
          sumMinutes(
            sessions.filter(({ instant }) => getKey(instant, period) === getKey(now, period)),
          );

        expect(await loadMeditationTotals(services, getToday(services.clock))).toEqual({
          weekMinutes: sumPeriod('week'),
          monthMinutes: sumPeriod('month'),
          allTimeMinutes: sumMinutes(sessions),
        });
      }),
      { numRuns: 40 },
    );
  });
});

import fc from 'fast-check';

import { createTestServices } from '@/dev/testing/createTestServices';
import { loadMeditationSessions } from '@/repositories/meditation/sessions';
import {
  loadMeditationTimer,
  setMeditationPaused,
  startMeditationTimer,
  stopMeditationTimer,
} from '@/repositories/meditation/timer';
import { updateSettings } from '@/repositories/settings';
import { eraseAllData } from '@/services/backup/eraseAllData';
import { listBellTracks, TRACK_SECONDS } from '@/shared/domain/meditation/bellTracks';

let services;

beforeEach(async () => {
  services = await createTestServices({ time: '2027-01-21T09:00Z' });
});

const waitUntilIdle = () => new Promise((resolve) => setImmediate(resolve));
const loadSessions = (context = services) =>
  loadMeditationSessions(context, { after: null, limit: 10 });
const listBellMinutes = (tracks) =>
  tracks.flatMap((track, index) => (track === 'bell' ? [(index * TRACK_SECONDS) / 60] : []));

async function getProgram() {
  await waitUntilIdle();
  return services.adapters.meditationAudio.state.program;
}

async function advanceMinutes(minutes) {
  await waitUntilIdle();
  services.clock.advanceSeconds(minutes * 60);
  await waitUntilIdle();
}

describe('listBellTracks', () => {
  it('rings at the start, at each interval and once at the end', () => {
    const minutesArbitrary = fc.integer({ min: 1, max: 300 });
    fc.assert(
      fc.property(minutesArbitrary, minutesArbitrary, (minutes, interval) => {
        const length = Math.ceil(minutes / interval);
        const expected = [...Array.from({ length }, (_, index) => index * interval), minutes];

        expect(listBellMinutes(listBellTracks(minutes, interval))).toEqual(expected);
      }),
    );
  });
});

describe('the audio', () => {
  it('has two bells and no ambient sound by default', async () => {
    await startMeditationTimer(services, { plannedMinutes: 10 });

    const { tracks, hasAmbientSound } = await getProgram();

    expect([listBellMinutes(tracks), hasAmbientSound]).toEqual([[0, 10], false]);
  });

  it('follows the settings', async () => {
    await updateSettings(services, { bellIntervalMinutes: 5, ambientSound: true });
    await startMeditationTimer(services, { plannedMinutes: 12 });

    const { tracks, hasAmbientSound } = await getProgram();

    expect([listBellMinutes(tracks), hasAmbientSound]).toEqual([[0, 5, 10, 12], true]);
  });

  it('is silent in an open session', async () => {
    await startMeditationTimer(services);

    expect(await getProgram()).toBeNull();
  });

  it.each([
    ['a pause', () => setMeditationPaused(services, true)],
    ['an early stop', () => stopMeditationTimer(services)],
    ['an erase', () => eraseAllData(services)],
  ])('stops at %s', async (_name, change) => {
    await startMeditationTimer(services, { plannedMinutes: 10 });
    await advanceMinutes(3);

    await change();

    expect(await getProgram()).toBeNull();
  });

  it('continues where it was paused', async () => {
    await startMeditationTimer(services, { plannedMinutes: 10 });
    await advanceMinutes(3);
    await setMeditationPaused(services, true);
    await advanceMinutes(30);

    await setMeditationPaused(services, false);

    expect((await getProgram()).getPositionSeconds()).toBe(180);
  });

  it('lets the end bell ring out', async () => {
    await startMeditationTimer(services, { plannedMinutes: 10 });

    await advanceMinutes(10);

    expect(await getProgram()).not.toBeNull();
  });
});

describe('a timed session', () => {
  beforeEach(() => startMeditationTimer(services, { plannedMinutes: 10 }));

  const relaunchAt = (time) =>
    createTestServices({ time, databaseBytes: services.adapters.connection.exportBytes() });

  it('saves itself at the end bell', async () => {
    const { onEndBell } = await getProgram();
    jest.spyOn(services.clock, 'getTime').mockReturnValue(Date.parse('2027-01-21T09:10Z'));

    onEndBell();
    await waitUntilIdle();

    expect(await loadSessions()).toMatchObject([{ minutes: 10 }]);
    expect(await loadMeditationTimer(services)).toBeNull();
  });

  it('has its true length and date when the app was killed for days', async () => {
    const relaunched = await relaunchAt('2027-01-24T12:00Z');

    expect(await loadSessions(relaunched)).toMatchObject([{ date: '2027-01-21', minutes: 10 }]);
    expect(relaunched.meditationPlayer.state.getState().savedSession.minutes).toBe(10);
  });

  it('plays on after a relaunch before its end', async () => {
    const { adapters } = await relaunchAt('2027-01-21T09:04Z');

    expect(adapters.meditationAudio.state.program.getPositionSeconds()).toBe(240);
  });

  it('does not end while it is paused', async () => {
    await setMeditationPaused(services, true);

    await advanceMinutes(60);

    expect(await loadSessions()).toEqual([]);
  });

  it('excludes its pauses from an early stop', async () => {
    await advanceMinutes(2);
    await setMeditationPaused(services, true);
    await advanceMinutes(20);
    await setMeditationPaused(services, false);
    await advanceMinutes(3);

    expect(await stopMeditationTimer(services)).toMatchObject({ minutes: 5 });
  });
});

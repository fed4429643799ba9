import { createStraightFixes } from '@/dev/routes/createStraightFixes';
import { createRecordingServices, runNorth, waitWithoutFixes } from '@/dev/testing/recorderDriver';
import { updateSettings } from '@/repositories/settings';

const ONE_KILOMETER = { mode: 'target', targetMeters: 1000 };

const getPlayedCues = (services) => services.adapters.cues.state.getState();

describe('target cue', () => {
  it('does not play before the target', async () => {
    const services = await createRecordingServices(ONE_KILOMETER);

    await runNorth(services, { toMeters: 999, seconds: 300 });

    expect(getPlayedCues(services)).toEqual({ vibrationCount: 0, spokenTexts: [] });
  });

  it('vibrates and speaks once', async () => {
    const services = await createRecordingServices(ONE_KILOMETER);

    await runNorth(services, { toMeters: 1200, seconds: 360 });

    expect(getPlayedCues(services)).toEqual({
      vibrationCount: 1,
      spokenTexts: ['Target reached. 1 kilometre in 5 minutes.'],
    });
  });

  it('only vibrates with voice cues off', async () => {
    const services = await createRecordingServices(ONE_KILOMETER);
    await updateSettings(services, { voiceCues: false });

    await runNorth(services, { toMeters: 1200, seconds: 360 });

    expect(getPlayedCues(services)).toEqual({ vibrationCount: 1, spokenTexts: [] });
  });

  it('plays once for a batch that crosses 3.1 mi, and not again after recovery', async () => {
    const services = await createRecordingServices({ mode: 'target', targetMeters: 4989 });
    await updateSettings(services, { units: 'mi' });
    await runNorth(services, { toMeters: 4980, seconds: 1494 });
    const startedAt = services.clock.getTime();
    services.clock.advanceSeconds(9);

    await services.recorder.recordFixes(
      createStraightFixes({ startedAt, fromMeters: 4980, toMeters: 5010, seconds: 9 }),
    );
    const restarted = await services.restartApp();
    await restarted.recorder.resumeRun();
    await runNorth(restarted, { fromMeters: 5010, toMeters: 5110, seconds: 30 });

    expect(getPlayedCues(restarted)).toEqual({
      vibrationCount: 1,
      spokenTexts: ['Target reached. 3.1 miles in 24 minutes 57 seconds.'],
    });
  });
});

describe('spoken splits', () => {
  async function recordWithSettings(settings, goal = undefined) {
    const services = await createRecordingServices(goal);
    await updateSettings(services, settings);
    await runNorth(services, { toMeters: 1000, seconds: 300 });
    await runNorth(services, { fromMeters: 1000, toMeters: 2100, seconds: 363 });
    return getPlayedCues(services).spokenTexts;
  }

  it('are off by default', async () => {
    expect(await recordWithSettings({})).toEqual([]);
  });

  it('state the total and the last kilometer', async () => {
    expect(await recordWithSettings({ spokenSplits: true })).toEqual([
      '1 kilometre in 5 minutes.',
      '2 kilometres in 10 minutes 30 seconds. Last kilometre, 5 minutes 30 seconds.',
    ]);
  });

  it('follow the unit setting', async () => {
    expect(await recordWithSettings({ spokenSplits: true, units: 'mi' })).toEqual([
      '1 mile in 8 minutes 21 seconds.',
    ]);
  });

  it('are silent with voice cues off', async () => {
    expect(await recordWithSettings({ spokenSplits: true, voiceCues: false })).toEqual([]);
  });

  it('give way to the target cue at the same distance', async () => {
    expect(await recordWithSettings({ spokenSplits: true }, ONE_KILOMETER)).toEqual([
      'Target reached. 1 kilometre in 5 minutes.',
      '2 kilometres in 10 minutes 30 seconds. Last kilometre, 5 minutes 30 seconds.',
    ]);
  });
});

describe('a signal gap', () => {
  async function runThroughGap(goal, gapSeconds) {
    const services = await createRecordingServices(goal);
    await runNorth(services, { toMeters: 900, seconds: 270 });
    await waitWithoutFixes(services, gapSeconds);
    const fromMeters = 900 + gapSeconds / 0.3;
    await runNorth(services, { fromMeters, toMeters: fromMeters + 100, seconds: 30 });
    return getPlayedCues(services).spokenTexts;
  }

  it('is not spoken below a minute', async () => {
    expect(await runThroughGap({ mode: 'open' }, 59)).toEqual([]);
  });

  it('is spoken once, and the target inside it has its interpolated time', async () => {
    expect(await runThroughGap(ONE_KILOMETER, 180)).toEqual([
      'GPS signal lost.',
      'GPS signal is back.',
      'Target reached. 1 kilometre in 5 minutes.',
    ]);
  });
});

import fc from 'fast-check';

import { createStraightFixes } from '@/dev/routes/createStraightFixes';
import { createRecordingServices, runNorth, waitWithoutFixes } from '@/dev/testing/recorderDriver';
import { loadRunDetail } from '@/repositories/runs/runDetail';
import { updateSettings } from '@/repositories/settings';

const WORKOUT = {
  style: 'intervals',
  warmUp: null,
  work: { kind: 'distance', meters: 400 },
  recovery: { kind: 'time', seconds: 60 },
  repeatCount: 2,
  coolDown: null,
};

const getSpokenTexts = (services) => services.adapters.cues.state.getState().spokenTexts;

/** Starts the workout with the phone's point spacing, and runs its first 400 m in 100 s. */
async function runFirstStep(settings = {}) {
  const services = await createRecordingServices(
    { mode: 'workout', workout: WORKOUT },
    { settings, minSpacingMeters: 5 },
  );
  await runNorth(services, { toMeters: 400, seconds: 100 });
  return services;
}

async function runWholeWorkout() {
  const services = await runFirstStep();
  await runNorth(services, { fromMeters: 400, toMeters: 520, seconds: 60 });
  await runNorth(services, { fromMeters: 520, toMeters: 1000, seconds: 120 });
  return services;
}

async function endAndLoadSteps(services) {
  const { id } = await services.recorder.endRun();
  const { steps } = (await loadRunDetail(services, id)).measuredWorkout;
  return steps.map(({ meters, seconds }) => [Math.round(meters), Math.round(seconds)]);
}

it('speaks each step once, in order', async () => {
  expect(getSpokenTexts(await runWholeWorkout())).toEqual([
    'Fast, 1 of 2. 400 metres.',
    'Recover. 1 minute.',
    'Fast, 2 of 2. 400 metres.',
    'Workout complete. 0.9 kilometres in 4 minutes 20 seconds.',
  ]);
});

it('gives each kind of step its own vibration', async () => {
  const { adapters } = await runWholeWorkout();

  expect(adapters.cues.vibrationKinds).toEqual(['work', 'recovery', 'work', 'finish']);
});

it('measures the distance and time of each step', async () => {
  expect(await endAndLoadSteps(await runWholeWorkout())).toEqual([
    [400, 100],
    [120, 60],
    [400, 100],
  ]);
});

describe('a timed recovery', () => {
  it('ends on time if Next step began it during an auto-pause', async () => {
    const services = await createRecordingServices(
      { mode: 'workout', workout: WORKOUT },
      { settings: { autoPause: true }, minSpacingMeters: 5 },
    );
    await runNorth(services, { toMeters: 200, seconds: 50 });
    await runNorth(services, { fromMeters: 200, toMeters: 200, seconds: 30 });
    await services.recorder.skipStep(0);

    await runNorth(services, { fromMeters: 200, toMeters: 200, seconds: 60 });

    expect(services.recorder.activeRun.getState().stepIndex).toBe(2);
  });

  it('ends on time if the last stride before an auto-pause began it', async () => {
    const services = await createRecordingServices(
      { mode: 'workout', workout: WORKOUT },
      { settings: { autoPause: true }, minSpacingMeters: 5 },
    );
    await runNorth(services, { toMeters: 396, seconds: 66 });
    await runNorth(services, { fromMeters: 396, toMeters: 400.5, seconds: 1 });

    await runNorth(services, { fromMeters: 400.5, toMeters: 400.5, seconds: 90 });

    expect(services.recorder.activeRun.getState().stepIndex).toBe(2);
  });

  it.each([
    [59, 1],
    [60, 2],
  ])('after %d s of standing with auto-pause on is at step %d', async (seconds, stepIndex) => {
    const services = await runFirstStep({ autoPause: true });

    await runNorth(services, { fromMeters: 400, toMeters: 400, seconds });

    expect(services.recorder.activeRun.getState().stepIndex).toBe(stepIndex);
  });

  it('ends on time without a signal', async () => {
    const services = await runFirstStep();

    await waitWithoutFixes(services, 60);

    expect(getSpokenTexts(services)).toContain('Fast, 2 of 2. 400 metres.');
  });

  it('keeps its share of the distance that was run without a signal', async () => {
    const services = await runFirstStep();
    await waitWithoutFixes(services, 80);

    await runNorth(services, { fromMeters: 640, toMeters: 1000, seconds: 120 });

    expect((await endAndLoadSteps(services)).slice(1)).toEqual([
      [180, 60],
      [400, 133],
    ]);
  });

  it('excludes a pause', async () => {
    const services = await runFirstStep();
    await services.recorder.pauseRun();
    await waitWithoutFixes(services, 120);
    await services.recorder.resumeRun();

    await waitWithoutFixes(services, 59);

    expect(services.recorder.activeRun.getState().stepIndex).toBe(1);
  });

  it('that ended at a standstill is not repeated after a kill', async () => {
    const services = await runFirstStep();
    await runNorth(services, { fromMeters: 400, toMeters: 400, seconds: 65 });
    const restarted = await services.restartApp();
    await restarted.recorder.resumeRun();

    await runNorth(restarted, { fromMeters: 400, toMeters: 808, seconds: 102 });

    expect(getSpokenTexts(restarted).slice(2)).toEqual([
      'Fast, 2 of 2. 400 metres.',
      'Workout complete. 0.8 kilometres in 4 minutes 20 seconds.',
    ]);
  });
});

describe('skipStep', () => {
  it('ends the step at once', async () => {
    const services = await runFirstStep();
    await runNorth(services, { fromMeters: 400, toMeters: 460, seconds: 20 });

    await services.recorder.skipStep(1);
    await runNorth(services, { fromMeters: 460, toMeters: 540, seconds: 20 });

    expect((await endAndLoadSteps(services)).slice(1)).toEqual([
      [60, 20],
      [80, 20],
    ]);
  });

  it('ignores a step that has ended meanwhile', async () => {
    const { recorder } = await runFirstStep();

    await recorder.skipStep(0);

    expect(recorder.activeRun.getState().stepIndex).toBe(1);
  });
});

it('speaks a time target once, with the distance', async () => {
  const services = await createRecordingServices({ mode: 'time', targetSeconds: 300 });
  await updateSettings(services, { units: 'mi' });

  await runNorth(services, { toMeters: 1200, seconds: 360 });

  expect(getSpokenTexts(services)).toEqual(['Target reached. 0.6 miles in 5 minutes.']);
});

it('gives every step its planned length, whatever the workout and the batches', async () => {
  const length = fc.oneof(
    fc.record({ kind: fc.constant('distance'), meters: fc.integer({ min: 50, max: 300 }) }),
    fc.record({ kind: fc.constant('time'), seconds: fc.integer({ min: 10, max: 90 }) }),
  );
  const steps = fc.record({ warmUp: fc.option(length), work: length, recovery: length });
  const batchSize = fc.integer({ min: 5, max: 200 });

  const property = fc.asyncProperty(steps, batchSize, async (workoutSteps, size) => {
    const workout = { ...WORKOUT, ...workoutSteps };
    const services = await createRecordingServices(
      { mode: 'workout', workout },
      { minSpacingMeters: 5 },
    );
    const startedAt = services.clock.getTime();
    const fixes = createStraightFixes({ startedAt, toMeters: 1500, seconds: 450 });
    for (let index = 0; index < fixes.length; index += size) {
      const batch = fixes.slice(index, index + size);
      services.clock.setTime(batch.at(-1).t);
      await services.recorder.recordFixes(batch);
    }

    const { id } = await services.recorder.endRun();

    for (const { step, meters, seconds } of (await loadRunDetail(services, id)).measuredWorkout
      .steps) {
      const isTimed = step.length.kind === 'time';
      expect(isTimed ? seconds : meters).toBeCloseTo(step.length.seconds ?? step.length.meters, 1);
    }
  });

  await fc.assert(property, { numRuns: 15 });
});

import { advanceProgress, INITIAL_PROGRESS } from '../progress';

it('interpolates the last split of a step that passes two boundaries', () => {
  const step = { meters: 2500, startMovingMs: 0, endMovingMs: 750_000 };

  expect(advanceProgress(INITIAL_PROGRESS, step).lastSplits.km).toEqual({
    count: 2,
    endMovingMs: 600_000,
    durationMs: 300_000,
  });
});

it('completes no split for a step of 0 m', () => {
  const step = { meters: 0, startMovingMs: 0, endMovingMs: 1000 };

  expect(advanceProgress(INITIAL_PROGRESS, step)).toEqual(INITIAL_PROGRESS);
});

import { advanceProgress, INITIAL_PROGRESS } from '../progress';

it('interpolates the last split of a step that passes two boundaries', () => {
  const step = { meters: 2500, startSeconds: 0, endSeconds: 750 };

  expect(advanceProgress(INITIAL_PROGRESS, step).lastSplits.km).toEqual({
    count: 2,
    startSeconds: 300,
    endSeconds: 600,
  });
});

it('completes no split for a step of 0 m', () => {
  const step = { meters: 0, startSeconds: 0, endSeconds: 1 };

  expect(advanceProgress(INITIAL_PROGRESS, step)).toEqual(INITIAL_PROGRESS);
});

import { measureWorkout } from '../measureWorkout';
import { getLastSplit, getStepEndSeconds } from '../progress';
import { createIntervalWorkout } from '../workout';

const START = { meters: 0, seconds: 0 };
const END = { meters: 2500, seconds: 750 };
const SAMPLES = [START, END];

it('interpolates the last split of a step that passes two boundaries', () => {
  expect(getLastSplit(SAMPLES, 2500, 'km')).toEqual({
    count: 2,
    startSeconds: 300,
    endSeconds: 600,
  });
});

it('completes no split for a step of 0 m', () => {
  expect(getLastSplit([START, { meters: 0, seconds: 1 }], 0, 'km').count).toBe(0);
});

it.each([
  [{ kind: 'distance', meters: 1000 }, 450],
  [{ kind: 'distance', meters: 2001 }, null],
  [{ kind: 'time', seconds: 600 }, 750],
  [{ kind: 'time', seconds: 601 }, null],
])('ends a step of %j from 500 m at %s s', (length, seconds) => {
  expect(getStepEndSeconds(SAMPLES, length, { meters: 500, seconds: 150 }, END)).toBe(seconds);
});

it('measures only the steps that began, and cuts the last one at the end of the run', () => {
  const workout = createIntervalWorkout(4, { kind: 'distance', meters: 1000 });
  const timeline = { samples: SAMPLES, distanceMeters: 2500, movingSeconds: 750 };

  expect(measureWorkout(workout, [600, 900], timeline).steps).toMatchObject([
    { step: { role: 'warmUp' }, meters: 2000, seconds: 600 },
    { step: { role: 'work' }, meters: 500, seconds: 150 },
  ]);
});

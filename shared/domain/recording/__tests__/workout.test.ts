import { createFormatter } from '@/shared/domain/formatter';

import { createIntervalWorkout, estimateWorkout, getWorkoutSteps } from '../workout';
import { describeStepLength, describeWorkout } from '../workoutText';

const formatter = createFormatter({ languageTag: 'en-GB', uses24HourClock: null }, '2027-01-11');
const WORKOUT = createIntervalWorkout(2, { kind: 'distance', meters: 1000 });

it('has no recovery after the last repeat', () => {
  expect(getWorkoutSteps(WORKOUT).map(({ role }) => role)).toEqual([
    'warmUp',
    'work',
    'recovery',
    'work',
    'coolDown',
  ]);
});

it('estimates the duration from the easy pace', () => {
  expect(estimateWorkout(WORKOUT, 300).seconds).toBeCloseTo(1770);
});

it.each([
  [{ kind: 'distance', meters: 800 }, 'mi', '800 m'],
  [{ kind: 'distance', meters: 1500 }, 'km', '1.5 km'],
  [{ kind: 'distance', meters: 402 }, 'mi', '0.25 mi'],
  [{ kind: 'distance', meters: 1609 }, 'km', '1,609 m'],
  [{ kind: 'time', seconds: 90 }, 'km', '90 s'],
  [{ kind: 'time', seconds: 150 }, 'km', '2 min 30 s'],
  [{ kind: 'time', seconds: 600 }, 'km', '10 min'],
])('describes %j in %s as "%s"', (length, units, text) => {
  expect(describeStepLength(length, units, formatter)).toBe(text);
});

it('describes run-walk intervals by their running step', () => {
  const workout = { ...WORKOUT, style: 'runWalk', work: { kind: 'time', seconds: 60 } };

  expect(describeWorkout(workout, 'km', formatter)).toBe('2 × 1 min run');
});

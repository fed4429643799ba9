import { createFormatter } from '@/shared/domain/formatter';

import { formatSets } from '../exerciseText';

const formatter = createFormatter({ languageTag: 'en-GB', uses24HourClock: true }, '2027-01-21');

it.each([
  ['1 rep', [{ reps: 1, weight: null }]],
  [
    '8, 1 reps',
    [
      { reps: 8, weight: null },
      { reps: 1, weight: null },
    ],
  ],
  ['1 × 82.5 kg', [{ reps: 1, weight: 82.5 }]],
])('formats sets as %s', (expected, sets) => {
  expect(formatSets({ name: 'Squat', weightUnit: 'kg', sets }, formatter)).toBe(expected);
});

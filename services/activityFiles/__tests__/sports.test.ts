import { findOtherFitSport, findOtherSport } from '../sports';

it.each(['running', 'Trail Run', 'hiking', 'Walk', '9', 'unknown', 'Other', 'Ridge', ''])(
  'accepts the type "%s"',
  (type) => {
    expect(findOtherSport(type)).toBeNull();
  },
);

it.each([
  ['1', 'cycling'],
  ['Ride', 'cycling'],
  ['EBikeRide', 'cycling'],
  ['mountain_biking', 'cycling'],
  ['open_water_swimming', 'swimming'],
  ['NordicSki', 'a snow sport'],
  ['rowing', 'a water sport'],
])('reads the type "%s" as %s', (type, expectedSport) => {
  expect(findOtherSport(type)).toBe(expectedSport);
});

it('accepts FIT fitness equipment that is a treadmill', () => {
  expect(findOtherFitSport('fitness_equipment', 'treadmill')).toBeNull();
});

it('names other FIT fitness equipment', () => {
  expect(findOtherFitSport('fitness_equipment', 'elliptical')).toBe('fitness equipment');
});

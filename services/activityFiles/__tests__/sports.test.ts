import { findFitSport, findSport } from '../sports';

it.each(['unknown', 'Other', 'Ridge', 'Bieg górski', ''])('does not understand "%s"', (type) => {
  expect(findSport(type)).toBeNull();
});

it.each([
  ['running', 'run'],
  ['Trail Run', 'run'],
  ['9', 'run'],
  ['Virtueller Lauf', 'run'],
  ['hiking', 'walk'],
  ['Spaziergang', 'walk'],
])('reads the type "%s" as a %s', (type, expectedRunType) => {
  expect(findSport(type)).toBe(expectedRunType);
});

it.each([
  ['1', 'cycling'],
  ['Ride', 'cycling'],
  ['EBikeRide', 'cycling'],
  ['mountain_biking', 'cycling'],
  ['Radfahrt', 'cycling'],
  ['open_water_swimming', 'swimming'],
  ['NordicSki', 'a snow sport'],
  ['Skilanglauf', 'a snow sport'],
  ['rowing', 'a water sport'],
])('reads the type "%s" as %s', (type, expectedName) => {
  expect(findSport(type)).toEqual({ name: expectedName });
});

it('accepts FIT fitness equipment that is a treadmill', () => {
  expect(findFitSport('fitness_equipment', 'treadmill')).toBe('run');
});

it('names other FIT fitness equipment', () => {
  expect(findFitSport('fitness_equipment', undefined)).toEqual({ name: 'fitness equipment' });
});

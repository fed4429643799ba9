import { reachesDistance, toExactMeters } from '../distances';

describe('reachesDistance', () => {
  it.each([
    [995, 1000, true],
    [994.9, 1000, false],
    [4987.5, 5000, true],
    [4987.4, 5000, false],
    [3.1 * 1609.344, 5000, true],
    [13_700, 14_000, false],
  ])('answers %d m of %d m with %s', (meters, requiredMeters, expected) => {
    expect(reachesDistance(meters, requiredMeters)).toBe(expected);
  });
});

describe('toExactMeters', () => {
  it.each([
    [3.1, 'mi', 5000],
    [3.11, 'mi', 5000],
    [6.2, 'mi', 10_000],
    [13.1, 'mi', 21_097.5],
    [26.2, 'mi', 42_195],
    [21.1, 'km', 21_097.5],
    [42.2, 'km', 42_195],
    [42.1, 'km', 42_100],
    [3, 'mi', 4828.032],
  ])('converts %d %s to %d m', (unitDistance, units, expectedMeters) => {
    expect(toExactMeters(unitDistance, units)).toBeCloseTo(expectedMeters, 6);
  });
});

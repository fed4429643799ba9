import fc from 'fast-check';

import { getDistanceMeters, isFartherThan } from '../haversine';

const position = fc.record({
  lat: fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6),
  lon: fc.integer({ min: -180e6, max: 180e6 }).map((microdegrees) => microdegrees / 1e6),
});

describe('isFartherThan', () => {
  it('is true just below the great-circle distance', () => {
    fc.assert(
      fc.property(position, position, (from, to) => {
        expect(isFartherThan(from, to, getDistanceMeters(from, to) - 1)).toBe(true);
      }),
    );
  });

  it('is false at the great-circle distance', () => {
    fc.assert(
      fc.property(position, position, (from, to) => {
        expect(isFartherThan(from, to, getDistanceMeters(from, to))).toBe(false);
      }),
    );
  });
});

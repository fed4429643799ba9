import fc from 'fast-check';

import { computeElevationGain } from '../elevation';

function createAltitudes(length, getMeters, getSegment = (_) => 0) {
  return Array.from({ length }, (_, seconds) => ({
    seconds,
    value: getMeters(seconds),
    segment: getSegment(seconds),
  }));
}

/** Ten hills of 6 m, with flat tops and valleys. */
const SMALL_HILLS = createAltitudes(2000, (seconds) => (seconds % 200 < 100 ? 0 : 6));

describe('computeElevationGain', () => {
  it('counts small hills that a barometer measured', () => {
    expect(computeElevationGain(SMALL_HILLS, 'file')).toBeCloseTo(60, 6);
  });

  it('ignores hills under 10 m in a phone recording', () => {
    expect(computeElevationGain(SMALL_HILLS, 'phone')).toBe(0);
  });

  it('does not count a climb during a pause', () => {
    const altitudes = createAltitudes(
      200,
      (seconds) => (seconds < 100 ? 0 : 50),
      (seconds) => (seconds < 100 ? 0 : 1),
    );

    expect(computeElevationGain(altitudes, 'file')).toBe(0);
  });

  it('is null without altitudes', () => {
    expect(computeElevationGain([], 'file')).toBeNull();
  });

  it('finds no climb in up to 3 m of noise on a flat course', () => {
    const noiseArbitrary = fc.array(fc.integer({ min: -3, max: 3 }), {
      minLength: 300,
      maxLength: 300,
    });
    fc.assert(
      fc.property(noiseArbitrary, (noise) => {
        const altitudes = createAltitudes(300, (seconds) => 100 + noise[seconds]);

        expect(computeElevationGain(altitudes, 'watch')).toBe(0);
      }),
    );
  });
});

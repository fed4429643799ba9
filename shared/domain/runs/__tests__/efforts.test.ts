import fc from 'fast-check';

import { computeEfforts } from '../efforts';
import { computeSplits } from '../splits';
import { createTimeline } from '../timeline';

import { createLegTimeline, createTrack, legsArbitrary } from './timelines';

function getFastestKilometerSeconds(timeline) {
  return computeEfforts(timeline)[0]?.seconds;
}

describe('computeEfforts', () => {
  it('finds a fast stretch that straddles a split boundary', () => {
    const timeline = createLegTimeline(
      { meters: 500, seconds: 200 },
      { meters: 1000, seconds: 240 },
      { meters: 500, seconds: 200 },
    );

    expect(getFastestKilometerSeconds(timeline)).toBeCloseTo(240, 3);
  });

  it('finds a stretch that starts at a point and ends between two', () => {
    const { segments, points } = createTrack(
      { meters: 900, seconds: 180 },
      { meters: 400, seconds: 200 },
    );
    const timeline = createTimeline({ segments, points: [points[0], points[180], points[380]] });

    expect(getFastestKilometerSeconds(timeline)).toBeCloseTo(230, 3);
  });

  it('excludes standing before and after the stretch', () => {
    const timeline = createLegTimeline(
      { meters: 0, seconds: 30 },
      { meters: 1000, seconds: 300 },
      { meters: 0, seconds: 30 },
    );

    expect(getFastestKilometerSeconds(timeline)).toBeCloseTo(300, 1);
  });

  it('spans a pause without counting it', () => {
    const timeline = createLegTimeline(
      { meters: 600, seconds: 180 },
      { meters: 0, seconds: 120, isPause: true },
      { meters: 600, seconds: 180 },
    );

    expect(getFastestKilometerSeconds(timeline)).toBeCloseTo(300, 3);
  });

  it.each([
    [994, []],
    [4996, [1000, 5000]],
    [5000, [1000, 5000]],
    [42_195, [1000, 5000, 10_000, 21_097.5, 42_195]],
  ])('gives a run of %d m the distances %j', (meters, expectedDistances) => {
    const efforts = computeEfforts(createLegTimeline({ meters, seconds: 8000 }));

    expect(efforts.map((effort) => effort.distanceMeters)).toEqual(expectedDistances);
  });

  it('scales the time of a run that is short by less than the tolerance', () => {
    const [, effort] = computeEfforts(createLegTimeline({ meters: 4996, seconds: 1249 }));

    expect(effort.seconds).toBeCloseTo(1250, 2);
  });

  it('has no effort that is faster than the world record', () => {
    expect(computeEfforts(createLegTimeline({ meters: 1000, seconds: 131 }))).toEqual([]);
  });

  it('is never slower than a complete split', () => {
    fc.assert(
      fc.property(legsArbitrary, (legs) => {
        const possibleLegs = legs.map((leg) => ({ ...leg, seconds: 2 * leg.seconds }));
        const timeline = createLegTimeline({ meters: 700, seconds: 200 }, ...possibleLegs);
        const splits = computeSplits(timeline, 'km').filter((split) => split.meters === 1000);
        const fastestSplitSeconds = Math.min(...splits.map((split) => split.seconds));

        expect(getFastestKilometerSeconds(timeline)).toBeLessThan(fastestSplitSeconds + 0.01);
      }),
    );
  });
});

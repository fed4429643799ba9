import fc from 'fast-check';

import { computeSplits, roundSplits } from '../splits';
import { createTimeline } from '../timeline';

import { createLegTimeline, createTrack, legsArbitrary } from './timelines';

const unitsArbitrary = fc.constantFrom('km', 'mi');

function sumField(splits, field) {
  return splits.reduce((sum, split) => sum + split[field], 0);
}

function listSeconds(splits) {
  return splits.map(({ seconds }) => Number(seconds.toFixed(2)));
}

describe('computeSplits', () => {
  it('interpolates a boundary between two points', () => {
    const timeline = createLegTimeline({ meters: 1200, seconds: 400 });

    expect(listSeconds(computeSplits(timeline, 'km'))).toEqual([333.33, 66.67]);
  });

  it('marks only a shorter last split as partial', () => {
    const splits = computeSplits(createLegTimeline({ meters: 2210, seconds: 663 }), 'km');

    expect(splits.map((split) => split.isPartial)).toEqual([false, false, true]);
  });

  it('has no partial split for a whole number of kilometers', () => {
    const splits = computeSplits(createLegTimeline({ meters: 2000, seconds: 600 }), 'km');

    expect(splits.map((split) => split.isPartial)).toEqual([false, false]);
  });

  it('counts the last split of 4,996 m as complete', () => {
    const splits = computeSplits(createLegTimeline({ meters: 4996, seconds: 1500 }), 'km');

    expect(splits.map((split) => split.isPartial)).toEqual([false, false, false, false, false]);
  });

  it('keeps a split that is short by more than the tolerance partial', () => {
    const splits = computeSplits(createLegTimeline({ meters: 1994, seconds: 600 }), 'km');

    expect(splits.map((split) => split.isPartial)).toEqual([false, true]);
  });

  it('splits by the mile when units is mi', () => {
    const timeline = createLegTimeline({ meters: 5000, seconds: 1500 });

    expect(listSeconds(computeSplits(timeline, 'mi'))).toEqual([482.8, 482.8, 482.8, 51.59]);
  });

  it('excludes the time and distance of a pause', () => {
    const timeline = createLegTimeline(
      { meters: 600, seconds: 180 },
      { meters: 150, seconds: 120, isPause: true },
      { meters: 600, seconds: 180 },
    );

    expect(listSeconds(computeSplits(timeline, 'km'))).toEqual([300, 60]);
  });

  it('counts the time before the first fix in the first split', () => {
    const { points } = createTrack({ meters: 1200, seconds: 360 });
    const segments = [{ segment: 0, startedAt: -20_000, endedAt: 360_000 }];

    expect(listSeconds(computeSplits(createTimeline({ segments, points }), 'km'))).toEqual([
      320, 60,
    ]);
  });

  it('places several boundaries inside one signal gap', () => {
    const { segments, points } = createTrack({ meters: 3500, seconds: 700 });
    const timeline = createTimeline({ segments, points: [points[0], points[700]] });

    expect(listSeconds(computeSplits(timeline, 'km'))).toEqual([200, 200, 200, 100]);
  });

  it('sums to the distance of any run', () => {
    fc.assert(
      fc.property(legsArbitrary, unitsArbitrary, (legs, units) => {
        const timeline = createLegTimeline(...legs);

        expect(sumField(computeSplits(timeline, units), 'meters')).toBeCloseTo(
          timeline.distanceMeters,
          6,
        );
      }),
    );
  });
});

describe('roundSplits', () => {
  it('sums to the moving time of any run', () => {
    fc.assert(
      fc.property(legsArbitrary, unitsArbitrary, (legs, units) => {
        const timeline = createLegTimeline(...legs);
        const splits = roundSplits(computeSplits(timeline, units));

        expect(sumField(splits, 'seconds')).toBe(timeline.movingSeconds);
      }),
    );
  });
});

import fc from 'fast-check';

import { createTimeline } from '../timeline';
import { computeSpeeds, getTrimEndAt, getTrimmedMeters, trimTrack } from '../trim';

import { createLegTimeline, createTrack, legsArbitrary } from './timelines';

const trimArbitrary = fc
  .tuple(legsArbitrary, fc.double({ min: 0.01, max: 1, noNaN: true }))
  .map(([legs, fraction]) => {
    const track = createTrack(...legs);
    const fullTimeline = createTimeline(track);
    const seconds = Math.ceil(fraction * fullTimeline.movingSeconds);
    const timeline = createTimeline(trimTrack(track, getTrimEndAt(track.segments, seconds)));
    return { fullTimeline, timeline, seconds };
  });

describe('trimTrack', () => {
  it('leaves exactly the requested moving time', () => {
    fc.assert(
      fc.property(trimArbitrary, ({ timeline, seconds }) => {
        expect(timeline.movingSeconds).toBe(seconds);
      }),
    );
  });

  it('leaves the distance that getTrimmedMeters previews', () => {
    fc.assert(
      fc.property(trimArbitrary, ({ fullTimeline, timeline, seconds }) => {
        expect(timeline.distanceMeters).toBe(getTrimmedMeters(fullTimeline.samples, seconds));
      }),
    );
  });
});

describe('computeSpeeds', () => {
  it('returns the average speed of each interval', () => {
    const timeline = createLegTimeline(
      { meters: 300, seconds: 100 },
      { meters: 0, seconds: 100 },
      { meters: 1000, seconds: 100 },
    );

    expect(computeSpeeds(timeline, 3).map(Math.round)).toEqual([3, 0, 10]);
  });
});

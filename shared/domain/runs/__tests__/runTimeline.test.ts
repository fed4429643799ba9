import fc from 'fast-check';

import { createRunTimeline } from '../runTimeline';
import { computeSplits } from '../splits';
import { createTrack, legsArbitrary } from './timelines';

const timelineArbitrary = fc
  .tuple(legsArbitrary, fc.integer({ min: 100, max: 9000 }), fc.nat(40))
  .map(([legs, reportedMeters, missingPointCount]) => {
    const { segments, points } = createTrack(...legs);
    const track = { segments, points: points.slice(missingPointCount) };
    return { reportedMeters, ...createRunTimeline({ ...track, samples: [], reportedMeters }) };
  });

describe('createRunTimeline with a reported distance', () => {
  it('has splits that sum to that distance', () => {
    fc.assert(
      fc.property(timelineArbitrary, (timeline) => {
        const meters = computeSplits(timeline, 'km').reduce((sum, split) => sum + split.meters, 0);

        expect(meters).toBeCloseTo(timeline.reportedMeters, 6);
      }),
    );
  });

  it('never runs backwards', () => {
    fc.assert(
      fc.property(timelineArbitrary, ({ samples }) => {
        const steps = samples
          .slice(1)
          .map((sample, index) => sample.meters - samples[index].meters);

        expect(Math.min(...steps)).toBeGreaterThan(-1e-6);
      }),
    );
  });
});

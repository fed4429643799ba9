import * as fc from 'fast-check';

import { getDestination } from '@/dev/routes/createSyntheticRoute';

import { createTrackRecord } from '../../activity';
import { alignWithTimer } from '../alignWithTimer';
import { removeStops } from '../removeStops';
import { sumDurationMs, sumRouteMeters } from '../segments';
import { toRunRecording } from '../toRunRecording';

/** Returns a segment that goes north from time 0, with one fix after each `[seconds, meters]`. */
function createSegment(steps) {
  const fixes = [{ ...createTrackRecord(0), lat: 50, lon: 0 }];
  for (const [seconds, meters] of steps) {
    const lastFix = fixes.at(-1);
    fixes.push({
      ...createTrackRecord(lastFix.t + seconds * 1000),
      ...getDestination(lastFix, meters, 0),
    });
  }
  return fixes;
}

function alignSegment(segment, timerMs) {
  return alignWithTimer([segment], timerMs, sumRouteMeters([segment]));
}

function describeSegments(segments) {
  return {
    meters: Math.round(sumRouteMeters(segments)),
    segmentSeconds: segments.map((segment) => Math.round(sumDurationMs([segment]) / 1000)),
  };
}

/** 300 m in 100 s. */
const RUNNING = Array(100).fill([1, 3]);

it('turns a gap that the timer left out into a pause, and keeps its distance', () => {
  const segment = createSegment([...RUNNING, [603, 9], ...RUNNING]);

  expect(describeSegments(alignSegment(segment, 203_000))).toEqual({
    meters: 609,
    segmentSeconds: [103, 100],
  });
});

it('makes one pause of a stop during which the device kept recording', () => {
  const segment = createSegment([...RUNNING, ...Array(60).fill([1, 0.1]), ...RUNNING]);

  expect(describeSegments(alignSegment(segment, 202_000))).toEqual({
    meters: 606,
    segmentSeconds: [102, 100],
  });
});

it('leaves a shorter stop alone when a longer one explains the timer', () => {
  const segment = createSegment([...RUNNING, [20, 0], ...RUNNING, [300, 0], ...RUNNING]);

  expect(describeSegments(alignSegment(segment, 320_000))).toEqual({
    meters: 900,
    segmentSeconds: [220, 100],
  });
});

it('leaves out a distance that was covered while the timer was stopped', () => {
  const segment = createSegment([...RUNNING, [120, 150], ...RUNNING]);

  expect(describeSegments(alignSegment(segment, 200_000))).toEqual({
    meters: 600,
    segmentSeconds: [100, 100],
  });
});

it('makes no pause of a rounding difference', () => {
  const segment = createSegment([...RUNNING, [20, 0], ...RUNNING]);

  expect(describeSegments(alignSegment(segment, 219_000)).segmentSeconds).toEqual([219]);
});

it('counts the time in which the timer ran before the first fix', () => {
  const segment = [createTrackRecord(-40_000), ...createSegment(RUNNING)];

  expect(describeSegments(alignSegment(segment, 140_000)).segmentSeconds).toEqual([140]);
});

it('drops time without a fix before it drops time with one', () => {
  const segment = [createTrackRecord(-40_000), ...createSegment(RUNNING)];

  expect(describeSegments(alignSegment(segment, 100_000))).toEqual({
    meters: 300,
    segmentSeconds: [100],
  });
});

it('does not follow a timer that is far shorter than the running', () => {
  expect(alignSegment(createSegment(RUNNING), 50_000)).toBeNull();
});

it('keeps the first step of a segment that starts in the second in which the last one ended', () => {
  const fixes = createSegment(RUNNING);

  const { points } = toRunRecording([fixes.slice(0, 51), fixes.slice(50)], {});

  expect(points.slice(50, 53).map(({ t }) => t)).toEqual([50_000, 50_001, 51_000]);
});

it.each([
  ['a walk at 3 km/h', Array(300).fill([1, 0.83]), [300]],
  ['a tunnel of 3 minutes', [...RUNNING, [180, 540], ...RUNNING], [380]],
  ['a gap at a traffic light', [...RUNNING, [60, 9], ...RUNNING], [100, 100]],
])('finds the moving time of %s without a timer', (_, steps, expectedSeconds) => {
  expect(describeSegments(removeStops([createSegment(steps)])).segmentSeconds).toEqual(
    expectedSeconds,
  );
});

it('follows the timer and keeps the distance for any unmarked pauses', () => {
  const pause = fc.record({ seconds: fc.integer({ min: 10, max: 3600 }), meters: fc.nat(12) });
  const property = fc.property(fc.array(pause, { minLength: 1, maxLength: 8 }), (pauses) => {
    const steps = pauses.flatMap(({ seconds, meters }) => [
      [seconds + meters / 4, meters],
      ...RUNNING,
    ]);
    const segment = createSegment([...RUNNING, ...steps]);
    const timerMs = segment.at(-1).t - pauses.reduce((sum, { seconds }) => sum + seconds * 1000, 0);

    const segments = alignSegment(segment, timerMs);

    expect(Math.abs(sumDurationMs(segments) - timerMs)).toBeLessThan(2000);
    expect(sumRouteMeters(segments)).toBeCloseTo(sumRouteMeters([segment]));
  });
  fc.assert(property);
});

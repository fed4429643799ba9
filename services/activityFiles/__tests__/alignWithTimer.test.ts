import * as fc from 'fast-check';

import { getDestination } from '@/dev/routes/createSyntheticRoute';

import { alignWithTimer } from '../alignWithTimer';
import { filterSegments, sumDistanceMeters, sumDurationMs } from '../trackSegments';

/** Returns a segment that goes north from time 0, with one fix after each `[seconds, meters]`. */
function createSegment(steps) {
  const fixes = [{ t: 0, lat: 50, lon: 0, accuracyM: null }];
  for (const [seconds, meters] of steps) {
    const lastFix = fixes.at(-1);
    const position = getDestination(lastFix, meters, 0);
    fixes.push({ ...position, t: lastFix.t + seconds * 1000, accuracyM: null });
  }
  return { startedAt: 0, endedAt: fixes.at(-1).t, fixes };
}

function describeSegments(segments) {
  return {
    meters: Math.round(sumDistanceMeters(segments)),
    segmentSeconds: segments.map((segment) => Math.round(sumDurationMs([segment]) / 1000)),
  };
}

/** 300 m in 100 s. */
const RUNNING = Array(100).fill([1, 3]);

it('turns a gap that the timer left out into a pause, and keeps its distance', () => {
  const segment = createSegment([...RUNNING, [603, 9], ...RUNNING]);

  expect(describeSegments(alignWithTimer([segment], 203_000))).toEqual({
    meters: 609,
    segmentSeconds: [103, 100],
  });
});

it('makes one pause of a stop during which the device kept recording', () => {
  const segment = createSegment([...RUNNING, ...Array(60).fill([1, 0.1]), ...RUNNING]);

  expect(describeSegments(alignWithTimer([segment], 202_000))).toEqual({
    meters: 606,
    segmentSeconds: [102, 100],
  });
});

it('leaves a shorter stop alone when a longer one explains the timer', () => {
  const segment = createSegment([...RUNNING, [20, 0], ...RUNNING, [300, 0], ...RUNNING]);

  expect(describeSegments(alignWithTimer([segment], 320_000))).toEqual({
    meters: 900,
    segmentSeconds: [220, 100],
  });
});

it('leaves out a distance that was covered while the timer was stopped', () => {
  const segment = createSegment([...RUNNING, [120, 150], ...RUNNING]);

  expect(describeSegments(alignWithTimer([segment], 200_000))).toEqual({
    meters: 600,
    segmentSeconds: [100, 100],
  });
});

it('keeps a gap when the file has no timer', () => {
  const segment = createSegment([...RUNNING, [600, 9], ...RUNNING]);

  expect(describeSegments(alignWithTimer([segment], null)).segmentSeconds).toEqual([800]);
});

it('makes no pause of a rounding difference', () => {
  const segment = createSegment([...RUNNING, [20, 0], ...RUNNING]);

  expect(describeSegments(alignWithTimer([segment], 219_000)).segmentSeconds).toEqual([220]);
});

it('counts the time in which the timer ran before the first fix', () => {
  const segment = { ...createSegment(RUNNING), startedAt: -40_000 };

  expect(describeSegments(alignWithTimer([segment], 130_000)).segmentSeconds).toEqual([130]);
});

it('keeps the first step of a segment that starts in the second in which the last one ended', () => {
  const { fixes } = createSegment(RUNNING);
  const first = { startedAt: 0, endedAt: 50_000, fixes: fixes.slice(0, 51) };
  const second = { startedAt: 50_000, endedAt: 100_000, fixes: fixes.slice(50) };

  expect(describeSegments(filterSegments([first, second])).meters).toBe(300);
});

it('follows the timer and keeps the distance for any unmarked pauses', () => {
  const pause = fc.record({ seconds: fc.integer({ min: 10, max: 3600 }), meters: fc.nat(12) });
  const property = fc.property(fc.array(pause, { minLength: 1, maxLength: 8 }), (pauses) => {
    const steps = pauses.flatMap(({ seconds, meters }) => [
      [seconds + meters / 4, meters],
      ...RUNNING,
    ]);
    const segment = createSegment([...RUNNING, ...steps]);
    const timerMs = segment.endedAt - pauses.reduce((sum, { seconds }) => sum + seconds * 1000, 0);

    const segments = alignWithTimer([segment], timerMs);

    expect(Math.abs(sumDurationMs(segments) - timerMs)).toBeLessThan(2000);
    expect(sumDistanceMeters(segments)).toBeCloseTo(sumDistanceMeters([segment]));
  });
  fc.assert(property);
});

import fc from 'fast-check';

import { createCompletedRun } from '@/dev/routes/createCompletedRun';
import { createSyntheticRoute, getDestination } from '@/dev/routes/createSyntheticRoute';
import { listDistanceMarkers, sliceRoute } from '@/features/runs/routeMarkers';

import { createRouteShape, fitRoute } from '../routeShape';
import { createThumbnailPath } from '../thumbnail';
import { createTimeline } from '../timeline';
import { createLegTimeline } from './timelines';

const BOX = { width: 300, height: 220, padding: 10 };

function createShape(points) {
  return createRouteShape(createTimeline(createCompletedRun(points)).samples);
}

/** Returns a route from 2 km east of `origin`, through it, to 1 km north of it. */
function createCornerShape(origin) {
  const positions = [
    getDestination(origin, 2000, Math.PI / 2),
    origin,
    getDestination(origin, 1000, 0),
  ];
  return createShape(
    positions.map((position, index) => ({ ...position, t: index * 600_000, segment: 0 })),
  );
}

function fitStraightRoute(meters) {
  return fitRoute(createRouteShape(createLegTimeline({ meters, seconds: 100 }).samples), BOX);
}

describe('createRouteShape', () => {
  it('keeps the aspect ratio at any position', () => {
    const originArbitrary = fc.record({
      lat: fc.double({ min: -80, max: 80, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    fc.assert(
      fc.property(originArbitrary, (origin) => {
        const { width, height } = createCornerShape(origin);

        expect(height / width).toBeCloseTo(0.5, 2);
      }),
    );
  });

  it('is continuous across the antimeridian', () => {
    const { width, height } = createCornerShape({ lat: -16.8, lon: 179.995 });

    expect(height / width).toBeCloseTo(0.5, 3);
  });

  it('puts north up and east on the right', () => {
    const [line] = createCornerShape({ lat: 0, lon: 0 }).lines;

    expect(line.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)).toEqual([
      '1.0 0.5',
      '0.0 0.5',
      '0.0 0.0',
    ]);
  });

  it('has one line per segment', () => {
    const timeline = createLegTimeline(
      { meters: 600, seconds: 180 },
      { meters: 150, seconds: 120, isPause: true },
      { meters: 600, seconds: 180 },
    );

    expect(createRouteShape(timeline.samples).lines).toHaveLength(2);
  });

  it('simplifies a marathon to under 200 vertices', () => {
    const points = createSyntheticRoute({
      distanceMeters: 42_195,
      paceSecondsPerKm: 340,
      startedAt: 0,
    });

    expect(createShape(points).lines[0].length).toBeLessThan(200);
  });

  it('takes the distance of a vertex from the device’s progress', () => {
    const { samples } = createLegTimeline({ meters: 1000, seconds: 300 });

    const [line] = createRouteShape(samples, { progress: [{ meters: 2400, seconds: 600 }] }).lines;

    expect(line.map(({ meters }) => meters)).toEqual([0, 1200]);
  });

  it('returns null for a run that never moved', () => {
    expect(createRouteShape(createLegTimeline({ meters: 0, seconds: 60 }).samples)).toBeNull();
  });
});

describe('createThumbnailPath', () => {
  it('centres a straight route', () => {
    const { samples } = createLegTimeline({ meters: 1000, seconds: 300 });

    expect(createThumbnailPath(samples)).toBe('M28 46L28 10');
  });
});

describe('sliceRoute', () => {
  it('ends between two vertices', () => {
    expect(sliceRoute(fitStraightRoute(1000), 0, 250)[0].at(-1).y).toBeCloseTo(160, 1);
  });
});

describe('listDistanceMarkers', () => {
  it.each([
    [3500, 1000, [1, 2, 3]],
    [3500, 1609.344, [1, 2]],
    [42_195, 1000, [5, 10, 15, 20, 25, 30, 35, 40]],
  ])('marks %d m in units of %d m at %j', (meters, unitMeters, expectedCounts) => {
    const markers = listDistanceMarkers(fitStraightRoute(meters), unitMeters, 0);

    expect(markers.map((marker) => marker.unitCount)).toEqual(expectedCounts);
  });

  it('omits a marker that would cover the finish', () => {
    const markers = listDistanceMarkers(fitStraightRoute(3020), 1000, 18);

    expect(markers.map((marker) => marker.unitCount)).toEqual([1, 2]);
  });
});

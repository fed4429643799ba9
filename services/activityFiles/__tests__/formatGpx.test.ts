import { formatGpx } from '../formatGpx';

it('writes the time of each point once, across minutes, days and chunks', () => {
  const startedAt = Date.UTC(2026, 11, 31, 23, 50);
  const points = Array.from({ length: 2500 }, (_, index) => ({
    t: startedAt + index * 1007,
    lat: 1,
    lon: 1,
    accuracyM: null,
    segment: 0,
  }));
  const segments = [{ segment: 0, startedAt, endedAt: points.at(-1).t }];

  const gpx = [...formatGpx({ utcOffsetMinutes: 0 }, { segments, points, samples: [] })].join('');

  expect(gpx.match(/(?<=<time>)[^<]*/g)).toEqual(points.map(({ t }) => new Date(t).toISOString()));
});

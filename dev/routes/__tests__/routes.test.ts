import { createTestServices } from '@/dev/testing/createTestServices';

import { createSyntheticRoute } from '../createSyntheticRoute';
import { parseRouteFile } from '../parseRouteFile';
import { recordRoute } from '../recordRoute';

it('records a synthetic route with exactly its distance and pace', async () => {
  const points = createSyntheticRoute({
    distanceMeters: 2000,
    paceSecondsPerKm: 300,
    startedAt: Date.parse('2027-01-11T07:00:00Z'),
    origin: { lat: -16.8, lon: 179.999 },
  });

  expect(await recordRoute(await createTestServices(), points)).toMatchObject({
    distanceMeters: expect.closeTo(2000, 3),
    movingSeconds: 600,
  });
});

it('parses a route file with a byte order mark and a fractional timestamp', () => {
  const text = '\uFEFF[{"t":1000.4,"lat":1,"lon":2,"accuracyM":null,"segment":0}]';

  expect(parseRouteFile(text)).toEqual([{ t: 1000, lat: 1, lon: 2, accuracyM: null, segment: 0 }]);
});

it.each([
  ['[]', 'The array has no points'],
  ['[{"t":', 'Invalid JSON'],
  ['[{"t":1,"lat":91,"lon":2,"accuracyM":5,"segment":0}]', 'at 0.lat'],
])('rejects the route file %s with the reason', (text, reason) => {
  expect(() => parseRouteFile(text)).toThrow(reason);
});

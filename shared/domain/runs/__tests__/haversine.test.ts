import { getDistanceMeters } from '../haversine';

it.each([
  ['one degree of latitude', { lat: 51, lon: 0 }, { lat: 52, lon: 0 }, 111_195],
  ['a step across the date line', { lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 }, 111],
  ['antipodes', { lat: 10, lon: 0 }, { lat: -10, lon: 180 }, 20_015_114],
])('measures %s', (_name, from, to, meters) => {
  expect(Math.round(getDistanceMeters(from, to))).toBe(meters);
});

import { getGpsStatus } from '../gpsStatus';

it('is searching before the first fix', () => {
  expect(getGpsStatus(null, 0)).toBe('searching');
});

it.each([
  [30, 9999, 'ready'],
  [30.1, 9999, 'weak'],
  [5, 10_000, 'searching'],
])('with an accuracy of %d m, %d ms after the fix, is %s', (accuracyM, now, status) => {
  expect(getGpsStatus({ receivedAt: 0, accuracyM }, now)).toBe(status);
});

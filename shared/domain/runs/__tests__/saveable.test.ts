import { getUnsaveableReason } from '../saveable';

describe('getUnsaveableReason', () => {
  it.each([
    [100, 60, null],
    [99.9, 60, 'distance'],
    [100, 59, 'duration'],
  ])('gives %d m in %d s the reason %s', (distanceMeters, movingSeconds, expectedReason) => {
    expect(getUnsaveableReason({ distanceMeters, movingSeconds })).toBe(expectedReason);
  });
});

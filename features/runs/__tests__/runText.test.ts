import { createFormatter } from '@/shared/domain/formatter';

import { formatRunFigures } from '../runText';

const formatter = createFormatter({ languageTag: 'en-GB', uses24HourClock: true }, '2027-01-11');

describe('formatRunFigures', () => {
  it.each([
    [5000, 1798, '6:00'],
    [49.9, 15, '–:––'],
    [50, 15, '5:00'],
  ])('shows the pace of %d m in %d s as %s', (distanceMeters, movingSeconds, expectedPace) => {
    expect(formatRunFigures({ distanceMeters, movingSeconds }, 'km', formatter).pace).toBe(
      expectedPace,
    );
  });

  it('converts to miles', () => {
    const figures = formatRunFigures(
      { distanceMeters: 5000, movingSeconds: 1500 },
      'mi',
      formatter,
    );

    expect(figures).toEqual({ distance: '3.11', duration: '25:00', pace: '8:03' });
  });
});

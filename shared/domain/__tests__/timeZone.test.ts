import fc from 'fast-check';

import { getUtcOffsetMinutes, toInstant, toLocalDateTime } from '../timeZone';

const TIME_ZONES = ['UTC', 'America/New_York', 'Asia/Kathmandu', 'Australia/Lord_Howe'];

describe('getUtcOffsetMinutes', () => {
  it.each([
    ['America/New_York', '2027-03-14T06:59:59Z', -300],
    ['America/New_York', '2027-03-14T07:00:00Z', -240],
    ['Asia/Kathmandu', '2027-01-10T18:15:30Z', 345],
    ['GMT+08:00', '2027-01-21T09:00:00Z', 480],
    ['GMT-0330', '2027-01-21T09:00:00Z', -210],
    ['GMT+5', '2027-01-21T09:00:00Z', 300],
    ['Etc/GMT+8', '2027-01-21T09:00:00Z', -480],
  ])('in %s at %s is %d', (timeZone, isoTime, expectedMinutes) => {
    expect(getUtcOffsetMinutes(Date.parse(isoTime), timeZone)).toBe(expectedMinutes);
  });
});

describe('toLocalDateTime', () => {
  it('returns the date in timeZone, not the UTC date', () => {
    expect(toLocalDateTime(Date.parse('2027-06-06T22:00:00Z'), 'Asia/Tokyo')).toEqual({
      date: '2027-06-07',
      minuteOfDay: 420,
    });
  });
});

describe('toInstant', () => {
  it('moves a skipped wall clock time forward', () => {
    const instant = toInstant({ date: '2027-03-14', minuteOfDay: 150 }, 'America/New_York');

    expect(instant).toBe(Date.parse('2027-03-14T03:30:00-04:00'));
  });

  it('resolves a repeated wall clock time to its first instant', () => {
    const instant = toInstant({ date: '2027-11-07', minuteOfDay: 90 }, 'America/New_York');

    expect(instant).toBe(Date.parse('2027-11-07T01:30:00-04:00'));
  });

  it('round-trips every existing wall clock time', () => {
    const instantArbitrary = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2037, 0) });
    fc.assert(
      fc.property(instantArbitrary, fc.constantFrom(...TIME_ZONES), (instant, timeZone) => {
        const dateTime = toLocalDateTime(instant, timeZone);

        expect(toLocalDateTime(toInstant(dateTime, timeZone), timeZone)).toEqual(dateTime);
      }),
    );
  });
});

import * as v from 'valibot';

import { createPastDateTimeSchema, getInitialDateTime, resolveRecordTime } from '../recordTime';

// Monday 2027-06-07 at 07:00:30 in Tokyo.
const TOKYO_TIME = { instant: Date.parse('2027-06-06T22:00:30Z'), utcOffsetMinutes: 540 };

// Sunday 2027-06-06 at 18:00 in Los Angeles.
const CLOCK = {
  getTime: () => Date.parse('2027-06-07T01:00Z'),
  getTimeZone: () => 'America/Los_Angeles',
};

describe('getInitialDateTime', () => {
  it('reads a stored time at its own offset', () => {
    expect(getInitialDateTime(CLOCK, TOKYO_TIME)).toEqual({ date: '2027-06-07', minuteOfDay: 420 });
  });

  it.each([
    [undefined, '2027-06-06'],
    ['2027-06-01', '2027-06-01'],
    ['2027-06-09', '2027-06-06'],
  ])('for the date %s returns the current time on %s', (date, expectedDate) => {
    expect(getInitialDateTime(CLOCK, null, date)).toEqual({
      date: expectedDate,
      minuteOfDay: 1080,
    });
  });
});

describe('resolveRecordTime', () => {
  const resolveInLosAngeles = (date, minuteOfDay) =>
    resolveRecordTime({ date, minuteOfDay }, 'America/Los_Angeles', TOKYO_TIME);

  it('keeps an unchanged time after travel', () => {
    expect(resolveInLosAngeles('2027-06-07', 420)).toEqual(TOKYO_TIME);
  });

  it('keeps the stored offset for another time on the stored date', () => {
    expect(resolveInLosAngeles('2027-06-07', 480)).toEqual({
      instant: Date.parse('2027-06-06T23:00:30Z'),
      utcOffsetMinutes: 540,
    });
  });

  it('uses the offset that timeZone has on another date', () => {
    expect(resolveInLosAngeles('2027-01-11', 420)).toEqual({
      instant: Date.parse('2027-01-11T15:00Z'),
      utcOffsetMinutes: -480,
    });
  });
});

describe('createPastDateTimeSchema', () => {
  const schema = createPastDateTimeSchema(CLOCK, null);

  it('accepts the current minute', () => {
    expect(v.is(schema, { date: '2027-06-06', minuteOfDay: 1080 })).toBe(true);
  });

  it('rejects the next minute', () => {
    expect(v.is(schema, { date: '2027-06-06', minuteOfDay: 1081 })).toBe(false);
  });

  it('rejects a date before the epoch', () => {
    expect(v.is(schema, { date: '1969-12-31', minuteOfDay: 0 })).toBe(false);
  });

  it('accepts an unchanged stored time after the clock was set back', () => {
    const clock = { ...CLOCK, getTime: () => Date.parse('2027-06-01T00:00Z') };
    const dateTime = { date: '2027-06-07', minuteOfDay: 420 };

    expect(v.is(createPastDateTimeSchema(clock, TOKYO_TIME), dateTime)).toBe(true);
  });
});

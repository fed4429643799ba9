import fc from 'fast-check';

import {
  addDays,
  addPeriods,
  countDaysBetween,
  fromEpochDay,
  getPeriodRange,
  getWeekday,
  isLocalDate,
} from '../localDate';

const dateArbitrary = fc.integer({ min: 0, max: 40_000 }).map(fromEpochDay);

describe('getPeriodRange', () => {
  it.each([
    ['2027-01-10', 'week', '2027-01-04', '2027-01-10'],
    ['2027-01-01', 'week', '2026-12-28', '2027-01-03'],
    ['2028-02-10', 'month', '2028-02-01', '2028-02-29'],
    ['2027-06-15', 'year', '2027-01-01', '2027-12-31'],
  ])('puts %s in the %s from %s to %s', (date, period, startDate, endDate) => {
    expect(getPeriodRange(date, period)).toEqual({ startDate, endDate });
  });

  it('starts every week on Monday', () => {
    fc.assert(
      fc.property(dateArbitrary, (date) => {
        expect(getWeekday(getPeriodRange(date, 'week').startDate)).toBe(1);
      }),
    );
  });
});

describe('addDays', () => {
  it('is the inverse of countDaysBetween', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: -999, max: 999 }), (date, dayCount) => {
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      }),
    );
  });
});

describe('addPeriods', () => {
  it('clamps the day to the length of the target month', () => {
    expect(addPeriods('2027-01-31', 1, 'month')).toBe('2027-02-28');
  });
});

describe('isLocalDate', () => {
  it.each(['2027-02-30', '2027-1-5', '2027-01-05T00:00:00Z', ''])('rejects "%s"', (text) => {
    expect(isLocalDate(text)).toBe(false);
  });
});

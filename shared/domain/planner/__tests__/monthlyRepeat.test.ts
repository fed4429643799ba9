import fc from 'fast-check';

import { createFormatter } from '../../formatter';
import { describeRepeat } from '../labels';
import { listNextDates, listOccurrenceDates } from '../repeat';

const createMonthly = (dayOfMonth, intervalMonths = 1) => ({
  rule: 'monthly',
  intervalMonths,
  dayOfMonth,
});
const createMonthlyWeekday = (weekOfMonth, weekday) => ({
  rule: 'monthlyWeekday',
  intervalMonths: 1,
  weekOfMonth,
  weekday,
});

it.each([
  [createMonthly(31), ['2027-01-31', '2027-02-28', '2027-03-31']],
  [createMonthly(1, 3), ['2027-02-01', '2027-05-01', '2027-08-01']],
  [createMonthlyWeekday(1, 1), ['2027-02-01', '2027-03-01', '2027-04-05']],
  [createMonthlyWeekday(5, 5), ['2027-01-29', '2027-02-26', '2027-03-26']],
  [{ rule: 'yearly', month: 2, dayOfMonth: 29 }, ['2027-02-28', '2028-02-29', '2029-02-28']],
])('starts %j on 21 January 2027', (repeat, expected) => {
  const schedule = { repeat, startDate: '2027-01-21', endDate: null };

  expect(listNextDates(schedule, '2027-01-21', 3)).toEqual(expected);
});

it.each([
  [createMonthly(1), 'Monthly on the 1st'],
  [createMonthly(12), 'Monthly on the 12th'],
  [createMonthly(23, 6), 'Every 6 months on the 23rd'],
  [createMonthly(31), 'Monthly on the last day'],
  [createMonthlyWeekday(5, 5), 'Monthly on the last Friday'],
])('describes %j', (repeat, expected) => {
  const formatter = createFormatter({ languageTag: 'en-GB', uses24HourClock: null }, '2027-01-21');

  expect(describeRepeat(repeat, formatter)).toBe(expected);
});

describe('against a calendar that tests every day', () => {
  // The oracle shares no code with the rules.
  const MONTHS = Array.from({ length: 60 }, (_, monthIndex) =>
    Array.from(
      { length: 31 },
      (_day, dayIndex) => new Date(Date.UTC(2027, monthIndex, dayIndex + 1)),
    ).filter((day) => day.getUTCMonth() === monthIndex % 12),
  );
  const toText = (day) => day.toISOString().slice(0, 10);
  const DATES = MONTHS.flat().map(toText);

  function pickDay(repeat, days) {
    const candidates =
      repeat.rule === 'monthlyWeekday'
        ? days.filter((day) => day.getUTCDay() === repeat.weekday % 7)
        : days;
    return toText(candidates[(repeat.weekOfMonth ?? repeat.dayOfMonth) - 1] ?? candidates.at(-1));
  }

  function listOracleDates(repeat, startDate) {
    return MONTHS.filter(
      (_days, index) => repeat.rule !== 'yearly' || index % 12 === repeat.month - 1,
    )
      .map((days) => pickDay(repeat, days))
      .filter((date) => date >= startDate)
      .filter((_date, index) => index % (repeat.intervalMonths ?? 1) === 0);
  }

  const createInteger = (max) => fc.integer({ min: 1, max });
  const dateArbitrary = fc.noBias(fc.nat(900)).map((index) => DATES[index]);

  it.each([
    ['monthly', { intervalMonths: createInteger(12), dayOfMonth: createInteger(31) }],
    [
      'monthlyWeekday',
      {
        intervalMonths: createInteger(12),
        weekOfMonth: createInteger(5),
        weekday: createInteger(7),
      },
    ],
    ['yearly', { month: createInteger(12), dayOfMonth: createInteger(31) }],
  ])('gives the same dates for %s, wherever the range starts', (rule, fields) => {
    const repeatArbitrary = fc.record({ rule: fc.constant(rule), ...fields });
    fc.assert(
      fc.property(repeatArbitrary, dateArbitrary, dateArbitrary, (repeat, startDate, fromDate) => {
        const range = { startDate: fromDate, endDate: '2031-12-31' };

        expect(listOccurrenceDates({ repeat, startDate, endDate: null }, range)).toEqual(
          listOracleDates(repeat, startDate).filter((date) => date >= fromDate),
        );
      }),
    );
  });
});

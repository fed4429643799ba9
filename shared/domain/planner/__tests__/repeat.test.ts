import fc from 'fast-check';

import { parseInput } from '../../fieldSchemas';
import { addDays, countDaysBetween, getWeekday, listDates } from '../../localDate';
import { listNextDates, listOccurrenceDates, repeatSchema } from '../repeat';
import { previewSchedule } from '../schedulePreview';

const createSchedule = (repeat, startDate, endDate = null) => ({ repeat, startDate, endDate });

describe('listNextDates', () => {
  it('skips the weekend for weekdays', () => {
    const schedule = createSchedule({ rule: 'weekdays' }, '2027-01-11');

    expect(listNextDates(schedule, '2027-01-15', 2)).toEqual(['2027-01-15', '2027-01-18']);
  });

  it('counts an interval from startDate', () => {
    const schedule = createSchedule({ rule: 'everyN', intervalDays: 365 }, '2027-03-01');

    expect(listNextDates(schedule, '2027-03-02', 2)).toEqual(['2028-02-29', '2029-02-28']);
  });

  it('stops at endDate', () => {
    const schedule = createSchedule({ rule: 'daily' }, '2027-01-11', '2027-01-12');

    expect(listNextDates(schedule, '2027-01-01', 3)).toEqual(['2027-01-11', '2027-01-12']);
  });
});

describe('listOccurrenceDates', () => {
  const dateArbitrary = fc.nat(400).map((offset) => addDays('2027-01-01', offset));

  it('returns exactly the chosen weekdays', () => {
    const weekdaysArbitrary = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
    fc.assert(
      fc.property(weekdaysArbitrary, dateArbitrary, (weekdays, startDate) => {
        const range = { startDate, endDate: addDays(startDate, 30) };
        const schedule = createSchedule({ rule: 'weekly', weekdays }, startDate);

        expect(listOccurrenceDates(schedule, range)).toEqual(
          listDates(range).filter((date) => weekdays.includes(getWeekday(date))),
        );
      }),
    );
  });

  it('returns exactly the multiples of intervalDays, wherever the range starts', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 40 }), dateArbitrary, (intervalDays, startDate) => {
        const range = { startDate, endDate: addDays(startDate, 60) };
        const schedule = createSchedule({ rule: 'everyN', intervalDays }, '2027-01-01');

        expect(listOccurrenceDates(schedule, range)).toEqual(
          listDates(range).filter(
            (date) => countDaysBetween('2027-01-01', date) % intervalDays === 0,
          ),
        );
      }),
    );
  });
});

describe('repeatSchema', () => {
  it('requires a weekday for a weekly rule', () => {
    expect(() => parseInput(repeatSchema, { rule: 'weekly', weekdays: [] })).toThrow(
      'Choose at least one day.',
    );
  });

  it.each([0, 366, 1.5, NaN])('rejects intervalDays %p', (intervalDays) => {
    expect(() => parseInput(repeatSchema, { rule: 'everyN', intervalDays })).toThrow(
      'Choose between 1 and 365 days.',
    );
  });
});

describe('previewSchedule', () => {
  it('lists three dates from the start of a new series', () => {
    const input = { dueDate: '2027-01-21', repeat: { rule: 'weekly', weekdays: [1, 4, 6] } };

    expect(previewSchedule(null, input, '2027-01-21').dates).toEqual([
      '2027-01-21',
      '2027-01-23',
      '2027-01-25',
    ]);
  });
});

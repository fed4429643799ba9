import { createFormatter } from '@/shared/domain/formatter';
import { addDays, getPeriodRange } from '@/shared/domain/localDate';

import { describeLoad, getPostponedDate, getWeekAhead } from '../weekAhead';

const TODAY = '2027-01-21';
const FORMATTER = createFormatter({ languageTag: 'en-GB', uses24HourClock: true }, TODAY);

it.each([
  ['2027-01-21', '2027-01-25'],
  ['2027-01-14', '2027-01-18'],
  ['2026-06-01', '2027-01-18'],
])('after reviewing the week of %s, plans the week from %s', (date, expectedDate) => {
  expect(getWeekAhead(getPeriodRange(date, 'week'), TODAY).startDate).toBe(expectedDate);
});

it.each([
  ['2027-01-15', '2027-01-22'],
  ['2027-01-12', TODAY],
])('postpones a task of %s to %s in the current week', (dueDate, expectedDate) => {
  expect(getPostponedDate(dueDate, getPeriodRange(TODAY, 'week'), TODAY)).toBe(expectedDate);
});

it.each([
  [[3, 5, 2, 7, 3, 0, 2], 'Thursday is full, and Saturday is free.'],
  [[1, 1, 1, 1, 1, 0, 0], 'Saturday and Sunday are free.'],
  [[1, 0, 0, 0, 0, 0, 0], '6 days are free.'],
  [[8, 8, 8, 8, 8, 8, 8], '56 tasks, and no day stands out.'],
  [[0, 0, 0, 0, 0, 0, 0], 'The whole week is free.'],
])('describes the task counts %j as %j', (taskCounts, expectedText) => {
  const days = taskCounts.map((count, index) => ({
    date: addDays('2027-01-25', index),
    tasks: new Array(count),
  }));

  expect(describeLoad(days, FORMATTER)).toBe(expectedText);
});

import { createFormatter } from '@/shared/domain/formatter';

import { describeAddedTasks } from '../describeAddedTasks';

const TODAY = '2027-01-21';
const TOMORROW = '2027-01-22';
const FORMATTER = createFormatter({ languageTag: 'en-GB', uses24HourClock: true }, TODAY);

it.each([
  [[TOMORROW], 'Added to tomorrow'],
  [[null], 'Added to Someday'],
  [[TODAY, TODAY], 'Added 2 tasks to today'],
  [[TODAY, TOMORROW, null, TOMORROW], 'Added 4 tasks: 2 to tomorrow, 1 to Someday'],
])('describes tasks due on %j', (dueDates, expected) => {
  expect(describeAddedTasks(dueDates, TODAY, FORMATTER)).toBe(expected);
});

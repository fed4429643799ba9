import { createFormatter } from '@/shared/domain/formatter';

import { formatRecordDate } from '../formatRecordDate';

const TODAY = '2027-01-24';

it.each([
  ['2027-01-23', 'Yesterday'],
  ['2027-01-24', 'Today'],
  ['2027-01-25', 'Monday 25 January'],
])('names a record of %s "%s"', (date, expected) => {
  const formatter = createFormatter({ languageTag: 'en-GB', uses24HourClock: true }, TODAY);

  expect(formatRecordDate(date, TODAY, formatter)).toBe(expected);
});

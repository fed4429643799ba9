import { createFormatter } from '@/shared/domain/formatter';

import { formatEditTime } from '../formatEditTime';

const TODAY = '2027-01-21';

it.each([
  ['2027-01-21', '07:58'],
  ['2027-01-20', 'Yesterday'],
  ['2027-01-15', 'Fri'],
  ['2027-01-14', '14 Jan'],
  ['2026-12-28', '28 Dec 2026'],
])('formats an edit on %s as %s', (date, expected) => {
  const formatter = createFormatter({ languageTag: 'en-GB', uses24HourClock: true }, TODAY);

  expect(formatEditTime({ date, minuteOfDay: 478 }, TODAY, formatter)).toBe(expected);
});

import * as v from 'valibot';

import { createEntryFormSchema } from '../exerciseEntry';

const CLOCK = { getTime: () => Date.parse('2027-01-11T09:00Z'), getTimeZone: () => 'UTC' };

function parseForm(changes) {
  return v.safeParse(createEntryFormSchema(CLOCK, null), {
    categoryId: '3f2b8c1e-5d4a-4b6f-9c7d-1a2b3c4d5e6f',
    dateTime: { date: '2027-01-11', minuteOfDay: 420 },
    minutes: '20',
    count: '',
    note: '',
    exercises: [],
    ...changes,
  });
}

describe('createEntryFormSchema', () => {
  it.each([' 30 ', '30.0', '30,0', '３０'])('reads "%s" as 30 minutes', (minutes) => {
    expect(parseForm({ minutes }).output.minutes).toBe(30);
  });

  it.each(['', '7,5', '-5', '1e2'])('rejects "%s" minutes', (minutes) => {
    expect(parseForm({ minutes }).issues[0].message).toBe('Enter whole minutes, from 1 to 600.');
  });

  it('reads a blank count as null', () => {
    expect(parseForm({ count: ' ' }).output.count).toBeNull();
  });

  it.each(['1,000', '1.000', '1 000'])('reads the count "%s" as 1000', (count) => {
    expect(parseForm({ count }).output.count).toBe(1000);
  });

  it.each(['0', '7,5', 'ten'])('rejects the count "%s"', (count) => {
    expect(parseForm({ count }).success).toBe(false);
  });
});

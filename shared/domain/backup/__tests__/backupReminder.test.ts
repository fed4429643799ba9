import { isBackupReminderDue } from '../backupReminder';

it.each([
  ['without data', null, null, false],
  ['after 6 days of data', '2027-04-15', null, false],
  ['after 7 days of data', '2027-04-14', null, true],
  ['89 days after an answer or a backup', '2026-01-01', '2027-01-22T09:00Z', false],
  ['90 days after an answer or a backup', '2026-01-01', '2027-01-21T23:00Z', true],
])(
  '%s (first record %s, postponed %s), the reminder is due: %s',
  (_, firstRecordDate, time, isDue) => {
    const postponingTimes = [null, time && Date.parse(time)];

    expect(
      isBackupReminderDue({
        today: '2027-04-21',
        timeZone: 'UTC',
        firstRecordDate,
        postponingTimes,
      }),
    ).toBe(isDue);
  },
);

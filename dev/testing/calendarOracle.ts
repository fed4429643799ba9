import fc from 'fast-check';

// A naive calendar for property tests. It shares no code with shared/domain.

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_DAY = 1440;

/** Lord Howe changes by 30 minutes, and Santiago skips and repeats the hour at midnight. */
const TIME_ZONES = [
  'Europe/London',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

/** Each is a few days before a year end, a leap day or a daylight saving change. */
const START_DATES = [
  '2026-12-24',
  '2027-03-08',
  '2027-03-24',
  '2027-08-30',
  '2027-09-28',
  '2027-10-26',
  '2027-12-26',
  '2028-02-22',
];

/** Generates a time zone, ascending `instants`, and a `now` that is not before any of them. */
export const timelineArbitrary = fc
  .record({
    timeZone: fc.constantFrom(...TIME_ZONES),
    startDate: fc.constantFrom(...START_DATES),
    gapMinutes: fc.array(fc.noBias(fc.integer({ min: 0, max: 1.6 * MINUTES_PER_DAY })), {
      minLength: 1,
      maxLength: 40,
      size: 'max',
    }),
  })
  .map(({ timeZone, startDate, gapMinutes }) => {
    let now = Date.parse(startDate);
    const instants = gapMinutes.map((minutes) => {
      const instant = now;
      now += minutes * MS_PER_MINUTE;
      return instant;
    });
    return { timeZone, instants, now };
  });

export function getNaiveDate(instant: number, timeZone: string): string {
  // Swedish dates have the form YYYY-MM-DD.
  return new Date(instant).toLocaleDateString('sv-SE', { timeZone });
}

export function getNaivePreviousDate(date: string): string {
  const day = new Date(date);
  day.setUTCDate(day.getUTCDate() - 1);
  return day.toISOString().slice(0, 10);
}

/** Returns a key that two dates share exactly if they are in the same `period`. */
export function getNaivePeriodKey(date: string, period: 'week' | 'month' | 'year'): string {
  if (period !== 'week') {
    return date.slice(0, period === 'month' ? 7 : 4);
  }
  const isMonday = new Date(date).getUTCDay() === 1;
  return isMonday ? date : getNaivePeriodKey(getNaivePreviousDate(date), period);
}

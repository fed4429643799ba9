import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import utc from 'dayjs/plugin/utc';

import { ImportError } from '../importError';

dayjs.extend(customParseFormat);
dayjs.extend(utc);

// Strava's American, British, German and early formats, without commas. A spreadsheet drops the
// seconds. Dates with slashes are left out, because their day and month can be either way round.
const DATE_FORMATS = ['MMM D YYYY', 'D MMM YYYY', 'DD.MM.YYYY', 'YYYY-MM-DD'].flatMap((date) =>
  ['h:mm:ss A', 'HH:mm:ss', 'H:mm:ss', 'HH:mm'].map((time) => `${date} ${time}`),
);

/** Returns the epoch milliseconds of a date in Strava's list, which is in UTC. */
export function parseStravaDate(text: string): number {
  const normalizedText = text
    .replace(/[\s,]+/g, ' ')
    .replace('Sept ', 'Sep ')
    .trim();
  const format = DATE_FORMATS.find((other) => dayjs.utc(normalizedText, other, true).isValid());
  if (format === undefined) {
    throw new ImportError('csvValue', { detail: `The date “${text}” can’t be read.` });
  }
  return dayjs.utc(normalizedText, format, true).valueOf();
}

/** Reads a point or a comma as the decimal mark. Returns NaN for an empty field. */
export function parseStravaNumber(text = ''): number {
  if (text === '') {
    return NaN;
  }
  const value = Number(text.replace(/\s/g, '').replace(',', '.'));
  if (Number.isNaN(value)) {
    throw new ImportError('csvValue', { detail: `The number “${text}” can’t be read.` });
  }
  return value;
}

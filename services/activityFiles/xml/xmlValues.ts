import { MS_PER_MINUTE, MS_PER_SECOND } from '@/shared/domain/localDate';

const DATE_TIME =
  /^\s*(\d{4})-(\d\d)-(\d\d)[T ](\d\d):(\d\d):(\d\d(?:\.\d+)?) ?(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?\s*$/i;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

/** Returns NaN for missing or blank text, which `Number` would read as 0. */
export function parseNumber(text: string | undefined): number {
  return text?.trim() ? Number(text) : NaN;
}

function getOffsetMinutes(match: RegExpExecArray): number {
  const minutes = Number(match[8] ?? 0) * 60 + Number(match[9] ?? 0);
  return match[7] === '-' ? -minutes : minutes;
}

/**
 * Returns the epoch milliseconds of an XML date and time, or NaN. A time without an offset is UTC,
 * as GPX specifies; `Date.parse` would read it as local time.
 */
export function parseInstant(text: string | undefined): number {
  const match = DATE_TIME.exec(text ?? '');
  if (!match) {
    return NaN;
  }
  const [, year, month, day, hour, minute, seconds] = match;
  return (
    Date.UTC(Number(year), Number(month) - 1, Number(day), Number(hour), Number(minute)) +
    Math.round(Number(seconds) * MS_PER_SECOND) -
    getOffsetMinutes(match) * MS_PER_MINUTE
  );
}

/** Returns `minutes` if it is a possible UTC offset, and otherwise null. */
export function toUtcOffset(minutes: number): number | null {
  return Number.isInteger(minutes) && Math.abs(minutes) <= MAX_UTC_OFFSET_MINUTES ? minutes : null;
}

/** Returns null for `Z` and `+00:00`, which programs write wherever the activity took place. */
export function parseUtcOffset(text: string | undefined): number | null {
  const match = DATE_TIME.exec(text ?? '');
  return match && (toUtcOffset(getOffsetMinutes(match)) || null);
}

import { DAYS_PER_WEEK } from '@/shared/domain/localDate';

// Sources of regular expressions, without capturing groups, and the parsers of what they match.

export const WEEKDAY = '(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?s?\\b)';
export const MONTH =
  '(?:(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\b)';
export const ORDINAL = '(?:\\d{1,2}(?:st|nd|rd|th))';

const COUNTS_BY_WORD: Record<string, number> = {
  a: 1,
  one: 1,
  other: 2,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  ten: 10,
};

export const COUNT = `(?:\\d{1,3}|${Object.keys(COUNTS_BY_WORD).join('|')})`;

export function parseCount(text: string): number {
  return COUNTS_BY_WORD[text.toLowerCase()] ?? Number(text);
}

const WEEKDAY_PREFIXES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/** Returns the ISO weekday of a `WEEKDAY`. */
export function parseWeekday(text: string): number {
  return WEEKDAY_PREFIXES.indexOf(text.slice(0, 3).toLowerCase()) + 1;
}

const RANGE_SEPARATOR = '(?: ?[-–] ?| to | through )';
const WEEKDAY_RANGE = `${WEEKDAY}(?:${RANGE_SEPARATOR}${WEEKDAY})?`;

/** Such as "Mon, Wed and Fri", "Mon/Thu" or "Monday to Friday". */
export const WEEKDAY_LIST = `(?:${WEEKDAY_RANGE}(?:(?: ?[,&/] ?(?:and )?| and | )${WEEKDAY_RANGE})*)`;

const WEEKDAY_RANGE_PATTERN = new RegExp(`(${WEEKDAY})(?:${RANGE_SEPARATOR}(${WEEKDAY}))?`, 'gi');

/** Returns the ISO weekdays of a `WEEKDAY_LIST`. A range may wrap, as "Fri-Mon" does. */
export function parseWeekdayList(text: string): number[] {
  return [...text.matchAll(WEEKDAY_RANGE_PATTERN)].flatMap(([, first = '', last = first]) => {
    const firstWeekday = parseWeekday(first);
    const length = ((parseWeekday(last) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
    return Array.from({ length }, (_, offset) => ((firstWeekday + offset - 1) % DAYS_PER_WEEK) + 1);
  });
}

import { DAYS_PER_WEEK } from '@/shared/domain/localDate';

// Sources of regular expressions, without capturing groups, and the parsers of what they match.

export const WEEKDAY = '(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?s?\\b)';
export const MONTH =
  '(?:(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\b)';
export const ORDINAL = '(?:\\d{1,2}(?:st|nd|rd|th))';

export const TOMORROW = '(?:tomorrow|tmrw?)';
export const DAY_PART = '(?:morning|afternoon|evening|night)';

const DAY = `(?:${ORDINAL}|\\d{1,2})`;

/** Such as "3 March", "the 3rd of March" or "Mar. 3". */
export const DAY_AND_MONTH = `(?:(?:the )?${DAY}(?: of)? ${MONTH}|${MONTH}\\.? (?:the )?${DAY})`;

/** The one `DAY_AND_MONTH` that most years lack. */
export const LEAP_DAY =
  '(?:(?:the )?29(?:th)?(?: of)? feb(?:ruary)?|feb(?:ruary)?\\.? (?:the )?29(?:th)?)';

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const COUNTS_BY_WORD: Record<string, number> = {
  ...Object.fromEntries(NUMBER_WORDS.map((word, index) => [word, index + 1])),
  a: 1,
  other: 2,
};

export const COUNT = `(?:\\d{1,3}|a|${NUMBER_WORDS.join('|')})`;

/** The count after "every". */
export const INTERVAL = `(?:${COUNT}|other)`;

/** Returns the number of a `COUNT` or an `INTERVAL`. */
export function parseCount(text: string): number {
  return COUNTS_BY_WORD[text.toLowerCase()] ?? Number(text);
}

export const WEEKEND_DAYS = [6, 7];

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

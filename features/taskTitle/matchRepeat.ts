import * as v from 'valibot';

import { DAYS_PER_WEEK } from '@/shared/domain/localDate';
import { repeatSchema, type Repeat } from '@/shared/domain/planner/repeat';

import { matchPattern, type TitleMatch } from './titleMatch';

/** `weekly` without weekdays repeats on the weekday of the due date. */
export type TypedRepeat = Repeat | { rule: 'weekly'; weekdays?: undefined };

const WEEKDAY_PREFIXES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const WEEKDAY = '(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?s?)\\b';
const WEEKDAY_LIST = `${WEEKDAY}(?:(?:\\s*[,&/]\\s*(?:and\\s+)?|\\s+and\\s+|\\s+)${WEEKDAY})*`;
const PLURAL_WEEKDAY_LOOKAHEAD = '(?=[a-z]+days\\b)';

const COUNT_WORDS: Record<string, number> = { other: 2, two: 2, three: 3, four: 4, five: 5 };

function parseWeekdays(text: string): TypedRepeat {
  const words = text.toLowerCase().split(/[^a-z]+/);
  const weekdays = words.map((word) => WEEKDAY_PREFIXES.indexOf(word.slice(0, 3)) + 1);
  return v.parse(repeatSchema, { rule: 'weekly', weekdays: weekdays.filter(Boolean) });
}

function parseInterval([, count = '', unit = '']: RegExpExecArray): TypedRepeat | undefined {
  const unitDays = unit.toLowerCase() === 'week' ? DAYS_PER_WEEK : 1;
  const intervalDays = (COUNT_WORDS[count.toLowerCase()] ?? Number(count)) * unitDays;
  const result = v.safeParse(repeatSchema, { rule: 'everyN', intervalDays });
  return result.success ? result.output : undefined;
}

// "Daily" and "weekly" count only as the last word; elsewhere they describe the task itself.
const RULES: [RegExp, (match: RegExpExecArray) => TypedRepeat | undefined][] = [
  [/\b(?:(?:every|each) day\b|(?:daily|everyday)$)/gi, () => ({ rule: 'daily' })],
  [/\b(?:(?:every|each) weekday\b|on weekdays\b|weekdays$)/gi, () => ({ rule: 'weekdays' })],
  [/\b(?:(?:every|each) weekend|(?:on|at) weekends)\b/gi, () => parseWeekdays('sat sun')],
  [/\bevery (\d+|other|two|three|four|five) (day|week)s?\b/gi, parseInterval],
  [
    new RegExp(`\\b(?:every |each |on ${PLURAL_WEEKDAY_LOOKAHEAD})(${WEEKDAY_LIST})`, 'gi'),
    ([, weekdayList = '']) => parseWeekdays(weekdayList),
  ],
  [/\b(?:(?:every|each) week\b|weekly$)/gi, () => ({ rule: 'weekly' })],
];

export function matchRepeat(title: string): TitleMatch<TypedRepeat> | undefined {
  return RULES.map(([pattern, getValue]) => matchPattern(title, pattern, getValue)).find(Boolean);
}

import * as v from 'valibot';

import { DAYS_PER_WEEK, getDayOfMonth, type LocalDate } from '@/shared/domain/localDate';
import {
  findMatchingDate,
  LAST_DAY_OF_MONTH,
  repeatSchema,
  type Repeat,
} from '@/shared/domain/planner/repeat';
import { createRepeat } from '@/shared/domain/planner/repeatFromDate';

import {
  DAY_AND_MONTH,
  DAY_PART,
  INTERVAL,
  LEAP_DAY,
  ORDINAL,
  parseCount,
  parseWeekday,
  parseWeekdayList,
  WEEKDAY,
  WEEKDAY_LIST,
  WEEKEND_DAYS,
} from './calendarWords';
import { isModifier, isSubject } from './phraseContext';
import { createPhrasePattern, matchPattern, type TitleMatch } from './titleMatch';

/** A typed rule, which may depend on its first date: "weekly" repeats on that date's weekday. */
export interface TypedRepeat {
  /** The first date is the first one that matches this rule. */
  startRule: Repeat;
  getRepeat: (firstDate: LocalDate) => Repeat;
}

const DAILY: Repeat = { rule: 'daily' };
const WORKING_WEEK = [1, 2, 3, 4, 5];
const WEEKS_OF_MONTH = ['first|1st', 'second|2nd', 'third|3rd', 'fourth|4th', 'last'];
const DAYS_OF_MONTH_BY_WORD: Record<string, number> = { first: 1, last: LAST_DAY_OF_MONTH };

const EVERY = '(?:every|each)';
const EXCEPTION = `,? (?:except|but|but not|except on|except for) (weekends?|${WEEKDAY_LIST})`;
const WEEKS = `(?:${EVERY} (?:(${INTERVAL}) )?weeks?|weekly)`;
const MONTHS = `(?:${EVERY} (?:(${INTERVAL}) )?months?|monthly)`;
const YEARLY = `(?:${EVERY} year|yearly|annually)`;
const NTH_WEEKDAY = `(?:${WEEKS_OF_MONTH.join('|')}) ${WEEKDAY}`;
const DAY_OF_MONTH = `(${NTH_WEEKDAY}|${ORDINAL}(?: day)?|(?:first|last) day|first(?= of ))`;

function createFixedRule(repeat: Repeat): TypedRepeat {
  return { startRule: repeat, getRepeat: () => repeat };
}

function createWeekdayRule(typedWeekdays: number[], exceptionText = ''): TypedRepeat {
  const exceptions = /^weekend/i.test(exceptionText)
    ? WEEKEND_DAYS
    : parseWeekdayList(exceptionText);
  const weekdays = [...new Set(typedWeekdays)].filter((day) => !exceptions.includes(day)).sort();
  if (weekdays.length === DAYS_PER_WEEK) {
    return createFixedRule(DAILY);
  }
  const isWorkingWeek = weekdays.join() === WORKING_WEEK.join();
  return createFixedRule(isWorkingWeek ? { rule: 'weekdays' } : { rule: 'weekly', weekdays });
}

function createWeeklyRule(countText = '1', weekdayText = ''): TypedRepeat | undefined {
  const weekCount = parseCount(countText);
  const weekdays = parseWeekdayList(weekdayText);
  if (weekCount === 1 && weekdays.length > 0) {
    return createWeekdayRule(weekdays);
  }
  if (weekdays.length > 1) {
    return undefined;
  }
  return {
    startRule: weekdays.length === 1 ? { rule: 'weekly', weekdays } : DAILY,
    getRepeat: (firstDate) =>
      weekCount === 1
        ? createRepeat('weekly', firstDate)
        : { rule: 'everyN', intervalDays: weekCount * DAYS_PER_WEEK },
  };
}

function parseMonthlyRepeat(dayText: string, intervalMonths: number): Repeat {
  const [position = '', unit = 'day'] = dayText.toLowerCase().split(' ');
  if (unit === 'day') {
    const dayOfMonth = DAYS_OF_MONTH_BY_WORD[position] ?? parseInt(position);
    return { rule: 'monthly', intervalMonths, dayOfMonth };
  }
  const weekOfMonth = WEEKS_OF_MONTH.findIndex((names) => names.includes(position)) + 1;
  return { rule: 'monthlyWeekday', intervalMonths, weekOfMonth, weekday: parseWeekday(unit) };
}

function createMonthlyRule(countText = '1', dayText?: string): TypedRepeat {
  const intervalMonths = parseCount(countText);
  return {
    startRule: dayText ? parseMonthlyRepeat(dayText, 1) : DAILY,
    getRepeat: (firstDate) =>
      dayText
        ? parseMonthlyRepeat(dayText, intervalMonths)
        : { rule: 'monthly', intervalMonths, dayOfMonth: getDayOfMonth(firstDate) },
  };
}

const YEARLY_RULE: TypedRepeat = {
  startRule: DAILY,
  getRepeat: (firstDate) => createRepeat('yearly', firstDate),
};

type RuleParser = (...groups: (string | undefined)[]) => TypedRepeat | undefined;

/** The first phrase that matches counts, so a phrase precedes the shorter ones that it contains. */
const PHRASES: [source: string, parseRule: RuleParser][] = [
  [
    `(?:on |by )?(?:the |${EVERY} )?${DAY_OF_MONTH} (?:of the month|(?:of )?${MONTHS})`,
    (day, count) => createMonthlyRule(count, day),
  ],
  [`(?:at |by )?(?:the )?end of ${MONTHS}`, (count) => createMonthlyRule(count, 'last day')],
  [`${MONTHS}(?: on (?:the )?${DAY_OF_MONTH})?`, createMonthlyRule],
  [`${EVERY} quarter|quarterly`, () => createMonthlyRule('3')],
  [
    // The first date may be a 28 February, from which the rule could not be derived.
    `(?:on |by )?${LEAP_DAY} ${YEARLY}|(?:${EVERY}|${YEARLY}(?: on)?) ${LEAP_DAY}`,
    () => createFixedRule({ rule: 'yearly', month: 2, dayOfMonth: 29 }),
  ],
  [`${YEARLY}|${EVERY}(?= ${DAY_AND_MONTH})`, () => YEARLY_RULE],
  [`${EVERY} (${NTH_WEEKDAY}|${ORDINAL})`, (day) => createMonthlyRule('1', day)],
  [`(?:on )?(${WEEKDAY_LIST}) ${WEEKS}`, (days, count) => createWeeklyRule(count, days)],
  [`${WEEKS}(?: on (${WEEKDAY_LIST}))?`, createWeeklyRule],
  [`every (other) (${WEEKDAY})`, createWeeklyRule],
  [`every fortnight|fortnightly`, () => createWeeklyRule('2')],
  [
    `every (${INTERVAL}) days?`,
    (count = '') => createFixedRule({ rule: 'everyN', intervalDays: parseCount(count) }),
  ],
  [
    `(?:${EVERY} (?:day|${DAY_PART})|everyday|daily|nightly)(?:${EXCEPTION})?`,
    (exception) => createWeekdayRule([...WORKING_WEEK, ...WEEKEND_DAYS], exception),
  ],
  [
    `(?:${EVERY} (?:weekday|work ?day)|(?:on )?weekdays)(?:${EXCEPTION})?`,
    (exception) => createWeekdayRule(WORKING_WEEK, exception),
  ],
  [`${EVERY} weekend|(?:on|at) weekends`, () => createWeekdayRule(WEEKEND_DAYS)],
  [
    // Without "every", only "on Tuesdays", "Mondays and Fridays" and "Mon/Wed/Fri" are repeats.
    `(?:${EVERY} |on (?=[a-z]+days\\b)|(?=[a-z]+days(?:,| and| &) [a-z]+days\\b)|(?:on )?(?=${WEEKDAY} ?/))(${WEEKDAY_LIST})`,
    (days = '') => createWeekdayRule(parseWeekdayList(days)),
  ],
];

const PATTERNS = PHRASES.map(([source, parseRule]) => ({
  pattern: createPhrasePattern(source),
  parseRule,
}));

/** Returns the rule and its first date on or after `fromDate`. */
export function resolveRepeat({ startRule, getRepeat }: TypedRepeat, fromDate: LocalDate) {
  const schedule = { repeat: startRule, startDate: fromDate, endDate: null };
  const firstDate = findMatchingDate(schedule, fromDate);
  return { repeat: getRepeat(firstDate), firstDate };
}

export function matchRepeat(title: string, today: LocalDate): TitleMatch<TypedRepeat> | undefined {
  const isValid = ({ startRule, getRepeat }: TypedRepeat) =>
    v.is(repeatSchema, startRule) && v.is(repeatSchema, getRepeat(today));
  return PATTERNS.map(({ pattern, parseRule }) =>
    matchPattern(title, pattern, ([text, ...groups], surroundings) => {
      const rule = parseRule(...groups);
      const isOwnPhrase = !isSubject(text, surroundings) && !isModifier(text, surroundings);
      return rule && isOwnPhrase && isValid(rule) ? rule : undefined;
    }),
  ).find(Boolean);
}

import * as v from 'valibot';

import { DAYS_PER_WEEK, type LocalDate } from '@/shared/domain/localDate';
import {
  findMatchingDate,
  LAST_DAY_OF_MONTH,
  repeatSchema,
  type Repeat,
} from '@/shared/domain/planner/repeat';
import { createRepeat } from '@/shared/domain/planner/repeatFromDate';

import {
  COUNT,
  ORDINAL,
  parseCount,
  parseWeekday,
  parseWeekdayList,
  WEEKDAY,
  WEEKDAY_LIST,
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
const WEEKEND = [6, 7];
const WEEKS_OF_MONTH = ['first|1st', 'second|2nd', 'third|3rd', 'fourth|4th', 'last'];

const EVERY = '(?:every|each)';
const EXCEPTION = `,? (?:except|but|but not|except on|except for) (weekends?|${WEEKDAY_LIST})`;
const WEEKS = `(?:${EVERY} (?:(${COUNT}) )?weeks?|weekly)`;
const MONTHS = `(?:${EVERY} (?:(${COUNT}) )?months?|monthly)`;
const NTH_WEEKDAY = `(?:${WEEKS_OF_MONTH.join('|')}) ${WEEKDAY}`;
const DAY_OF_MONTH = `(${NTH_WEEKDAY}|${ORDINAL}|last day)`;

function createFixedRule(repeat: Repeat): TypedRepeat {
  return { startRule: repeat, getRepeat: () => repeat };
}

function createWeekdayRule(typedWeekdays: number[], exceptionText = ''): TypedRepeat {
  const exceptions = /^weekend/i.test(exceptionText) ? WEEKEND : parseWeekdayList(exceptionText);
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
    const dayOfMonth = position === 'last' ? LAST_DAY_OF_MONTH : parseInt(position);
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
        : { rule: 'monthly', intervalMonths, dayOfMonth: Number(firstDate.slice(-2)) },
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
    `(?:on )?(?:the |${EVERY} )?${DAY_OF_MONTH} (?:of the month|(?:of )?${MONTHS})`,
    (day, count) => createMonthlyRule(count, day),
  ],
  [`${MONTHS}(?: on the ${DAY_OF_MONTH})?`, createMonthlyRule],
  [`${EVERY} (${NTH_WEEKDAY})`, (day) => createMonthlyRule('1', day)],
  [`${EVERY} year|yearly|annually`, () => YEARLY_RULE],
  [`(?:on )?(${WEEKDAY_LIST}) ${WEEKS}`, (days, count) => createWeeklyRule(count, days)],
  [`${WEEKS}(?: on (${WEEKDAY_LIST}))?`, createWeeklyRule],
  [`every (other) (${WEEKDAY})`, createWeeklyRule],
  [`every fortnight|fortnightly`, () => createWeeklyRule('2')],
  [
    `every (${COUNT}) days?`,
    (count = '') => createFixedRule({ rule: 'everyN', intervalDays: parseCount(count) }),
  ],
  [
    `(?:${EVERY} day|everyday|daily)(?:${EXCEPTION})?`,
    (exception) => createWeekdayRule([...WORKING_WEEK, ...WEEKEND], exception),
  ],
  [
    `(?:${EVERY} weekday|(?:on )?weekdays)(?:${EXCEPTION})?`,
    (exception) => createWeekdayRule(WORKING_WEEK, exception),
  ],
  [`${EVERY} weekend|(?:on|at) weekends`, () => createWeekdayRule(WEEKEND)],
  [
    // Without "every", only "on Tuesdays" and "Mon/Wed/Fri" are repeats.
    `(?:${EVERY} |on (?=[a-z]+days\\b)|(?:on )?(?=${WEEKDAY} ?/))(${WEEKDAY_LIST})`,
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

import { parse } from 'chrono-node/en';

import {
  addDays,
  addPeriods,
  fromEpochDay,
  getWeekday,
  getYear,
  isLocalDate,
  MS_PER_DAY,
  type LocalDate,
  type Period,
} from '@/shared/domain/localDate';
import { findCycleDate, LAST_DAY_OF_MONTH } from '@/shared/domain/planner/repeat';

import {
  COUNT,
  DAY_AND_MONTH,
  LEAP_DAY,
  ORDINAL,
  parseCount,
  parseWeekday,
  TOMORROW,
  WEEKDAY,
  WEEKEND_DAYS,
} from './calendarWords';
import { isModifier, isSubject } from './phraseContext';
import { createPhrasePattern, matchPattern, type TitleMatch } from './titleMatch';

// chrono reads the numbers around a date as its time, so it receives only a phrase of this grammar.
// A numeric date is not part of it, because its day and month could be either way round.
const DATE_PHRASE = [
  `(?:${WEEKDAY},? )?${DAY_AND_MONTH}(?:,? (?:19|20)\\d\\d)?`,
  '\\d{4}-\\d\\d-\\d\\d',
  `(?:${WEEKDAY} (?:the )?|(?<=(?:on|by|due) )the )${ORDINAL}`,
  `(?:this |next )?${WEEKDAY}(?<!days)(?: next week)?`,
  `in ${COUNT} (?:day|week|month|year)s?`,
  `today|tonight|this (?:morning|afternoon|evening)|(?:the )?day after tomorrow|${TOMORROW}`,
  'this weekend|next (?:week|month|year)|(?:at )?(?:the )?end of (?:the )?month|some ?day',
].join('|');

const PREPOSITION = 'due on|due by|due|on|by|for';
const DUE_DATE = createPhrasePattern(`(?:(?:${PREPOSITION}) )?(${DATE_PHRASE})`);
const START_DATE = createPhrasePattern(
  `(?:(?:starting on|starting|from|${PREPOSITION}) )?(${DATE_PHRASE})`,
);

const RELATIVE_DATE = new RegExp(`^(?:in (${COUNT})|next) (day|week|month|year)`, 'i');
const DAY_OF_MONTH = new RegExp(`^(?:${WEEKDAY} )?(?:the )?(${ORDINAL})$`, 'i');
const LEAP_DAY_WITHOUT_YEAR = new RegExp(`${LEAP_DAY}$`, 'i');
const LEADING_WEEKDAY = new RegExp(`^${WEEKDAY}`, 'i');
/** Without a preposition these are ordinary words. */
const AMBIGUOUS_WEEKDAY = /^(?:sun|SUN|SAT)$/;
/** After a repeat, as in "every day next week", this limits it instead of starting it. */
const LIMITING_PERIOD = /^(?:for )?(?:this weekend|next (?:week|month|year))$/i;

function parseWithChrono(phrase: string, today: LocalDate): LocalDate | undefined {
  const reference = { instant: new Date(`${today}T08:00:00Z`), timezone: 0 };
  const results = parse(phrase, reference, { forwardDate: true });
  const start = results[0]?.start;
  if (!start || !phrase.endsWith(results[0]?.text ?? '')) {
    return undefined;
  }
  const getPart = (name: 'year' | 'month' | 'day') => Number(start.get(name));
  const date = fromEpochDay(
    Date.UTC(getPart('year'), getPart('month') - 1, getPart('day')) / MS_PER_DAY,
  );
  return date < today ? undefined : date;
}

function findDayOfMonth(dayOfMonth: number, today: LocalDate): LocalDate | undefined {
  if (dayOfMonth < 1 || dayOfMonth > LAST_DAY_OF_MONTH) {
    return undefined;
  }
  const repeat = { rule: 'monthly', intervalMonths: 1, dayOfMonth } as const;
  return findCycleDate(repeat, today, today);
}

function findLeapDay(today: LocalDate): LocalDate {
  for (let year = getYear(today); ; year += 1) {
    const date = `${year}-02-29`;
    if (date >= today && isLocalDate(date)) {
      return date;
    }
  }
}

function parseCalendarDate(phrase: string, today: LocalDate): LocalDate | undefined {
  // Without a year, chrono rejects 29 February unless the nearest February has it.
  if (LEAP_DAY_WITHOUT_YEAR.test(phrase)) {
    return findLeapDay(today);
  }
  const [, ordinal] = DAY_OF_MONTH.exec(phrase) ?? [];
  return ordinal
    ? findDayOfMonth(parseInt(ordinal), today)
    : parseWithChrono(phrase.replace(/ the /i, ' '), today);
}

/** Returns null for Someday, and undefined if `phrase` names no date from `today` on. */
function parseDate(phrase: string, today: LocalDate): LocalDate | null | undefined {
  if (/^some ?day$/i.test(phrase)) {
    return null;
  }
  if (/day after tomorrow$/i.test(phrase)) {
    return addDays(today, 2);
  }
  if (/^this weekend$/i.test(phrase)) {
    return findCycleDate({ rule: 'weekly', weekdays: WEEKEND_DAYS }, today, today);
  }
  if (/end of/i.test(phrase)) {
    return findDayOfMonth(LAST_DAY_OF_MONTH, today);
  }
  const [, countText = '1', unit] = RELATIVE_DATE.exec(phrase.toLowerCase()) ?? [];
  if (unit) {
    const count = parseCount(countText);
    return unit === 'day' ? addDays(today, count) : addPeriods(today, count, unit as Period);
  }
  const date = parseCalendarDate(phrase, today);
  const contradictsWeekday =
    date && LEADING_WEEKDAY.test(phrase) && parseWeekday(phrase) !== getWeekday(date);
  return contradictsWeekday ? undefined : date;
}

/** Matches a due date, or the start of a repeating task. A null value is Someday. */
export function matchDueDate(
  title: string,
  today: LocalDate,
  isRepeating: boolean,
): TitleMatch<LocalDate | null> | undefined {
  const pattern = isRepeating ? START_DATE : DUE_DATE;
  return matchPattern(title, pattern, ([text, phrase = ''], surroundings) => {
    if (
      isSubject(text, surroundings) ||
      isModifier(text, surroundings) ||
      AMBIGUOUS_WEEKDAY.test(text)
    ) {
      return undefined;
    }
    const date = parseDate(phrase, today);
    return isRepeating && (date === null || LIMITING_PERIOD.test(text)) ? undefined : date;
  });
}

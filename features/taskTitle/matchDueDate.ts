import { parse } from 'chrono-node/en';

import {
  addDays,
  addPeriods,
  fromEpochDay,
  getWeekday,
  MS_PER_DAY,
  type LocalDate,
  type Period,
} from '@/shared/domain/localDate';
import { findMatchingDate, LAST_DAY_OF_MONTH } from '@/shared/domain/planner/repeat';

import { COUNT, MONTH, ORDINAL, parseCount, parseWeekday, WEEKDAY } from './calendarWords';
import { isModifier, isSubject } from './phraseContext';
import { createPhrasePattern, matchPattern, type TitleMatch } from './titleMatch';

const DAY = `(?:${ORDINAL}|\\d{1,2})`;
const CALENDAR_DATE = `(?:(?:the )?${DAY}(?: of)? ${MONTH}|${MONTH} ${DAY})(?:,? \\d{4})?`;

// chrono reads the numbers around a date as its time, so it receives only a phrase of this grammar.
// A numeric date is not part of it, because its day and month could be either way round.
const DATE_PHRASE = [
  `(?:${WEEKDAY},? )?${CALENDAR_DATE}`,
  '\\d{4}-\\d\\d-\\d\\d',
  `(?:this |next )?${WEEKDAY}(?<!days)(?: next week)?`,
  `in ${COUNT} (?:day|week|month|year)s?`,
  `(?<=(?:on|by|due) )the ${ORDINAL}`,
  'today|tonight|(?:the )?day after tomorrow|tomorrow|next week|next month|some ?day',
].join('|');

const PREPOSITION = 'due on|due by|due|on|by|for';
const DUE_DATE = createPhrasePattern(`(?:(?:${PREPOSITION}) )?(${DATE_PHRASE})`);
const START_DATE = createPhrasePattern(
  `(?:(?:starting on|starting|from|${PREPOSITION}) )?(${DATE_PHRASE})`,
);

const RELATIVE_DATE = new RegExp(`^(?:in (${COUNT})|next) (day|week|month|year)`, 'i');
const DAY_OF_MONTH = new RegExp(`^the (${ORDINAL})$`, 'i');
const LEADING_WEEKDAY = new RegExp(`^${WEEKDAY}`, 'i');
/** Without a preposition these are ordinary words. */
const AMBIGUOUS_WEEKDAY = /^(?:sat|sun|wed)$/i;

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
  const contradictsWeekday =
    LEADING_WEEKDAY.test(phrase) && parseWeekday(phrase) !== getWeekday(date);
  return date < today || contradictsWeekday ? undefined : date;
}

function findDayOfMonth(dayOfMonth: number, today: LocalDate): LocalDate | undefined {
  if (dayOfMonth < 1 || dayOfMonth > LAST_DAY_OF_MONTH) {
    return undefined;
  }
  const repeat = { rule: 'monthly', intervalMonths: 1, dayOfMonth } as const;
  return findMatchingDate({ repeat, startDate: today, endDate: null }, today);
}

/** Returns null for Someday, and undefined if `phrase` names no date from `today` on. */
function parseDate(phrase: string, today: LocalDate): LocalDate | null | undefined {
  if (/^some ?day$/i.test(phrase)) {
    return null;
  }
  if (/day after tomorrow$/i.test(phrase)) {
    return addDays(today, 2);
  }
  const [, countText = '1', unit] = RELATIVE_DATE.exec(phrase.toLowerCase()) ?? [];
  if (unit) {
    const count = parseCount(countText);
    return unit === 'day' ? addDays(today, count) : addPeriods(today, count, unit as Period);
  }
  const [, ordinal] = DAY_OF_MONTH.exec(phrase) ?? [];
  return ordinal ? findDayOfMonth(parseInt(ordinal), today) : parseWithChrono(phrase, today);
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
    return date === null && isRepeating ? undefined : date;
  });
}

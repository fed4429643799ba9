import { parse, type ParsedResult } from 'chrono-node/en';

import { fromEpochDay, MS_PER_DAY, type LocalDate } from '@/shared/domain/localDate';

import { removeWords, type TitleMatch } from './titleMatch';

// A task has no time, so a clock time stays in the title and chrono must not consume it.
const CLOCK_TIME =
  /\b(?:at )?\d{1,2}(?:[:.]\d\d)? ?[ap]m\b|\bat \d{1,2}(?:[:.]\d\d)?\b|\b\d{1,2}:\d\d\b/gi;

/** Text that chrono reads as a date, but that titles mostly use in another sense. */
const AMBIGUOUS_TEXT = [
  /^(?:sun|sat|wed|now)\W*$/i,
  // A duration, such as "for 2 weeks" or "in 5 minutes".
  /^for\b|\b(?:sec|second|min|minute|h|hr|hour)s?$|\dm$/i,
  // A fraction or a score, or a date whose day and month could be either way round.
  /^(?:on )?\d{1,2}[/.-]\d/,
  /\b(?:last|past|ago|yesterday)\b/i,
];

const PREPOSITION_SUFFIX = /\b(?:on|by|due|due on|due by|for|from|starting) $/i;
/** After these words, the date is the task's subject or limit instead of its day. */
const SUBJECT_SUFFIX = /\b(?:about|after|before|black|every|good|of|other|since|until) $/i;

function isDueDate(result: ParsedResult, title: string): boolean {
  const { index, text, start, end } = result;
  const isPossessive = /^['’]s\b/.test(title.slice(index + text.length));
  return (
    !end &&
    (start.isCertain('day') || start.isCertain('weekday') || /^next week$/i.test(text)) &&
    !isPossessive &&
    !SUBJECT_SUFFIX.test(title.slice(0, index)) &&
    !AMBIGUOUS_TEXT.some((pattern) => pattern.test(text))
  );
}

function toLocalDate({ start }: ParsedResult): LocalDate {
  const getPart = (name: 'year' | 'month' | 'day') => Number(start.get(name));
  return fromEpochDay(Date.UTC(getPart('year'), getPart('month') - 1, getPart('day')) / MS_PER_DAY);
}

export function matchDueDate(title: string, today: LocalDate): TitleMatch<LocalDate> | undefined {
  const maskedTitle = title.replace(CLOCK_TIME, (time) => '§'.repeat(time.length));
  const reference = { instant: new Date(`${today}T08:00:00Z`), timezone: 0 };
  const result = parse(maskedTitle, reference, { forwardDate: true }).find(
    (candidate) => isDueDate(candidate, title) && toLocalDate(candidate) >= today,
  );
  if (!result) {
    return undefined;
  }
  const prefixLength = PREPOSITION_SUFFIX.exec(title.slice(0, result.index))?.[0].length ?? 0;
  return {
    value: toLocalDate(result),
    remainingTitle: removeWords(
      title,
      result.index - prefixLength,
      result.text.length + prefixLength,
    ),
  };
}

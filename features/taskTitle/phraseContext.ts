import { COUNT, DAY_AND_MONTH, DAY_PART, MONTH, ORDINAL, TOMORROW, WEEKDAY } from './calendarWords';
import { MASK, type Surroundings } from './titleMatch';

// Rules that tell from the words around a date, time or repeat phrase whether it is the task's own.

const PERIOD = '(?:day|week|weekday|weekend|fortnight|month|year)s?';
const DAY_WORD = `(?:${WEEKDAY}|today|tonight|${TOMORROW}|every|each|daily|weekly|monthly|yearly)`;
const CLOCK_TIME = '(?:\\d{1,2}:\\d\\d|\\d{1,2} ?[ap]m)';
const TIME_ZONE = '(?:[ecmp][sd]t|et|bst|ces?t|gmt|utc|(?:uk|us|eastern|pacific) time)';

const CONNECTIVE =
  '(?:about|after|and|at|because|before|by|for|from|if|in|next|on|please|re|so|starting|then|' +
  'this|to|when|with)';
const CLAUSE_END = new RegExp(
  `^(?:$|[,;:.?!]| [^\\p{L}]| (?:${CONNECTIVE}|${DAY_WORD}|${MONTH})\\b)`,
  'iu',
);
const TITLE_START = new RegExp(`^[ ,${MASK}]*$`);
const OPENING_PHRASE = /^(?:by|due|each|every|in|on|some ?day|today|tomorrow|tmrw?|tonight)\b/i;

/** Returns true if `phrase` describes the word after it, as "Monday" does in "Monday meeting". */
export function isModifier(phrase: string, { before, after }: Surroundings): boolean {
  const opensTitle = TITLE_START.test(before) && OPENING_PHRASE.test(phrase);
  return !opensTitle && !CLAUSE_END.test(after);
}

const OWN_PREPOSITION = /^(?:at|by|due|each|every|on) /i;
const SUBJECT_PREFIX =
  /\b(?:a|about|after|around|before|ending|ends|from|last|my|of|re|since|the|till|to|until) $/i;
/** As in "Black Friday" or "Easter Sunday". */
const HOLIDAY_PREFIX = /\b(?:ash|black|cyber|easter|good|palm) $/i;

/** Returns true if `phrase` is the task's subject or limit, as in "Ask about Friday". */
export function isSubject(phrase: string, { before }: Surroundings): boolean {
  return (
    !OWN_PREPOSITION.test(phrase) && (SUBJECT_PREFIX.test(before) || HOLIDAY_PREFIX.test(before))
  );
}

const LINKS =
  '(?:[ ,&/–-]|\\b(?:\\d+|a|after|and|at|before|for|from|in|next|of|on|or|starting|the|this|through|to)\\b)*';
const UNREAD_PREFIX = new RegExp(
  `\\b(?:${DAY_WORD}|${ORDINAL}|${DAY_AND_MONTH}|${CLOCK_TIME}|${COUNT} ${PERIOD}|(?:every|each) ${PERIOD}|` +
    `first|second|third|fourth|fifth|other|once|twice|times|\\d+x|except|not|until)${LINKS}$|\\bof $|` +
    `\\d(?: ?[-–]| to| or) ?$|${MASK} (?:and|or|to|&) $`,
  'i',
);
const UNREAD_SUFFIX = new RegExp(
  `^[ ,]+(?:but|except|excluding|till|unless|until|${TIME_ZONE})\\b|^${LINKS}(?:${DAY_WORD}|${MONTH}|${ORDINAL}|` +
    `${CLOCK_TIME}|(?:${COUNT} )?${PERIOD}|${DAY_PART}|times)\\b`,
  'i',
);

/** Returns true if calendar words that no phrase has read adjoin this one and change its meaning. */
export function isPartlyRead({ before, after }: Surroundings): boolean {
  return UNREAD_PREFIX.test(before) || UNREAD_SUFFIX.test(after);
}

const UNREAD_DAY = new RegExp(
  `\\b(?:[a-z]+days?(?<=${WEEKDAY})|${TOMORROW}|every|${DAY_AND_MONTH}|${ORDINAL})\\b|\\d/\\d`,
  'i',
);

/** Returns true if `maskedTitle` still names a day, which a time in it may belong to. */
export function hasUnreadDay(maskedTitle: string): boolean {
  return UNREAD_DAY.test(maskedTitle);
}

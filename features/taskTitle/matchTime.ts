import { DAY_PART, TOMORROW } from './calendarWords';
import { isSubject } from './phraseContext';
import { createPhrasePattern, matchPattern, type TitleMatch } from './titleMatch';

const MINUTES_PER_HOUR = 60;
const NOON_HOUR = 12;
/** "2:30" without "am" or "pm" is rarely at night, and is often a verse, a score or a pace. */
const MIN_UNPADDED_HOUR = 7;

/** The hours of the day that a word in the title allows. */
const DAY_PART_HOURS = [
  { pattern: /\bmorning\b/i, minHour: 1, maxHour: 11 },
  { pattern: /\bafternoon\b/i, minHour: 12, maxHour: 18 },
  { pattern: /\b(?:evening|night|tonight)\b/i, minHour: 17, maxHour: 23 },
];

const TIME = createPhrasePattern(
  `(?:(?<=day |${TOMORROW} )${DAY_PART} )?(?:(?:at|by|@) ?)?(\\d{1,2})(?::([0-5]\\d)|(?:[:.]([0-5]\\d))? ?([ap])(?:m|\\.m\\.?))(?! [ap]\\.?m\\b|[:.]\\d)|` +
    'at (?:noon|midday)',
);

/** As in "5k in 22:30". */
const DURATION_PREFIX = /\b(?:in|sub|under) $/i;

function parseHour(hourText: string, meridiem: string | undefined, title: string) {
  const hour = Number(hourText);
  if (meridiem) {
    const offset = meridiem.toLowerCase() === 'p' ? NOON_HOUR : 0;
    return hour >= 1 && hour <= NOON_HOUR ? (hour % NOON_HOUR) + offset : undefined;
  }
  const isPadded = hourText.startsWith('0');
  const dayPart = DAY_PART_HOURS.find(({ pattern }) => pattern.test(title));
  if (dayPart && !isPadded && hour <= NOON_HOUR) {
    return [hour, hour + NOON_HOUR].find(
      (candidate) => candidate >= dayPart.minHour && candidate <= dayPart.maxHour,
    );
  }
  return (isPadded || hour >= MIN_UNPADDED_HOUR) && hour < 2 * NOON_HOUR ? hour : undefined;
}

/** Matches "14:30", "at 6pm" or "at noon" as a minute of the day. */
export function matchTime(title: string): TitleMatch<number> | undefined {
  return matchPattern(title, TIME, (match, surroundings) => {
    const [text, hourText = String(NOON_HOUR), minutes24, minutes12, meridiem] = match;
    const hour = parseHour(hourText, meridiem, title);
    const isDuration = /^\d/.test(text) && DURATION_PREFIX.test(surroundings.before);
    return hour === undefined || isDuration || isSubject(text, surroundings)
      ? undefined
      : hour * MINUTES_PER_HOUR + Number(minutes24 ?? minutes12 ?? 0);
  });
}

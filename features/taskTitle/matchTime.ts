import { createTaskTime, type TaskTime } from '@/shared/domain/planner/taskTime';

import { DAY_PART, TOMORROW, WEEKDAY } from './calendarWords';
import { isModifier, isSubject } from './phraseContext';
import { createPhrasePattern, matchPattern, type TitleMatch } from './titleMatch';

const MINUTES_PER_HOUR = 60;
const NOON_HOUR = 12;
/** "2:30" without "am" or "pm" is rarely at night, and is often a verse, a score or a pace. */
const MIN_UNPADDED_HOUR = 7;

/** The hours that a word in the title allows, and the one that it means without a clock time. */
const DAY_PART_HOURS = [
  { pattern: /\bmorning\b/i, minHour: 1, maxHour: 11, defaultHour: 9 },
  { pattern: /\bafternoon\b/i, minHour: 12, maxHour: 18, defaultHour: 14 },
  { pattern: /\bevening\b/i, minHour: 17, maxHour: 23, defaultHour: 18 },
  { pattern: /\b(?:night|tonight)\b/i, minHour: 17, maxHour: 23, defaultHour: 20 },
];

const TIME = createPhrasePattern(
  `(?:(?<=day |${TOMORROW} )${DAY_PART} )?(?:(?:at|by|@) ?)?(\\d{1,2})(?::([0-5]\\d)|(?:[:.]([0-5]\\d))? ?([ap])(?:m|\\.m\\.?))(?! [ap]\\.?m\\b|[:.]\\d)|` +
    'at (?:noon|midday)',
);

const DAY_PART_AFTER_DAY = createPhrasePattern(`(?<=\\b(?:${WEEKDAY}|${TOMORROW}) )${DAY_PART}`);
/** As in "at 8" or "morning 8", which a default hour would contradict. */
const UNREAD_HOUR = new RegExp(
  `(?:\\b(?:after|around|at|before|by|from|until|${DAY_PART})|@) ?\\d`,
  'i',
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

/** Matches "14:30", "at 6pm" or "at noon". */
function matchClockTime(title: string): TitleMatch<TaskTime> | undefined {
  return matchPattern(title, TIME, (match, surroundings) => {
    const [text, hourText = String(NOON_HOUR), minutes24, minutes12, meridiem] = match;
    const hour = parseHour(hourText, meridiem, title);
    const isDuration = /^\d/.test(text) && DURATION_PREFIX.test(surroundings.before);
    return hour === undefined || isDuration || isSubject(text, surroundings)
      ? undefined
      : createTaskTime(hour * MINUTES_PER_HOUR + Number(minutes24 ?? minutes12 ?? 0));
  });
}

/** Matches the "morning" of "tomorrow morning". The user chose no hour, so it has no reminder. */
function matchDayPart(title: string): TitleMatch<TaskTime> | undefined {
  return matchPattern(title, DAY_PART_AFTER_DAY, ([text], surroundings) => {
    const dayPart = DAY_PART_HOURS.find(({ pattern }) => pattern.test(text));
    return dayPart && !isModifier(text, surroundings) && !UNREAD_HOUR.test(title)
      ? { minuteOfDay: dayPart.defaultHour * MINUTES_PER_HOUR, reminderLeadMinutes: null }
      : undefined;
  });
}

export function matchTime(title: string): TitleMatch<TaskTime> | undefined {
  return matchClockTime(title) ?? matchDayPart(title);
}

import * as v from 'valibot';

import { parseDecimal } from '@/shared/domain/fieldSchemas';
import { taskInputSchema, type TaskActivity } from '@/shared/domain/planner/task';
import { createIntervalWorkout, type StepLength } from '@/shared/domain/recording/workout';
import { NAMED_DISTANCES, toExactMeters } from '@/shared/domain/runs/distances';
import { toNameKey } from '@/shared/utils/text';

import type { NamedRecord } from './matchTags';
import { createPhrasePattern, MASK, matchPattern, type TitleMatch } from './titleMatch';

const SECONDS_PER_MINUTE = 60;

const METERS = /^m(?:et(?:re|er)s?)?$/i;
const SECONDS_BY_UNIT_INITIAL: Record<string, number> = { s: 1, m: 60, h: 3600 };

const UNIT =
  'k|km|kilomet(?:re|er)s?|mi|miles?|m|met(?:re|er)s?|s|sec(?:ond)?s?|min(?:ute)?s?|h|hrs?|hours?';
const AMOUNT = createPhrasePattern(
  `(?:for )?(?:(\\d{1,2}) ?[x×] ?)?(\\d+(?:[.,]\\d+)?)[ -]?(${UNIT})`,
);

/** Words that can surround an activity's name without changing what the task is. */
const QUALIFIER = new RegExp(
  '(?:^| )(?:do|go|for|an?|the|morning|lunch|afternoon|evening|easy|long|short|quick|tempo|trail|' +
    'track|hill|recovery|guided|class|practice|session|training|workout|at \\d+)(?= |$)',
  'g',
);
const SEPARATORS = new RegExp(`[ ,:${MASK}]+`, 'g');

const RUN_WORDS = ['run', 'running', 'jog', 'jogging'];
const INTERVAL_WORDS = [
  ...RUN_WORDS,
  'intervals',
  'interval',
  'interval run',
  'run intervals',
  'repeats',
  '',
];
const MEDITATION_WORDS = ['meditate', 'meditation'];
const NAMED_RUN = /^(?:run )?(half[ -]?)?marathon$/;

const toWordKey = (text: string) => toNameKey(text.replace(SEPARATORS, ' '));

/** Returns `title` without qualifiers, so "Evening run" gives "run" and "Run errands" does not. */
function getSubject(title: string): string {
  return toWordKey(title).replace(QUALIFIER, '').trim();
}

function parseLength(amountText: string, unit: string): StepLength {
  const amount = parseDecimal(amountText);
  if (METERS.test(unit)) {
    return { kind: 'distance', meters: amount };
  }
  if (/^(?:k|mi$|mile)/i.test(unit)) {
    const meters = toExactMeters(amount, /^k/i.test(unit) ? 'km' : 'mi');
    return { kind: 'distance', meters: Math.round(meters) };
  }
  const unitSeconds = SECONDS_BY_UNIT_INITIAL[unit.charAt(0).toLowerCase()] ?? NaN;
  return { kind: 'time', seconds: Math.round(amount * unitSeconds) };
}

function createMeasuredActivity(
  subject: string,
  length: StepLength,
  repeatCountText: string | undefined,
): TaskActivity | undefined {
  if (repeatCountText) {
    const workout = createIntervalWorkout(Number(repeatCountText), length);
    return INTERVAL_WORDS.includes(subject)
      ? { kind: 'run', distanceMeters: null, workout }
      : undefined;
  }
  if (RUN_WORDS.includes(subject)) {
    return length.kind === 'distance'
      ? { kind: 'run', distanceMeters: length.meters }
      : { kind: 'run', distanceMeters: null, durationSeconds: length.seconds };
  }
  return MEDITATION_WORDS.includes(subject) && length.kind === 'time'
    ? { kind: 'meditation', minutes: length.seconds / SECONDS_PER_MINUTE }
    : undefined;
}

function findNamedActivity(title: string): TaskActivity | undefined {
  const subject = getSubject(title);
  const namedRun = NAMED_RUN.exec(subject);
  if (namedRun && !/\btraining\b/i.test(title)) {
    const meters = namedRun[1] ? NAMED_DISTANCES.halfMarathon : NAMED_DISTANCES.marathon;
    return { kind: 'run', distanceMeters: Math.round(meters) };
  }
  if (RUN_WORDS.includes(subject)) {
    return { kind: 'run', distanceMeters: null };
  }
  return MEDITATION_WORDS.includes(subject) ? { kind: 'meditation' } : undefined;
}

function findTraining(title: string, categories: readonly NamedRecord[]): TaskActivity | undefined {
  const titleKeys = [toWordKey(title), getSubject(title.replace(AMOUNT, ''))];
  const category = categories.find(({ name }) => titleKeys.includes(toWordKey(name)));
  return category && { kind: 'training', categoryId: category.id };
}

/** The activity's name is also the task's name, so only its length leaves the title. */
export function matchActivity(
  title: string,
  categories: readonly NamedRecord[],
): TitleMatch<TaskActivity> | undefined {
  const measuredMatch = matchPattern(title, AMOUNT, (match, { before, after }) => {
    const [, repeatCountText, amountText = '', unit = ''] = match;
    const subject = getSubject(before + after);
    const isMinutes = /^m$/i.test(unit) && MEDITATION_WORDS.includes(subject);
    const length = parseLength(amountText, isMinutes ? 'min' : unit);
    const activity = createMeasuredActivity(subject, length, repeatCountText);
    return v.is(taskInputSchema.entries.activity, activity) ? activity : undefined;
  });
  const value = findNamedActivity(title) ?? findTraining(title, categories);
  return measuredMatch ?? (value && { value, index: 0, text: '' });
}

import * as v from 'valibot';

import { parseDecimal } from '@/shared/domain/fieldSchemas';
import type { TaskActivity } from '@/shared/domain/planner/task';
import { targetMetersSchema } from '@/shared/domain/recording/target';
import { METERS_PER_UNIT } from '@/shared/domain/runs/units';
import { toNameKey } from '@/shared/utils/text';

import { matchPattern, type TitleMatch } from './titleMatch';

export interface NamedRecord {
  id: string;
  name: string;
}

const DISTANCE = /\b(\d+(?:[.,]\d+)?) ?(k|km|kilomet(?:re|er)s?|mi|miles?)\b/gi;

/** Words that can surround an activity's name without changing what the task is. */
const QUALIFIER = new RegExp(
  '(?:^| )(?:do|go|for|an?|morning|lunch|afternoon|evening|easy|long|short|quick|tempo|trail|' +
    'recovery|guided|class|practice|session|training|workout|\\d+ ?min(?:ute)?s?|' +
    'at \\d[\\d:.]* ?(?:[ap]m)?)(?= |$)',
  'g',
);

const RUN_WORDS = ['run', 'running', 'jog', 'jogging'];
const MEDITATION_WORDS = ['meditate', 'meditation'];

/** Returns `title` without qualifiers, so "Evening run" gives "run" and "Run errands" does not. */
function getSubject(title: string): string {
  return toNameKey(title).replace(QUALIFIER, '').trim();
}

function parseRun([, amount = '', unit = '']: RegExpExecArray): TaskActivity | undefined {
  const metersPerUnit = METERS_PER_UNIT[/^k/i.test(unit) ? 'km' : 'mi'];
  const distanceMeters = Math.round(parseDecimal(amount) * metersPerUnit);
  return v.is(targetMetersSchema, distanceMeters) ? { kind: 'run', distanceMeters } : undefined;
}

function findActivity(title: string, categories: readonly NamedRecord[]): TaskActivity | undefined {
  const subject = getSubject(title);
  if (RUN_WORDS.includes(subject)) {
    return { kind: 'run', distanceMeters: null };
  }
  if (MEDITATION_WORDS.includes(subject)) {
    return { kind: 'meditation' };
  }
  const titleKeys = [subject, toNameKey(title)];
  const category = categories.find(({ name }) => titleKeys.includes(toNameKey(name)));
  return category && { kind: 'training', categoryId: category.id };
}

/** The activity's name is also the task's name, so only a run's distance leaves the title. */
export function matchActivity(
  title: string,
  categories: readonly NamedRecord[],
): TitleMatch<TaskActivity> | undefined {
  const distanceMatch = matchPattern(title, DISTANCE, parseRun);
  if (distanceMatch && RUN_WORDS.includes(getSubject(distanceMatch.remainingTitle))) {
    return distanceMatch;
  }
  const value = findActivity(title, categories);
  return value && { value, remainingTitle: title };
}

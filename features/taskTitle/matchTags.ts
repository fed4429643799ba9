import * as v from 'valibot';

import { lifeAreaSchema } from '@/shared/domain/direction/lifeArea';
import type { Priority } from '@/shared/domain/planner/task';
import { toNameKey } from '@/shared/utils/text';

import { createPhrasePattern, matchPattern, type TitleMatch } from './titleMatch';

export interface NamedRecord {
  id: string;
  name: string;
}

const PRIORITIES_BY_TAG: Record<string, Priority> = {
  high: 'high',
  medium: 'medium',
  med: 'medium',
  low: 'low',
};

const PRIORITY_TAG = createPhrasePattern(`!(${Object.keys(PRIORITIES_BY_TAG).join('|')})`);
const LIFE_AREA_TAG = createPhrasePattern('#(\\S*[^\\s,;:.?!])');

export function matchPriority(title: string): TitleMatch<Priority> | undefined {
  return matchPattern(title, PRIORITY_TAG, ([, tag = '']) => PRIORITIES_BY_TAG[tag.toLowerCase()]);
}

/** Ignores spaces and punctuation, so that "#side-projects" names the area "Side projects". */
function toTagKey(name: string): string {
  return toNameKey(name).replace(/[\s_&'’,.;!?-]/g, '');
}

export function matchLifeArea(title: string, lifeAreas: readonly NamedRecord[]) {
  return matchPattern(
    title,
    LIFE_AREA_TAG,
    ([, tag = '']) => lifeAreas.find(({ name }) => toTagKey(name) === toTagKey(tag))?.id,
  );
}

/** Matches a tag as the name of a new life area: "#side-projects" gives "Side projects". */
export function matchNewLifeArea(title: string): TitleMatch<string> | undefined {
  return matchPattern(title, LIFE_AREA_TAG, ([, tag = '']) => {
    const name = tag.replace(/[_-]+/g, ' ').replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
    return /^\p{L}/u.test(name) && v.is(lifeAreaSchema.entries.name, name) ? name : undefined;
  });
}

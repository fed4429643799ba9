import { getWeekday, type LocalDate } from '@/shared/domain/localDate';
import type { Repeat } from '@/shared/domain/planner/repeat';
import { MAX_TITLE_LENGTH, type Priority, type TaskActivity } from '@/shared/domain/planner/task';
import { toNameKey } from '@/shared/utils/text';

import { matchActivity, type NamedRecord } from './matchActivity';
import { matchDueDate } from './matchDueDate';
import { matchRepeat } from './matchRepeat';
import { matchPattern, type TitleMatch } from './titleMatch';

export interface TitleSuggestion {
  /** The title without the recognised words. */
  title: string;
  dueDate?: LocalDate;
  repeat?: Repeat;
  priority?: Priority;
  lifeAreaId?: string;
  activity?: TaskActivity;
}

interface TitleContext {
  today: LocalDate;
  /** The form's date, which gives "weekly" its weekday. Defaults to `today`. */
  dueDate?: LocalDate;
  lifeAreas: readonly NamedRecord[];
  categories: readonly NamedRecord[];
  /** An activity's name stays in the title, so a task that has one is offered only a distance. */
  hasActivity: boolean;
}

// Pasted text of this length cannot become a valid title, so it is not worth parsing.
const MAX_PARSED_LENGTH = 2 * MAX_TITLE_LENGTH;

const PRIORITIES_BY_TAG: Record<string, Priority> = {
  high: 'high',
  medium: 'medium',
  med: 'medium',
  low: 'low',
};

function matchPriority(title: string): TitleMatch<Priority> | undefined {
  const pattern = /(?:^|\s)!(high|medium|med|low)\b/gi;
  return matchPattern(title, pattern, ([, tag = '']) => PRIORITIES_BY_TAG[tag.toLowerCase()]);
}

/** Ignores spaces and punctuation, so that "#side-projects" names the area "Side projects". */
function toTagKey(name: string): string {
  return toNameKey(name).replace(/[\s_&'’,.;!?-]/g, '');
}

function matchLifeArea(title: string, lifeAreas: readonly NamedRecord[]) {
  return matchPattern(
    title,
    /(?:^|\s)#(\S+)/g,
    ([, tag = '']) => lifeAreas.find(({ name }) => toTagKey(name) === toTagKey(tag))?.id,
  );
}

/** Returns what `typedTitle` says about its task, or null if it says nothing or nothing else. */
export function parseTaskTitle(typedTitle: string, context: TitleContext): TitleSuggestion | null {
  if (typedTitle.length > MAX_PARSED_LENGTH) {
    return null;
  }
  let title = typedTitle.trim().replace(/\s+/g, ' ');
  function consumeMatch<Value>(match: TitleMatch<Value> | undefined): Value | undefined {
    title = match?.remainingTitle ?? title;
    return match?.value;
  }

  // Each step reads what the earlier ones left: "every Monday" must not also be read as a date.
  const priority = consumeMatch(matchPriority(title));
  const lifeAreaId = consumeMatch(matchLifeArea(title, context.lifeAreas));
  const typedRepeat = consumeMatch(matchRepeat(title));
  const dueDate = consumeMatch(matchDueDate(title, context.today));
  const activityMatch = matchActivity(title, context.categories);
  const isActivityApplied = context.hasActivity && activityMatch?.remainingTitle === title;
  const activity = isActivityApplied ? undefined : consumeMatch(activityMatch);

  const startDate = dueDate ?? context.dueDate ?? context.today;
  const repeat: Repeat | undefined =
    typedRepeat?.rule === 'weekly'
      ? { rule: 'weekly', weekdays: typedRepeat.weekdays ?? [getWeekday(startDate)] }
      : typedRepeat;
  const fields = { dueDate, repeat, priority, lifeAreaId, activity };
  return title !== '' && Object.values(fields).some(Boolean) ? { title, ...fields } : null;
}

import type { LocalDate } from '@/shared/domain/localDate';
import { MAX_TITLE_LENGTH, type Priority, type TaskActivity } from '@/shared/domain/planner/task';
import type { TaskTime } from '@/shared/domain/planner/taskTime';
import { normalizeDigits } from '@/shared/utils/digits';

import { matchActivity } from './matchActivity';
import { matchDueDate } from './matchDueDate';
import { matchRepeat, type TypedRepeat } from './matchRepeat';
import { matchLifeArea, matchNewLifeArea, matchPriority, type NamedRecord } from './matchTags';
import { matchTime } from './matchTime';
import { hasUnreadDay, isPartlyRead } from './phraseContext';
import { getSurroundings, maskMatch, removeMatches, type TitleMatch } from './titleMatch';

interface ScheduleDetails {
  /** A null value is Someday. */
  dueDate?: TitleMatch<LocalDate | null>;
  repeat?: TitleMatch<TypedRepeat>;
  time?: TitleMatch<TaskTime>;
}

export interface TitleDetails extends ScheduleDetails {
  priority?: TitleMatch<Priority>;
  lifeAreaId?: TitleMatch<string>;
  activity?: TitleMatch<TaskActivity>;
}

export type DetailKind = keyof TitleDetails;

export interface ParsedTitle {
  /** The typed text with single spaces. The offsets of `details` refer to it. */
  text: string;
  details: TitleDetails;
  /** The name that a `#tag` gives, if no life area has it. */
  newLifeAreaName?: string;
}

export interface TitleContext {
  today: LocalDate;
  lifeAreas: readonly NamedRecord[];
  categories: readonly NamedRecord[];
}

// Pasted text of this length cannot become a valid title, so it is not worth parsing.
const MAX_PARSED_LENGTH = 2 * MAX_TITLE_LENGTH;

const DETAIL_KINDS = ['dueDate', 'repeat', 'time', 'priority', 'lifeAreaId', 'activity'] as const;

/** Returns the kinds that `details` has, in display order. */
export function listDetailKinds(details: TitleDetails): DetailKind[] {
  return DETAIL_KINDS.filter((kind) => details[kind]);
}

/** A date, a repeat and a time qualify each other, so one that is partly read voids them all. */
function matchSchedule(title: string, today: LocalDate): ScheduleDetails {
  const time = matchTime(title);
  const titleWithoutTime = maskMatch(title, time);
  // The repeat precedes the date, so that "every Monday" is not also read as a date.
  const repeat = matchRepeat(titleWithoutTime, today);
  const titleWithoutRepeat = maskMatch(titleWithoutTime, repeat);
  const dueDate = matchDueDate(titleWithoutRepeat, today, repeat !== undefined);
  const unreadText = maskMatch(titleWithoutRepeat, dueDate);

  const matches = [time, repeat, dueDate];
  if (matches.some((match) => match && isPartlyRead(getSurroundings(unreadText, match)))) {
    return {};
  }
  const isDayUnknown = dueDate ? dueDate.value === null : !repeat && hasUnreadDay(unreadText);
  return time && isDayUnknown ? {} : { dueDate, repeat, time };
}

/** Returns what `typedTitle` says about its task. A title that says nothing else has no details. */
export function parseTaskTitle(typedTitle: string, context: TitleContext): ParsedTitle {
  const text = typedTitle.trim().replace(/\s+/g, ' ');
  if (text.length > MAX_PARSED_LENGTH) {
    return { text, details: {} };
  }
  const priority = matchPriority(text);
  const lifeAreaId = matchLifeArea(text, context.lifeAreas);
  const newLifeArea = lifeAreaId ? undefined : matchNewLifeArea(text);
  // One UTF-16 unit at a time, so that the offsets stay those of `text`.
  const asciiDigitText = text.split('').map(normalizeDigits).join('');
  const untaggedText = [priority, lifeAreaId, newLifeArea].reduce(maskMatch, asciiDigitText);
  const { dueDate, repeat, time } = matchSchedule(untaggedText, context.today);
  const unreadText = [dueDate, repeat, time].reduce(maskMatch, untaggedText);
  const activity = matchActivity(unreadText, context.categories);

  const details = { dueDate, repeat, time, priority, lifeAreaId, activity };
  const matches = Object.values(details).filter((match) => match !== undefined);
  return removeMatches(text, matches) === ''
    ? { text, details: {} }
    : { text, details, newLifeAreaName: newLifeArea?.value };
}

import type { LocalDate } from '@/shared/domain/localDate';
import type { TaskValues } from '@/shared/domain/planner/task';

import { resolveRepeat } from './matchRepeat';
import type { DetailKind, ParsedTitle } from './parseTaskTitle';
import { removeMatches } from './titleMatch';

/** The fields of a task that a typed title can set. */
export type TitleFields = Pick<TaskValues, 'title' | DetailKind>;

/**
 * Returns the fields that the details of `kinds` set, and the title without their words. A repeat
 * starts on the typed date, and otherwise on or after `defaultDate`.
 */
export function applyTitleDetails(
  { text, details }: ParsedTitle,
  kinds: readonly DetailKind[],
  defaultDate: LocalDate,
): Partial<TitleFields> & { title: string } {
  const getMatch = <Kind extends DetailKind>(kind: Kind) =>
    kinds.includes(kind) ? details[kind] : undefined;
  const dueDate = getMatch('dueDate');
  const typedRepeat = getMatch('repeat');
  const time = getMatch('time');
  const priority = getMatch('priority');
  const lifeAreaId = getMatch('lifeAreaId');
  const activity = getMatch('activity');
  const schedule = typedRepeat && resolveRepeat(typedRepeat.value, dueDate?.value ?? defaultDate);
  return {
    title: removeMatches(
      text,
      kinds.flatMap((kind) => details[kind] ?? []),
    ),
    ...(dueDate && { dueDate: dueDate.value }),
    ...(schedule && { repeat: schedule.repeat, dueDate: schedule.firstDate }),
    ...(time && { time: time.value }),
    ...(priority && { priority: priority.value }),
    ...(lifeAreaId && { lifeAreaId: lifeAreaId.value }),
    ...(activity && { activity: activity.value }),
  };
}

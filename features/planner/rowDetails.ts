import type { IconName } from '@/shared/components/Icon';
import type { ColorName } from '@/shared/constants/colors';
import type { Formatter } from '@/shared/domain/formatter';
import { describeActivity, describeRepeat, PRIORITY_LABELS } from '@/shared/domain/planner/labels';
import type { TaskListItem, TaskSummary } from '@/shared/domain/planner/task';
import type { Units } from '@/shared/domain/settings';

const PRIORITY_COLORS = { high: 'danger', medium: 'warning', low: 'info' } as const;

export type RowSummary = TaskSummary & Partial<Pick<TaskListItem, 'streakCount' | 'planName'>>;

/** One fact below a row's title. */
export interface RowDetail {
  text: string;
  /** Replaces `text` for a screen reader, where the icon carries part of the meaning. */
  spokenText?: string;
  icon?: IconName;
  dotColor?: ColorName;
  color?: ColorName;
}

function getTimeDetail({ time }: RowSummary, formatter: Formatter): RowDetail | null {
  if (!time) {
    return null;
  }
  const text = formatter.formatTime(time.minuteOfDay);
  return time.reminderLeadMinutes === null
    ? { text, icon: 'clock' }
    : { text, spokenText: `${text} with a reminder`, icon: 'bell', color: 'accentText' };
}

function getRepeatDetail({ repeat, streakCount }: RowSummary, formatter: Formatter) {
  if (!repeat) {
    return null;
  }
  const ruleText = describeRepeat(repeat, formatter);
  const streakText = streakCount ? `${formatter.formatNumber(streakCount)} in a row` : undefined;
  return {
    text: streakText ?? ruleText,
    spokenText: streakText && `${ruleText}, ${streakText}`,
    icon: 'repeat',
  } satisfies RowDetail;
}

function getChecklistDetail({ checklistProgress }: RowSummary, formatter: Formatter) {
  if (!checklistProgress) {
    return null;
  }
  const checkedText = formatter.formatNumber(checklistProgress.checkedCount);
  const { itemCount } = checklistProgress;
  return {
    text: `${checkedText}/${formatter.formatNumber(itemCount)}`,
    spokenText: `${checkedText} of ${formatter.formatCount(itemCount, 'item')} ticked`,
    icon: 'check-square',
  } satisfies RowDetail;
}

/** Returns the facts that a row shows, in order. `extraText`, such as a date, follows the priority. */
export function listRowDetails(
  summary: RowSummary,
  extraText: string | undefined,
  units: Units,
  formatter: Formatter,
): RowDetail[] {
  const { priority, hasNotes, planName } = summary;
  const activityText = [describeActivity(summary, units, formatter), planName]
    .filter(Boolean)
    .join(' · ');
  const details: (RowDetail | null)[] = [
    priority === 'none'
      ? null
      : { text: PRIORITY_LABELS[priority], dotColor: PRIORITY_COLORS[priority] },
    extraText ? { text: extraText } : null,
    getTimeDetail(summary, formatter),
    getRepeatDetail(summary, formatter),
    activityText ? { text: activityText } : null,
    getChecklistDetail(summary, formatter),
    hasNotes ? { text: '', spokenText: 'Has notes', icon: 'align-left' } : null,
  ];
  return details.filter((detail) => detail !== null);
}

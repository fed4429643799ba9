import type { LifeAreaProgress } from '@/shared/domain/direction/lifeArea';
import type { Formatter } from '@/shared/domain/formatter';

export function formatDoneCount(
  { doneCount, totalCount }: LifeAreaProgress,
  { formatNumber }: Formatter,
): string {
  return totalCount === 0
    ? 'No tasks'
    : `${formatNumber(doneCount)} of ${formatNumber(totalCount)}`;
}

export function formatWeekProgress(area: LifeAreaProgress, formatter: Formatter): string {
  return `${formatDoneCount(area, formatter)} this week`;
}

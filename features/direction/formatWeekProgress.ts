import type { LifeAreaProgress } from '@/shared/domain/direction/lifeArea';
import type { Formatter } from '@/shared/domain/formatter';

export function formatWeekProgress(
  { doneCount, totalCount }: LifeAreaProgress,
  { formatNumber }: Formatter,
): string {
  return totalCount === 0
    ? 'No tasks this week'
    : `${formatNumber(doneCount)} of ${formatNumber(totalCount)} this week`;
}

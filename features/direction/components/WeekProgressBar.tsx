import { ProgressBar } from '@/shared/components/ProgressBar';
import { resolveColor } from '@/shared/constants/colors';
import type { LifeAreaProgress } from '@/shared/domain/direction/lifeArea';
import { useTheme } from '@/shared/hooks/useTheme';

export function WeekProgressBar({ area, height }: { area: LifeAreaProgress; height?: number }) {
  const { scheme } = useTheme();
  return (
    <ProgressBar
      accessibilityLabel={`${area.name} tasks done this week`}
      fraction={area.doneCount / Math.max(1, area.totalCount)}
      colorValue={resolveColor(area.color, scheme)}
      height={height}
    />
  );
}

import { formatDateInSentence } from '@/features/planner';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { resolveColor } from '@/shared/constants/colors';
import type { LifeAreaSeries } from '@/shared/domain/direction/lifeArea';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { useTheme } from '@/shared/hooks/useTheme';

/** Aligns the title with the titles of the task rows below. */
const ICON_SIZE = 22;

export function LifeAreaSeriesRow({ series, color }: { series: LifeAreaSeries; color: string }) {
  const navigation = useStackNavigation();
  const { scheme } = useTheme();
  const { formatter } = useLocalContext();
  const { id, title, nextDate, doneCount, taskId } = series;
  const nextText = nextDate
    ? `Next: ${formatDateInSentence(nextDate, formatter)}`
    : 'No more planned';
  return (
    <ListRow
      title={title}
      subtitle={`${nextText} · ${formatter.formatNumber(doneCount)} done`}
      leading={<Icon name="repeat" size={ICON_SIZE} colorValue={resolveColor(color, scheme)} />}
      onPress={() =>
        taskId
          ? navigation.navigate('TaskEditor', { taskId })
          : navigation.navigate('Series', { seriesId: id })
      }
    />
  );
}

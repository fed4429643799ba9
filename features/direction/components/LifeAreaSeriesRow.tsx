import { ListRow } from '@/shared/components/ListRow';
import { Tile } from '@/shared/components/Tile';
import type { LifeAreaSeries } from '@/shared/domain/direction/lifeArea';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

export function LifeAreaSeriesRow({ series, color }: { series: LifeAreaSeries; color: string }) {
  const navigation = useStackNavigation();
  const { formatter } = useLocalContext();
  const { id, title, nextDate, doneCount, taskId } = series;
  const nextText = nextDate
    ? `Next: ${formatter.formatRelativeDate(nextDate, 'short')}`
    : 'No more planned';
  return (
    <ListRow
      title={title}
      subtitle={`${nextText} · ${formatter.formatNumber(doneCount)} done`}
      leading={<Tile icon="repeat" color={color} />}
      onPress={() => navigation.navigate('TaskEditor', taskId ? { taskId } : { seriesId: id })}
    />
  );
}

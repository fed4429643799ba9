import type { TaskSummary } from '@/shared/domain/planner/task';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { IconRow } from './IconRow';

/** A repeating task, or an occurrence of it that is not stored yet. Opens the series. */
export function SeriesRow({ series, detail }: { series: TaskSummary; detail?: string }) {
  const navigation = useStackNavigation();
  return (
    <IconRow
      icon="repeat"
      summary={series}
      detail={detail}
      onPress={() => navigation.navigate('Series', { seriesId: series.id })}
    />
  );
}

import { describeRepeat } from '@/shared/domain/planner/labels';
import type { TaskSummary } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { IconRow } from './IconRow';

/** A repeating task, or an occurrence of it that is not stored yet. Opens the series. */
export function SeriesRow({ series, detail }: { series: TaskSummary; detail: string }) {
  const navigation = useStackNavigation();
  const { formatter } = useLocalContext();
  // The row has its own repeat icon, and a priority only orders the list of one day.
  const summary: TaskSummary = { ...series, repeat: null, priority: 'none' };
  const ruleText = series.repeat && describeRepeat(series.repeat, formatter);
  return (
    <IconRow
      icon="repeat"
      summary={summary}
      detail={[detail, ruleText].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Series', { seriesId: series.id })}
    />
  );
}

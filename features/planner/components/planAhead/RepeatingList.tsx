import { useLiveQuery } from '@/features/core';
import { loadSeriesList } from '@/repositories/planner/seriesList';
import { Divider } from '@/shared/components/Divider';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { formatDateInSentence } from '../../formatDateInSentence';
import { SeriesRow } from '../SeriesRow';
import { PlanList, type SegmentProps } from './PlanList';

export function RepeatingList({ onAddTask }: SegmentProps) {
  const { today, formatter } = useLocalContext();
  return (
    <PlanList
      query={useLiveQuery(loadSeriesList, today)}
      keyExtractor={(series) => series.id}
      renderItem={({ item }) => (
        <SeriesRow
          series={item}
          detail={`Next: ${formatDateInSentence(item.nextDate, formatter)}`}
        />
      )}
      ItemSeparatorComponent={Divider}
      emptyState={{
        motif: 'planner',
        title: 'Nothing repeats yet',
        message: 'Set a task to repeat, and it comes back on the days you choose.',
        action: { label: 'Add a repeating task', icon: 'plus', onPress: onAddTask },
      }}
    />
  );
}

import { useLiveQuery } from '@/features/core';
import { loadUndatedTasks } from '@/repositories/planner/upcoming';
import { Divider } from '@/shared/components/Divider';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { PlanList, type SegmentProps } from './PlanList';
import { PlanTaskRow } from './PlanTaskRow';

export function SomedayList({ onAddTask }: SegmentProps) {
  const { today } = useLocalContext();
  return (
    <PlanList
      query={useLiveQuery(loadUndatedTasks, today)}
      keyExtractor={(task) => task.id}
      renderItem={({ item }) => <PlanTaskRow task={item} />}
      ItemSeparatorComponent={Divider}
      emptyState={{
        motif: 'search',
        title: 'Room for someday',
        message: 'Keep what has no date yet here. It is never overdue.',
        action: { label: 'Add a task for someday', icon: 'plus', onPress: onAddTask },
      }}
    />
  );
}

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
        message: 'Tasks without a date wait here, and are never overdue.',
        action: { label: 'Add to Someday', icon: 'plus', onPress: onAddTask },
      }}
    />
  );
}

import type { AnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';

import { runWrite, useServices } from '@/features/core';
import { reorderTask } from '@/repositories/planner/taskOrder';
import { SortableList } from '@/shared/components/SortableList';
import type { TaskListItem } from '@/shared/domain/planner/task';

import { SwipeableTaskRow } from '../SwipeableTaskRow';

interface PriorityGroupProps {
  tasks: TaskListItem[];
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

/** The tasks of one day and priority, which a long press and drag reorders. */
export function PriorityGroup({ tasks, scrollRef }: PriorityGroupProps) {
  const services = useServices();
  return (
    <SortableList
      items={tasks}
      renderRow={(task, moveActions) => (
        <SwipeableTaskRow task={task} moveActions={moveActions} hasDivider />
      )}
      onMove={(task, toIndex) => runWrite(() => reorderTask(services, task.id, toIndex))}
      onDragStart={() => services.adapters.haptics.playFeedback('light')}
      scrollRef={scrollRef}
    />
  );
}

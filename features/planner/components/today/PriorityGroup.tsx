import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { runWrite, useServices } from '@/features/core';
import { reorderTask } from '@/repositories/planner/taskOrder';
import { Divider } from '@/shared/components/Divider';
import { DRAG_DELAY_MS, getReorderProps } from '@/shared/components/reorderProps';
import { SCREEN_GUTTER } from '@/shared/constants/layout';
import type { TaskListItem } from '@/shared/domain/planner/task';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { TaskRow } from '../TaskRow';

interface SortableRowProps {
  task: TaskListItem;
  index: number;
  taskCount: number;
  onMove: (taskId: string, toIndex: number) => Promise<void>;
}

function SortableRow({ task, index, taskCount, onMove }: SortableRowProps) {
  const styles = useStyles();
  const reorderProps = getReorderProps(
    index,
    taskCount,
    (toIndex) => void onMove(task.id, toIndex),
  );
  return (
    <View style={styles.row}>
      <TaskRow task={task} reorderProps={reorderProps} />
      <Divider />
    </View>
  );
}

interface PriorityGroupProps {
  tasks: TaskListItem[];
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

/** The tasks of one day and priority, which a long press and drag reorders. */
export function PriorityGroup({ tasks, scrollRef }: PriorityGroupProps) {
  const styles = useStyles();
  const services = useServices();
  // Deferred, so that a tab switch does not wait for the grid to render.
  const isFocused = useDeferredValue(useIsFocused());
  // The grid keeps a dropped order by itself, so a failed write remounts it with the stored one.
  const [failureCount, setFailureCount] = useState(0);
  const taskCount = tasks.length;

  async function moveTask(taskId: string, toIndex: number) {
    if (await runWrite(() => reorderTask(services, taskId, toIndex))) {
      AccessibilityInfo.announceForAccessibility(`Position ${toIndex + 1} of ${taskCount}`);
    } else {
      setFailureCount((count) => count + 1);
    }
  }

  const renderItem: SortableGridRenderItem<TaskListItem> = ({ item, index }) => (
    <SortableRow task={item} index={index} taskCount={taskCount} onMove={moveTask} />
  );

  return (
    <View style={styles.group}>
      <Sortable.Grid
        key={failureCount}
        data={tasks}
        renderItem={renderItem}
        sortEnabled={taskCount > 1}
        scrollableRef={scrollRef}
        // Auto-scroll runs a callback on every frame, even without a drag.
        autoScrollEnabled={isFocused && taskCount > 1}
        dragActivationDelay={DRAG_DELAY_MS}
        activeItemScale={1.02}
        inactiveItemOpacity={0.6}
        enableActiveItemSnap={false}
        overDrag="none"
        itemEntering={null}
        itemExiting={null}
        onDragStart={() => services.adapters.haptics.playFeedback('light')}
        onDragEnd={({ key, fromIndex, toIndex }) => {
          if (fromIndex !== toIndex) {
            void moveTask(key, toIndex);
          }
        }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A row spans the screen and is opaque, so a dragged one covers those that it passes.
  group: { marginHorizontal: -SCREEN_GUTTER },
  row: { paddingHorizontal: SCREEN_GUTTER, backgroundColor: colors.background },
}));

import { View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';

import { runWrite, useServices } from '@/features/core';
import { reorderTask } from '@/repositories/planner/taskOrder';
import { Divider } from '@/shared/components/Divider';
import { SortableList } from '@/shared/components/SortableList';
import { SCREEN_GUTTER } from '@/shared/constants/layout';
import type { TaskListItem } from '@/shared/domain/planner/task';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { TaskRow } from '../TaskRow';

interface PriorityGroupProps {
  tasks: TaskListItem[];
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

/** The tasks of one day and priority, which a long press and drag reorders. */
export function PriorityGroup({ tasks, scrollRef }: PriorityGroupProps) {
  const styles = useStyles();
  const services = useServices();
  return (
    <View style={styles.group}>
      <SortableList
        items={tasks}
        renderRow={(task, moveActions) => (
          <View style={styles.row}>
            <TaskRow task={task} moveActions={moveActions} />
            <Divider />
          </View>
        )}
        onMove={(task, toIndex) => runWrite(() => reorderTask(services, task.id, toIndex))}
        onDragStart={() => services.adapters.haptics.playFeedback('light')}
        scrollRef={scrollRef}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A row spans the screen and is opaque, so a dragged one covers those that it passes.
  group: { marginHorizontal: -SCREEN_GUTTER },
  row: { paddingHorizontal: SCREEN_GUTTER, backgroundColor: colors.background },
}));

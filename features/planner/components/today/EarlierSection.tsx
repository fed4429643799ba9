import { StyleSheet, View } from 'react-native';

import { runWrite, useExclusiveWrite, useServices } from '@/features/core';
import {
  countEarlierTasks,
  MAX_MOVED_TASK_COUNT,
  moveTasksToToday,
} from '@/repositories/planner/earlierTasks';
import { restoreTaskPositions } from '@/repositories/planner/taskMoves';
import { Button } from '@/shared/components/Button';
import { showDialog } from '@/shared/components/overlays/dialogStore';
import { showToast } from '@/shared/components/overlays/toastStore';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { SCREEN_GUTTER, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import type { TaskListItem } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { SwipeableTaskRow } from '../SwipeableTaskRow';

interface EarlierSectionProps {
  tasks: TaskListItem[];
  hasMore: boolean;
  onShowMore: () => void;
}

/** Unfinished tasks from before today. */
export function EarlierSection({ tasks, hasMore, onShowMore }: EarlierSectionProps) {
  const services = useServices();
  const { formatter } = useLocalContext();
  const runExclusiveWrite = useExclusiveWrite();

  async function moveTasks(task: TaskListItem | null) {
    const positions = await moveTasksToToday(services, task?.id ?? null);
    const subject = task ? `“${task.title}”` : formatter.formatCount(positions.length, 'task');
    showToast(`Moved ${subject} to today`, {
      label: 'Undo',
      onPress: () => void runWrite(() => restoreTaskPositions(services, positions)),
    });
  }

  async function confirmMoveAll() {
    const taskCount = await countEarlierTasks(services);
    if (taskCount > MAX_MOVED_TASK_COUNT) {
      return showDialog({
        title: `Move the latest ${MAX_MOVED_TASK_COUNT} tasks to today?`,
        message: 'The older ones stay in Earlier. You can move them next.',
        choices: [{ value: true, label: `Move ${MAX_MOVED_TASK_COUNT}`, variant: 'primary' }],
      });
    }
    return showDialog({
      title: `Move ${formatter.formatCount(taskCount, 'task')} to today?`,
      message: 'This includes the older tasks that aren’t shown.',
      choices: [{ value: true, label: 'Move all', variant: 'primary' }],
    });
  }

  async function moveAll() {
    if (!hasMore || (await confirmMoveAll())) {
      await moveTasks(null);
    }
  }

  const moveOne = (task: TaskListItem) => void runExclusiveWrite(() => moveTasks(task));

  if (tasks.length === 0) {
    return null;
  }
  return (
    <View>
      <View style={styles.header}>
        <SectionHeader title="Earlier">
          {(hasMore || tasks.some((task) => !task.isCompleted)) && (
            <Button
              label="Move all to today"
              variant="plain"
              onPress={() => void runExclusiveWrite(moveAll)}
              style={styles.moveAll}
            />
          )}
        </SectionHeader>
      </View>
      <View style={styles.rows}>
        {tasks.map((task) => (
          <SwipeableTaskRow
            key={task.id}
            task={task}
            showsDate
            hasDivider
            onMoveToToday={moveOne}
          />
        ))}
      </View>
      {hasMore && <Button label="Show older tasks" variant="plain" onPress={onShowMore} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TARGET_SIZE, justifyContent: 'center' },
  rows: { marginHorizontal: -SCREEN_GUTTER },
  moveAll: { flexShrink: 1, marginRight: -SPACING.lg },
});

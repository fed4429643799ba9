import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { runWrite, useServices } from '@/features/core';
import { setTaskCompleted } from '@/repositories/planner/tasks';
import type { AccessibilityAction } from '@/shared/components/accessibilityActions';
import { getSortableButtonProps } from '@/shared/components/SortableList';
import type { SwipeAction } from '@/shared/components/SwipeableRow';
import { formatDueDate } from '@/shared/domain/planner/labels';
import type { TaskListItem } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { Checkbox } from './Checkbox';
import { RowAction } from './RowAction';
import { StartActivityButton } from './StartActivityButton';
import { SummaryButton } from './SummaryButton';

interface TaskRowProps {
  task: TaskListItem;
  /** Shows the due date, for a list that spans several days. */
  showsDate?: boolean;
  /** Takes the position of the due date. */
  detail?: string;
  /** Adds a "Move to today" button while the task is open. */
  onMoveToToday?: (task: TaskListItem) => void;
  /** Given by a `SortableList`. */
  moveActions?: readonly AccessibilityAction[];
  /** Given by a `SwipeableTaskRow`. */
  swipeActions?: readonly SwipeAction[];
}

function toAccessibilityAction({ label, onPress }: SwipeAction): AccessibilityAction {
  return { name: label, label, onPerform: () => void onPress() };
}

/** A task that can be checked off, started and opened in the editor. */
export const TaskRow = memo(function TaskRow({
  task,
  showsDate,
  detail,
  onMoveToToday,
  moveActions = [],
  swipeActions = [],
}: TaskRowProps) {
  const services = useServices();
  const navigation = useStackNavigation();
  const { today, formatter } = useLocalContext();
  const { id, title, dueDate, isCompleted, activity } = task;
  // The checkbox shows a tap at once. A reloaded or recycled row has another `task`, which ends that.
  const [pendingTap, setPendingTap] = useState<{ task: TaskListItem; isChecked: boolean }>();

  async function setCompleted(isChecked: boolean) {
    if (isChecked) {
      services.adapters.haptics.playFeedback('light');
    }
    setPendingTap({ task, isChecked });
    if (!(await runWrite(() => setTaskCompleted(services, id, isChecked)))) {
      setPendingTap(undefined);
    }
  }

  return (
    <View style={styles.row}>
      <Checkbox
        accessibilityLabel={title}
        isChecked={pendingTap?.task === task ? pendingTap.isChecked : isCompleted}
        onChange={(isChecked) => void setCompleted(isChecked)}
      />
      <SummaryButton
        {...getSortableButtonProps(moveActions, swipeActions.map(toAccessibilityAction))}
        summary={task}
        isCompleted={isCompleted}
        detail={showsDate ? formatDueDate(dueDate, formatter) : detail}
        onPress={() => navigation.navigate('TaskEditor', { taskId: id })}
      />
      {!isCompleted && activity && dueDate === today && (
        <StartActivityButton taskId={id} title={title} activity={activity} />
      )}
      {!isCompleted && onMoveToToday && (
        <RowAction
          icon="corner-right-up"
          accessibilityLabel={`Move ${title} to today`}
          onPress={() => onMoveToToday(task)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });

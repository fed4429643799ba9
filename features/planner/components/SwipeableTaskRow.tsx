import { useState, type ComponentProps } from 'react';

import { runWrite, useExclusiveWrite, useServices } from '@/features/core';
import { moveTask, restoreTaskPositions } from '@/repositories/planner/taskMoves';
import { Divider } from '@/shared/components/Divider';
import { showToast } from '@/shared/components/overlays/toastStore';
import { SwipeableRow, type SwipeAction } from '@/shared/components/SwipeableRow';
import { addDays, type LocalDate } from '@/shared/domain/localDate';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { formatDateInSentence } from '../formatDateInSentence';
import { DueDateSheet } from './DueDateSheet';
import { TaskRow } from './TaskRow';

interface SwipeableTaskRowProps extends Omit<ComponentProps<typeof TaskRow>, 'swipeActions'> {
  hasDivider?: boolean;
}

/** A task row that spans the screen. A left swipe moves an open task to another day. */
export function SwipeableTaskRow({ hasDivider, ...props }: SwipeableTaskRowProps) {
  const { id, title, dueDate, isCompleted } = props.task;
  const services = useServices();
  const { today, formatter } = useLocalContext();
  const runExclusiveWrite = useExclusiveWrite();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const tomorrow = addDays(today, 1);

  function moveToDate(date: LocalDate | null) {
    return runExclusiveWrite(async () => {
      const positions = await moveTask(services, id, date);
      showToast(`Moved “${title}” to ${formatDateInSentence(date, formatter)}`, {
        label: 'Undo',
        onPress: () => void runWrite(() => restoreTaskPositions(services, positions)),
      });
    });
  }

  const shortcutDate = dueDate === tomorrow ? today : tomorrow;
  const actions: SwipeAction[] = [
    {
      label: formatter.formatRelativeDate(shortcutDate, 'short'),
      icon: shortcutDate === today ? 'sun' : 'sunrise',
      color: 'accentFill',
      onPress: () => moveToDate(shortcutDate),
    },
    {
      label: 'Pick a day',
      icon: 'calendar',
      color: 'neutralFill',
      onPress() {
        setIsSheetVisible(true);
        return Promise.resolve(false);
      },
    },
  ];
  const swipeActions = isCompleted ? [] : actions;

  return (
    <>
      <SwipeableRow itemId={id} actions={swipeActions}>
        <TaskRow {...props} swipeActions={swipeActions} />
        {hasDivider && <Divider />}
      </SwipeableRow>
      <DueDateSheet
        title="Pick a day"
        isVisible={isSheetVisible}
        value={dueDate}
        onClose={() => setIsSheetVisible(false)}
        onChange={(date) => {
          if (date !== dueDate) {
            void moveToDate(date);
          }
        }}
      />
    </>
  );
}

import { AccessibilityInfo } from 'react-native';

import { runWrite, useServices } from '@/features/core';
import { requestReminderAccess } from '@/features/reminders';
import { createTasks } from '@/repositories/planner/tasks';
import { showToast } from '@/shared/components/overlays/toastStore';
import type { LocalDate } from '@/shared/domain/localDate';
import type { TaskInput } from '@/shared/domain/planner/task';
import { hasReminder } from '@/shared/domain/planner/taskTime';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { describeAddedTasks } from '../describeAddedTasks';
import { useOpenDueDate } from './useOpenDueDate';

/** Returns the write of quick add, which says where a task went unless it is on `selectedDate`. */
export function useQuickAddWrite(selectedDate: LocalDate) {
  const services = useServices();
  const openDueDate = useOpenDueDate();
  const { formatter } = useLocalContext();

  async function addTasks(tasks: TaskInput[]) {
    const dueDates = (await createTasks(services, tasks)).map(({ dueDate }) => dueDate);
    const message = describeAddedTasks(dueDates, selectedDate, formatter);
    const otherDate = dueDates.find((date) => date !== selectedDate);
    services.adapters.haptics.playFeedback('light');
    if (otherDate === undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    } else {
      showToast(message, { label: 'View', onPress: () => openDueDate(otherDate) });
    }
    if (tasks.some(({ time }) => hasReminder(time))) {
      void requestReminderAccess(services);
    }
  }

  return (tasks: TaskInput[]) => runWrite(() => addTasks(tasks));
}

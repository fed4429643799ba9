import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

import { runWrite, useServices } from '@/features/core';
import { setTaskCompleted } from '@/repositories/planner/tasks';
import { loadRemindedTask, snoozeTask } from '@/repositories/reminders/remindedTask';
import { showToast } from '@/shared/components/overlays/toastStore';
import type { NotificationTarget } from '@/shared/domain/reminders/notificationTarget';
import { SNOOZE_MINUTES } from '@/shared/domain/reminders/reminderData';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import type { NotificationResponse } from '@/shared/types/notifications';
import { createSerialQueue } from '@/shared/utils/serialQueue';

type TaskTarget = Extract<NotificationTarget, { kind: 'task' }>;

const enqueue = createSerialQueue();

/** Acts on a tap on a notification or on its buttons. Renders nothing. */
export function NotificationResponder() {
  const services = useServices();
  const navigation = useStackNavigation();
  const container = use(NavigationContainerRefContext);
  const { timeZone, today } = useLocalContext();

  function openTask(taskId: string) {
    const params = container?.getCurrentRoute()?.params;
    // `navigate` would reuse an open editor, which may hold the edits of another task.
    if (!(params && 'taskId' in params && params.taskId === taskId)) {
      navigation.dispatch(StackActions.push('TaskEditor', { taskId }));
    }
  }

  async function respondToTask(action: NotificationResponse['action'], target: TaskTarget) {
    const task = await loadRemindedTask(services, target);
    if (!task) {
      showToast('That task has been deleted.');
    } else if (action === 'open') {
      openTask(task.id);
    } else if (action === 'done') {
      await setTaskCompleted(services, task.id, true);
      showToast(`Checked off “${task.title}”`, {
        label: 'Undo',
        onPress: () => void runWrite(() => setTaskCompleted(services, task.id, false)),
      });
    } else if (await snoozeTask(services, target)) {
      showToast(`Snoozed “${task.title}” for ${SNOOZE_MINUTES} minutes`);
    }
  }

  async function respondToNotification({ action, target }: NotificationResponse) {
    if (target.kind === 'task') {
      await respondToTask(action, target);
    } else if (target.kind === 'summary') {
      navigation.popTo('Tabs', { screen: 'Today', params: { date: today } });
    } else if (target.kind === 'review') {
      navigation.navigate('WeeklyReview', { date: target.date });
    } else if (target.kind === 'mantra') {
      navigation.popTo('Tabs', { screen: 'Log', params: { segment: 'mantra' } });
    }
    // An ended meditation saves and announces itself as the app opens.
  }

  const handleResponse = useEffectEvent(
    (response: NotificationResponse) =>
      void runWrite(() => enqueue(() => respondToNotification(response))),
  );
  useEffect(
    () => services.adapters.notifications.onResponse((response) => handleResponse(response)),
    [services],
  );
  // The clock reports no change of zone or date while the app stays in the foreground.
  useEffect(() => void services.reminders.synchronize(), [services, timeZone, today]);
  return null;
}

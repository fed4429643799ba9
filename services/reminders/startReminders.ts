import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RepositoryContext } from '@/repositories/database';
import { subscribeToQuery } from '@/repositories/defineQuery';
import { loadReminderData } from '@/repositories/reminders/reminderData';
import { createFormatter } from '@/shared/domain/formatter';
import { getToday } from '@/shared/domain/timeZone';
import type { Adapters } from '@/shared/types/adapters';
import type { NotificationAccess } from '@/shared/types/notifications';
import { logError } from '@/shared/utils/errors';
import { createSerialQueue } from '@/shared/utils/serialQueue';

import { planNotifications, type NotificationPlan } from './planNotifications';

const EMPTY_PLAN: NotificationPlan = { pending: [], dueIds: [] };

interface ReminderStatus {
  /** Null until it has been read. */
  access: NotificationAccess | null;
  /** True if the last attempt to update the system's notifications failed. */
  hasFailed: boolean;
}

export interface Reminders {
  status: StoreApi<ReminderStatus>;
  /** Makes the system's notifications match the data. Never rejects; see `status.hasFailed`. */
  synchronize(): Promise<void>;
  /** Shows the system's prompt if it can still be shown, and resolves to the resulting access. */
  requestAccess(): Promise<NotificationAccess>;
}

/** Keeps the system's notifications current after each relevant commit and each clock change. */
export function startReminders(
  context: RepositoryContext,
  { notifications, getLocale }: Pick<Adapters, 'notifications' | 'getLocale'>,
): Reminders {
  const { clock } = context;
  const status = createStore<ReminderStatus>(() => ({ access: null, hasFailed: false }));
  const enqueue = createSerialQueue();
  let queuedRun: Promise<void> | null = null;
  // The JSON of what this process has scheduled, by id. It starts empty, because a force stop on
  // Android clears the alarms and still lists their notifications as pending.
  let scheduledJson = new Map<string, string>();

  async function createPlan(): Promise<NotificationPlan> {
    const today = getToday(clock);
    const data = await loadReminderData(context, today);
    const formatter = createFormatter(getLocale(), today);
    return planNotifications(data, {
      now: clock.getTime(),
      timeZone: clock.getTimeZone(),
      formatter,
    });
  }

  async function applyPlan({ pending, dueIds }: NotificationPlan) {
    const plannedJson = new Map(pending.map((item) => [item.id, JSON.stringify(item)]));
    const isObsolete = (id: string) => !plannedJson.has(id) && !dueIds.includes(id);
    const pendingIds = await notifications.listPendingIds();
    // Cancelling comes first, to make room within the system's limit.
    for (const id of pendingIds.filter(isObsolete)) {
      await notifications.cancel(id);
    }
    for (const notification of pending) {
      const { id } = notification;
      if (!pendingIds.includes(id) || scheduledJson.get(id) !== plannedJson.get(id)) {
        await notifications.schedule(notification);
      }
    }
    scheduledJson = plannedJson;
    for (const id of (await notifications.listDeliveredIds()).filter(isObsolete)) {
      await notifications.dismiss(id);
    }
  }

  async function updateNotifications() {
    const access = await notifications.getAccess();
    if (access !== status.getState().access) {
      // An alarm that was set without the exact alarm permission stays inexact after a grant.
      scheduledJson.clear();
      status.setState({ access });
    }
    const canDeliver = access === 'granted' || access === 'inexact';
    await applyPlan(canDeliver ? await createPlan() : EMPTY_PLAN);
  }

  /** Calls that arrive during a run share the next one. */
  function synchronize() {
    queuedRun ??= enqueue(async () => {
      queuedRun = null;
      try {
        await updateNotifications();
        status.setState({ hasFailed: false });
      } catch (error) {
        logError(error);
        scheduledJson.clear();
        status.setState({ hasFailed: true });
      }
    });
    return queuedRun;
  }

  async function requestAccess() {
    if ((await notifications.getAccess()) === 'requestable') {
      await notifications.requestAccess();
    }
    await synchronize();
    return notifications.getAccess();
  }

  subscribeToQuery(context.database, loadReminderData, () => void synchronize());
  clock.onChange(() => void synchronize());
  void synchronize();
  return { status, synchronize, requestAccess };
}

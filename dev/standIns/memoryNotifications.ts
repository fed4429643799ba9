import { createStore } from 'zustand/vanilla';

import { MS_PER_MINUTE } from '@/shared/domain/localDate';
import type { Clock } from '@/shared/types/clock';
import type {
  LocalNotification,
  NotificationAccess,
  NotificationCenter,
  NotificationResponse,
} from '@/shared/types/notifications';

/** iOS silently drops the latest requests beyond this count. */
const SYSTEM_PENDING_LIMIT = 64;
const INEXACT_DELAY_MS = 60 * MS_PER_MINUTE;

interface NotificationState {
  access: NotificationAccess;
  /** The access that the system's prompt results in. */
  promptResult: NotificationAccess;
  promptCount: number;
  openedSettings: NotificationAccess[];
  /** In order of `fireAt`. */
  pending: LocalNotification[];
  delivered: LocalNotification[];
  /** A response that waits for the app to launch. */
  launchResponse: NotificationResponse | null;
}

const omitById = (notifications: LocalNotification[], id: string) =>
  notifications.filter((notification) => notification.id !== id);

/** Holds notifications as a phone does, and delivers them by `clock`. */
export function createMemoryNotifications(clock: Clock) {
  const state = createStore<NotificationState>(() => ({
    access: 'requestable',
    promptResult: 'granted',
    promptCount: 0,
    openedSettings: [],
    pending: [],
    delivered: [],
    launchResponse: null,
  }));
  let responseListener: ((response: NotificationResponse) => void) | null = null;

  function deliver(notification: LocalNotification) {
    state.setState(({ pending, delivered }) => ({
      pending: omitById(pending, notification.id),
      delivered: [...delivered, notification],
    }));
  }

  /** Returns the state after delivering what has come due. */
  function getCurrentState() {
    const { pending, access } = state.getState();
    const dueTime = clock.getTime() - (access === 'inexact' ? INEXACT_DELAY_MS : 0);
    pending.filter(({ fireAt }) => fireAt <= dueTime).forEach(deliver);
    return state.getState();
  }

  function updateState(getChanges: (current: NotificationState) => Partial<NotificationState>) {
    state.setState(getChanges);
    return Promise.resolve();
  }

  /** Taps `notification`, or one of its buttons. */
  function respond(notification: LocalNotification, action: NotificationResponse['action']) {
    const response = { action, target: notification.target };
    state.setState(({ delivered }) => ({
      delivered: omitById(delivered, notification.id),
      launchResponse: responseListener ? null : response,
    }));
    responseListener?.(response);
  }

  const center: NotificationCenter = {
    getAccess: () => Promise.resolve(state.getState().access),
    requestAccess: () =>
      updateState(({ promptResult, promptCount }) => ({
        access: promptResult,
        promptCount: promptCount + 1,
      })),
    openSettings: (access) =>
      updateState(({ openedSettings }) => ({ openedSettings: [...openedSettings, access] })),
    listPendingIds: () => Promise.resolve(getCurrentState().pending.map(({ id }) => id)),
    listDeliveredIds: () => Promise.resolve(getCurrentState().delivered.map(({ id }) => id)),
    schedule: (notification) =>
      updateState(({ pending }) => ({
        pending: [...omitById(pending, notification.id), notification]
          .sort((a, b) => a.fireAt - b.fireAt)
          .slice(0, SYSTEM_PENDING_LIMIT),
      })),
    cancel: (id) => updateState(({ pending }) => ({ pending: omitById(pending, id) })),
    dismiss: (id) => updateState(({ delivered }) => ({ delivered: omitById(delivered, id) })),
    onResponse(listener) {
      responseListener = listener;
      const { launchResponse } = state.getState();
      if (launchResponse) {
        state.setState({ launchResponse: null });
        listener(launchResponse);
      }
      return () => {
        responseListener = null;
      };
    },
  };
  return { ...center, state, getCurrentState, deliver, respond };
}

import type { NotificationTarget } from '@/shared/domain/reminders/notificationTarget';
import type { LocalDateTime } from '@/shared/domain/timeZone';

/** `requestable` can still show the system's prompt. `inexact` delivers up to an hour late. */
export type NotificationAccess = 'requestable' | 'denied' | 'inexact' | 'granted';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  fireAt: number;
  /** The reading at `fireAt`, if the notification should follow the wall clock to another zone. */
  wallClockTime: LocalDateTime | null;
  target: NotificationTarget;
}

export interface NotificationResponse {
  /** Only a task's notification has `done` and `snooze`. */
  action: 'open' | 'done' | 'snooze';
  target: NotificationTarget;
}

export interface NotificationCenter {
  getAccess(): Promise<NotificationAccess>;
  /** Shows the system's prompt. */
  requestAccess(): Promise<void>;
  /** Opens the system setting that would improve `access`. */
  openSettings(access: NotificationAccess): Promise<void>;
  listPendingIds(): Promise<string[]>;
  listDeliveredIds(): Promise<string[]>;
  /** Replaces a pending notification with the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  dismiss(id: string): Promise<void>;
  /**
   * Calls `listener` with the response that launched the app, if any, and with each later one.
   * A response can arrive twice. Returns the unsubscribe function.
   */
  onResponse(listener: (response: NotificationResponse) => void): () => void;
}

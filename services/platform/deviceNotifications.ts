import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import * as v from 'valibot';

import { notificationTargetSchema } from '@/shared/domain/reminders/notificationTarget';
import type {
  LocalNotification,
  NotificationAccess,
  NotificationCenter,
  NotificationResponse,
} from '@/shared/types/notifications';
import { logError } from '@/shared/utils/errors';

const TASK_CATEGORY_ID = 'task';
const REMINDER_CHANNEL_ID = 'reminders';
const BELL_CHANNEL_ID = 'meditation-bell';
/** Bundled by the `sounds` option of the config plugin. */
const BELL_FILE_NAME = 'bell.wav';

/** Registers the buttons of a task's notification, and Android's channels. */
async function registerNotificationTypes(): Promise<void> {
  // An action that does not open the app can be lost on iOS while the app is not running.
  const options = { opensAppToForeground: true };
  await Notifications.setNotificationCategoryAsync(TASK_CATEGORY_ID, [
    { identifier: 'done', buttonTitle: 'Done', options },
    { identifier: 'snooze', buttonTitle: 'Snooze', options },
  ]);
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
      name: 'Reminders',
      importance,
    });
    await Notifications.setNotificationChannelAsync(BELL_CHANNEL_ID, {
      name: 'End of a meditation',
      importance,
      sound: BELL_FILE_NAME,
    });
  }
}

async function isReminderChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return false;
  }
  const channel = await Notifications.getNotificationChannelAsync(REMINDER_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getAccess(): Promise<NotificationAccess> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted) {
    return canAskAgain ? 'requestable' : 'denied';
  }
  if (await isReminderChannelBlocked()) {
    return 'denied';
  }
  return (await Notifications.getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
}

function getTrigger(notification: LocalNotification): Notifications.NotificationTriggerInput {
  const { fireAt, wallClockTime, target } = notification;
  // A calendar trigger without a zone follows the wall clock. Android throws on one.
  if (wallClockTime && Platform.OS === 'ios') {
    const [year, month, day] = wallClockTime.date.split('-').map(Number);
    return {
      type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
      year,
      month,
      day,
      hour: Math.floor(wallClockTime.minuteOfDay / 60),
      minute: wallClockTime.minuteOfDay % 60,
    };
  }
  return {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: fireAt,
    channelId: target.kind === 'meditation' ? BELL_CHANNEL_ID : REMINDER_CHANNEL_ID,
  };
}

function getContent(notification: LocalNotification): Notifications.NotificationContentInput {
  const { title, body, target } = notification;
  return {
    title,
    body,
    data: target,
    sound: target.kind === 'meditation' ? BELL_FILE_NAME : true,
    ...(target.kind === 'task' && { categoryIdentifier: TASK_CATEGORY_ID }),
  };
}

function subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
  function handleResponse({ actionIdentifier, notification }: Notifications.NotificationResponse) {
    const { identifier, content } = notification.request;
    Notifications.clearLastNotificationResponse();
    // Android leaves a notification in place when one of its buttons is pressed.
    Notifications.dismissNotificationAsync(identifier).catch(logError);
    const target = v.safeParse(notificationTargetSchema, content.data);
    if (target.success) {
      const isButton = actionIdentifier === 'done' || actionIdentifier === 'snooze';
      listener({ action: isButton ? actionIdentifier : 'open', target: target.output });
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

export function createDeviceNotifications(): NotificationCenter {
  let areTypesRegistered = false;

  async function ensureNotificationTypes() {
    if (!areTypesRegistered) {
      await registerNotificationTypes();
      areTypesRegistered = true;
    }
  }

  // Without a handler, a notification that comes due in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getAccess,
    async requestAccess() {
      // Android 13 shows its prompt only once the app has a channel.
      await ensureNotificationTypes();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async openSettings(access) {
      await (access === 'inexact'
        ? Notifications.requestExactAlarmPermissionsAsync()
        : Linking.openSettings());
    },
    async listPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async listDeliveredIds() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      // Android also lists the notifications of the run and playback services.
      return notifications
        .filter(({ request }) => v.is(notificationTargetSchema, request.content.data))
        .map(({ request }) => request.identifier);
    },
    async schedule(notification) {
      await ensureNotificationTypes();
      await Notifications.scheduleNotificationAsync({
        identifier: notification.id,
        content: getContent(notification),
        trigger: getTrigger(notification),
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    dismiss: Notifications.dismissNotificationAsync,
    onResponse: subscribeToResponses,
  };
}

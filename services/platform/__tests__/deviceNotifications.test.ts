import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createDeviceNotifications } from '../deviceNotifications';

// Importing the package itself throws under the Android preset.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => undefined),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestExactAlarmPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';
const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
const TARGET = {
  kind: 'task',
  taskId: '20270121-0000-4000-8000-000000000001',
  dueDate: '2027-01-21',
};
const NOTIFICATION = {
  id: 'dentist',
  title: 'Dentist',
  body: 'Today at 14:30',
  fireAt: Date.parse('2027-01-21T13:30Z'),
  wallClockTime: { date: '2027-01-21', minuteOfDay: 870 },
  target: TARGET,
};

const createDelivered = (identifier, data) => ({
  date: NOTIFICATION.fireAt,
  request: { identifier, content: { title: 'Dentist', data }, trigger: null },
});
const createResponse = (actionIdentifier, data = TARGET) => ({
  actionIdentifier,
  notification: createDelivered('dentist', data),
});

let center;

async function getScheduledRequest(changes = {}) {
  await center.schedule({ ...NOTIFICATION, ...changes });
  return Notifications.scheduleNotificationAsync.mock.calls[0][0];
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  center = createDeviceNotifications();
});

describe('getAccess', () => {
  it.each([
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [GRANTED, 'granted'],
  ])('reads %j as %s', async (response, expectedAccess) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await center.getAccess()).toBe(expectedAccess);
  });

  it('is inexact without the exact alarm permission', async () => {
    Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await center.getAccess()).toBe('inexact');
  });

  it('is denied on Android when the user has blocked the channel', async () => {
    const importance = Notifications.AndroidImportance.NONE;
    Notifications.getNotificationChannelAsync.mockResolvedValue({ id: 'reminders', importance });

    expect(await center.getAccess()).toBe(isAndroid ? 'denied' : 'granted');
  });
});

describe('requestAccess', () => {
  it('creates Android’s channels before the prompt', async () => {
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(isAndroid ? 2 : 0);
    });

    await center.requestAccess();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('openSettings', () => {
  it('opens the exact alarm setting for inexact access', async () => {
    await center.openSettings('inexact');

    expect(Notifications.requestExactAlarmPermissionsAsync).toHaveBeenCalled();
  });

  it('opens the app’s settings for denied access', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

    await center.openSettings('denied');

    expect(openSettings).toHaveBeenCalled();
  });
});

describe('schedule', () => {
  it('uses a calendar trigger without a zone on iOS, and an instant on Android', async () => {
    expect((await getScheduledRequest()).trigger).toEqual(
      isAndroid
        ? { type: 'date', date: NOTIFICATION.fireAt, channelId: 'reminders' }
        : { type: 'calendar', year: 2027, month: 1, day: 21, hour: 14, minute: 30 },
    );
  });

  it('gives a task Done and Snooze, which open the app', async () => {
    const { content } = await getScheduledRequest();

    const options = { opensAppToForeground: true };
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
      content.categoryIdentifier,
      [
        { identifier: 'done', buttonTitle: 'Done', options },
        { identifier: 'snooze', buttonTitle: 'Snooze', options },
      ],
    );
  });

  it('rings the bell at an instant for a meditation', async () => {
    const request = await getScheduledRequest({
      wallClockTime: null,
      target: { kind: 'meditation' },
    });

    expect(request).toMatchObject({
      content: { sound: 'bell.wav' },
      trigger: { type: 'date', channelId: 'meditation-bell' },
    });
  });

  it('shows a notification that comes due in the foreground', async () => {
    const [[handler]] = Notifications.setNotificationHandler.mock.calls;

    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });
});

describe('listDeliveredIds', () => {
  it('omits the notification of a foreground service', async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([
      createDelivered('dentist', TARGET),
      createDelivered('expo-notifications://foreign_notifications?id=481756', {}),
    ]);

    expect(await center.listDeliveredIds()).toEqual(['dentist']);
  });
});

describe('onResponse', () => {
  function emitResponse(response) {
    const listener = jest.fn();
    center.onResponse(listener);
    Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](response);
    return listener.mock.calls.flat();
  }

  it.each([
    [DEFAULT_ACTION, 'open'],
    ['done', 'done'],
    ['snooze', 'snooze'],
  ])('reports %s as %s', (actionIdentifier, action) => {
    expect(emitResponse(createResponse(actionIdentifier))).toEqual([{ action, target: TARGET }]);
  });

  it('dismisses the notification', () => {
    emitResponse(createResponse('done'));

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('dentist');
  });

  it('ignores a notification without a known target', () => {
    expect(emitResponse(createResponse(DEFAULT_ACTION, {}))).toEqual([]);
  });

  it('reports the response that launched the app, and clears it', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse('done'));
    const listener = jest.fn();

    center.onResponse(listener);

    expect(listener.mock.calls).toEqual([[{ action: 'done', target: TARGET }]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

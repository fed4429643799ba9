import {
  Accuracy,
  ActivityType,
  getBackgroundPermissionsAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  hasStartedLocationUpdatesAsync,
  PermissionStatus,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationOptions,
  type LocationTaskOptions,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';

import { addTickListener } from '@/modules/system-clock';
import { COLORS } from '@/shared/constants/colors';
import { SIGNAL_TIMEOUT_MS } from '@/shared/domain/recording/gpsStatus';
import { MAX_ACCURACY_METERS, MIN_SPACING_METERS } from '@/shared/domain/runs/gpsFilter';
import type { LocationFix } from '@/shared/domain/runs/run';
import type { FixHandler, LocationAccess, LocationSource } from '@/shared/types/location';
import { logError } from '@/shared/utils/errors';

// The system keeps a registration across app updates, so this name must not change.
const TASK_NAME = 'daystride-run-recording';

const SIGNAL_OPTIONS: LocationOptions = {
  // The default accuracy is 100 m, which the GPS filter would discard entirely.
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  // Fixes at a standstill tell it from a lost signal.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

const TASK_OPTIONS: LocationTaskOptions = {
  ...SIGNAL_OPTIONS,
  activityType: ActivityType.Fitness,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Run in progress',
    notificationBody: 'Your route stays on this phone.',
    notificationColor: COLORS.light.accentFill,
    killServiceOnDestroy: false,
  },
};

// iOS reports a negative accuracy for an invalid value, and Android reports 0 for an unknown one.
const isKnown = (accuracy: number | null) => accuracy !== null && accuracy > 0;

function toFixes(locations: readonly LocationObject[]): LocationFix[] {
  return locations
    .filter(({ coords }) => isKnown(coords.accuracy))
    .map(({ timestamp, coords }) => ({
      t: Math.round(timestamp),
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy,
      altitudeMeters: isKnown(coords.altitudeAccuracy) ? coords.altitude : null,
    }));
}

let fixHandler: FixHandler | undefined;
let tickSubscription: ReturnType<typeof addTickListener> | undefined;
let hasBatchSinceTick = false;

function startTicks(): void {
  tickSubscription ??= addTickListener(() => {
    if (!hasBatchSinceTick) {
      fixHandler?.([]).catch(logError);
    }
    hasBatchSinceTick = false;
  });
}

async function getAccess(): Promise<LocationAccess> {
  // iOS reports every permission as denied while services are off, so this check comes first.
  if (!(await hasServicesEnabledAsync())) {
    return 'servicesOff';
  }
  const { status, canAskAgain, ios, android } = await getForegroundPermissionsAsync();
  if (status === PermissionStatus.UNDETERMINED) {
    return 'undetermined';
  }
  if (status === PermissionStatus.DENIED) {
    return canAskAgain ? 'deniedOnce' : 'denied';
  }
  if (ios?.accuracy !== 'full' && android?.accuracy !== 'fine') {
    return 'approximate';
  }
  return (await getBackgroundPermissionsAsync()).granted ? 'always' : 'whileInUse';
}

/** Returns false if the system ignored the request, as iOS does after its one prompt. */
async function promptForBackgroundPermission(): Promise<boolean> {
  // A system prompt takes the app out of the active state.
  let isPromptShown = false;
  const subscription = AppState.addEventListener('change', () => {
    isPromptShown = true;
  });
  try {
    return (await requestBackgroundPermissionsAsync()).granted || isPromptShown;
  } finally {
    subscription.remove();
  }
}

export const deviceLocation: LocationSource = {
  getAccess,

  onAccessChange(listener) {
    // Android's quick settings panel can switch location off, and only takes the window's focus.
    const subscription = AppState.addEventListener(
      Platform.OS === 'android' ? 'focus' : 'change',
      () => listener(),
    );
    return () => subscription.remove();
  },

  async requestForegroundPermission() {
    const { granted } = await requestForegroundPermissionsAsync();
    // Android 13 hides the foreground service's notification without this. A denial stops nothing.
    if (granted && Platform.OS === 'android') {
      await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    }
  },

  async requestBackgroundPermission() {
    const { canAskAgain } = await getBackgroundPermissionsAsync();
    // On iOS, canAskAgain is true again after each launch.
    if (!canAskAgain || !(await promptForBackgroundPermission())) {
      await Linking.openSettings();
    }
  },

  openSettings: (access) =>
    access === 'servicesOff' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  setFixHandler(handler) {
    fixHandler = handler;
    defineTask<{ locations: LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
      if (error) {
        // Errors are transient, such as kCLErrorLocationUnknown in a tunnel. Updates continue.
        logError(error);
        return;
      }
      hasBatchSinceTick = true;
      await handler(toFixes(data.locations));
      // After a relaunch, updates continue without a call of startUpdates.
      if (!tickSubscription && (await hasStartedLocationUpdatesAsync(TASK_NAME))) {
        startTicks();
      }
    });
  },

  async startUpdates() {
    await startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
    startTicks();
  },

  async stopUpdates() {
    // Stopping a task that is not registered throws.
    if (await hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await stopLocationUpdatesAsync(TASK_NAME);
    }
    tickSubscription?.remove();
    tickSubscription = undefined;
  },

  getMinSpacingMeters: () => MIN_SPACING_METERS,

  async getUpdateState() {
    if (!(await hasStartedLocationUpdatesAsync(TASK_NAME))) {
      return 'stopped';
    }
    return AppState.currentState === 'background' ? 'deliveringInBackground' : 'registered';
  },

  async getRecentPosition() {
    const location = await getLastKnownPositionAsync({
      maxAge: SIGNAL_TIMEOUT_MS,
      requiredAccuracy: MAX_ACCURACY_METERS,
    });
    return location && { lat: location.coords.latitude, lon: location.coords.longitude };
  },

  watchSignal(listener) {
    const subscription = watchPositionAsync(SIGNAL_OPTIONS, (location) =>
      toFixes([location]).forEach((fix) => listener(fix)),
    ).catch(logError);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },
};

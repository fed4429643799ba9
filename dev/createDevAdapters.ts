import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { deviceAppearance } from '@/services/platform/deviceAppearance';
import { createDeviceClock } from '@/services/platform/deviceClock';
import { createDeviceCues } from '@/services/platform/deviceCues';
import { openDeviceConnection } from '@/services/platform/deviceDatabase';
import { deviceFilePicker } from '@/services/platform/deviceFilePicker';
import { createDeviceFileSharing } from '@/services/platform/deviceFileSharing';
import { deviceHaptics } from '@/services/platform/deviceHaptics';
import { deviceKeepAwake } from '@/services/platform/deviceKeepAwake';
import { getDeviceLocale } from '@/services/platform/deviceLocale';
import { devicePhotoPicker } from '@/services/platform/devicePhotoPicker';
import { DeviceTimePicker } from '@/services/platform/DeviceTimePicker';
import { deviceViewCapture } from '@/services/platform/deviceViewCapture';
import type { Adapters } from '@/shared/types/adapters';

import { createAdjustableClock } from './standIns/adjustableClock';
import { openBrowserConnection } from './standIns/browserConnection';
import { browserFilePicker, downloadFile } from './standIns/browserFiles';
import { browserPhotoPicker, browserViewCapture } from './standIns/browserImages';
import { BrowserTimePicker } from './standIns/BrowserTimePicker';
import { createFaultInjector } from './standIns/faultInjector';
import { createMemoryCues, createMemoryKeepAwake } from './standIns/memoryCues';
import { createMemoryFileSharing } from './standIns/memoryFiles';
import { createMemoryLocation } from './standIns/memoryLocation';
import { createMemoryWatchInbox } from './standIns/memoryWatchInbox';
import { persistStore } from './standIns/persistStore';
import { createRouteReplay } from './standIns/routeReplay';

function createBrowserAdapters() {
  return {
    cues: createMemoryCues(),
    keepAwake: createMemoryKeepAwake(),
    haptics: { playFeedback: () => undefined },
    systemAppearance: { setAppearance: () => undefined },
    filePicker: browserFilePicker,
    fileSharing: createMemoryFileSharing(downloadFile),
    photoPicker: browserPhotoPicker,
    viewCapture: browserViewCapture,
    TimePicker: BrowserTimePicker,
  };
}

function createPhoneAdapters() {
  return {
    cues: createDeviceCues(),
    keepAwake: deviceKeepAwake,
    haptics: deviceHaptics,
    systemAppearance: deviceAppearance,
    filePicker: deviceFilePicker,
    fileSharing: createDeviceFileSharing(),
    photoPicker: devicePhotoPicker,
    viewCapture: deviceViewCapture,
    TimePicker: DeviceTimePicker,
  };
}

/** Returns the dev entry's adapters, typed with the controls that the stand-ins add. */
export function createDevAdapters() {
  const faults = createFaultInjector();
  const clock = createAdjustableClock({
    anchorTime: 0,
    anchorSystemTime: 0,
    rate: 1,
    timeZone: createDeviceClock().getTimeZone(),
  });
  persistStore('daystride.clock', clock.state);
  const location = createMemoryLocation('undetermined');
  persistStore('daystride.location', location.state);

  const openConnection = Platform.OS === 'web' ? openBrowserConnection : openDeviceConnection;
  const adapters = {
    ...(Platform.OS === 'web' ? createBrowserAdapters() : createPhoneAdapters()),
    openConnection: async () => faults.wrapConnection(await openConnection('daystride-dev.db')),
    clock,
    location,
    watchInbox: createMemoryWatchInbox(),
    generateId: randomUUID,
    getLocale: getDeviceLocale,
  } satisfies Adapters;
  return { ...adapters, faults, routeReplay: createRouteReplay(location, clock) };
}

export type DevAdapters = ReturnType<typeof createDevAdapters>;

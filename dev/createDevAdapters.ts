import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createDeviceAdapters } from '@/services/platform/createDeviceAdapters';
import { createDeviceClock } from '@/services/platform/deviceClock';
import { getDeviceLocale } from '@/services/platform/deviceLocale';
import type { Adapters } from '@/shared/types/adapters';

import { createAdjustableClock } from './standIns/adjustableClock';
import { browserFilePicker, downloadFile } from './standIns/browserFiles';
import { browserPhotoPicker, browserViewCapture } from './standIns/browserImages';
import { BrowserTimePicker } from './standIns/BrowserTimePicker';
import { createBrowserStorage } from './standIns/createBrowserStorage';
import { createFaultInjector } from './standIns/faultInjector';
import { createMemoryCues, createMemoryKeepAwake } from './standIns/memoryCues';
import { createMemoryFileSharing } from './standIns/memoryFiles';
import {
  createMemoryIncomingFiles,
  createMemoryTemporaryFiles,
} from './standIns/memoryImportFiles';
import { createMemoryLocation } from './standIns/memoryLocation';
import { createMemoryMeditationAudio } from './standIns/memoryMeditationAudio';
import { createMemoryNotifications } from './standIns/memoryNotifications';
import { createMemoryWatchInbox } from './standIns/memoryWatchInbox';
import { persistStore } from './standIns/persistStore';
import { createRouteReplay } from './standIns/routeReplay';

const DATABASE_NAME = 'daystride-dev.db';

function createBrowserAdapters() {
  return {
    ...createBrowserStorage(DATABASE_NAME),
    generateId: randomUUID,
    getLocale: getDeviceLocale,
    cues: createMemoryCues(),
    meditationAudio: createMemoryMeditationAudio(),
    keepAwake: createMemoryKeepAwake(),
    haptics: { playFeedback: () => undefined },
    systemAppearance: { setAppearance: () => undefined },
    filePicker: browserFilePicker,
    fileSharing: createMemoryFileSharing(downloadFile),
    incomingFiles: createMemoryIncomingFiles(),
    temporaryFiles: createMemoryTemporaryFiles(),
    photoPicker: browserPhotoPicker,
    viewCapture: browserViewCapture,
    TimePicker: BrowserTimePicker,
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
  const notifications = createMemoryNotifications(clock);
  persistStore('daystride.notifications', notifications.state);

  const platformAdapters =
    Platform.OS === 'web' ? createBrowserAdapters() : createDeviceAdapters(DATABASE_NAME);
  const adapters = {
    ...platformAdapters,
    openConnection: async () => faults.wrapConnection(await platformAdapters.openConnection()),
    clock,
    location,
    notifications,
    watchInbox: createMemoryWatchInbox(),
  } satisfies Adapters;
  return { ...adapters, faults, routeReplay: createRouteReplay(location, clock) };
}

export type DevAdapters = ReturnType<typeof createDevAdapters>;

import { randomUUID } from 'expo-crypto';

import type { Adapters } from '@/shared/types/adapters';

import { createDeviceStorage } from './createDeviceStorage';
import { deviceTemporaryFiles } from './cachedFiles';
import { deviceAppearance } from './deviceAppearance';
import { createDeviceClock } from './deviceClock';
import { createDeviceCues } from './deviceCues';
import { deviceFilePicker } from './deviceFilePicker';
import { createDeviceFileSharing } from './deviceFileSharing';
import { deviceHaptics } from './deviceHaptics';
import { createDeviceIncomingFiles } from './deviceIncomingFiles';
import { deviceKeepAwake } from './deviceKeepAwake';
import { getDeviceLocale } from './deviceLocale';
import { deviceLocation } from './deviceLocation';
import { createDeviceMeditationAudio } from './deviceMeditationAudio';
import { createDeviceNotifications } from './deviceNotifications';
import { devicePhotoPicker } from './devicePhotoPicker';
import { DeviceTimePicker } from './DeviceTimePicker';
import { deviceViewCapture } from './deviceViewCapture';
import { deviceWatchInbox } from './deviceWatchInbox';

export function createDeviceAdapters(databaseName: string): Adapters {
  return {
    ...createDeviceStorage(databaseName),
    clock: createDeviceClock(),
    generateId: randomUUID,
    getLocale: getDeviceLocale,
    location: deviceLocation,
    watchInbox: deviceWatchInbox,
    cues: createDeviceCues(),
    meditationAudio: createDeviceMeditationAudio(),
    notifications: createDeviceNotifications(),
    keepAwake: deviceKeepAwake,
    haptics: deviceHaptics,
    systemAppearance: deviceAppearance,
    filePicker: deviceFilePicker,
    fileSharing: createDeviceFileSharing(),
    incomingFiles: createDeviceIncomingFiles(),
    temporaryFiles: deviceTemporaryFiles,
    photoPicker: devicePhotoPicker,
    viewCapture: deviceViewCapture,
    TimePicker: DeviceTimePicker,
  };
}

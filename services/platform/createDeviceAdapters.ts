import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Adapters } from '@/shared/types/adapters';

import { deviceAppearance } from './deviceAppearance';
import { createDeviceClock } from './deviceClock';
import { deviceFilePicker } from './deviceFilePicker';
import { createDeviceFileSharing } from './deviceFileSharing';
import { deviceHaptics } from './deviceHaptics';
import { getDeviceLocale } from './deviceLocale';
import { devicePhotoPicker } from './devicePhotoPicker';
import { DeviceTimePicker } from './DeviceTimePicker';
import { deviceViewCapture } from './deviceViewCapture';

export function createDeviceAdapters(): Adapters {
  return {
    openConnection: () => openDatabaseAsync('daystride.db'),
    clock: createDeviceClock(),
    generateId: randomUUID,
    getLocale: getDeviceLocale,
    haptics: deviceHaptics,
    systemAppearance: deviceAppearance,
    filePicker: deviceFilePicker,
    fileSharing: createDeviceFileSharing(),
    photoPicker: devicePhotoPicker,
    viewCapture: deviceViewCapture,
    TimePicker: DeviceTimePicker,
  };
}

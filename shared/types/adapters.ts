import type { ComponentType } from 'react';

import type { LocaleSettings } from '@/shared/domain/formatter';
import type { Settings } from '@/shared/domain/settings';

import type { StorageAdapters } from './backupStorage';
import type { Clock } from './clock';
import type { CuePlayer, KeepAwake } from './cues';
import type { FilePicker, FileSharing } from './files';
import type { PhotoPicker, ViewCapture } from './images';
import type { IncomingFiles, TemporaryFiles } from './importFiles';
import type { LocationSource } from './location';
import type { MeditationAudio } from './meditationAudio';
import type { NotificationCenter } from './notifications';
import type { TimePickerProps } from './timePicker';
import type { WatchInbox } from './watch';

export interface Haptics {
  playFeedback(kind: 'light' | 'success'): void;
}

export interface SystemAppearance {
  /** Makes system UI (keyboard, pickers, share sheet) follow the appearance setting. */
  setAppearance(appearance: Settings['appearance']): void;
}

/** Every device capability. An entry point passes real adapters or stand-ins to `startApp`. */
export interface Adapters extends StorageAdapters {
  clock: Clock;
  generateId: () => string;
  getLocale: () => LocaleSettings;
  location: LocationSource;
  watchInbox: WatchInbox;
  cues: CuePlayer;
  meditationAudio: MeditationAudio;
  notifications: NotificationCenter;
  keepAwake: KeepAwake;
  haptics: Haptics;
  systemAppearance: SystemAppearance;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  incomingFiles: IncomingFiles;
  temporaryFiles: TemporaryFiles;
  photoPicker: PhotoPicker;
  viewCapture: ViewCapture;
  TimePicker: ComponentType<TimePickerProps>;
}

import { speak } from 'expo-speech';
import { AppState, Platform, Vibration } from 'react-native';

import { speakWithAudioFocus } from '@/modules/voice-cues';
import type { CuePlayer, VibrationKind } from '@/shared/types/cues';
import { logError } from '@/shared/utils/errors';

import { acquireAudioSession } from './audioSession';
import { deviceHaptics } from './deviceHaptics';

/** Android alternates delays and durations. iOS reads only delays, between pulses of about 400 ms. */
const VIBRATION_PATTERNS: Record<VibrationKind, { android: number[]; ios: number[] }> = {
  finish: { android: [0, 700], ios: [0] },
  recovery: { android: [0, 500, 400, 500], ios: [0, 900] },
  work: { android: [0, 200, 150, 200, 150, 200], ios: [0, 500, 500] },
};

/** Without an active playback session, speech is silent on a locked or muted iPhone. */
async function speakInAudioSession(text: string): Promise<void> {
  const releaseAudioSession = await acquireAudioSession('cue');
  await new Promise<void>((resolve, reject) => {
    speak(text, { language: 'en', onDone: resolve, onStopped: resolve, onError: reject });
  }).finally(releaseAudioSession);
}

export function createDeviceCues(): CuePlayer {
  // On Android, expo-speech takes no audio focus, and stops for good with the activity.
  const speakText = Platform.OS === 'android' ? speakWithAudioFocus : speakInAudioSession;
  return {
    speak: (text) => void speakText(text).catch(logError),
    vibrate(kind) {
      const { android, ios } = VIBRATION_PATTERNS[kind];
      if (Platform.OS === 'android') {
        Vibration.vibrate(android);
      } else if (kind === 'finish' && AppState.currentState === 'active') {
        // iOS plays haptic feedback in the foreground only.
        deviceHaptics.playFeedback('success');
      } else {
        Vibration.vibrate(ios);
      }
    },
  };
}

import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { AppState, Platform, Vibration } from 'react-native';

import type { CuePlayer } from '@/shared/types/cues';
import { logError } from '@/shared/utils/errors';

import { deviceHaptics } from './deviceHaptics';

const VIBRATION_DURATION_MS = 700;

/** Without an active playback session, speech is silent on a locked or muted iPhone. */
async function activateAudioSession(): Promise<void> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  await setIsAudioActiveAsync(true);
}

function speakUntilDone(text: string): Promise<void> {
  return new Promise((resolve, reject) => {
    // Android reads `language` as a bare language code, and rejects a tag such as en-US.
    speak(text, { language: 'en', onDone: resolve, onStopped: resolve, onError: reject });
  });
}

export function createDeviceCues(): CuePlayer {
  let utteranceCount = 0;

  async function playUtterance(text: string) {
    utteranceCount += 1;
    await activateAudioSession().catch(logError);
    await speakUntilDone(text).catch(logError);
    utteranceCount -= 1;
    // Other apps stay ducked until the session ends.
    if (utteranceCount === 0) {
      await setIsAudioActiveAsync(false);
    }
  }

  return {
    speak: (text) => void playUtterance(text).catch(logError),
    vibrate() {
      // iOS plays haptic feedback in the foreground only.
      if (Platform.OS === 'ios' && AppState.currentState === 'active') {
        deviceHaptics.playFeedback('success');
      } else {
        Vibration.vibrate(VIBRATION_DURATION_MS);
      }
    },
  };
}

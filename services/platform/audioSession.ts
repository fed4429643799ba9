import { setAudioModeAsync, setIsAudioActiveAsync, type InterruptionMode } from 'expo-audio';
import { Platform } from 'react-native';

import { turnSpeakerphoneOff } from '@/modules/voice-cues';
import { logError } from '@/shared/utils/errors';
import { createSerialQueue } from '@/shared/utils/serialQueue';

// The one owner of the app's audio session. Deactivating it pauses every player, so that happens
// only after its last holder has released it.

type AudioUse = 'cue' | 'bell';

const holders = new Set<{ use: AudioUse }>();
const enqueue = createSerialQueue();

function getInterruptionMode(): InterruptionMode {
  // Android's playback service, which keeps a bell alive in the background, needs exclusive focus.
  if (Platform.OS === 'android') {
    return 'doNotMix';
  }
  return [...holders].some(({ use }) => use === 'cue') ? 'duckOthers' : 'mixWithOthers';
}

async function updateSession(): Promise<void> {
  if (holders.size === 0) {
    await setIsAudioActiveAsync(false);
    return;
  }
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: getInterruptionMode(),
  });
  // On Android, setAudioModeAsync switches the speakerphone on.
  if (Platform.OS === 'android') {
    await turnSpeakerphoneOff();
  }
  await setIsAudioActiveAsync(true);
}

/**
 * Lets the app play on a locked or muted phone until the returned function is called. Failures are
 * logged, because playback may still work.
 */
export async function acquireAudioSession(use: AudioUse): Promise<() => Promise<void>> {
  const holder = { use };
  holders.add(holder);
  await enqueue(updateSession).catch(logError);
  return async () => {
    if (holders.delete(holder)) {
      await enqueue(updateSession).catch(logError);
    }
  };
}

import { createStore } from 'zustand/vanilla';

import type { CuePlayer, KeepAwake, VibrationKind } from '@/shared/types/cues';

/** Records cues instead of playing them. */
export function createMemoryCues() {
  const state = createStore(() => ({ vibrationCount: 0, spokenTexts: [] as string[] }));
  const vibrationKinds: VibrationKind[] = [];
  const cues: CuePlayer = {
    vibrate: (kind) => state.setState({ vibrationCount: vibrationKinds.push(kind) }),
    speak: (text) => state.setState(({ spokenTexts }) => ({ spokenTexts: [...spokenTexts, text] })),
  };
  return { ...cues, state, vibrationKinds };
}

export function createMemoryKeepAwake() {
  let lockCount = 0;
  const keepAwake: KeepAwake = {
    acquireLock() {
      lockCount += 1;
      return () => {
        lockCount -= 1;
      };
    },
  };
  return { ...keepAwake, isAwake: () => lockCount > 0 };
}

import type { MeditationAudio, MeditationProgram } from '@/shared/types/meditationAudio';

/** Holds the current program instead of playing it. */
export function createMemoryMeditationAudio() {
  const state = { program: null as MeditationProgram | null, recoverCount: 0 };
  const audio: MeditationAudio = {
    play(program) {
      state.program = program;
    },
    recover() {
      state.recoverCount += 1;
    },
    stop() {
      state.program = null;
    },
  };
  return { ...audio, state };
}

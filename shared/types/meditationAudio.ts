import type { BellTrack } from '@/shared/domain/meditation/bellTracks';

export interface MeditationProgram {
  tracks: BellTrack[];
  hasAmbientSound: boolean;
  /** Returns the position that the playback should be at now. */
  getPositionSeconds: () => number;
  /** Called once, when the last track is playing. */
  onEndBell: () => void;
}

/** Plays on a locked or muted phone. Each method returns at once, and logs its own failures. */
export interface MeditationAudio {
  /** Replaces what is playing. The playback ends by itself after the last track. */
  play(program: MeditationProgram): void;
  /** Continues at the program's position, after a call or unplugged headphones have paused it. */
  recover(): void;
  stop(): void;
}

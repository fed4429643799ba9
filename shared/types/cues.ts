/** `work` starts a fast step, `recovery` any other step, and `finish` ends a target or workout. */
export type VibrationKind = 'finish' | 'work' | 'recovery';

/** Both methods work in the background, return at once, and log their own failures. */
export interface CuePlayer {
  vibrate(kind: VibrationKind): void;
  speak(text: string): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(): () => void;
}

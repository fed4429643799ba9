/** Both methods work in the background, return at once, and log their own failures. */
export interface CuePlayer {
  vibrate(): void;
  speak(text: string): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(): () => void;
}

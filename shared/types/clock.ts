export interface Clock {
  /** Returns the current instant in epoch milliseconds. */
  getTime(): number;
  /** Returns milliseconds from any origin. It counts through sleep, and ignores clock changes. */
  getMonotonicTime(): number;
  /** Returns the current IANA time zone, such as `Europe/Berlin`. */
  getTimeZone(): string;
  /**
   * Calls `listener` when the time may have jumped or the time zone may have changed.
   * Returns the unsubscribe function.
   */
  onChange(listener: () => void): () => void;
}

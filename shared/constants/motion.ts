/** Reanimated skips `withSpring` and `withTiming` when the system reduces motion. */
export const SPRING = { damping: 26, stiffness: 380, mass: 0.8 } as const;

export const FADE_DURATION_MS = 160;

/** A finger moves this many points before a swipe or the scroll view claims the touch. */
export const PAN_ACTIVATION_POINTS = 12;

/** Reanimated skips `withSpring` and `withTiming` when the system reduces motion. */
export const SPRING = { damping: 26, stiffness: 380, mass: 0.8 } as const;

export const FADE_DURATION_MS = 160;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADII = { chip: 8, input: 12, panel: 16, card: 20, pill: 999 } as const;

export const SCREEN_GUTTER = SPACING.lg;

/** The minimum width and height of a touch target, in points. */
export const TARGET_SIZE = 44;

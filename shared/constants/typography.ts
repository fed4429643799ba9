import type { TextStyle } from 'react-native';

/** One font file per weight. Never combine these with `fontWeight`: Android would synthesize it. */
export const FONTS = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
} as const;

export type FontWeight = keyof typeof FONTS;

function defineStyle(fontSize: number, lineHeight: number, weight: FontWeight) {
  return { fontSize, lineHeight, fontFamily: FONTS[weight] };
}

export const TEXT_STYLES = {
  hero: defineStyle(112, 124, 'bold'),
  figure: { ...defineStyle(56, 64, 'bold'), letterSpacing: 0.5 },
  display: { ...defineStyle(34, 42, 'bold'), letterSpacing: -0.6 },
  title: defineStyle(24, 31, 'semibold'),
  heading: defineStyle(20, 27, 'semibold'),
  subheading: defineStyle(18, 24, 'semibold'),
  bodyStrong: defineStyle(16, 22, 'semibold'),
  body: defineStyle(16, 22, 'regular'),
  label: defineStyle(14, 19, 'semibold'),
  detail: defineStyle(14, 19, 'regular'),
  caption: defineStyle(13, 18, 'regular'),
  small: defineStyle(12, 16, 'medium'),
  overline: { ...defineStyle(12, 16, 'semibold'), letterSpacing: 1, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Text scales to 200%. Large variants scale less, as the system's own titles do. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = TEXT_STYLES[variant];
  return Math.min(2, Math.max(1, 44 / fontSize));
}

/** Outfit's tabular zeros have almost no side bearing, so large ones touch without this. */
export const DIGIT_SPACING_EMS = 0.03;

/** Returns the style of equal-width digits in `variant`. */
export function getTabularStyle(variant: TextVariant): TextStyle {
  const { fontSize } = TEXT_STYLES[variant];
  const isLarge = fontSize >= TEXT_STYLES.title.fontSize;
  return {
    fontVariant: ['tabular-nums'],
    ...(isLarge && { letterSpacing: fontSize * DIGIT_SPACING_EMS }),
  };
}

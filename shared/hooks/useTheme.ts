import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/shared/constants/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: COLORS[scheme] };
}

/** Returns a hook for the current colour scheme's style sheet, which is built at its first use. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(defineStyles: (colors: Colors) => Styles) {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  function getStyles(scheme: ColorScheme): Styles {
    stylesByScheme[scheme] ??= StyleSheet.create(defineStyles(COLORS[scheme]));
    return stylesByScheme[scheme];
  }
  return function useStyles() {
    return getStyles(use(ColorSchemeContext));
  };
}

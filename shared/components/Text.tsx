import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/shared/constants/colors';
import {
  FONTS,
  getMaxFontScale,
  getTabularStyle,
  TEXT_STYLES,
  type FontWeight,
  type TextVariant,
} from '@/shared/constants/typography';
import { useTheme } from '@/shared/hooks/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Uses equal-width digits, so that a changing number does not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        weight && styles[weight],
        isCentered && styles.centered,
        isTabular && getTabularStyle(variant),
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_STYLES);

const styles = StyleSheet.create({
  regular: { fontFamily: FONTS.regular },
  medium: { fontFamily: FONTS.medium },
  semibold: { fontFamily: FONTS.semibold },
  bold: { fontFamily: FONTS.bold },
  centered: { textAlign: 'center' },
});

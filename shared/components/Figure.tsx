import { View, type StyleProp, type ViewStyle } from 'react-native';

import { getMaxFontScale, type TextVariant } from '@/shared/constants/typography';

import { Text } from './Text';

interface FigureProps {
  value: string;
  unit?: string;
  label?: string;
  variant?: TextVariant;
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A number with its unit beside it and its label below. */
export function Figure({ value, unit, label, variant = 'title', isCentered, style }: FigureProps) {
  const accessibilityLabel = [label, [value, unit].join(' ').trim()].filter(Boolean).join(', ');
  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={style}>
      <Text
        variant={variant}
        weight="bold"
        isTabular
        isCentered={isCentered}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
        {unit !== undefined && (
          <Text
            color="textSecondary"
            // The unit inherits the number's lineHeight, which must not scale more than the number.
            maxFontSizeMultiplier={getMaxFontScale(variant)}
            style={{ letterSpacing: 0, lineHeight: undefined }}
          >
            {` ${unit}`}
          </Text>
        )}
      </Text>
      {label !== undefined && (
        <Text variant="caption" color="textSecondary" isCentered={isCentered}>
          {label}
        </Text>
      )}
    </View>
  );
}

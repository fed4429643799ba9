import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Above this font scale, a value beside the title would break words. */
const MAX_INLINE_VALUE_FONT_SCALE = 1.3;

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  /** The current value, shown at the right, or below the title with large text. */
  value?: string;
  /** Usually a `Tile`. */
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row shows. Pass null for none. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Defaults to the title, subtitle and value. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  onPress,
  trailing,
  isDisabled,
  accessibilityLabel,
}: ListRowProps) {
  const hasChevron = trailing === undefined && onPress !== undefined;
  const isValueInline = useWindowDimensions().fontScale <= MAX_INLINE_VALUE_FONT_SCALE;
  const valueText = value !== undefined && (
    <Text color="textSecondary" numberOfLines={2} style={isValueInline && styles.inlineValue}>
      {value}
    </Text>
  );
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {!isValueInline && valueText}
      </View>
      {isValueInline && valueText}
      {hasChevron ? <Icon name="chevron-right" size={18} color="textSecondary" /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  inlineValue: { maxWidth: '45%', textAlign: 'right' },
});

import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { getTint, type ColorName, type Colors } from '@/shared/constants/colors';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'tonal' | 'neutral' | 'danger' | 'plain';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'large';
  icon?: IconName;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  tonal: 'accentText',
  neutral: 'text',
  danger: 'danger',
  plain: 'accentText',
};

function getBackgroundColor(variant: ButtonVariant, colors: Colors): string {
  return {
    primary: colors.accentFill,
    tonal: colors.accentSurface,
    neutral: colors.surfaceRaised,
    danger: getTint(colors.danger),
    plain: 'transparent',
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const isLarge = size === 'large';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isLarge && styles.large,
        { backgroundColor: getBackgroundColor(variant, colors) },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={isLarge ? 20 : 16} color={LABEL_COLORS[variant]} />}
      <Text
        variant={isLarge ? 'subheading' : 'label'}
        color={LABEL_COLORS[variant]}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET_SIZE,
    minWidth: TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  large: { minHeight: 56, paddingHorizontal: SPACING.xxl },
  label: { flexShrink: 1 },
});

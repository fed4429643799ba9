import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ReturnBarProps {
  icon: IconName;
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
  /** The live figures, as text. */
  children: ReactNode;
}

/** Sits above the tab bar while an activity is in progress, and leads back to it. */
export function ReturnBar({ icon, label, children, ...pressProps }: ReturnBarProps) {
  const styles = useStyles();
  const textProps = { color: 'onAccent', numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;
  return (
    <View style={styles.container}>
      <Touchable {...pressProps} style={styles.bar}>
        <Icon name={icon} size={18} color="onAccent" />
        <Text {...textProps} variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        <Text {...textProps} weight="medium" isTabular>
          {children}
        </Text>
        <Icon name="chevron-up" size={18} color="onAccent" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { padding: SPACING.sm },
  bar: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.panel,
    backgroundColor: colors.accentFill,
  },
  label: { flex: 1 },
}));

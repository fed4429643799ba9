import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint } from '@/shared/constants/colors';
import { RADII, SPACING } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  tone: 'accentText' | 'warning' | 'danger';
  icon: IconName;
  title?: string;
  message: string;
  /** Controls below the message. */
  children?: ReactNode;
}

export function Banner({ tone, icon, title, message, children }: BannerProps) {
  const { colors } = useTheme();
  return (
    <View
      collapsable={false}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: getTint(colors[tone]) }]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
        <Text variant="detail">{message}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.panel },
  content: { flex: 1, gap: SPACING.xs },
});

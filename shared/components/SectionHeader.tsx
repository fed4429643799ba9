import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  color?: ColorName;
  /** Controls or a summary at the right. */
  children?: ReactNode;
}

export function SectionHeader({ title, color = 'textSecondary', children }: SectionHeaderProps) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="overline" color={color} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});

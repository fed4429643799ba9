import { StyleSheet, View } from 'react-native';

import { getTint, resolveColor } from '@/shared/constants/colors';
import { RADII, SPACING } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';

import { Text } from './Text';

/** A non-interactive label in a stored colour, such as a task's life area. */
export function ColorChip({ label, color }: { label: string; color: string }) {
  const { scheme } = useTheme();
  const colorValue = resolveColor(color, scheme);
  return (
    <View style={[styles.chip, { backgroundColor: getTint(colorValue) }]}>
      <Text variant="small" numberOfLines={1} style={{ color: colorValue }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADII.chip },
});

import { StyleSheet, View } from 'react-native';

import { getChartFill } from '@/shared/constants/colors';
import { RADII, SPACING } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';

/** `color` is a stored colour. */
export function ColorDot({ color }: { color: string }) {
  const { scheme } = useTheme();
  return <View style={[styles.dot, { backgroundColor: getChartFill(color, scheme) }]} />;
}

const styles = StyleSheet.create({
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.pill },
});

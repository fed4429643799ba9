import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/shared/hooks/useTheme';

/**
 * Overlaps the row above, so it adds no height. FlashList ignores a height change of one pixel, and
 * the next row would cover the line.
 */
export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.line, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth, marginTop: -StyleSheet.hairlineWidth },
});

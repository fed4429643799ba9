import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { getTint } from '@/shared/constants/colors';
import { RADII, SPACING } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';

import type { RunStatus } from '../hooks/useRunStatus';

const LABELS: Record<RunStatus, string> = {
  recording: 'Recording',
  autoPaused: 'Auto-paused',
  paused: 'Paused',
  noLocation: 'No location',
};

export function RunStateChip({ status }: { status: RunStatus }) {
  const { colors } = useTheme();
  const color = status === 'recording' ? 'accentText' : 'warning';
  return (
    <View style={[styles.chip, { backgroundColor: getTint(colors[color]) }]}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Text role="heading" variant="label" color={color} maxFontSizeMultiplier={1.4}>
        {LABELS[status]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
  },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.pill },
});

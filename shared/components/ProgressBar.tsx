import { View } from 'react-native';

import { RADII } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  height?: number;
  /** A resolved colour value. Defaults to the accent. */
  colorValue?: string;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  height = 8,
  colorValue,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  const shape = { height, borderRadius: RADII.pill };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[shape, { overflow: 'hidden', backgroundColor: colors.border }]}
    >
      <View
        style={[shape, { width: `${percent}%`, backgroundColor: colorValue ?? colors.accentText }]}
      />
    </View>
  );
}

import { View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import type { Period } from '@/shared/domain/localDate';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const OPTIONS = [
  { period: 'week', label: 'Week' },
  { period: 'month', label: 'Month' },
  { period: 'year', label: 'Year' },
] as const;

interface PeriodSelectorProps {
  value: Period;
  onChange: (period: Period) => void;
}

/** Quieter than a `SegmentedControl`, because it sits directly below one. */
export function PeriodSelector({ value, onChange }: PeriodSelectorProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Period" style={styles.row}>
      {OPTIONS.map(({ period, label }) => (
        <Touchable
          key={period}
          role="radio"
          aria-checked={period === value}
          accessibilityLabel={label}
          onPress={() => onChange(period)}
          style={styles.target}
        >
          <View style={[styles.pill, period === value && styles.selected]}>
            <Text
              variant="caption"
              weight="semibold"
              color={period === value ? 'accentText' : 'textSecondary'}
              maxFontSizeMultiplier={1.5}
            >
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  target: {
    minWidth: TARGET_SIZE,
    minHeight: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADII.pill },
  selected: { backgroundColor: colors.accentSurface },
}));

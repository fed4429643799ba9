import { View } from 'react-native';

import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillSelectorProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Quieter than a `SegmentedControl`, for choosing what a card shows. */
export function PillSelector<Value extends string>(props: PillSelectorProps<Value>) {
  const { accessibilityLabel, options, value, onChange } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.row}>
      {options.map(({ value: option, label }) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          accessibilityLabel={label}
          onPress={() => onChange(option)}
          style={styles.target}
        >
          <View style={[styles.pill, option === value && styles.selected]}>
            <Text
              variant="caption"
              weight="semibold"
              color={option === value ? 'accentText' : 'textSecondary'}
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

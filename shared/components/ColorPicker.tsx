import { StyleSheet, View } from 'react-native';

import { getChartFill, PALETTE_COLORS } from '@/shared/constants/colors';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';

import { Field } from './Field';
import { Touchable } from './Touchable';

interface ColorPickerProps {
  value: string;
  onChange: (storedColor: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  const { colors, scheme } = useTheme();
  return (
    <Field label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.grid}>
        {PALETTE_COLORS.map((color) => (
          <Touchable
            key={color.light}
            role="radio"
            aria-checked={color.light === value}
            accessibilityLabel={color.label}
            onPress={() => onChange(color.light)}
            style={styles.cell}
          >
            <View style={[styles.ring, color.light === value && { borderColor: colors.text }]}>
              <View
                style={[styles.swatch, { backgroundColor: getChartFill(color.light, scheme) }]}
              />
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.md,
  },
  // At exactly 20%, Yoga's rounding can wrap the fifth cell.
  cell: { width: '19%', alignItems: 'center' },
  ring: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.pill,
  },
  swatch: { flex: 1, borderRadius: RADII.pill },
});

import { StyleSheet, View } from 'react-native';

import { PALETTE_COLORS } from '@/shared/constants/colors';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';

import { Field } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ColorPickerProps {
  value: string;
  onChange: (storedColor: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  const { scheme } = useTheme();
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
            <View style={[styles.swatch, { backgroundColor: color[scheme] }]}>
              {color.light === value && <Icon name="check" color="background" />}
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
  swatch: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});

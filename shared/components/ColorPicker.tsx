import { StyleSheet, View } from 'react-native';

import { getChartFill, PALETTE_COLORS } from '@/shared/constants/colors';
import { RADII, TARGET_SIZE } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';

import { RadioGrid } from './RadioGrid';

const OPTIONS = PALETTE_COLORS.map(({ light, label }) => ({ value: light, label }));

interface ColorPickerProps {
  value: string;
  onChange: (storedColor: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  const { colors, scheme } = useTheme();
  return (
    <RadioGrid
      label="Colour"
      options={OPTIONS}
      value={value}
      onChange={onChange}
      renderOption={(color, isSelected) => (
        <View style={[styles.ring, isSelected && { borderColor: colors.text }]}>
          <View style={[styles.swatch, { backgroundColor: getChartFill(color, scheme) }]} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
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

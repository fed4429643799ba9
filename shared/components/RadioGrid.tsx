import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/shared/constants/layout';

import { Field } from './Field';
import { Touchable } from './Touchable';

interface RadioGridProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  renderOption: (value: Value, isSelected: boolean) => ReactNode;
}

/** A form field whose options are pictures, five in a row. */
export function RadioGrid<Value extends string | null>(props: RadioGridProps<Value>) {
  const { label, options, value, onChange, renderOption } = props;
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={styles.cell}
          >
            {renderOption(option.value, option.value === value)}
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
    rowGap: SPACING.sm,
  },
  // At exactly 20%, Yoga's rounding can wrap the fifth cell.
  cell: { width: '19%', alignItems: 'center' },
});

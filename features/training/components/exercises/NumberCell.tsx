import { useState } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';

import { TextInput, type TextInputProps } from '@/shared/components/TextInput';
import { RADII, TARGET_SIZE } from '@/shared/constants/layout';
import type { EntryFields } from '@/shared/domain/training/exerciseEntry';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import type { EntryControl } from '../../entryControl';

export const CELL_WIDTH = 80;

interface NumberCellProps extends Pick<TextInputProps, 'accessibilityLabel' | 'inputMode'> {
  control: EntryControl;
  name: FieldPathByValue<EntryFields, string>;
}

/** A compact number input. A tap selects its text, so typing replaces the value. */
export function NumberCell({ control, name, ...inputProps }: NumberCellProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextInput
      {...inputProps}
      ref={ref}
      variant="bodyStrong"
      placeholder="–"
      selectTextOnFocus
      maxFontSizeMultiplier={1.4}
      value={value}
      onChangeText={onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.cell, isFocused && styles.focused, fieldState.invalid && styles.invalid]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    width: CELL_WIDTH,
    minHeight: TARGET_SIZE,
    textAlign: 'center',
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
}));

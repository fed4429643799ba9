import { useState } from 'react';

import { RADII, SPACING } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { Field } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends Omit<TextInputProps, 'accessibilityLabel'> {
  label: string;
  errorMessage?: string;
}

export function TextField({ label, errorMessage, style, ...props }: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} errorMessage={errorMessage}>
      <TextInput
        {...props}
        accessibilityLabel={label}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline === true && styles.multiline,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
          style,
        ]}
      />
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.input,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 92 },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
}));

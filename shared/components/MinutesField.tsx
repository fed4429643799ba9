import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/shared/constants/layout';

import { Button } from './Button';
import { TextField } from './TextField';

interface MinutesFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  presetMinutes: readonly number[];
}

/** A form's duration field, with buttons that fill in the usual values. */
export function MinutesField<Values extends FieldValues, Output>({
  control,
  name,
  presetMinutes,
}: MinutesFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label="Minutes"
        placeholder="0"
        variant="title"
        inputMode="numeric"
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
        errorMessage={fieldState.error?.message}
      />
      <View style={styles.presets}>
        {presetMinutes.map((minutes) => (
          <Button
            key={minutes}
            label={String(minutes)}
            accessibilityLabel={`${minutes} minutes`}
            variant={String(minutes) === value ? 'tonal' : 'neutral'}
            onPress={() => onChange(String(minutes))}
            style={styles.preset}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  presets: { flexDirection: 'row', gap: SPACING.sm },
  preset: { flex: 1, paddingHorizontal: 0 },
});

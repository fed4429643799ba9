import { View } from 'react-native';

import { Field } from '@/shared/components/Field';
import { Text } from '@/shared/components/Text';
import { TextInput } from '@/shared/components/TextInput';
import { RADII, SPACING } from '@/shared/constants/layout';
import type { DurationText } from '@/shared/domain/runs/treadmillRun';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const PARTS = [
  { name: 'hours', label: 'Hours', unit: 'h' },
  { name: 'minutes', label: 'Minutes', unit: 'min' },
  { name: 'seconds', label: 'Seconds', unit: 's' },
] as const;

interface DurationFieldProps {
  value: DurationText;
  onChange: (value: DurationText) => void;
  errorMessage?: string;
}

/** One input per part, because a number pad has no colon. */
export function DurationField({ value, onChange, errorMessage }: DurationFieldProps) {
  const styles = useStyles();
  return (
    <Field label="Time" errorMessage={errorMessage}>
      <View style={styles.row}>
        {PARTS.map(({ name, label, unit }) => (
          <View key={name} style={[styles.part, errorMessage !== undefined && styles.invalid]}>
            <TextInput
              accessibilityLabel={label}
              inputMode="numeric"
              placeholder="0"
              value={value[name]}
              onChangeText={(text) => onChange({ ...value, [name]: text })}
              style={styles.input}
            />
            <Text aria-hidden color="textSecondary" maxFontSizeMultiplier={1.2}>
              {unit}
            </Text>
          </View>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  part: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.input,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minWidth: 0, minHeight: 46, paddingLeft: SPACING.lg },
}));

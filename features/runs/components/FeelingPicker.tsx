import { View } from 'react-native';

import { Field } from '@/shared/components/Field';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { RUN_FEELINGS, type RunFeeling } from '@/shared/domain/runs/run';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { FEELING_NAMES } from '../runText';

const LABEL = 'How did it feel?';

interface FeelingPickerProps {
  value: RunFeeling | null;
  onChange: (feeling: RunFeeling | null) => void;
}

/** A second tap on the chosen feeling removes it. */
export function FeelingPicker({ value, onChange }: FeelingPickerProps) {
  const styles = useStyles();
  return (
    <Field label={LABEL}>
      <View role="radiogroup" aria-label={LABEL} style={styles.row}>
        {RUN_FEELINGS.map((feeling) => (
          <Touchable
            key={feeling}
            role="radio"
            aria-checked={feeling === value}
            accessibilityLabel={FEELING_NAMES[feeling]}
            onPress={() => onChange(feeling === value ? null : feeling)}
            style={[styles.option, feeling === value && styles.selected]}
          >
            <Text variant="label" color={feeling === value ? 'onAccent' : 'text'}>
              {FEELING_NAMES[feeling]}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    minHeight: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.accentFill },
}));

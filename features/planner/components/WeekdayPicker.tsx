import { View } from 'react-native';

import { Field } from '@/shared/components/Field';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { formatWeekday } from '@/shared/domain/planner/labels';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface WeekdayPickerProps {
  label: string;
  /** ISO weekdays, in order. */
  value: number[];
  errorMessage: string | undefined;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ label, value, errorMessage, onChange }: WeekdayPickerProps) {
  const styles = useStyles();
  const { formatter } = useLocalContext();

  function toggleWeekday(weekday: number) {
    onChange(WEEKDAYS.filter((day) => value.includes(day) !== (day === weekday)));
  }

  return (
    <Field label={label} errorMessage={errorMessage}>
      <View style={styles.weekdays}>
        {WEEKDAYS.map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              accessibilityLabel={formatWeekday(weekday, 'weekday', formatter)}
              onPress={() => toggleWeekday(weekday)}
              style={styles.target}
            >
              <View style={[styles.circle, isSelected && styles.selected]}>
                <Text
                  variant="label"
                  color={isSelected ? 'onAccent' : 'text'}
                  maxFontSizeMultiplier={1.5}
                >
                  {formatWeekday(weekday, 'weekdayNarrow', formatter)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Seven 44 pt targets need part of the gutters on a 320 pt screen.
  weekdays: {
    width: '100%',
    minWidth: WEEKDAYS.length * TARGET_SIZE,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  target: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: TARGET_SIZE - SPACING.xs,
    height: TARGET_SIZE - SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));

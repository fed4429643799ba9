import { useState, type Ref } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';

import { Field } from '@/shared/components/Field';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import type { TextInputHandle } from '@/shared/components/TextInput';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { parseDecimal } from '@/shared/domain/fieldSchemas';
import type { LocalDate } from '@/shared/domain/localDate';
import { formatWeekday } from '@/shared/domain/planner/labels';
import { repeatSchema, type Repeat } from '@/shared/domain/planner/repeat';
import { previewDates } from '@/shared/domain/planner/seriesEdit';
import type { EditorSubject } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { formatDateInSentence } from '../../formatDateInSentence';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface DetailProps<Value> {
  value: Value;
  errorMessage: string | undefined;
  onChange: (repeat: Repeat) => void;
}

function WeekdayPicker({ value, errorMessage, onChange }: DetailProps<number[]>) {
  const styles = useStyles();
  const { formatter } = useLocalContext();

  function toggleWeekday(weekday: number) {
    const weekdays = WEEKDAYS.filter((day) => value.includes(day) !== (day === weekday));
    onChange({ rule: 'weekly', weekdays });
  }

  return (
    <Field label="On these days" errorMessage={errorMessage}>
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

function IntervalField({
  value,
  errorMessage,
  onChange,
  ref,
}: DetailProps<number> & { ref: Ref<TextInputHandle> }) {
  const [text, setText] = useState(String(value));
  return (
    <TextField
      ref={ref}
      label="Days apart"
      inputMode="numeric"
      selectTextOnFocus
      value={text}
      errorMessage={errorMessage}
      onChangeText={(input) => {
        setText(input);
        onChange({ rule: 'everyN', intervalDays: parseDecimal(input) });
      }}
    />
  );
}

interface RepeatDetailsProps {
  subject: EditorSubject | null;
  dueDate: LocalDate;
  value: Repeat;
  /** The interval's input, which the form focuses when it is invalid. */
  ref: Ref<TextInputHandle>;
  onChange: (repeat: Repeat) => void;
}

/** The weekdays or interval of a rule, and either its error or its next three dates. */
export function RepeatDetails({ subject, dueDate, value, onChange, ref }: RepeatDetailsProps) {
  const styles = useStyles();
  const { today, formatter } = useLocalContext();
  const result = v.safeParse(repeatSchema, value);
  const fieldProps = { errorMessage: result.issues?.[0].message, onChange };
  const dates = result.success
    ? previewDates(subject, { dueDate, repeat: result.output }, today)
    : [];
  return (
    <View style={styles.details}>
      {value.rule === 'weekly' && <WeekdayPicker value={value.weekdays} {...fieldProps} />}
      {value.rule === 'everyN' && (
        <IntervalField ref={ref} value={value.intervalDays} {...fieldProps} />
      )}
      {dates.length > 0 && (
        <Text variant="caption" color="textSecondary" aria-live="polite">
          {`Next: ${dates.map((date) => formatDateInSentence(date, formatter)).join(' · ')}`}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  details: { gap: SPACING.md },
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

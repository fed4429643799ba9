import { useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { RowGroup } from '@/shared/components/RowGroup';
import { TextField } from '@/shared/components/TextField';
import type { TextInputHandle } from '@/shared/components/TextInput';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';
import { parseDecimal } from '@/shared/domain/fieldSchemas';
import type { LocalDate } from '@/shared/domain/localDate';
import { describeMonthlyDay } from '@/shared/domain/planner/labels';
import { repeatSchema, type MonthlyRepeat, type Repeat } from '@/shared/domain/planner/repeat';
import { listMonthlyRepeats } from '@/shared/domain/planner/repeatFromDate';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { WeekdayPicker } from '../WeekdayPicker';
import { PickerRow } from './PickerRow';

interface IntervalFieldProps {
  ref: Ref<TextInputHandle>;
  label: string;
  value: number;
  errorMessage: string | undefined;
  onChange: (interval: number) => void;
}

function IntervalField({ value, onChange, ...fieldProps }: IntervalFieldProps) {
  const [text, setText] = useState(String(value));
  return (
    <TextField
      {...fieldProps}
      inputMode="numeric"
      selectTextOnFocus
      value={text}
      onChangeText={(input) => {
        setText(input);
        onChange(parseDecimal(input));
      }}
    />
  );
}

interface RepeatProps<Value> {
  dueDate: LocalDate;
  value: Value;
  onChange: (repeat: Repeat) => void;
}

function MonthlyDayRow({ dueDate, value, onChange }: RepeatProps<MonthlyRepeat>) {
  const { formatter } = useLocalContext();
  const getLabel = (repeat: MonthlyRepeat) =>
    describeMonthlyDay(repeat, formatter).replace('the', 'The');
  const repeats = [...listMonthlyRepeats(dueDate, value.intervalMonths), value];
  const repeatsByLabel = new Map(repeats.map((repeat) => [getLabel(repeat), repeat]));
  return (
    <RowGroup>
      <PickerRow
        title="On"
        icon="calendar"
        color={PALETTE.blue.light}
        options={[...repeatsByLabel.keys()].map((label) => ({ value: label, label }))}
        value={getLabel(value)}
        onChange={(label) => onChange(repeatsByLabel.get(label) ?? value)}
      />
    </RowGroup>
  );
}

/** The weekdays, day of the month or interval of a rule. The form focuses an invalid `ref`. */
export function RepeatDetails({
  dueDate,
  value,
  onChange,
  ref,
}: RepeatProps<Repeat> & { ref: Ref<TextInputHandle> }) {
  const errorMessage = v.safeParse(repeatSchema, value).issues?.[0].message;
  switch (value.rule) {
    case 'weekly':
      return (
        <WeekdayPicker
          label="On these days"
          value={value.weekdays}
          errorMessage={errorMessage}
          onChange={(weekdays) => onChange({ ...value, weekdays })}
        />
      );
    case 'everyN':
      return (
        <IntervalField
          ref={ref}
          label="Days apart"
          value={value.intervalDays}
          errorMessage={errorMessage}
          onChange={(intervalDays) => onChange({ ...value, intervalDays })}
        />
      );
    case 'monthly':
    case 'monthlyWeekday':
      return (
        <View style={styles.monthly}>
          <MonthlyDayRow dueDate={dueDate} value={value} onChange={onChange} />
          <IntervalField
            ref={ref}
            label="Months apart"
            value={value.intervalMonths}
            errorMessage={errorMessage}
            onChange={(intervalMonths) => onChange({ ...value, intervalMonths })}
          />
        </View>
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({ monthly: { gap: SPACING.xl } });

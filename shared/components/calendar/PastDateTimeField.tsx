import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { PALETTE } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';
import type { LocalDateTime } from '@/shared/domain/timeZone';
import type { TimePickerProps } from '@/shared/types/timePicker';

import { FieldError } from '../FieldError';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Tile } from '../Tile';
import { DateRow } from './DateRow';

interface PastDateTimeFieldProps {
  value: LocalDateTime;
  onChange: (value: LocalDateTime) => void;
  errorMessage?: string;
  /** The `TimePicker` adapter. */
  TimePicker: ComponentType<TimePickerProps>;
}

/** The date and time rows of a form that records something that has happened. */
export function PastDateTimeField({
  value,
  onChange,
  errorMessage,
  TimePicker,
}: PastDateTimeFieldProps) {
  return (
    <View style={styles.field}>
      <RowGroup>
        <DateRow
          title="Date"
          isPastOnly
          value={value.date}
          onChange={(date) => onChange({ ...value, date })}
        />
        <ListRow
          title="Time"
          leading={<Tile icon="clock" color={PALETTE.blue.light} />}
          trailing={
            <TimePicker
              accessibilityLabel="Time"
              minuteOfDay={value.minuteOfDay}
              onChange={(minuteOfDay) => onChange({ ...value, minuteOfDay })}
            />
          }
        />
      </RowGroup>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });

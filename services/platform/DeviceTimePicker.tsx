import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { Button } from '@/shared/components/Button';
import { MS_PER_MINUTE } from '@/shared/domain/localDate';
import { applyUtcOffset } from '@/shared/domain/timeZone';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useTheme } from '@/shared/hooks/useTheme';
import type { TimePickerProps } from '@/shared/types/timePicker';
import { logError } from '@/shared/utils/errors';

// Not 1970-01-01: on iOS a timestamp of 0 equals the native default and is not applied.
const REFERENCE_MIDNIGHT = Date.UTC(2001, 0, 1);

/**
 * The picker edits a time on a fixed date in GMT, so neither daylight saving nor the time zone that
 * Hermes caches can shift it. Both platforms take the 12/24-hour setting from the system.
 */
function getPickerOptions({ minuteOfDay, onChange }: TimePickerProps) {
  return {
    mode: 'time',
    timeZoneName: 'GMT',
    value: new Date(REFERENCE_MIDNIGHT + minuteOfDay * MS_PER_MINUTE),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(applyUtcOffset(date.getTime(), 0).minuteOfDay),
  } as const;
}

function IosTimePicker(props: TimePickerProps) {
  const { scheme, colors } = useTheme();
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      accessibilityLabel={props.accessibilityLabel}
      display="compact"
      themeVariant={scheme}
      accentColor={colors.accentText}
    />
  );
}

/** Android's picker is a dialog, which this button opens. */
function AndroidTimePicker(props: TimePickerProps) {
  const time = useLocalContext().formatter.formatTime(props.minuteOfDay);
  return (
    <Button
      label={time}
      accessibilityLabel={`${props.accessibilityLabel}, ${time}`}
      variant="neutral"
      onPress={() => DateTimePickerAndroid.open({ ...getPickerOptions(props), onError: logError })}
    />
  );
}

export const DeviceTimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

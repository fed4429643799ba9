import type { TimePickerProps } from '@/shared/types/timePicker';

// SCAFFOLD: the log owner implements this with @react-native-community/datetimepicker.
export function DeviceTimePicker(props: TimePickerProps) {
  return props.minuteOfDay < 0 ? <></> : null;
}

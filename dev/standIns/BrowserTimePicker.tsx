import type { TimePickerProps } from '@/shared/types/timePicker';

// SCAFFOLD: the log owner implements this.
export function BrowserTimePicker(props: TimePickerProps) {
  return props.minuteOfDay < 0 ? <></> : null;
}

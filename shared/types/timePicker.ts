export interface TimePickerProps {
  accessibilityLabel: string;
  /** Minutes since local midnight, 0 to 1439. */
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

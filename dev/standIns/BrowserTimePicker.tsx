import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { TEXT_STYLES } from '@/shared/constants/typography';
import { MS_PER_MINUTE } from '@/shared/domain/localDate';
import { useTheme } from '@/shared/hooks/useTheme';
import type { TimePickerProps } from '@/shared/types/timePicker';

/** Returns `HH:mm`, the value format of a time input. */
function toInputValue(minuteOfDay: number): string {
  return new Date(minuteOfDay * MS_PER_MINUTE).toISOString().slice(11, 16);
}

export function BrowserTimePicker({ accessibilityLabel, minuteOfDay, onChange }: TimePickerProps) {
  const { scheme, colors } = useTheme();
  return (
    <input
      type="time"
      required
      aria-label={accessibilityLabel}
      value={toInputValue(minuteOfDay)}
      onChange={({ target }) => {
        // The value is empty while the time is incomplete.
        if (target.value !== '') {
          onChange(target.valueAsNumber / MS_PER_MINUTE);
        }
      }}
      style={{
        height: TARGET_SIZE,
        paddingInline: SPACING.md,
        border: 'none',
        borderRadius: RADII.input,
        fontFamily: TEXT_STYLES.body.fontFamily,
        fontSize: TEXT_STYLES.body.fontSize,
        color: colors.text,
        backgroundColor: colors.surfaceRaised,
        colorScheme: scheme,
      }}
    />
  );
}

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { addDays, getDayOfMonth, type LocalDate } from '@/shared/domain/localDate';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MonthCalendar } from './MonthCalendar';

interface DatePickerProps {
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  /** The buttons above the calendar. Default: today and tomorrow. */
  shortcutDates?: LocalDate[];
  /** A button that follows the shortcuts. */
  children?: ReactNode;
}

interface DateSheetProps extends DatePickerProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
}

function DatePicker({
  value,
  onChange,
  minDate,
  maxDate,
  shortcutDates,
  children,
}: DatePickerProps) {
  const styles = useStyles();
  const { today, formatter } = useLocalContext();
  const [month, setMonth] = useState(value ?? minDate ?? today);

  function renderDay(date: LocalDate) {
    const isSelected = date === value;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={formatter.formatDate(date, 'long')}
        disabled={date < (minDate ?? date) || date > (maxDate ?? date)}
        onPress={() => onChange(date)}
        style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
      >
        <Text weight="medium" color={isSelected ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.5}>
          {getDayOfMonth(date)}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.shortcuts}>
        {(shortcutDates ?? [today, addDays(today, 1)]).map((date) => (
          <Button
            key={date}
            label={formatter.formatRelativeDate(date, 'short')}
            variant={date === value ? 'tonal' : 'neutral'}
            onPress={() => onChange(date)}
            style={styles.shortcut}
          />
        ))}
        {children}
      </View>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        maxDate={maxDate}
        renderDay={renderDay}
      />
    </>
  );
}

/** A calendar sheet that selects one date and closes. */
export function DateSheet({ title, isVisible, onClose, onChange, ...pickerProps }: DateSheetProps) {
  return (
    <Sheet title={title} isVisible={isVisible} onClose={onClose}>
      <DatePicker
        {...pickerProps}
        onChange={(date) => {
          onClose();
          onChange(date);
        }}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.sm },
  shortcut: { flexGrow: 1 },
  day: {
    alignSelf: 'center',
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  today: { backgroundColor: colors.accentSurface },
  selected: { backgroundColor: colors.accentFill },
}));

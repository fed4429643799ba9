import { useState } from 'react';
import { View } from 'react-native';

import { PALETTE } from '@/shared/constants/colors';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { addDays, type LocalDate } from '@/shared/domain/localDate';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../Text';
import { Tile } from '../Tile';
import { Touchable } from '../Touchable';
import { MonthCalendar } from './MonthCalendar';

interface DateRowProps {
  title: string;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  /** Disables dates after today. */
  isPastOnly?: boolean;
}

function DatePicker({ value, onChange, isPastOnly = false }: Omit<DateRowProps, 'title'>) {
  const styles = useStyles();
  const { today, formatter } = useLocalContext();
  const [month, setMonth] = useState(value);
  const shortcutDates = isPastOnly ? [addDays(today, -1), today] : [today, addDays(today, 1)];

  function renderDay(date: LocalDate) {
    const isSelected = date === value;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={formatter.formatDate(date, 'long')}
        disabled={isPastOnly && date > today}
        onPress={() => onChange(date)}
        style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
      >
        <Text weight="medium" color={isSelected ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.5}>
          {Number(date.slice(-2))}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.shortcuts}>
        {shortcutDates.map((date) => (
          <Button
            key={date}
            label={formatter.formatRelativeDate(date, 'short')}
            variant={date === value ? 'tonal' : 'neutral'}
            onPress={() => onChange(date)}
            style={styles.shortcut}
          />
        ))}
      </View>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        maxDate={isPastOnly ? today : undefined}
        renderDay={renderDay}
      />
    </>
  );
}

/** A form row that shows a date and opens a calendar sheet to change it. */
export function DateRow({ title, value, onChange, isPastOnly }: DateRowProps) {
  const { formatter } = useLocalContext();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        value={formatter.formatRelativeDate(value, 'short')}
        leading={<Tile icon="calendar" color={PALETTE.green.light} />}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet title={title} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <DatePicker
          value={value}
          isPastOnly={isPastOnly}
          onChange={(date) => {
            setIsSheetVisible(false);
            onChange(date);
          }}
        />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shortcuts: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.sm },
  shortcut: { flex: 1 },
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

import { useState } from 'react';

import { PALETTE } from '@/shared/constants/colors';
import { addDays, getYear, type LocalDate } from '@/shared/domain/localDate';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { ListRow } from '../ListRow';
import { Tile } from '../Tile';
import { DateSheet } from './DateSheet';

interface DateRowProps {
  title: string;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  /** Disables dates after today. */
  isPastOnly?: boolean;
  /** Disables earlier dates, and omits the buttons for today and tomorrow. */
  minDate?: LocalDate;
}

/** A form row that shows a date and opens a calendar sheet to change it. */
export function DateRow({ title, value, onChange, isPastOnly, minDate }: DateRowProps) {
  const { today, formatter } = useLocalContext();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // A weekday and a year together would wrap on a narrow phone.
  const dateStyle = getYear(value) === getYear(today) ? 'short' : 'dayMonthShort';
  return (
    <>
      <ListRow
        title={title}
        value={formatter.formatRelativeDate(value, dateStyle)}
        leading={<Tile icon="calendar" color={PALETTE.green.light} />}
        onPress={() => setIsSheetVisible(true)}
      />
      <DateSheet
        title={title}
        isVisible={isSheetVisible}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
        {...(isPastOnly && { maxDate: today, shortcutDates: [addDays(today, -1), today] })}
        {...(minDate && { minDate, shortcutDates: [] })}
      />
    </>
  );
}

import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { SPACING } from '@/shared/constants/layout';
import { addPeriods, getPeriodRange, listDates, type LocalDate } from '@/shared/domain/localDate';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { PeriodStepper } from '../PeriodStepper';
import { Text } from '../Text';

type DayRenderer = (date: LocalDate) => ReactNode;

interface MonthCalendarProps {
  /** Any date in the visible month. */
  month: LocalDate;
  onMonthChange: (month: LocalDate) => void;
  /** The calendar does not step past the month of this date. */
  maxDate?: LocalDate;
  /** Renders one cell, which is one seventh of the calendar's width. */
  renderDay: DayRenderer;
}

const MONDAY = 1;

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 2,
  'stylesheet.calendar.main': { container: { paddingLeft: 0, paddingRight: 0 } },
};

// The library memoizes its cells, so the renderer reaches them through context instead of props.
const DayRendererContext = createContext<DayRenderer>(() => null);

function DayCell({ date }: { date?: DateData }) {
  const renderDay = use(DayRendererContext);
  return <View style={styles.cell}>{date && renderDay(date.dateString)}</View>;
}

function WeekdayHeader() {
  const { today, formatter } = useLocalContext();
  return (
    <View aria-hidden style={styles.weekdays}>
      {listDates(getPeriodRange(today, 'week')).map((date) => (
        <Text key={date} variant="caption" color="textSecondary" isCentered style={styles.weekday}>
          {formatter.formatDate(date, 'weekdayNarrow')}
        </Text>
      ))}
    </View>
  );
}

/** A month grid that starts on Monday in every locale. */
export function MonthCalendar({ month, onMonthChange, maxDate, renderDay }: MonthCalendarProps) {
  const { formatter } = useLocalContext();
  const { startDate, endDate } = getPeriodRange(month, 'month');
  return (
    <View>
      <PeriodStepper
        period="month"
        title={formatter.formatDate(startDate, 'monthYear')}
        hasNext={maxDate === undefined || endDate < maxDate}
        onStep={(monthCount) => onMonthChange(addPeriods(startDate, monthCount, 'month'))}
      />
      <DayRendererContext value={renderDay}>
        <Calendar
          key={startDate}
          initialDate={startDate}
          firstDay={MONDAY}
          hideExtraDays
          theme={CALENDAR_THEME}
          customHeader={WeekdayHeader}
          dayComponent={DayCell}
        />
      </DayRendererContext>
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', marginBottom: SPACING.xs },
  weekday: { flex: 1 },
  cell: { alignSelf: 'stretch' },
});

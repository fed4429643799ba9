import { useState } from 'react';
import { View } from 'react-native';

import { useLiveQuery } from '@/features/core';
import { loadMantraReadDates } from '@/repositories/mantra/mantra';
import { MonthCalendar } from '@/shared/components/calendar/MonthCalendar';
import { Card } from '@/shared/components/Card';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { Text } from '@/shared/components/Text';
import { RADII, SPACING } from '@/shared/constants/layout';
import {
  addDays,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getPeriodRange,
  getWeekday,
  type LocalDate,
} from '@/shared/domain/localDate';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const DAY_SIZE = 38;

function ReadDay({ date, readDates }: { date: LocalDate; readDates: readonly LocalDate[] }) {
  const styles = useStyles();
  const { today, formatter } = useLocalContext();
  const isRead = readDates.includes(date);
  const isToday = date === today;
  const weekday = getWeekday(date);
  const isBandStart = weekday === 1 || !readDates.includes(addDays(date, -1));
  const isBandEnd = weekday === DAYS_PER_WEEK || !readDates.includes(addDays(date, 1));
  const readColor = isToday ? 'onAccent' : 'accentText';
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatter.formatDate(date, 'long')}${isRead ? ', read' : ''}`}
      style={styles.cell}
    >
      {isRead && !isBandStart && <View style={[styles.band, styles.bandBefore]} />}
      {isRead && !isBandEnd && <View style={[styles.band, styles.bandAfter]} />}
      <View
        style={[
          styles.day,
          isRead && styles.read,
          isToday && (isRead ? styles.todayRead : styles.todayUnread),
        ]}
      >
        <Text
          variant={isRead ? 'label' : 'detail'}
          color={isRead ? readColor : 'textSecondary'}
          maxFontSizeMultiplier={1.5}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
    </View>
  );
}

/** A month in which consecutive read days join into bands. */
export function ReadCalendar() {
  const styles = useStyles();
  const { today } = useLocalContext();
  const [selectedMonth, setSelectedMonth] = useState<LocalDate | null>(null);
  const month = selectedMonth ?? today;
  const query = useLiveQuery(loadMantraReadDates, getPeriodRange(month, 'month'));
  const readDates = query.data;
  if (!readDates) {
    return <QueryFallback query={query} />;
  }
  return (
    <Card style={styles.card}>
      <MonthCalendar
        month={month}
        maxDate={today}
        onMonthChange={setSelectedMonth}
        renderDay={(date) => <ReadDay date={date} readDates={readDates} />}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  cell: { alignItems: 'center', marginVertical: 1 },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  band: { position: 'absolute', height: DAY_SIZE, backgroundColor: colors.accentSurface },
  // The overlap hides the seam between cells of fractional width.
  bandBefore: { left: -1, right: '50%' },
  bandAfter: { left: '50%', right: 0 },
  read: { backgroundColor: colors.accentSurface },
  todayRead: { backgroundColor: colors.accentFill },
  todayUnread: { borderWidth: 1.5, borderColor: colors.accentText },
}));

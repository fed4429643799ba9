import { useWindowDimensions, View } from 'react-native';

import { MonthCalendar } from '@/shared/components/calendar/MonthCalendar';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SCREEN_GUTTER, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import {
  DAYS_PER_WEEK,
  getDayOfMonth,
  getPeriodRange,
  type LocalDate,
} from '@/shared/domain/localDate';
import type { DayProgress } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { describeDay } from '../../describeProgress';

/** On a narrower screen the card spans the gutters, so that each day remains a 44 pt target. */
const MIN_INSET_CARD_WIDTH = DAYS_PER_WEEK * TARGET_SIZE + 2 * (SCREEN_GUTTER + SPACING.sm + 1);

const EMPTY_DAY_SIZE = 28;

interface HistoryCalendarProps {
  selectedDate: LocalDate;
  progress: DayProgress[];
  /** The future days to mark. */
  plannedDates: LocalDate[];
  onSelectDate: (date: LocalDate) => void;
}

export function HistoryCalendar({
  selectedDate,
  progress,
  plannedDates,
  onSelectDate,
}: HistoryCalendarProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { today, formatter } = useLocalContext();

  function selectMonth(month: LocalDate) {
    const { startDate, endDate } = getPeriodRange(month, 'month');
    onSelectDate(startDate <= today && today <= endDate ? today : startDate);
  }

  function renderDay(date: LocalDate) {
    const day = progress.find((other) => other.date === date);
    const isSelected = date === selectedDate;
    const isAllDone = day !== undefined && day.doneCount === day.totalCount && day.movedCount === 0;
    const isPlanned = plannedDates.includes(date);
    const dateColor = date > today ? 'textSecondary' : 'text';
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={describeDay(date, day, formatter, isPlanned)}
        onPress={() => onSelectDate(date)}
        style={styles.target}
      >
        <View
          style={[
            styles.day,
            !day && !isPlanned && styles.emptyDay,
            isAllDone && styles.allDone,
            date === today && styles.today,
            isSelected && styles.selected,
          ]}
        >
          <Text
            variant="label"
            weight={date > today ? 'regular' : 'semibold'}
            color={isSelected ? 'onAccent' : dateColor}
            maxFontSizeMultiplier={1.3}
          >
            {getDayOfMonth(date)}
          </Text>
          {day && (
            <Text
              variant="small"
              weight="regular"
              color={isSelected ? 'onAccent' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {`${day.doneCount}/${day.totalCount}`}
            </Text>
          )}
          {isPlanned && <View style={[styles.mark, isSelected && styles.selectedMark]} />}
        </View>
      </Touchable>
    );
  }

  return (
    <Card style={[styles.card, width < MIN_INSET_CARD_WIDTH && styles.fullWidthCard]}>
      <MonthCalendar month={selectedDate} onMonthChange={selectMonth} renderDay={renderDay} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  fullWidthCard: {
    marginHorizontal: -SCREEN_GUTTER,
    paddingHorizontal: SPACING.xs,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
  target: { minHeight: TARGET_SIZE },
  day: {
    minHeight: TARGET_SIZE,
    alignItems: 'center',
    marginHorizontal: 2,
    paddingVertical: 3,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADII.input,
  },
  // Without a second line, the highlight is a circle around the number.
  emptyDay: {
    minWidth: EMPTY_DAY_SIZE,
    minHeight: EMPTY_DAY_SIZE,
    alignSelf: 'center',
    borderRadius: RADII.pill,
  },
  mark: {
    width: SPACING.xs + 1,
    height: SPACING.xs + 1,
    marginTop: SPACING.xs + 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.textSecondary,
  },
  selectedMark: { backgroundColor: colors.onAccent },
  allDone: { backgroundColor: colors.accentSurface },
  today: { borderColor: colors.accentFill },
  selected: { backgroundColor: colors.accentFill },
}));

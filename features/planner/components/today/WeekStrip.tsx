import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getAccessibilityActionProps } from '@/shared/components/accessibilityActions';
import { ProgressRing } from '@/shared/components/ProgressRing';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SCREEN_GUTTER, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { PAN_ACTIVATION_POINTS, SPRING } from '@/shared/constants/motion';
import {
  addDays,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getPeriodRange,
  listDates,
  type LocalDate,
} from '@/shared/domain/localDate';
import type { DayProgress } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { describeDay } from '../../describeProgress';

const CIRCLE_SIZE = 38;
const MARK_SIZE = 4;
const BORDER_WIDTH = 1;
const MIN_STRIP_WIDTH = DAYS_PER_WEEK * TARGET_SIZE + 2 * BORDER_WIDTH;
const SWIPE_DISTANCE = 48;

interface WeekDayProps {
  date: LocalDate;
  progress: DayProgress | undefined;
  isPlanned: boolean;
  isSelected: boolean;
  onSelectDate: (date: LocalDate) => void;
}

const WeekDay = memo(function WeekDay({
  date,
  progress,
  isPlanned,
  isSelected,
  onSelectDate,
}: WeekDayProps) {
  const styles = useStyles();
  const { today, formatter } = useLocalContext();
  const isToday = date === today;
  const weekActions = [
    {
      name: 'previousWeek',
      label: 'Previous week',
      onPerform: () => onSelectDate(addDays(date, -DAYS_PER_WEEK)),
    },
    {
      name: 'nextWeek',
      label: 'Next week',
      onPerform: () => onSelectDate(addDays(date, DAYS_PER_WEEK)),
    },
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={describeDay(date, progress, formatter, isPlanned)}
      {...getAccessibilityActionProps(weekActions)}
      onPress={() => onSelectDate(date)}
      style={styles.day}
    >
      <Text
        variant="small"
        weight={isToday ? 'bold' : 'medium'}
        color={isToday ? 'accentText' : 'textSecondary'}
        maxFontSizeMultiplier={1.3}
      >
        {formatter.formatDate(date, 'weekdayNarrow')}
      </Text>
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        {progress && !isSelected && (
          <ProgressRing fraction={progress.doneCount / progress.totalCount} size={CIRCLE_SIZE} />
        )}
        <Text
          variant="detail"
          weight={isSelected || isToday ? 'bold' : 'regular'}
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
      <View style={[styles.mark, isPlanned && styles.plannedMark]} />
    </Touchable>
  );
});

interface WeekStripProps {
  date: LocalDate;
  progress: readonly DayProgress[] | undefined;
  /** The future days that have more than daily tasks. */
  plannedDates: readonly LocalDate[] | undefined;
  onSelectDate: (date: LocalDate) => void;
}

/** The week of `date`. A horizontal swipe changes the week. */
export function WeekStrip({ date, progress, plannedDates, onSelectDate }: WeekStripProps) {
  const styles = useStyles();
  // On a narrow screen the margins give way to seven full-size targets.
  const marginHorizontal = Math.min(
    SCREEN_GUTTER,
    (useWindowDimensions().width - MIN_STRIP_WIDTH) / 2,
  );
  const offsetX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const stepWeek = (weekCount: number) => onSelectDate(addDays(date, weekCount * DAYS_PER_WEEK));
  const swipe = usePanGesture({
    activeOffsetX: [-PAN_ACTIVATION_POINTS, PAN_ACTIVATION_POINTS],
    failOffsetY: [-PAN_ACTIVATION_POINTS, PAN_ACTIVATION_POINTS],
    onUpdate: ({ translationX }) => {
      'worklet';
      offsetX.set(translationX);
    },
    onDeactivate: ({ translationX }) => {
      'worklet';
      if (Math.abs(translationX) >= SWIPE_DISTANCE) {
        // The new week springs in from the opposite side.
        offsetX.set(-translationX);
        scheduleOnRN(stepWeek, -Math.sign(translationX));
      }
      offsetX.set(withSpring(0, SPRING));
    },
  });
  return (
    <View style={[styles.card, { marginHorizontal }]}>
      <GestureDetector gesture={swipe}>
        <Animated.View role="radiogroup" aria-label="Day" style={[styles.strip, dragStyle]}>
          {listDates(getPeriodRange(date, 'week')).map((weekDate) => (
            <WeekDay
              key={weekDate}
              date={weekDate}
              progress={progress?.find((day) => day.date === weekDate)}
              isPlanned={plannedDates?.includes(weekDate) ?? false}
              isSelected={weekDate === date}
              onSelectDate={onSelectDate}
            />
          ))}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  strip: { flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs + 2,
  },
  mark: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: RADII.pill },
  plannedMark: { backgroundColor: colors.textSecondary },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  today: { backgroundColor: colors.accentSurface },
  selected: { backgroundColor: colors.accentFill },
}));

import { memo } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { PAN_ACTIVATION_POINTS, SPRING } from '@/shared/constants/motion';
import {
  addDays,
  DAYS_PER_WEEK,
  getPeriodRange,
  listDates,
  type LocalDate,
} from '@/shared/domain/localDate';
import type { DayProgress } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { describeDay } from '../../describeProgress';
import { ProgressRing } from './ProgressRing';

const CIRCLE_SIZE = 38;
const SWIPE_DISTANCE = 48;

interface WeekDayProps {
  date: LocalDate;
  progress: DayProgress | undefined;
  isSelected: boolean;
  onSelectDate: (date: LocalDate) => void;
}

const WeekDay = memo(function WeekDay({ date, progress, isSelected, onSelectDate }: WeekDayProps) {
  const styles = useStyles();
  const { today, formatter } = useLocalContext();
  const isToday = date === today;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={describeDay(date, progress, formatter)}
      onPress={() => onSelectDate(date)}
      style={styles.day}
    >
      <Text variant="small" weight={isToday ? 'bold' : 'medium'} maxFontSizeMultiplier={1.3}>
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
          {Number(date.slice(-2))}
        </Text>
      </View>
    </Touchable>
  );
});

interface WeekStripProps {
  date: LocalDate;
  progress: readonly DayProgress[] | undefined;
  onSelectDate: (date: LocalDate) => void;
}

/** The week of `date`. A horizontal swipe does what the header's week buttons do. */
export function WeekStrip({ date, progress, onSelectDate }: WeekStripProps) {
  const styles = useStyles();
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
    <GestureDetector gesture={swipe}>
      <Animated.View role="radiogroup" aria-label="Day" style={[styles.strip, dragStyle]}>
        {listDates(getPeriodRange(date, 'week')).map((weekDate) => (
          <WeekDay
            key={weekDate}
            date={weekDate}
            progress={progress?.find((day) => day.date === weekDate)}
            isSelected={weekDate === date}
            onSelectDate={onSelectDate}
          />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Seven 44 pt targets and this padding fill a 320 pt screen.
  strip: { flexDirection: 'row', paddingHorizontal: 6 },
  day: { flex: 1, minHeight: TARGET_SIZE, alignItems: 'center', gap: SPACING.xs },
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

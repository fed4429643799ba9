import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNow } from '@/features/core';
import { DateSheet } from '@/shared/components/calendar/DateSheet';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { Landscape } from '@/shared/components/Landscape';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SCREEN_GUTTER, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { TEXT_STYLES } from '@/shared/constants/typography';
import { MS_PER_MINUTE, type LocalDate } from '@/shared/domain/localDate';
import { getTimeOfDay } from '@/shared/domain/timeOfDay';
import { toLocalDateTime } from '@/shared/domain/timeZone';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { useTheme } from '@/shared/hooks/useTheme';

/** The distance by which the hills extend behind the week strip. */
const LANDSCAPE_OVERLAP = 48;
const BUTTON_COUNT = 3;
const BUTTON_GAP = 6;
/** The width of "Wednesday" in font sizes. A longer weekday of another language shrinks to fit. */
const WEEKDAY_WIDTH_EM = 5.5;

function CurrentLandscape() {
  const { timeZone } = useLocalContext();
  const { minuteOfDay } = toLocalDateTime(useNow(MS_PER_MINUTE), timeZone);
  return (
    <View style={styles.landscape}>
      <Landscape region="header" timeOfDay={getTimeOfDay(minuteOfDay)} />
    </View>
  );
}

interface TodayHeaderProps {
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

function DateButton({ date, onSelectDate }: TodayHeaderProps) {
  const { formatter } = useLocalContext();
  const { width } = useWindowDimensions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const titleWidth = width - 2 * SCREEN_GUTTER - BUTTON_COUNT * (TARGET_SIZE + BUTTON_GAP);
  const fontSize = Math.min(TEXT_STYLES.display.fontSize, titleWidth / WEEKDAY_WIDTH_EM);
  return (
    <>
      <Touchable
        accessibilityLabel={`Choose a day, ${formatter.formatDate(date, 'long')}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.dateButton}
      >
        <View style={styles.overline}>
          <Text
            variant="overline"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
            style={styles.overlineText}
          >
            {formatter.formatDate(date, 'dayMonth')}
          </Text>
          <Icon name="chevron-down" size={14} />
        </View>
        <Text
          role="heading"
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={false}
          style={{ fontSize }}
        >
          {formatter.formatDate(date, 'weekday')}
        </Text>
      </Touchable>
      <DateSheet
        title="Go to a day"
        isVisible={isSheetVisible}
        value={date}
        onChange={onSelectDate}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

function BackToTodayButton({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <Touchable accessibilityLabel="Back to today" onPress={onPress} style={styles.backTarget}>
      <View style={[styles.backPill, { backgroundColor: colors.surface }]}>
        <Icon name="corner-up-left" size={14} color="accentText" />
        <Text variant="label" color="accentText" maxFontSizeMultiplier={1.3}>
          Back to today
        </Text>
      </View>
    </Touchable>
  );
}

export function TodayHeader({ date, onSelectDate }: TodayHeaderProps) {
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const { today } = useLocalContext();
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      <CurrentLandscape />
      <View style={styles.row}>
        <DateButton date={date} onSelectDate={onSelectDate} />
        <IconButton
          icon="search"
          accessibilityLabel="Search"
          onPress={() => navigation.navigate('Search')}
        />
        <IconButton
          icon="calendar"
          accessibilityLabel="History"
          onPress={() => navigation.navigate('History')}
        />
        <IconButton
          icon="settings"
          accessibilityLabel="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <View style={styles.horizon}>
        {date !== today && <BackToTodayButton onPress={() => onSelectDate(today)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_GUTTER },
  landscape: { position: 'absolute', top: 0, right: 0, bottom: -LANDSCAPE_OVERLAP, left: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: BUTTON_GAP },
  dateButton: { flex: 1 },
  overline: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  overlineText: { flexShrink: 1 },
  horizon: { height: TARGET_SIZE, marginTop: -SPACING.xs, alignItems: 'flex-start' },
  backTarget: { height: TARGET_SIZE, justifyContent: 'center' },
  backPill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});

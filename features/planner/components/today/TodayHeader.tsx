import { StyleSheet, View } from 'react-native';

import { useNow } from '@/features/core';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Landscape } from '@/shared/components/Landscape';
import { TabHeader } from '@/shared/components/TabHeader';
import { SPACING } from '@/shared/constants/layout';
import { addDays, DAYS_PER_WEEK, MS_PER_MINUTE, type LocalDate } from '@/shared/domain/localDate';
import { getTimeOfDay } from '@/shared/domain/timeOfDay';
import { toLocalDateTime } from '@/shared/domain/timeZone';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

/** The distance by which the hills extend behind the week strip. */
const LANDSCAPE_OVERLAP = 20;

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

export function TodayHeader({ date, onSelectDate }: TodayHeaderProps) {
  const navigation = useStackNavigation();
  const { today, formatter } = useLocalContext();
  return (
    <View>
      <CurrentLandscape />
      <TabHeader
        overline={formatter.formatDate(date, 'dayMonth')}
        overlineColor="text"
        title={formatter.formatDate(date, 'weekday')}
      >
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
      </TabHeader>
      <View style={styles.weekControls}>
        <IconButton
          icon="chevron-left"
          variant="plain"
          accessibilityLabel="Previous week"
          onPress={() => onSelectDate(addDays(date, -DAYS_PER_WEEK))}
        />
        {date !== today && (
          <Button label="Back to today" variant="tonal" onPress={() => onSelectDate(today)} />
        )}
        <IconButton
          icon="chevron-right"
          variant="plain"
          accessibilityLabel="Next week"
          onPress={() => onSelectDate(addDays(date, DAYS_PER_WEEK))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  landscape: { position: 'absolute', top: 0, right: 0, bottom: -LANDSCAPE_OVERLAP, left: 0 },
  weekControls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});

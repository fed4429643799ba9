import { StyleSheet, View } from 'react-native';

import { useLiveQuery } from '@/features/core';
import { loadDay } from '@/repositories/review/day';
import { IconButton } from '@/shared/components/IconButton';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { addDays } from '@/shared/domain/localDate';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { ScreenProps } from '@/shared/types/navigation';

import { DaySections } from '../components/DaySections';

export function DayScreen({ route, navigation }: ScreenProps<'Day'>) {
  const { date } = route.params;
  const { formatter } = useLocalContext();
  const day = useLiveQuery(loadDay, date);
  return (
    <StackScreen title="Your day">
      <View style={styles.header}>
        <View collapsable={false} aria-live="polite" style={styles.titles}>
          <Text variant="overline" color="accentText">
            {formatter.formatRelativeDate(date, 'weekday')}
          </Text>
          <Text role="heading" variant="title" weight="bold">
            {formatter.formatDate(date, 'dayMonth')}
          </Text>
        </View>
        <IconButton
          icon="chevron-left"
          accessibilityLabel="Previous day"
          variant="plain"
          onPress={() => navigation.setParams({ date: addDays(date, -1) })}
        />
        <IconButton
          icon="chevron-right"
          accessibilityLabel="Next day"
          variant="plain"
          onPress={() => navigation.setParams({ date: addDays(date, 1) })}
        />
      </View>
      {/* The key returns the scroll position to the top for each day. */}
      <ScrollContent key={day.data?.date}>
        {day.data ? <DaySections day={day.data} /> : <QueryFallback query={day} />}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { useLiveQuery } from '@/features/core';
import { loadUpcoming } from '@/repositories/planner/upcoming';
import { Divider } from '@/shared/components/Divider';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import { countDaysBetween, getDayOfMonth, getYear } from '@/shared/domain/localDate';
import {
  UPCOMING_DAY_COUNT,
  type UpcomingEntry,
  type UpcomingHeading,
  type UpcomingItem,
} from '@/shared/domain/planner/upcoming';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { SeriesRow } from '../SeriesRow';
import { PlanList, type SegmentProps } from './PlanList';
import { PlanTaskRow } from './PlanTaskRow';

function Heading({ heading: { kind, date, dailyCount } }: { heading: UpcomingHeading }) {
  const { today, formatter } = useLocalContext();
  const isThisYear = getYear(date) === getYear(today);
  return kind === 'month' ? (
    <Text role="heading" variant="heading" style={styles.heading}>
      {formatter.formatDate(date, isThisYear ? 'month' : 'monthYear')}
    </Text>
  ) : (
    <View style={[styles.heading, styles.day]}>
      <Text role="heading" variant="title" weight="bold" style={styles.dayName}>
        {formatter.formatNumber(getDayOfMonth(date))}
        <Text variant="bodyStrong" style={styles.weekday}>
          {`  ${formatter.formatRelativeDate(date, 'weekday')}`}
        </Text>
      </Text>
      {dailyCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {`+ ${formatter.formatNumber(dailyCount)} daily`}
        </Text>
      )}
    </View>
  );
}

function EntryRow({ entry }: { entry: UpcomingEntry }) {
  const { today, formatter } = useLocalContext();
  return entry.kind === 'task' ? (
    <PlanTaskRow
      task={entry.task}
      showsDate={countDaysBetween(today, entry.date) > UPCOMING_DAY_COUNT}
    />
  ) : (
    <SeriesRow series={entry.series} detail={formatter.formatDate(entry.date, 'short')} />
  );
}

function Separator(props: { leadingItem: UpcomingItem; trailingItem: UpcomingItem }) {
  return 'key' in props.leadingItem && 'key' in props.trailingItem && <Divider />;
}

function getItemKey(item: UpcomingItem): string {
  return item.kind === 'task'
    ? item.task.id
    : `${item.date} ${'key' in item ? item.key : item.kind}`;
}

export function UpcomingList({ onAddTask }: SegmentProps) {
  const { today } = useLocalContext();
  return (
    <PlanList
      query={useLiveQuery(loadUpcoming, today)}
      keyExtractor={getItemKey}
      getItemType={(item) => item.kind}
      renderItem={({ item }) =>
        'key' in item ? <EntryRow entry={item} /> : <Heading heading={item} />
      }
      ItemSeparatorComponent={Separator}
      emptyState={{
        motif: 'planner',
        title: 'The days ahead are open',
        message: 'Tasks for later days gather here. Daily ones are under Repeating.',
        action: { label: 'Plan tomorrow', icon: 'plus', onPress: onAddTask },
      }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xl },
  day: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  dayName: { flex: 1 },
  // A nested Text's own lineHeight would replace that of the larger number.
  weekday: { lineHeight: undefined },
});

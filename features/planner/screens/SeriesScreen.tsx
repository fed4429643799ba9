import { StyleSheet, View } from 'react-native';

import { useLiveQuery } from '@/features/core';
import { loadSeriesOverview, type SeriesOverview } from '@/repositories/planner/seriesOverview';
import { ColorChip } from '@/shared/components/ColorChip';
import { EmptyState } from '@/shared/components/EmptyState';
import { Figure } from '@/shared/components/Figure';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { RowGroup } from '@/shared/components/RowGroup';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';
import { describeRepeat } from '@/shared/domain/planner/labels';
import { RATE_DAY_COUNT } from '@/shared/domain/planner/seriesStatistics';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { ScreenProps } from '@/shared/types/navigation';

import { BreakRow } from '../components/series/BreakRow';
import { HeatMap } from '../components/series/HeatMap';

const FULL_PERCENT = 100;

/** A longer title would fill the screen at display size. */
const MAX_DISPLAY_TITLE_LENGTH = 40;

function SeriesDetails({ overview, onEdit }: { overview: SeriesOverview; onEdit: () => void }) {
  const { formatter } = useLocalContext();
  const { summary, endDate, completionRate } = overview;
  const { id, title, repeat, time, lifeArea, nextDate } = summary;
  const figureProps = { variant: 'display', style: styles.figure } as const;
  return (
    <ScrollContent>
      <View style={styles.header}>
        <Text
          role="heading"
          variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
        >
          {title}
        </Text>
        <View style={styles.details}>
          <Text color="textSecondary">
            {repeat && describeRepeat(repeat, formatter)}
            {time && ` at ${formatter.formatTime(time.minuteOfDay)}`}
          </Text>
          {lifeArea && <ColorChip label={lifeArea.name} color={lifeArea.color} />}
        </View>
      </View>
      <View style={styles.figures}>
        <Figure
          {...figureProps}
          label="In a row"
          value={formatter.formatNumber(overview.streakCount)}
        />
        <Figure
          {...figureProps}
          label="Best"
          value={formatter.formatNumber(overview.bestStreakCount)}
        />
        <Figure
          {...figureProps}
          label={`Last ${RATE_DAY_COUNT} days`}
          {...(completionRate === null
            ? { value: '–' }
            : { value: formatter.formatNumber(completionRate * FULL_PERCENT), unit: '%' })}
        />
      </View>
      <HeatMap outcomes={overview.outcomes} />
      <RowGroup>
        <ListRow
          title="Next"
          value={formatter.formatRelativeDate(nextDate, 'short')}
          leading={<Tile icon="calendar" color={PALETTE.green.light} />}
          onPress={onEdit}
        />
        {endDate && (
          <ListRow
            title="Ends"
            value={formatter.formatRelativeDate(endDate, 'short')}
            leading={<Tile icon="flag" color={PALETTE.blue.light} />}
            onPress={onEdit}
          />
        )}
        <BreakRow seriesId={id} skipUntil={overview.skipUntil} endDate={endDate} />
      </RowGroup>
    </ScrollContent>
  );
}

export function SeriesScreen({ navigation, route: { params } }: ScreenProps<'Series'>) {
  const { today } = useLocalContext();
  const query = useLiveQuery(loadSeriesOverview, params.seriesId, today);
  const overview = query.data;
  const openEditor = () => navigation.navigate('TaskEditor', params);
  return (
    <StackScreen
      title="Repeating task"
      actions={
        overview && (
          <IconButton icon="edit-2" accessibilityLabel="Edit repeating task" onPress={openEditor} />
        )
      }
    >
      {overview && <SeriesDetails overview={overview} onEdit={openEditor} />}
      {overview === null && (
        <ScrollContent>
          <EmptyState
            motif="planner"
            title="This task no longer repeats"
            message="The days you did it stay in History."
          />
        </ScrollContent>
      )}
      {overview === undefined && <QueryFallback query={query} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  figures: { flexDirection: 'row', gap: SPACING.md },
  figure: { flex: 1 },
});

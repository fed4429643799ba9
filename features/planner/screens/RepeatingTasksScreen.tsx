import { StyleSheet } from 'react-native';

import { useLiveQuery } from '@/features/core';
import { loadSeriesList } from '@/repositories/planner/seriesList';
import { Divider } from '@/shared/components/Divider';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { RecyclerList } from '@/shared/components/RecyclerList';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { StackScreen } from '@/shared/components/StackScreen';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { ScreenProps } from '@/shared/types/navigation';

import { SeriesRow } from '../components/SeriesRow';

const ADD_LABEL = 'Add a repeating task';

export function RepeatingTasksScreen({ navigation }: ScreenProps<'RepeatingTasks'>) {
  const { today } = useLocalContext();
  const query = useLiveQuery(loadSeriesList, today);
  const addSeries = () => navigation.navigate('TaskEditor', { repeat: { rule: 'daily' } });
  const seriesList = query.data;
  const hasSeries = seriesList !== undefined && seriesList.length > 0;
  return (
    <StackScreen
      title="Repeating tasks"
      actions={
        hasSeries && (
          <IconButton
            icon="plus"
            variant="primary"
            accessibilityLabel={ADD_LABEL}
            onPress={addSeries}
          />
        )
      }
    >
      {!seriesList && <QueryFallback query={query} />}
      {seriesList?.length === 0 && (
        <ScrollContent style={styles.empty}>
          <EmptyState
            icon="repeat"
            title="Nothing repeats yet"
            message="Set a task to repeat, and it comes back on the days you choose."
            action={{ label: ADD_LABEL, icon: 'plus', onPress: addSeries }}
          />
        </ScrollContent>
      )}
      {hasSeries && (
        <RecyclerList
          data={seriesList}
          keyExtractor={(series) => series.id}
          renderItem={({ item }) => <SeriesRow series={item} />}
          ItemSeparatorComponent={Divider}
          contentContainerStyle={styles.content}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  empty: { justifyContent: 'center' },
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xxl },
});

import { StyleSheet } from 'react-native';

import { usePagedQuery } from '@/features/core';
import { loadExerciseSessions, type ExerciseSession } from '@/repositories/training/exercises';
import { Divider } from '@/shared/components/Divider';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { RecyclerList } from '@/shared/components/RecyclerList';
import { StackScreen } from '@/shared/components/StackScreen';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import type { ScreenProps } from '@/shared/types/navigation';

import { BestSetCard } from '../components/exercises/BestSetCard';
import { HEAVIEST_LABEL, HeaviestBadge } from '../components/exercises/HeaviestBadge';
import { formatSets } from '../exerciseText';

function SessionRow({ session }: { session: ExerciseSession }) {
  const navigation = useStackNavigation();
  const { formatter } = useLocalContext();
  const { date, entryId, isHeaviestYet } = session;
  const title = formatter.formatRelativeDate(date, 'short');
  const subtitle = formatSets(session, formatter);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={[title, subtitle, isHeaviestYet && HEAVIEST_LABEL]
        .filter(Boolean)
        .join(', ')}
      trailing={isHeaviestYet && <HeaviestBadge />}
      onPress={() => navigation.navigate('ExerciseEntryEditor', { entryId })}
    />
  );
}

export function ExerciseScreen({ route }: ScreenProps<'Exercise'>) {
  const { name } = route.params;
  const sessions = usePagedQuery(loadExerciseSessions, name);
  const latest = sessions.data?.[0];
  return (
    <StackScreen title={name}>
      {sessions.data ? (
        <RecyclerList
          data={sessions.data}
          keyExtractor={({ entryId, sortIndex }) => `${entryId} ${sortIndex}`}
          renderItem={({ item, index }) => (
            <>
              {index > 0 && <Divider />}
              <SessionRow session={item} />
            </>
          )}
          ListHeaderComponent={latest && <BestSetCard latest={latest} />}
          ListEmptyComponent={
            <EmptyState
              motif="training"
              title="No sets left"
              message="Add this exercise to a training entry, and its sets gather here."
            />
          }
          onEndReached={sessions.loadMore}
          contentContainerStyle={styles.list}
        />
      ) : (
        <QueryFallback query={sessions} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xxl },
});

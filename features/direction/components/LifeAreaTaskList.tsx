import { StyleSheet, View } from 'react-native';

import { TaskRow } from '@/features/planner';
import type { LifeAreaOverview } from '@/repositories/direction/lifeAreaTasks';
import { Divider } from '@/shared/components/Divider';
import { EmptyState } from '@/shared/components/EmptyState';
import { RecyclerList } from '@/shared/components/RecyclerList';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Text } from '@/shared/components/Text';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import type { TaskListItem } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { LifeAreaSeriesRow } from './LifeAreaSeriesRow';
import { LifeAreaSummary } from './LifeAreaSummary';

function CountHeader({ title, count }: { title: string; count: number }) {
  const { formatter } = useLocalContext();
  return (
    <View style={styles.header}>
      <SectionHeader title={title}>
        <Text variant="caption" color="textSecondary" isTabular>
          {formatter.formatNumber(count)}
        </Text>
      </SectionHeader>
    </View>
  );
}

interface LifeAreaTaskListProps {
  overview: LifeAreaOverview;
  /** Open tasks, then done tasks. */
  tasks: TaskListItem[];
  onEndReached: () => void;
}

export function LifeAreaTaskList({ overview, tasks, onEndReached }: LifeAreaTaskListProps) {
  const { area, series, openTaskCount, doneTaskCount } = overview;

  function renderSeparator(task: TaskListItem, index: number) {
    if (tasks[index - 1]?.isCompleted === task.isCompleted) {
      return <Divider />;
    }
    return task.isCompleted ? (
      <CountHeader title="Done" count={doneTaskCount} />
    ) : (
      <CountHeader title="Open" count={openTaskCount} />
    );
  }

  return (
    <RecyclerList
      data={tasks}
      keyExtractor={(task) => task.id}
      renderItem={({ item, index }) => (
        <>
          {renderSeparator(item, index)}
          {/* Every row is in this area, so its chip would add nothing. */}
          <TaskRow task={{ ...item, lifeArea: null }} showsDate />
        </>
      )}
      onEndReached={onEndReached}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <>
          <LifeAreaSummary area={area} />
          {series.map((item, index) => (
            <View key={item.id}>
              {index === 0 ? <CountHeader title="Repeating" count={series.length} /> : <Divider />}
              <LifeAreaSeriesRow series={item} color={area.color} />
            </View>
          ))}
        </>
      }
      ListEmptyComponent={
        series.length === 0 ? (
          <View style={styles.header}>
            <EmptyState
              title="No tasks here yet"
              message="What’s one small step you could take? Tasks you link to this area gather here."
            />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.lg },
  header: { paddingTop: SPACING.xxl, paddingBottom: SPACING.xs },
});

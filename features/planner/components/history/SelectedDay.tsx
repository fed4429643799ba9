import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import type { LocalDate } from '@/shared/domain/localDate';
import type { TaskListItem } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { MovedTasks } from '../MovedTasks';
import { PagedTasks } from '../PagedTasks';
import { TaskList } from '../TaskList';

interface SelectedDayProps {
  date: LocalDate;
  focus: string | null;
  tasks: TaskListItem[];
  movedTasks: TaskListItem[];
}

export function SelectedDay({ date, focus, tasks, movedTasks }: SelectedDayProps) {
  const navigation = useStackNavigation();
  const { today, formatter } = useLocalContext();
  return (
    <View style={styles.section}>
      <SectionHeader title={formatter.formatDate(date, 'long')} color="accentText">
        {date > today ? (
          <Button
            label="Plan this day"
            variant="tonal"
            onPress={() => navigation.popTo('Tabs', { screen: 'Today', params: { date } })}
          />
        ) : (
          <Button
            label="Open day"
            variant="tonal"
            onPress={() => navigation.navigate('Day', { date })}
          />
        )}
      </SectionHeader>
      {focus !== null && <Text variant="heading">{focus}</Text>}
      {tasks.length + movedTasks.length === 0 && (
        <Text color="textSecondary">No tasks on this day.</Text>
      )}
      <PagedTasks tasks={tasks} renderTasks={(visibleTasks) => <TaskList tasks={visibleTasks} />} />
      <MovedTasks tasks={movedTasks} hasTopMargin />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.xs, marginTop: -SPACING.sm } });

import { useWindowDimensions, View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Text } from '@/shared/components/Text';
import { countDaysBetween, type LocalDate } from '@/shared/domain/localDate';
import { MAX_DAYS_AHEAD } from '@/shared/domain/planner/repeat';
import { PRIORITIES, type TaskListItem } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { describeProgress } from '../../describeProgress';
import { MovedTasks } from '../MovedTasks';
import { PagedTasks } from '../PagedTasks';
import { AllDoneNote } from './AllDoneNote';
import { PriorityGroup } from './PriorityGroup';

/** On a shorter screen the empty state's illustration would push its button out of view. */
const MIN_ILLUSTRATED_HEIGHT = 780;

interface DayTasksProps {
  date: LocalDate;
  tasks: TaskListItem[];
  movedTasks: TaskListItem[];
  hasAnyTask: boolean;
  /** Omits the empty state's illustration, so that the section below stays in view. */
  isCompact: boolean;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

function getEmptyMessage(daysAhead: number): string {
  if (daysAhead > MAX_DAYS_AHEAD) {
    return `Repeating tasks appear up to ${MAX_DAYS_AHEAD} days ahead.`;
  }
  return daysAhead < 0 ? 'Nothing was planned.' : 'Start with one thing that matters.';
}

export function DayTasks({
  date,
  tasks,
  movedTasks,
  hasAnyTask,
  isCompact,
  scrollRef,
}: DayTasksProps) {
  const navigation = useStackNavigation();
  const { today } = useLocalContext();
  const { height } = useWindowDimensions();
  const addTask = () => navigation.navigate('TaskEditor', { dueDate: date });
  const totalCount = tasks.length;
  const doneCount = tasks.filter((task) => task.isCompleted).length;
  const emptyMessage = getEmptyMessage(countDaysBetween(today, date));

  if (totalCount + movedTasks.length === 0 && !isCompact) {
    const label = hasAnyTask ? 'Add a task' : 'Add your first task';
    const action = { label, icon: 'plus', onPress: addTask } as const;
    return height >= MIN_ILLUSTRATED_HEIGHT ? (
      <EmptyState title="A clear day" message={emptyMessage} action={action} />
    ) : (
      <>
        <Text color="textSecondary" isCentered>
          {emptyMessage}
        </Text>
        <Button {...action} size="large" />
      </>
    );
  }

  function renderGroups(visibleTasks: TaskListItem[]) {
    return PRIORITIES.map((priority) => {
      const group = visibleTasks.filter((task) => task.priority === priority);
      return (
        group.length > 0 && <PriorityGroup key={priority} tasks={group} scrollRef={scrollRef} />
      );
    });
  }

  const hasRatio = totalCount > 0 && date <= today;
  return (
    <View>
      <SectionHeader
        title={hasRatio ? `Tasks · ${describeProgress({ doneCount, totalCount })}` : 'Tasks'}
      >
        <IconButton
          icon="plus"
          variant="primary"
          accessibilityLabel="Add a task"
          onPress={addTask}
        />
      </SectionHeader>
      {totalCount + movedTasks.length === 0 && <Text color="textSecondary">{emptyMessage}</Text>}
      <PagedTasks tasks={tasks} renderTasks={renderGroups} />
      <MovedTasks tasks={movedTasks} />
      <AllDoneNote
        isAllDone={hasRatio && doneCount === totalCount && movedTasks.length === 0}
        isToday={date === today}
      />
    </View>
  );
}

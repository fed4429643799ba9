import { StyleSheet, View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';

import { Icon } from '@/shared/components/Icon';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { SCREEN_GUTTER, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import type { LocalDate } from '@/shared/domain/localDate';
import { PRIORITIES, type TaskListItem } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { describeProgress } from '../../describeProgress';
import { MovedTasks } from '../MovedTasks';
import { PagedTasks } from '../PagedTasks';
import { AllDoneNote } from './AllDoneNote';
import { EmptyDay } from './EmptyDay';
import { PriorityGroup } from './PriorityGroup';

function UpcomingLink() {
  const navigation = useStackNavigation();
  return (
    <Touchable
      accessibilityLabel="Upcoming"
      onPress={() => navigation.navigate('PlanAhead')}
      style={styles.link}
    >
      <Text variant="label" color="accentText">
        Upcoming
      </Text>
      <Icon name="chevron-right" size={16} color="accentText" />
    </Touchable>
  );
}

interface DayTasksProps {
  date: LocalDate;
  tasks: TaskListItem[];
  movedTasks: TaskListItem[];
  hasEarlierTasks: boolean;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function DayTasks({ date, tasks, movedTasks, hasEarlierTasks, scrollRef }: DayTasksProps) {
  const { today } = useLocalContext();
  const totalCount = tasks.length;
  const doneCount = tasks.filter((task) => task.isCompleted).length;
  const hasRatio = totalCount > 0 && date <= today;
  const hasMovedTasks = movedTasks.length > 0;

  const renderGroups = (visibleTasks: TaskListItem[]) => (
    <View style={styles.rows}>
      {PRIORITIES.map((priority) => {
        const group = visibleTasks.filter((task) => task.priority === priority);
        return (
          group.length > 0 && <PriorityGroup key={priority} tasks={group} scrollRef={scrollRef} />
        );
      })}
    </View>
  );

  return (
    <>
      <SectionHeader
        title={hasRatio ? `Tasks · ${describeProgress({ doneCount, totalCount })}` : 'Tasks'}
      >
        <UpcomingLink />
      </SectionHeader>
      {totalCount === 0 && !hasMovedTasks && <EmptyDay date={date} isCompact={hasEarlierTasks} />}
      <PagedTasks tasks={tasks} renderTasks={renderGroups} />
      <AllDoneNote
        isAllDone={hasRatio && doneCount === totalCount && !hasMovedTasks}
        isToday={date === today}
      />
      <MovedTasks tasks={movedTasks} hasTopMargin />
    </>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs / 2 },
  rows: { marginHorizontal: -SCREEN_GUTTER },
});

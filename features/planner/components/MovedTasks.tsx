import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/shared/components/Divider';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { SPACING } from '@/shared/constants/layout';
import type { TaskListItem } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { formatDateInSentence } from '../formatDateInSentence';
import { IconRow } from './IconRow';
import { PagedTasks } from './PagedTasks';

function MovedTaskRow({ task }: { task: TaskListItem }) {
  const navigation = useStackNavigation();
  const { formatter } = useLocalContext();
  return (
    <IconRow
      icon="corner-down-right"
      summary={task}
      detail={`Moved to ${formatDateInSentence(task.dueDate, formatter)}`}
      onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
    />
  );
}

interface MovedTasksProps {
  tasks: TaskListItem[];
  /** Set where the parent puts no gap between its sections. */
  hasTopMargin?: boolean;
}

/** The tasks that a past day left unfinished, with where each went. Renders nothing without any. */
export function MovedTasks({ tasks, hasTopMargin }: MovedTasksProps) {
  return (
    tasks.length > 0 && (
      <View style={hasTopMargin && styles.topMargin}>
        <SectionHeader title="Moved" />
        <PagedTasks
          tasks={tasks}
          renderTasks={(visibleTasks) =>
            visibleTasks.map((task, index) => (
              <Fragment key={task.id}>
                {index > 0 && <Divider />}
                <MovedTaskRow task={task} />
              </Fragment>
            ))
          }
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({ topMargin: { marginTop: SPACING.lg } });

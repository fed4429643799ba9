import { Fragment, type ComponentProps } from 'react';
import { View } from 'react-native';

import { Divider } from '@/shared/components/Divider';
import type { TaskListItem } from '@/shared/domain/planner/task';

import { TaskRow } from './TaskRow';

type TaskListProps = Omit<ComponentProps<typeof TaskRow>, 'task'> & {
  tasks: readonly TaskListItem[];
};

/** A short list of task rows in a fixed order. */
export function TaskList({ tasks, ...rowProps }: TaskListProps) {
  return (
    <View>
      {tasks.map((task, index) => (
        <Fragment key={task.id}>
          {index > 0 && <Divider />}
          <TaskRow task={task} {...rowProps} />
        </Fragment>
      ))}
    </View>
  );
}

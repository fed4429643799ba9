import { useState, type ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import type { TaskListItem } from '@/shared/domain/planner/task';

const PAGE_SIZE = 40;

interface PagedTasksProps {
  tasks: TaskListItem[];
  renderTasks: (visibleTasks: TaskListItem[]) => ReactNode;
}

/** Mounts a day's rows a page at a time: repeated moves from Earlier can put hundreds on one day. */
export function PagedTasks({ tasks, renderTasks }: PagedTasksProps) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  return (
    <>
      {renderTasks(tasks.slice(0, limit))}
      {tasks.length > limit && (
        <Button label="Show more" variant="plain" onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
    </>
  );
}

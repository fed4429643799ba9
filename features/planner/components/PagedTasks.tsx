import { useState, type ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import type { TaskListItem } from '@/shared/domain/planner/task';
import { useIsFirstRender } from '@/shared/hooks/useIsFirstRender';

const PAGE_SIZE = 40;
/** About as many rows as fit below the header of Today. */
const FIRST_RENDER_ROW_COUNT = 5;

interface PagedTasksProps {
  tasks: TaskListItem[];
  renderTasks: (visibleTasks: TaskListItem[]) => ReactNode;
}

/** Mounts a day's rows a page at a time: "Move all to today" can put thousands on one day. */
export function PagedTasks({ tasks, renderTasks }: PagedTasksProps) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const isFirstRender = useIsFirstRender();
  return (
    <>
      {renderTasks(tasks.slice(0, isFirstRender ? FIRST_RENDER_ROW_COUNT : limit))}
      {tasks.length > limit && (
        <Button label="Show more" variant="plain" onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
    </>
  );
}

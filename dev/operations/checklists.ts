import type { RepositoryContext } from '@/repositories/database';
import { loadCheckedItemIds, setItemChecked } from '@/repositories/planner/checklists';
import { createTask } from '@/repositories/planner/tasks';
import { getToday } from '@/shared/domain/timeZone';

import type { Operation } from './operation';

async function addTaskWithItem(context: RepositoryContext) {
  const itemId = context.generateId();
  const checklist = [{ id: itemId, text: 'Oats' }];
  const { id } = await createTask(context, {
    title: 'Groceries',
    dueDate: getToday(context.clock),
    checklist,
  });
  return { taskId: id, itemId };
}

export const CHECKLIST_OPERATIONS: Operation[] = [
  {
    name: 'loadCheckedItemIds',
    kind: 'read',
    async prepare(services) {
      const { taskId } = await addTaskWithItem(services);
      return () => loadCheckedItemIds(services, taskId);
    },
  },
  {
    name: 'setItemChecked',
    kind: 'write',
    async prepare(services) {
      const { taskId, itemId } = await addTaskWithItem(services);
      return () => setItemChecked(services, taskId, itemId, true);
    },
  },
];

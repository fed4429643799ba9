import type { RepositoryContext } from '@/repositories/database';
import { reopenLinkedTasks, type LinkedTask } from '@/repositories/planner/linkedTasks';
import { showToast } from '@/shared/components/overlays/toastStore';

import { runWrite } from './runWrite';

/** Reports the tasks that saved activities completed, with Undo. Ignores null entries. */
export function showLinkedTaskToast(
  context: RepositoryContext,
  results: readonly (LinkedTask | null)[],
): void {
  const tasks = results.filter((task) => task !== null);
  const [firstTask] = tasks;
  if (!firstTask) {
    return;
  }
  const subject = tasks.length === 1 ? `“${firstTask.title}”` : `${tasks.length} tasks`;
  showToast(`Checked off ${subject}`, {
    label: 'Undo',
    onPress: () => void runWrite(() => reopenLinkedTasks(context, tasks)),
  });
}

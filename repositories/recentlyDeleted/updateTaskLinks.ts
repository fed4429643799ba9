import type { DeletableEntityName } from '@/shared/domain/recentlyDeleted/deletedRecord';

import type { RepositoryContext, Transaction } from '../database';
import type { ActivityKey } from '../planner/activityRecords';
import { updateTaskLink } from '../planner/linkedTasks';

const ACTIVITY_KINDS: Partial<Record<DeletableEntityName, ActivityKey['kind']>> = {
  Run: 'run',
  ExerciseEntry: 'training',
  MeditationSession: 'meditation',
};

/** Evaluates the links between tasks and activities that deleting or restoring a record affects. */
export async function updateTaskLinks(
  context: RepositoryContext,
  transaction: Transaction,
  entityName: DeletableEntityName,
  id: string,
): Promise<void> {
  const kind = ACTIVITY_KINDS[entityName];
  const keys = kind
    ? [{ kind, id }]
    : await transaction.getAll<ActivityKey>(
        `SELECT activityKind AS kind, recordId AS id FROM TaskLink JOIN Task ON Task.id = taskId
         WHERE taskId = ? AND isActive AND activityKind IS NOT NULL`,
        [id],
      );
  for (const key of keys) {
    await updateTaskLink(context, transaction, key);
  }
}

import { addDays, type LocalDate } from '@/shared/domain/localDate';
import { getToday } from '@/shared/domain/timeZone';
import type { SqlValue } from '@/shared/types/sqlConnection';
import { UserError } from '@/shared/utils/errors';

import type { Reader, RepositoryContext, Transaction } from '../database';
import { selectRecords, upsertRecord } from '../records';
import {
  selectActivityRecord,
  selectUnlinkedRecords,
  type ActivityKey,
  type ActivityRecord,
} from './activityRecords';
import { toActivity } from './columns';
import { createOccurrences } from './occurrences';
import { TASK_TABLE } from './tables';
import { TASK_LINK_TABLE, type TaskLink } from './taskLinkTable';
import { TASK_ORDER } from './taskListItems';
import {
  getCoverage,
  isLinkValid,
  isNearMiss,
  matchesTask,
  type ActivityTask,
} from './taskMatching';

/** What a change of `record` did to a task. An `offered` task is a near miss, and is still open. */
export interface LinkedTask {
  id: string;
  title: string;
  dueDate: LocalDate | null;
  status: 'completed' | 'offered' | 'reopened';
  record: ActivityKey;
}

function toLinkedTask(
  { id, title, dueDate }: ActivityTask,
  record: ActivityKey,
  status: LinkedTask['status'],
): LinkedTask {
  return { id, title, dueDate, status, record: { kind: record.kind, id: record.id } };
}

async function selectTasks(
  reader: Reader,
  clauses: string,
  params: SqlValue[],
): Promise<ActivityTask[]> {
  const sql = `WHERE deletedAt IS NULL AND ${clauses}`;
  return (await selectRecords(reader, TASK_TABLE, sql, params)).map((task) => ({
    ...task,
    isCompleted: task.completedAt !== null,
    activity: toActivity(task),
  }));
}

async function selectTask(reader: Reader, taskId: string): Promise<ActivityTask | undefined> {
  return (await selectTasks(reader, 'id = ?', [taskId]))[0];
}

/** Returns the open tasks within a day of `record`: its own day first, then the most demanding. */
async function selectCandidates(
  { clock }: RepositoryContext,
  transaction: Transaction,
  { kind, date }: ActivityRecord,
): Promise<ActivityTask[]> {
  // In the background no screen has created these occurrences. A misdated file must create none.
  if (date <= addDays(getToday(clock), 1)) {
    await createOccurrences(transaction, addDays(date, 1), clock.getTime());
  }
  return selectTasks(
    transaction,
    `dueDate BETWEEN ? AND ? AND +completedAt IS NULL AND activityKind = ?
     ORDER BY dueDate <> ?, dueDate, activityMeters DESC NULLS LAST, activityWorkout IS NULL,
       ifnull(activitySeconds, activityMinutes) DESC NULLS LAST, ${TASK_ORDER}`,
    [addDays(date, -1), addDays(date, 1), kind, date],
  );
}

async function completeTask(
  { clock }: RepositoryContext,
  transaction: Transaction,
  task: ActivityTask,
  record: ActivityRecord,
): Promise<LinkedTask> {
  await transaction.run('UPDATE Task SET completedAt = ifnull(completedAt, ?) WHERE id = ?', [
    clock.getTime(),
    task.id,
  ]);
  await upsertRecord(transaction, TASK_LINK_TABLE, {
    taskId: task.id,
    recordId: record.id,
    recordDate: record.date,
    coverage: getCoverage(task, record),
    isActive: true,
  });
  return toLinkedTask(task, record, 'completed');
}

/** Reopens `task`, unless another record of its day completes it. Returns true if it reopened. */
async function releaseTask(
  context: RepositoryContext,
  transaction: Transaction,
  task: ActivityTask,
  { kind, id }: ActivityKey,
): Promise<boolean> {
  await transaction.run('UPDATE TaskLink SET isActive = 0 WHERE recordId = ? AND taskId = ?', [
    id,
    task.id,
  ]);
  const records = task.dueDate ? await selectUnlinkedRecords(transaction, kind, task.dueDate) : [];
  const substitute = records.find((record) => matchesTask(task, record));
  if (substitute) {
    await completeTask(context, transaction, task, substitute);
  } else {
    await transaction.run('UPDATE Task SET completedAt = NULL WHERE id = ?', [task.id]);
  }
  return !substitute;
}

async function selectLinks(reader: Reader, recordId: string) {
  const links: (TaskLink & { task: ActivityTask })[] = [];
  const clauses = 'WHERE recordId = ?';
  for (const link of await selectRecords(reader, TASK_LINK_TABLE, clauses, [recordId])) {
    const task = await selectTask(reader, link.taskId);
    if (task) {
      links.push({ ...link, task });
    }
  }
  return links;
}

/** Completes or offers a task for a record that completes none. */
async function linkRecord(
  context: RepositoryContext,
  transaction: Transaction,
  record: ActivityRecord,
  options: { startedTaskId?: string | null; previousRecord: ActivityRecord | null },
): Promise<LinkedTask | null> {
  const { startedTaskId, previousRecord } = options;
  const startedTask = startedTaskId ? await selectTask(transaction, startedTaskId) : undefined;
  if (startedTask && !startedTask.isCompleted) {
    if (getCoverage(startedTask, record) === 1) {
      return completeTask(context, transaction, startedTask, record);
    }
    if (isNearMiss(startedTask, record)) {
      return toLinkedTask(startedTask, record, 'offered');
    }
  }
  const candidates = await selectCandidates(context, transaction, record);
  // A task that the record fitted before an edit was left open on purpose, so the edit leaves it.
  const findTask = (fits: typeof matchesTask) =>
    candidates.find(
      (task) => fits(task, record) && !(previousRecord && fits(task, previousRecord)),
    );
  const match = findTask(matchesTask);
  if (match) {
    return completeTask(context, transaction, match, record);
  }
  const nearMiss = findTask(isNearMiss);
  return nearMiss ? toLinkedTask(nearMiss, record, 'offered') : null;
}

async function evaluateLinks(
  context: RepositoryContext,
  transaction: Transaction,
  key: ActivityKey & { taskId?: string | null },
  previousRecord: ActivityRecord | null,
): Promise<LinkedTask | null> {
  const record = await selectActivityRecord(transaction, key);
  const links = await selectLinks(transaction, key.id);
  const validLinks = links.filter((link) => record && isLinkValid(link.task, record, link));
  if (validLinks.some((link) => link.isActive)) {
    return null;
  }
  const activeLinks = links.filter((link) => link.isActive);
  let reopenedTask: LinkedTask | null = null;
  for (const { task } of activeLinks) {
    if (await releaseTask(context, transaction, task, key)) {
      reopenedTask = toLinkedTask(task, key, 'reopened');
    }
  }
  if (!record) {
    return reopenedTask;
  }
  // A record that just lost its task is as free as a new one.
  const unlinkedRecord = activeLinks.length > 0 ? null : previousRecord;
  const formerTask = validLinks.find(
    (link) =>
      !link.task.isCompleted && !(unlinkedRecord && isLinkValid(link.task, unlinkedRecord, link)),
  )?.task;
  if (formerTask) {
    return completeTask(context, transaction, formerTask, record);
  }
  const linkedTask = await linkRecord(context, transaction, record, {
    startedTaskId: key.taskId,
    previousRecord: unlinkedRecord,
  });
  return linkedTask ?? reopenedTask;
}

/**
 * Brings the tasks in line with a record that was just saved, deleted or restored. `taskId` is the
 * task that the activity was started from. The enclosing write must include the `tasks` group.
 */
export function updateTaskLink(
  context: RepositoryContext,
  transaction: Transaction,
  key: ActivityKey & { taskId?: string | null },
): Promise<LinkedTask | null> {
  return evaluateLinks(context, transaction, key, null);
}

/** Like `updateTaskLink`, around an `edit` that changes the record or creates it. */
export async function editLinkedRecord(
  context: RepositoryContext,
  transaction: Transaction,
  key: ActivityKey & { taskId?: string | null },
  edit: () => Promise<unknown>,
): Promise<LinkedTask | null> {
  const previousRecord = await selectActivityRecord(transaction, key);
  await edit();
  return evaluateLinks(context, transaction, key, previousRecord);
}

/** Completes an offered task with its record. Rejects if either has changed since the offer. */
export function acceptLinkedTask(context: RepositoryContext, offer: LinkedTask): Promise<void> {
  return context.database.write(['tasks'], async (transaction) => {
    const task = await selectTask(transaction, offer.id);
    const record = await selectActivityRecord(transaction, offer.record);
    if (!task || !record || task.isCompleted || !isNearMiss(task, record)) {
      throw new UserError('The task or the activity has changed, so nothing was checked off.');
    }
    await completeTask(context, transaction, task, record);
  });
}

/** Unchecks `tasks`, which also removes their links. */
export function reopenLinkedTasks(
  { database }: RepositoryContext,
  tasks: readonly Pick<LinkedTask, 'id'>[],
): Promise<void> {
  return database.write(['tasks'], async (transaction) => {
    await transaction.run(
      'UPDATE Task SET completedAt = NULL WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(tasks.map((task) => task.id))],
    );
  });
}

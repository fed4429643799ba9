import type { LocalDate } from '@/shared/domain/localDate';
import { getLaterDate } from '@/shared/domain/planner/dateOrder';
import { findMatchingDate, type Repeat } from '@/shared/domain/planner/repeat';
import type { TaskInput, TaskValues } from '@/shared/domain/planner/task';
import { getToday } from '@/shared/domain/timeZone';

import type { RepositoryContext, Transaction } from '../database';
import { insertRecord } from '../records';
import { toTemplateRecord } from './columns';
import { selectEditorSubject } from './editorSubject';
import { requireValue } from './requireValue';
import { TASK_TABLE } from './tables';
import { selectNextSortIndex } from './taskOrder';
import { insertSeriesRow, parseTaskInput, updateTaskRow } from './taskRows';

/**
 * Creates a task, or a series if `input` has a repeat rule. Returns the id of the task or series
 * and its first date.
 */
export function createTask(
  { database, clock, generateId }: RepositoryContext,
  input: TaskInput,
): Promise<{ id: string; dueDate: LocalDate }> {
  return database.write(['tasks'], async (transaction) => {
    const { repeat, dueDate, ...template } = await parseTaskInput(transaction, input);
    const id = generateId();
    if (repeat) {
      const startDate = findMatchingDate({ repeat, startDate: dueDate, endDate: null }, dueDate);
      await insertSeriesRow(transaction, { id, template, repeat, startDate });
      return { id, dueDate: startDate };
    }
    await insertRecord(transaction, TASK_TABLE, {
      id,
      ...toTemplateRecord(template),
      sortIndex: await selectNextSortIndex(transaction, dueDate),
      dueDate,
      seriesId: null,
      occurrenceDate: null,
      completedAt: null,
      createdAt: clock.getTime(),
      deletedAt: null,
    });
    return { id, dueDate };
  });
}

/**
 * Starts a series from today or the task's later date. The task becomes the first occurrence,
 * unless it is completed and due on another date. Returns the first occurrence's date.
 */
async function convertToSeries(
  { clock, generateId }: RepositoryContext,
  transaction: Transaction,
  task: { id: string; isCompleted: boolean },
  values: TaskValues & { repeat: Repeat },
): Promise<LocalDate> {
  const { repeat, dueDate } = values;
  const fromDate = getLaterDate(dueDate, getToday(clock));
  const startDate = findMatchingDate({ repeat, startDate: dueDate, endDate: null }, fromDate);
  const id = generateId();
  await insertSeriesRow(transaction, { id, template: values, repeat, startDate });
  if (!task.isCompleted || dueDate === startDate) {
    await updateTaskRow(transaction, task.id, { ...values, dueDate: startDate });
    await transaction.run('UPDATE Task SET seriesId = ?, occurrenceDate = dueDate WHERE id = ?', [
      id,
      task.id,
    ]);
    await transaction.run(
      `UPDATE RepeatSeries
       SET generatedUntil = startDate, sortIndex = (SELECT sortIndex FROM Task WHERE id = ?)
       WHERE id = ?`,
      [task.id, id],
    );
  }
  return startDate;
}

/**
 * Edits one task ("This one" for an occurrence, whose series and rule stay as they are). A repeat
 * rule turns a single task into a series. Returns the task's due date.
 */
export function updateTask(
  context: RepositoryContext,
  taskId: string,
  input: TaskInput,
): Promise<LocalDate> {
  return context.database.write(['tasks'], async (transaction) => {
    const values = await parseTaskInput(transaction, input);
    const subject = await selectEditorSubject(transaction, { taskId }, getToday(context.clock));
    const task = requireValue(subject?.task);
    await updateTaskRow(transaction, taskId, values);
    return values.repeat && !subject?.series
      ? convertToSeries(context, transaction, task, { ...values, repeat: values.repeat })
      : values.dueDate;
  });
}

export function setTaskCompleted(
  { database, clock }: RepositoryContext,
  taskId: string,
  isCompleted: boolean,
): Promise<void> {
  return database.write(['tasks'], async (transaction) => {
    await transaction.run(
      'UPDATE Task SET completedAt = ? WHERE id = ? AND (completedAt IS NULL) = ?',
      [isCompleted ? clock.getTime() : null, taskId, Number(isCompleted)],
    );
  });
}

/** Deletes one task. An occurrence keeps a row with `deletedAt`, so it is not created again. */
export function deleteTask({ database, clock }: RepositoryContext, taskId: string): Promise<void> {
  return database.write(['tasks'], async (transaction) => {
    await transaction.run('DELETE FROM Task WHERE id = ? AND seriesId IS NULL', [taskId]);
    await transaction.run('UPDATE Task SET deletedAt = ? WHERE id = ?', [clock.getTime(), taskId]);
  });
}

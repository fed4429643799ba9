import type { LocalDate } from '@/shared/domain/localDate';
import { getLaterDate } from '@/shared/domain/planner/dateOrder';
import { findMatchingDate, type Repeat } from '@/shared/domain/planner/repeat';
import type { TaskInput, TaskValues } from '@/shared/domain/planner/task';
import { getToday } from '@/shared/domain/timeZone';

import type { RepositoryContext, Transaction } from '../database';
import { moveToRecentlyDeleted } from '../recentlyDeleted/moveToRecentlyDeleted';
import { selectEditorSubject } from './editorSubject';
import { requireValue } from './requireValue';
import { insertSeriesRow, insertTaskRow, parseTaskInput, updateTaskRow } from './taskRows';

/** The id of a new task or series, and its first date. */
interface CreatedTask {
  id: string;
  dueDate: LocalDate | null;
}

/** Inserts a task, or a series if `input` has a repeat rule. An undated series starts today. */
export async function insertTask(
  { clock, generateId }: RepositoryContext,
  transaction: Transaction,
  input: TaskInput,
): Promise<CreatedTask> {
  const values = await parseTaskInput(transaction, input);
  const { repeat, dueDate } = values;
  const id = generateId();
  if (repeat) {
    const startDate = dueDate ?? getToday(clock);
    await insertSeriesRow(transaction, { id, template: values, repeat, startDate });
    return { id, dueDate: findMatchingDate({ repeat, startDate, endDate: null }, startDate) };
  }
  await insertTaskRow(transaction, { id, createdAt: clock.getTime() }, values);
  return { id, dueDate };
}

export function createTask(context: RepositoryContext, input: TaskInput): Promise<CreatedTask> {
  return context.database.write(['tasks'], (transaction) =>
    insertTask(context, transaction, input),
  );
}

/** Creates all of `inputs` in order, or none of them. */
export function createTasks(
  context: RepositoryContext,
  inputs: readonly TaskInput[],
): Promise<CreatedTask[]> {
  return context.database.write(['tasks'], async (transaction) => {
    const tasks: CreatedTask[] = [];
    for (const input of inputs) {
      tasks.push(await insertTask(context, transaction, input));
    }
    return tasks;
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
  const today = getToday(clock);
  const { repeat } = values;
  const dueDate = values.dueDate ?? today;
  const schedule = { repeat, startDate: dueDate, endDate: null };
  const startDate = findMatchingDate(schedule, getLaterDate(dueDate, today));
  const id = generateId();
  await insertSeriesRow(transaction, { id, template: values, repeat, startDate });
  if (!task.isCompleted || values.dueDate === startDate) {
    const position = { id: task.id, dueDate: values.dueDate };
    await updateTaskRow(transaction, position, { ...values, dueDate: startDate }, today);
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
): Promise<LocalDate | null> {
  return context.database.write(['tasks'], async (transaction) => {
    const today = getToday(context.clock);
    const values = await parseTaskInput(transaction, input);
    const subject = requireValue(await selectEditorSubject(transaction, { taskId }, today));
    const task = requireValue(subject.task);
    await updateTaskRow(transaction, { id: taskId, dueDate: subject.dueDate }, values, today);
    return values.repeat && !subject.series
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

/**
 * Moves a single task to Recently deleted. An occurrence instead keeps its row, with `deletedAt`,
 * so that it is not created again. Resolves to the deletion's id, or to null for an occurrence.
 */
export function deleteTask(context: RepositoryContext, taskId: string): Promise<string | null> {
  return context.database.write(['tasks'], async (transaction) => {
    const { changes } = await transaction.run(
      'UPDATE Task SET deletedAt = ? WHERE id = ? AND seriesId IS NOT NULL',
      [context.clock.getTime(), taskId],
    );
    return changes === 0 ? moveToRecentlyDeleted(context, transaction, 'Task', taskId) : null;
  });
}

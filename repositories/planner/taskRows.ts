import { parseInput } from '@/shared/domain/fieldSchemas';
import type { LocalDate } from '@/shared/domain/localDate';
import type { Repeat } from '@/shared/domain/planner/repeat';
import {
  taskInputSchema,
  type TaskInput,
  type TaskTemplate,
  type TaskValues,
} from '@/shared/domain/planner/task';

import type { Reader, Transaction } from '../database';
import { LIFE_AREA_TABLE } from '../direction/tables';
import { hasRecord, insertRecord, updateRecords } from '../records';
import { EXERCISE_CATEGORY_TABLE } from '../training/tables';
import { toTemplateRecord } from './columns';
import { insertVersion } from './seriesRows';
import { TASK_TABLE } from './tables';
import { appendTasks } from './taskMoves';
import { selectNextSortIndex } from './taskOrder';

// Steps that the task and series writes share.

/** Validates `input`, and drops a life area or category that was deleted while the editor was open. */
export async function parseTaskInput(reader: Reader, input: TaskInput): Promise<TaskValues> {
  const values = parseInput(taskInputSchema, input);
  const { lifeAreaId, activity } = values;
  const isAreaDeleted =
    lifeAreaId !== null && !(await hasRecord(reader, LIFE_AREA_TABLE, lifeAreaId));
  const isCategoryDeleted =
    activity?.kind === 'training' &&
    !(await hasRecord(reader, EXERCISE_CATEGORY_TABLE, activity.categoryId));
  return {
    ...values,
    lifeAreaId: isAreaDeleted ? null : lifeAreaId,
    activity: isCategoryDeleted ? null : activity,
  };
}

/** Stores `values` in one task. A task that changes its day goes last among its priority there. */
export async function updateTaskRow(
  transaction: Transaction,
  task: { id: string; dueDate: LocalDate | null },
  values: TaskValues,
  today: LocalDate,
): Promise<void> {
  if (values.dueDate !== task.dueDate) {
    await appendTasks(transaction, [task], values.dueDate, today);
  }
  await updateRecords(transaction, TASK_TABLE, toTemplateRecord(values), 'id = ?', [task.id]);
}

/** Inserts the first version of a series, whose id is also that of the series. */
export async function insertSeriesRow(
  transaction: Transaction,
  series: { id: string; template: TaskTemplate; repeat: Repeat; startDate: LocalDate },
): Promise<void> {
  const { id, template, repeat, startDate } = series;
  await insertVersion(
    transaction,
    { id, firstVersionId: null },
    {
      template,
      schedule: { repeat, startDate, endDate: null },
      generatedUntil: null,
      sortIndex: await selectNextSortIndex(transaction, startDate),
      keepsLastMiss: false,
    },
  );
}

/** Inserts a task that does not repeat, last among its priority on its day. */
export async function insertTaskRow(
  transaction: Transaction,
  { id, createdAt }: { id: string; createdAt: number },
  values: TaskValues,
): Promise<void> {
  await insertRecord(transaction, TASK_TABLE, {
    id,
    ...toTemplateRecord(values),
    sortIndex: await selectNextSortIndex(transaction, values.dueDate),
    dueDate: values.dueDate,
    seriesId: null,
    occurrenceDate: null,
    completedAt: null,
    createdAt,
    deletedAt: null,
  });
}

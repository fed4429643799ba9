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
import { toRepeatFields, toTemplateRecord } from './columns';
import { SERIES_TABLE, TASK_TABLE } from './tables';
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
export async function updateTaskRow(transaction: Transaction, taskId: string, values: TaskValues) {
  const { dueDate } = values;
  const position = { dueDate, sortIndex: await selectNextSortIndex(transaction, dueDate) };
  await updateRecords(transaction, TASK_TABLE, position, 'id = ? AND dueDate <> ?', [
    taskId,
    dueDate,
  ]);
  await updateRecords(transaction, TASK_TABLE, toTemplateRecord(values), 'id = ?', [taskId]);
}

export async function insertSeriesRow(
  transaction: Transaction,
  series: { id: string; template: TaskTemplate; repeat: Repeat; startDate: LocalDate },
) {
  const { id, template, repeat, startDate } = series;
  await insertRecord(transaction, SERIES_TABLE, {
    id,
    ...toTemplateRecord(template),
    ...toRepeatFields(repeat),
    sortIndex: await selectNextSortIndex(transaction, startDate),
    startDate,
    endDate: null,
    generatedUntil: null,
  });
}

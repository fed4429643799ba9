import type { LocalDate } from '@/shared/domain/localDate';
import type { Repeat } from '@/shared/domain/planner/repeat';
import type { TaskTemplate, TaskValues } from '@/shared/domain/planner/task';

import type { Transaction } from '../database';
import {
  REPEAT_COLUMNS,
  TEMPLATE_COLUMNS,
  TEMPLATE_PLACEHOLDERS,
  toRepeatParams,
  toTemplateParams,
} from './columns';
import { selectNextSortIndex } from './taskOrder';

// Single-row writes that the task and series operations share.

/** Stores `values` in one task. A task that changes its day goes last among its priority there. */
export async function updateTaskRow(transaction: Transaction, taskId: string, values: TaskValues) {
  const sortIndex = await selectNextSortIndex(transaction, values.dueDate);
  await transaction.run(
    `UPDATE Task SET (${TEMPLATE_COLUMNS}) = (${TEMPLATE_PLACEHOLDERS}),
       sortIndex = iif(dueDate = ?, sortIndex, ?), dueDate = ?
     WHERE id = ?`,
    [...toTemplateParams(values), values.dueDate, sortIndex, values.dueDate, taskId],
  );
}

export async function insertSeriesRow(
  transaction: Transaction,
  series: { id: string; template: TaskTemplate; repeat: Repeat; startDate: LocalDate },
) {
  const { id, template, repeat, startDate } = series;
  const sortIndex = await selectNextSortIndex(transaction, startDate);
  await transaction.run(
    `INSERT INTO RepeatSeries (id, sortIndex, startDate, ${REPEAT_COLUMNS}, ${TEMPLATE_COLUMNS})
     VALUES (?, ?, ?, ?, ?, ?, ${TEMPLATE_PLACEHOLDERS})`,
    [id, sortIndex, startDate, ...toRepeatParams(repeat), ...toTemplateParams(template)],
  );
}

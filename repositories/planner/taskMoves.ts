import { localDateSchema, parseInput } from '@/shared/domain/fieldSchemas';
import type { LocalDate } from '@/shared/domain/localDate';
import { getToday } from '@/shared/domain/timeZone';

import type { RepositoryContext, Transaction } from '../database';
import { requireValue } from './requireValue';
import { selectNextSortIndex } from './taskOrder';

/** A task's position before a move, for undo. */
export interface TaskPosition {
  id: string;
  dueDate: LocalDate | null;
  sortIndex: number;
}

export const SELECT_POSITIONS = 'SELECT id, dueDate, sortIndex FROM Task';

/**
 * Records each past day that one of `targets` is about to leave unfinished, so that the day does
 * not look all done afterwards. Call it before `dueDate` changes.
 */
export async function recordMoves(
  transaction: Transaction,
  targets: readonly Omit<TaskPosition, 'sortIndex'>[],
  today: LocalDate,
): Promise<void> {
  await transaction.run(
    `INSERT INTO TaskMove (date, taskId)
     SELECT dueDate, Task.id FROM json_each(?) CROSS JOIN Task
     WHERE Task.id = value ->> 0 AND dueDate IS NOT value ->> 1
       AND dueDate < ? AND completedAt IS NULL
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(targets.map(({ id, dueDate }) => [id, dueDate])), today],
  );
}

async function updatePositions(transaction: Transaction, positions: readonly TaskPosition[]) {
  await transaction.run(
    `UPDATE Task SET dueDate = value ->> 'dueDate', sortIndex = value ->> 'sortIndex'
     FROM json_each(?) WHERE Task.id = value ->> 'id'`,
    [JSON.stringify(positions)],
  );
}

/** Moves `tasks`, in order, to the end of the list of `dueDate`, or with null to Someday. */
export async function appendTasks(
  transaction: Transaction,
  tasks: readonly { id: string }[],
  dueDate: LocalDate | null,
  today: LocalDate,
): Promise<void> {
  const firstSortIndex = await selectNextSortIndex(transaction, dueDate);
  const targets = tasks.map(({ id }, index) => ({
    id,
    dueDate,
    sortIndex: firstSortIndex + index,
  }));
  await recordMoves(transaction, targets, today);
  await updatePositions(transaction, targets);
}

/** Moves a task, or that one occurrence, to `dueDate`. Returns its previous position. */
export function moveTask(
  { database, clock }: RepositoryContext,
  taskId: string,
  dueDate: LocalDate | null,
): Promise<TaskPosition[]> {
  return database.write(['tasks'], async (transaction) => {
    const position = requireValue(
      await transaction.getFirst<TaskPosition>(
        `${SELECT_POSITIONS} WHERE id = ? AND deletedAt IS NULL`,
        [taskId],
      ),
    );
    const date = dueDate && parseInput(localDateSchema, dueDate);
    await appendTasks(transaction, [position], date, getToday(clock));
    return [position];
  });
}

/** Reverts the move that returned `positions`. */
export function restoreTaskPositions(
  { database }: RepositoryContext,
  positions: readonly TaskPosition[],
): Promise<void> {
  return database.write(['tasks'], (transaction) => updatePositions(transaction, positions));
}

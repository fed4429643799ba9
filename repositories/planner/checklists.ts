import type { Reader, RepositoryContext } from '../database';
import { defineQuery } from '../defineQuery';
import { selectRecord, updateRecords } from '../records';
import { TASK_TABLE } from './tables';

// A checklist's items are part of the template. Its ticks belong to one task, so each occurrence
// starts unticked, and a tick is not an edit of the series.

async function selectCheckedItemIds(reader: Reader, taskId: string): Promise<string[]> {
  return (await selectRecord(reader, TASK_TABLE, taskId))?.checkedItemIds ?? [];
}

export const loadCheckedItemIds = defineQuery(['tasks'], ({ database }, taskId: string) =>
  database.read((reader) => selectCheckedItemIds(reader, taskId)),
);

/** `itemId` may belong to an item that the editor has not saved yet. */
export function setItemChecked(
  { database }: RepositoryContext,
  taskId: string,
  itemId: string,
  isChecked: boolean,
): Promise<void> {
  return database.write(['tasks'], async (transaction) => {
    const otherIds = (await selectCheckedItemIds(transaction, taskId)).filter(
      (id) => id !== itemId,
    );
    const checkedItemIds = isChecked ? [...otherIds, itemId] : otherIds;
    await updateRecords(transaction, TASK_TABLE, { checkedItemIds }, 'id = ?', [taskId]);
  });
}

import * as v from 'valibot';

import { toSingleLine } from '@/shared/utils/text';

import { createTextSchema, idSchema } from '../fieldSchemas';

export const MAX_CHECKLIST_ITEM_COUNT = 100;
const MAX_ITEM_LENGTH = 200;

/** A task's items in order. An item without text is left out. */
export const checklistSchema = v.pipe(
  v.array(
    v.object({
      id: idSchema,
      text: v.pipe(v.string(), v.transform(toSingleLine), createTextSchema(MAX_ITEM_LENGTH)),
    }),
  ),
  v.transform((items) => items.filter(({ text }) => text !== '')),
  v.maxLength(MAX_CHECKLIST_ITEM_COUNT, `Use ${MAX_CHECKLIST_ITEM_COUNT} items or fewer.`),
);

export type ChecklistItem = v.InferOutput<typeof checklistSchema>[number];

export interface ChecklistProgress {
  checkedCount: number;
  itemCount: number;
}

/** Returns null for an empty checklist. `checkedItemIds` may name items that were removed since. */
export function getChecklistProgress(
  items: readonly ChecklistItem[],
  checkedItemIds: readonly string[],
): ChecklistProgress | null {
  const checkedCount = items.filter(({ id }) => checkedItemIds.includes(id)).length;
  return items.length === 0 ? null : { checkedCount, itemCount: items.length };
}

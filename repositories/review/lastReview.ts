import * as v from 'valibot';

import { instantSchema, singletonIdSchema } from '@/shared/domain/fieldSchemas';

import type { RepositoryContext } from '../database';
import { defineTable } from '../defineTable';
import { selectRecord, upsertRecord } from '../records';

export const LAST_REVIEW_TABLE = defineTable({
  name: 'LastReview',
  schema: v.object({ id: singletonIdSchema, finishedAt: instantSchema }),
});

/** Returns the instant at which a weekly review was last finished, or null if none was. */
export async function loadLastReviewTime({ database }: RepositoryContext): Promise<number | null> {
  const review = await database.read((reader) => selectRecord(reader, LAST_REVIEW_TABLE, 1));
  return review?.finishedAt ?? null;
}

export function finishReview({ database, clock }: RepositoryContext): Promise<void> {
  return database.write(['review'], (transaction) =>
    upsertRecord(transaction, LAST_REVIEW_TABLE, { id: 1, finishedAt: clock.getTime() }),
  );
}

import * as v from 'valibot';

import { idSchema, instantSchema, localDateSchema, storableTextSchema } from '../fieldSchemas';
import { MS_PER_DAY } from '../localDate';

export const RETENTION_DAYS = 30;

const RETENTION_MS = RETENTION_DAYS * MS_PER_DAY;

const quantitySchema = v.nullable(v.pipe(v.number(), v.finite(), v.minValue(0)));

export const deletedRecordSchema = v.object({
  /** Identifies the deletion. The record's own id can be deleted more than once. */
  id: idSchema,
  entityName: v.picklist(['Note', 'Task', 'Run', 'ExerciseEntry', 'MeditationSession']),
  deletedAt: instantSchema,
  // What the list shows, so that it reads no content.
  title: v.nullable(storableTextSchema),
  date: v.nullable(localDateSchema),
  distanceMeters: quantitySchema,
  minutes: v.nullable(v.pipe(v.number(), v.safeInteger(), v.minValue(0))),
  /** The record, its children and the parents that it needs, as the lists of a backup. */
  content: v.record(v.string(), v.array(v.unknown())),
});

export type DeletedRecord = v.InferOutput<typeof deletedRecordSchema>;

export type DeletableEntityName = DeletedRecord['entityName'];

export type DeletedRecordListItem = Omit<DeletedRecord, 'content'>;

/** A record that was deleted at or before the result has expired. */
export function getExpiryCutoff(now: number): number {
  return now - RETENTION_MS;
}

export function countDaysLeft(deletedAt: number, now: number): number {
  return Math.min(RETENTION_DAYS, Math.ceil((deletedAt - getExpiryCutoff(now)) / MS_PER_DAY));
}

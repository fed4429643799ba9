import * as v from 'valibot';

import {
  createTextSchema,
  localDateSchema,
  utcOffsetMinutesSchema,
} from '@/shared/domain/fieldSchemas';
import { MS_PER_DAY, MS_PER_MINUTE, toEpochDay } from '@/shared/domain/localDate';
import type { LocalDateTime } from '@/shared/domain/timeZone';

import { RUN_FEELINGS, RUN_TYPES } from './run';
import { MAX_RUN_NAME_LENGTH, MAX_RUN_NOTE_LENGTH } from './runSchemas';

export type RunDetailsInput = v.InferInput<ReturnType<typeof createRunDetailsSchema>>;

/** An empty field is stored as null. */
function createTextFieldSchema(maxLength: number) {
  return v.pipe(
    createTextSchema(maxLength),
    v.transform((text) => text || null),
  );
}

/**
 * What the user can change about any run. A corrected local `start` becomes a UTC offset, so the
 * recorded instants stay and the run's file is still recognized as a duplicate.
 */
export function createRunDetailsSchema(startedAt: number) {
  const toUtcOffsetMinutes = ({ date, minuteOfDay }: LocalDateTime) =>
    (toEpochDay(date) * MS_PER_DAY) / MS_PER_MINUTE +
    minuteOfDay -
    Math.floor(startedAt / MS_PER_MINUTE);
  return v.object({
    name: createTextFieldSchema(MAX_RUN_NAME_LENGTH),
    note: createTextFieldSchema(MAX_RUN_NOTE_LENGTH),
    feeling: v.nullable(v.picklist(RUN_FEELINGS)),
    runType: v.picklist(RUN_TYPES),
    isExcludedFromBests: v.boolean(),
    start: v.pipe(
      v.object({ date: localDateSchema, minuteOfDay: v.number() }),
      v.transform(toUtcOffsetMinutes),
      v.check(
        (minutes) => v.is(utcOffsetMinutesSchema, minutes),
        'No time zone is that far from the time in the file. Check the date.',
      ),
    ),
  });
}

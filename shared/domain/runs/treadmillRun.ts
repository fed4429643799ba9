import * as v from 'valibot';

import { createNumberFieldSchema, localDateSchema, parseDecimal } from '../fieldSchemas';
import type { LocalDate } from '../localDate';
import type { Units } from '../settings';

import { MAX_SPEED_METERS_PER_SECOND } from './fixRepair';
import type { Run } from './run';
import { formatMinDistance, MIN_SAVEABLE_METERS, MIN_SAVEABLE_SECONDS } from './saveable';
import { METERS_PER_UNIT, toUnitDistance } from './units';

const MAX_DISTANCE_UNITS = 200;
const MAX_SECONDS = 24 * 3600;

const durationTextSchema = v.object({
  hours: v.string(),
  minutes: v.string(),
  seconds: v.string(),
});

export type DurationText = v.InferOutput<typeof durationTextSchema>;

/** The form's values as typed. `distance` is in the user's units. */
export type TreadmillRunInput = v.InferInput<ReturnType<typeof createTreadmillRunSchema>>;

/** Returns whole seconds, or NaN if a part is not a number. An empty part counts as zero. */
function parseDurationText({ hours, minutes, seconds }: DurationText): number {
  const parsePart = (text: string) => (text.trim() === '' ? 0 : parseDecimal(text));
  return Math.round(parsePart(hours) * 3600 + parsePart(minutes) * 60 + parsePart(seconds));
}

/** Returns empty text for a part that is zero. */
export function toDurationText(totalSeconds: number): DurationText {
  const formatPart = (value: number) => (value === 0 ? '' : String(value));
  return {
    hours: formatPart(Math.floor(totalSeconds / 3600)),
    minutes: formatPart(Math.floor(totalSeconds / 60) % 60),
    seconds: formatPart(totalSeconds % 60),
  };
}

/** The form shows two decimals, so an unchanged `distance` must not round the stored one. */
function toEditedMeters(distance: number, units: Units, editedRun: Run | null): number {
  const isUnchanged =
    editedRun !== null &&
    Number(toUnitDistance(editedRun.distanceMeters, units).toFixed(2)) === distance;
  return isUnchanged ? editedRun.distanceMeters : distance * METERS_PER_UNIT[units];
}

/** The output's `distance` is in meters and its `duration` in seconds. */
export function createTreadmillRunSchema(
  units: Units,
  today: LocalDate,
  editedRun: Run | null = null,
) {
  // After westward travel, a stored date can follow `today`.
  const lastDate = editedRun && editedRun.date > today ? editedRun.date : today;
  return v.pipe(
    v.object({
      date: v.pipe(
        localDateSchema,
        v.minValue('1971-01-01', 'Choose a date after 1970.'),
        v.maxValue(lastDate, 'Choose today or an earlier day.'),
      ),
      distance: createNumberFieldSchema(
        v.pipe(
          v.number('Enter a distance, such as 5 or 7.5.'),
          v.maxValue(MAX_DISTANCE_UNITS, `Enter ${MAX_DISTANCE_UNITS} ${units} or less.`),
          v.transform((distance) => toEditedMeters(distance, units, editedRun)),
          v.minValue(MIN_SAVEABLE_METERS, `A run needs at least ${formatMinDistance(units)}.`),
        ),
      ),
      duration: v.pipe(
        durationTextSchema,
        v.transform(parseDurationText),
        v.number('Enter the time in numbers.'),
        v.minValue(MIN_SAVEABLE_SECONDS, 'Enter a time of at least 1 minute.'),
        v.maxValue(MAX_SECONDS, 'Enter a time of 24 hours or less.'),
      ),
    }),
    v.forward(
      v.check(
        ({ distance, duration }) => distance <= duration * MAX_SPEED_METERS_PER_SECOND,
        'That’s faster than anyone runs. Check the distance and the time.',
      ),
      ['distance'],
    ),
  );
}

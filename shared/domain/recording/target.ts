import * as v from 'valibot';

import { createIntegerSchema, createNumberFieldSchema } from '@/shared/domain/fieldSchemas';
import type { Formatter } from '@/shared/domain/formatter';
import { toExactMeters } from '@/shared/domain/runs/distances';
import type { Units } from '@/shared/domain/settings';

/** In kilometres or miles, by the unit setting. */
export const TARGET_DISTANCE_RANGE = { min: 0.5, max: 100 };
export const TARGET_MINUTES_RANGE = { min: 1, max: 600 };

const MINUTES_MESSAGE = `Choose between ${TARGET_MINUTES_RANGE.min} and ${TARGET_MINUTES_RANGE.max} minutes.`;

// From 0.5 km to 100 mi.
export const targetMetersSchema = createIntegerSchema(
  500,
  160_935,
  'Choose a distance between 0.5 and 100.',
);

export const targetSecondsSchema = createIntegerSchema(
  TARGET_MINUTES_RANGE.min * 60,
  TARGET_MINUTES_RANGE.max * 60,
  MINUTES_MESSAGE,
);

/** Writes `distance` with one decimal, in the digits and decimal mark of the locale. */
export function formatTargetField(distance: number, formatter: Formatter): string {
  return formatter.formatNumber(distance, 1);
}

/** Parses a typed distance in `units` to whole metres. A named distance, such as 3.1 mi, is exact. */
export function createTargetFieldSchema(units: Units) {
  const { min, max } = TARGET_DISTANCE_RANGE;
  const rangeMessage = `Choose between ${min} and ${max} ${units}.`;
  return createNumberFieldSchema(
    v.pipe(
      v.number('Enter a distance, such as 5 or 7.5.'),
      v.minValue(min, rangeMessage),
      v.maxValue(max, rangeMessage),
      v.check(
        (distance) => Number(distance.toFixed(1)) === distance,
        'Use one decimal place at most, such as 7.5.',
      ),
      v.transform((distance) => Math.round(toExactMeters(distance, units))),
    ),
  );
}

/** Parses typed whole minutes to seconds. */
export const targetMinutesFieldSchema = createNumberFieldSchema(
  v.pipe(
    v.number('Enter the minutes, such as 30.'),
    v.integer('Use whole minutes, such as 30.'),
    v.transform((minutes) => minutes * 60),
    targetSecondsSchema,
  ),
);

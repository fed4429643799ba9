import * as v from 'valibot';

import { createIntegerSchema, createNumberFieldSchema } from '@/shared/domain/fieldSchemas';
import type { Formatter } from '@/shared/domain/formatter';
import { METERS_PER_UNIT, toUnitDistance } from '@/shared/domain/runs/units';
import type { Units } from '@/shared/domain/settings';

/** In kilometers or miles, by the unit setting. */
export const MIN_TARGET = 0.5;
export const MAX_TARGET = 100;
export const TARGET_STEP = 0.1;
export const DEFAULT_TARGETS: Record<Units, number> = { km: 5, mi: 3.1 };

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

export type RunGoal = { mode: 'open' } | { mode: 'target'; targetMeters: number };

function roundToStep(distance: number): number {
  return Number(distance.toFixed(1));
}

/** Returns the valid target, in kilometers or miles, that is nearest to `distance`. */
export function clampTarget(distance: number): number {
  return Math.min(MAX_TARGET, Math.max(MIN_TARGET, roundToStep(distance)));
}

/** Returns the shortest valid target in `units` that covers `meters`, such as a task's distance. */
export function getCoveringTarget(meters: number, units: Units): number {
  // Targets are stored in whole meters, so 3.1 mi (4,989 m) must not round up to 3.2.
  return clampTarget(Math.ceil(toUnitDistance(meters - 1, units) / TARGET_STEP) * TARGET_STEP);
}

/** Uses the locale's decimal separator, but always the Latin digits that the field parses. */
export function formatTargetField(distance: number, formatter: Formatter): string {
  const hasDecimalComma = formatter.formatNumber(MIN_TARGET, 1).includes(',');
  return distance.toFixed(1).replace('.', hasDecimalComma ? ',' : '.');
}

/** Parses a typed distance in `units` to whole meters. */
export function createTargetFieldSchema(units: Units) {
  const rangeMessage = `Choose between ${MIN_TARGET} and ${MAX_TARGET} ${units}.`;
  return createNumberFieldSchema(
    v.pipe(
      v.number('Enter a distance, such as 5 or 7.5.'),
      v.minValue(MIN_TARGET, rangeMessage),
      v.maxValue(MAX_TARGET, rangeMessage),
      v.check(
        (distance) => roundToStep(distance) === distance,
        'Use one decimal place at most, such as 7.5.',
      ),
      v.transform((distance) => Math.round(distance * METERS_PER_UNIT[units])),
    ),
  );
}

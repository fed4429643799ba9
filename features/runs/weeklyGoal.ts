import * as v from 'valibot';

import { createNumberFieldSchema } from '@/shared/domain/fieldSchemas';
import { METERS_PER_UNIT } from '@/shared/domain/runs/units';
import type { Units } from '@/shared/domain/settings';

const MIN_GOAL = 1;
const MAX_GOAL = 500;

/** Parses a typed `distance` in `units` to meters. */
export function createWeeklyGoalSchema(units: Units) {
  const rangeMessage = `Choose between ${MIN_GOAL} and ${MAX_GOAL} ${units}.`;
  return v.object({
    distance: createNumberFieldSchema(
      v.pipe(
        v.number('Enter a distance, such as 20.'),
        v.minValue(MIN_GOAL, rangeMessage),
        v.maxValue(MAX_GOAL, rangeMessage),
        v.transform((distance) => distance * METERS_PER_UNIT[units]),
      ),
    ),
  });
}

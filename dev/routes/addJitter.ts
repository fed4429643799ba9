import { createRandom } from '@/dev/demo/random';
import type { Position } from '@/shared/domain/runs/run';

import { getDestination } from './createSyntheticRoute';

/** Moves each fix by up to `meters` both north or south and east or west, as GPS noise does. */
export function addJitter<Fix extends Position>(
  fixes: readonly Fix[],
  meters: number,
  seed = 1,
): Fix[] {
  const random = createRandom(Math.imul(seed, 0x9e3779b1));
  const getOffsetMeters = () => (2 * random.getFraction() - 1) * meters;
  return fixes.map((fix) => ({
    ...fix,
    ...getDestination(getDestination(fix, getOffsetMeters(), 0), getOffsetMeters(), Math.PI / 2),
  }));
}

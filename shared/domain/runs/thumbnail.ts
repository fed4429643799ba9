import { createRouteShape, fitRoute, toPathData } from './routeShape';
import type { TimelineSample } from './timeline';

export const THUMBNAIL_SIZE = 56;
const THUMBNAIL_BOX = { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, padding: 10 };
const THUMBNAIL_TOLERANCE = 1 / 60;
/** Far more than the thumbnail resolves. A longer run is sampled at a wider stride. */
const MAX_SAMPLE_COUNT = 1000;

/** Returns SVG path data in a square of `THUMBNAIL_SIZE`, or null if there is no route. */
export function createThumbnailPath(samples: readonly TimelineSample[]): string | null {
  const stride = Math.max(1, Math.ceil(samples.length / MAX_SAMPLE_COUNT));
  const lastIndex = samples.length - 1;
  const keptSamples = Array.from(
    { length: Math.ceil(lastIndex / stride) + 1 },
    (_, step) => samples[Math.min(step * stride, lastIndex)],
  ).filter((sample) => sample !== undefined);
  const shape = createRouteShape(keptSamples, { tolerance: THUMBNAIL_TOLERANCE });
  return shape && toPathData(fitRoute(shape, THUMBNAIL_BOX));
}

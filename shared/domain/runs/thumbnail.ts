import { createRouteShape, fitRoute, toPathData } from './routeShape';
import type { TimelineSample } from './timeline';

export const THUMBNAIL_SIZE = 56;
const THUMBNAIL_BOX = { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, padding: 10 };
const THUMBNAIL_TOLERANCE = 1 / 60;

/** Returns SVG path data in a square of `THUMBNAIL_SIZE`, or null if there is no route. */
export function createThumbnailPath(samples: readonly TimelineSample[]): string | null {
  const shape = createRouteShape(samples, THUMBNAIL_TOLERANCE);
  return shape && toPathData(fitRoute(shape, THUMBNAIL_BOX));
}

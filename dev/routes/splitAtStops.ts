import { createTrackRecord } from '@/services/activityFiles/activity';
import { removeStops } from '@/services/activityFiles/track/removeStops';
import type { RunPoint } from '@/shared/domain/runs/run';

import { listSegmentFixes } from './recordRouteAsPhone';

/** Returns the route of a runner who pressed Pause for exactly the stops that import would find. */
export function splitAtStops(points: readonly RunPoint[]): RunPoint[] {
  const segments = listSegmentFixes(points).map((fixes) =>
    fixes.map(({ t, lat, lon }) => ({ ...createTrackRecord(), t, lat, lon })),
  );
  return removeStops(segments).flatMap((records, segment) =>
    records.map(({ t, lat, lon }) => ({ t, lat, lon, accuracyM: null, segment })),
  );
}

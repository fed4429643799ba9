import type { CompletedRun } from '@/repositories/runs/insertCompletedRun';
import type { RunPoint, RunSegment } from '@/shared/domain/runs/run';

/** Returns a phone run in UTC whose segments each last from their first point to their last. */
export function createCompletedRun(
  points: RunPoint[],
  overrides: Partial<CompletedRun> = {},
): CompletedRun {
  const segments: RunSegment[] = [];
  for (const { t, segment } of points) {
    const lastSegment = segments.at(-1);
    if (lastSegment?.segment === segment) {
      lastSegment.endedAt = t;
    } else {
      segments.push({ segment, startedAt: t, endedAt: t });
    }
  }
  const startedAt = segments[0]?.startedAt ?? 0;
  const endedAt = segments.at(-1)?.endedAt ?? 0;
  return {
    source: 'phone',
    startedAt,
    endedAt,
    utcOffsetMinutes: 0,
    segments,
    points,
    ...overrides,
  };
}

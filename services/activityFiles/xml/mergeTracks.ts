import { MS_PER_MINUTE } from '@/shared/domain/localDate';

import { sumTotals, type Activity } from '../activity';
import { isOtherSport } from '../sports';

const MAX_PAUSE_MS = 30 * MS_PER_MINUTE;

function isContinuation(previous: Activity, next: Activity): boolean {
  const previousEnd = previous.segments.at(-1)?.at(-1)?.t ?? NaN;
  const nextStart = next.segments[0]?.[0]?.t ?? NaN;
  const isSameSport =
    previous.sport === next.sport || !(isOtherSport(previous.sport) || isOtherSport(next.sport));
  const isUntimed = Number.isNaN(previousEnd) && Number.isNaN(nextStart);
  return isSameSport && (isUntimed || Math.abs(nextStart - previousEnd) <= MAX_PAUSE_MS);
}

/**
 * Joins GPX tracks of one sport that follow each other within 30 minutes, because some programs
 * start a new track after each pause. Adjacent tracks without times are joined too.
 */
export function mergeTracks(tracks: readonly Activity[]): Activity[] {
  const activities: Activity[] = [];
  for (const fileTrack of tracks) {
    const track = { ...fileTrack, segments: fileTrack.segments.filter(({ length }) => length > 0) };
    if (track.segments.length === 0 && track.untimedPointCount === 0) {
      continue;
    }
    const previous = activities.at(-1);
    if (previous && isContinuation(previous, track)) {
      track.segments.forEach((segment) => previous.segments.push(segment));
      previous.untimedPointCount += track.untimedPointCount;
      previous.totals = sumTotals([previous.totals, track.totals]);
    } else {
      activities.push(track);
    }
  }
  return activities;
}

import { MS_PER_MINUTE } from '@/shared/domain/localDate';

import { listTimedSegments, type Activity } from './activity';

const MAX_PAUSE_MS = 30 * MS_PER_MINUTE;

function isContinuation(previous: Activity, next: Activity): boolean {
  const previousEnd = previous.segments.at(-1)?.endedAt ?? NaN;
  const nextStart = listTimedSegments(next)[0]?.startedAt ?? NaN;
  const isUntimed = Number.isNaN(previousEnd) && Number.isNaN(nextStart);
  return (
    previous.otherSport === next.otherSport &&
    (isUntimed || Math.abs(nextStart - previousEnd) <= MAX_PAUSE_MS)
  );
}

/**
 * Joins GPX tracks of one sport that follow each other within 30 minutes, because some programs
 * start a new track after each pause. Adjacent tracks without times are joined too.
 */
export function mergeTracks(tracks: readonly Activity[]): Activity[] {
  const activities: Activity[] = [];
  for (const track of tracks) {
    const segments = listTimedSegments(track);
    if (segments.length === 0 && track.untimedPointCount === 0) {
      continue;
    }
    const previous = activities.at(-1);
    if (previous && isContinuation(previous, track)) {
      segments.forEach((segment) => previous.segments.push(segment));
      previous.untimedPointCount += track.untimedPointCount;
      previous.timerSeconds =
        previous.timerSeconds && track.timerSeconds && previous.timerSeconds + track.timerSeconds;
    } else {
      activities.push({ ...track, segments });
    }
  }
  return activities;
}

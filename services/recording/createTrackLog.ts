import type { RunChange, StoredTrack } from '@/repositories/recording/activeRun';
import { MS_PER_SECOND } from '@/shared/domain/localDate';
import { getLatestTime, getMovingMs, type Track } from '@/shared/domain/recording/track';
import { getDistanceMeters } from '@/shared/domain/runs/haversine';
import type { RunPoint } from '@/shared/domain/runs/run';
import { findFirstIndex } from '@/shared/domain/runs/series';
import { createTimeline, sumMovingMs } from '@/shared/domain/runs/timeline';

/** The segments and points of the active run, in memory. Reports each change for storage. */
export function createTrackLog(stored: StoredTrack, onChange: (change: RunChange) => void) {
  const { endedSegments, points, isAutoPaused } = stored;
  let segment = { ...stored.currentSegment, isAutoPaused };
  let priorMovingMs = sumMovingMs(endedSegments);
  const { samples } = createTimeline({
    segments: [...endedSegments, { ...segment, endedAt: segment.endedAt ?? Infinity }],
    points,
  });

  function getTrack(): Track {
    const lastSample = samples.at(-1);
    return {
      ...segment,
      priorMovingMs,
      distanceMeters: lastSample?.meters ?? 0,
      lastPoint: lastSample?.point.segment === segment.segment ? lastSample.point : undefined,
      lastPointTime: lastSample?.point.t ?? -Infinity,
    };
  }

  function putSegment(nextSegment: typeof segment) {
    segment = nextSegment;
    onChange({ type: 'putSegment', segment, isAutoPaused: segment.isAutoPaused });
  }

  const countSamplesUntil = (time: number) =>
    findFirstIndex(samples, ({ point }) => point.t > time);

  return {
    samples,
    getTrack,
    getMetersAt: (time: number) => samples[countSamplesUntil(time) - 1]?.meters ?? 0,

    addPoint(point: RunPoint) {
      const track = getTrack();
      const stepMeters = track.lastPoint ? getDistanceMeters(track.lastPoint, point) : 0;
      const seconds = getMovingMs(track, point.t) / MS_PER_SECOND;
      samples.push({ meters: track.distanceMeters + stepMeters, seconds, point });
      onChange({ type: 'addPoints', points: [point] });
    },

    /** Removes the current segment's points that are later than `time`. */
    removePointsAfter(time: number) {
      const segmentIndex = findFirstIndex(samples, ({ point }) => point.segment >= segment.segment);
      samples.length = Math.max(segmentIndex, countSamplesUntil(time));
      onChange({
        type: 'removePointsAfter',
        time: Math.max(getTrack().lastPointTime, segment.startedAt - 1),
      });
    },

    /** Also turns an auto-pause into a manual one, which keeps the earlier end. */
    endSegment(time: number, options = { isAutoPaused: false }) {
      const endedAt = segment.endedAt ?? Math.max(time, getLatestTime(getTrack()));
      putSegment({ ...segment, endedAt, ...options });
    },

    startNextSegment(time: number) {
      const track = getTrack();
      priorMovingMs = getMovingMs(track, time);
      putSegment({
        segment: segment.segment + 1,
        startedAt: Math.max(time, getLatestTime(track)),
        endedAt: null,
        isAutoPaused: false,
      });
    },
  };
}

export type TrackLog = ReturnType<typeof createTrackLog>;

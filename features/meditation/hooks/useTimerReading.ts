import { useNow } from '@/features/core';
import { formatDuration } from '@/shared/domain/formatter';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/shared/domain/localDate';
import { getElapsedMs, type MeditationTimer } from '@/shared/domain/meditation/meditationTimer';

/** Returns the time that is left of a timed session, or that has passed of an open one. */
export function useTimerReading(timer: MeditationTimer) {
  const elapsedMs = getElapsedMs(timer, useNow(MS_PER_SECOND));
  const elapsedSeconds = Math.floor(elapsedMs / MS_PER_SECOND);
  return timer.plannedMinutes === null
    ? { elapsedMs, duration: formatDuration(elapsedSeconds), caption: 'so far' }
    : {
        elapsedMs,
        duration: formatDuration(
          (timer.plannedMinutes * MS_PER_MINUTE) / MS_PER_SECOND - elapsedSeconds,
        ),
        caption: 'left',
      };
}

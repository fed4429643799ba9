/** The length of the bell's file and of the silent one. It divides a minute. */
export const TRACK_SECONDS = 20;

const TRACKS_PER_MINUTE = 60 / TRACK_SECONDS;

export type BellTrack = 'bell' | 'silence';

/**
 * Returns the playlist of a timed session. The system plays it with the phone locked, where no
 * JavaScript timer runs. The last track is the end bell, and starts as the session ends.
 */
export function listBellTracks(minutes: number, intervalMinutes: number | null): BellTrack[] {
  const lastIndex = minutes * TRACKS_PER_MINUTE;
  const tracksPerInterval = (intervalMinutes ?? minutes) * TRACKS_PER_MINUTE;
  return Array.from({ length: lastIndex + 1 }, (_, index) =>
    index % tracksPerInterval === 0 || index === lastIndex ? 'bell' : 'silence',
  );
}

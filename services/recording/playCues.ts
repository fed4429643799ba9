import type { RepositoryContext } from '@/repositories/database';
import { loadSettings } from '@/repositories/settings';
import type { ActiveRun } from '@/shared/domain/recording/activeRun';
import { getMovingMs } from '@/shared/domain/recording/track';
import { roundToSeconds } from '@/shared/domain/runs/timeline';
import { DEFAULT_SETTINGS, type Units } from '@/shared/domain/settings';
import type { CuePlayer } from '@/shared/types/cues';
import { logError } from '@/shared/utils/errors';

import { getSplitCueText, getTargetCueText } from './cueText';

/** Plays the cues for the progress from `previousRun` to `run`. Reads nothing if none is due. */
export async function playCues(
  context: RepositoryContext,
  cues: CuePlayer,
  previousRun: ActiveRun,
  run: ActiveRun,
): Promise<void> {
  const { targetMeters, targetReachedAt, track } = run;
  const isTargetCueDue =
    targetMeters !== null && targetReachedAt !== null && previousRun.targetReachedAt === null;
  const isSplitCueDue = (units: Units) =>
    track.progress.lastSplits[units].count > previousRun.track.progress.lastSplits[units].count;
  if (!isTargetCueDue && !isSplitCueDue('km') && !isSplitCueDue('mi')) {
    return;
  }

  const { units, voiceCues, spokenSplits } = await loadSettings(context).catch((error: unknown) => {
    logError(error);
    return { ...DEFAULT_SETTINGS, voiceCues: false };
  });
  if (isTargetCueDue) {
    cues.vibrate('finish');
  }
  // The target cue states the distance and time, so it replaces a split at the same fix.
  if (voiceCues && isTargetCueDue) {
    const movingSeconds = roundToSeconds(getMovingMs(track, targetReachedAt));
    cues.speak(getTargetCueText(targetMeters, movingSeconds, units));
  } else if (voiceCues && spokenSplits && isSplitCueDue(units)) {
    cues.speak(getSplitCueText(track.progress.lastSplits[units], units));
  }
}

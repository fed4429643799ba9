import type { RepositoryContext } from '@/repositories/database';
import { loadSettings } from '@/repositories/settings';
import { isPaused, type ActiveRun } from '@/shared/domain/recording/activeRun';
import { getWorkoutSteps } from '@/shared/domain/recording/workout';
import { DEFAULT_SETTINGS, type Settings, type Units } from '@/shared/domain/settings';
import type { CuePlayer, VibrationKind } from '@/shared/types/cues';
import { logError } from '@/shared/utils/errors';

import { getGoalCueText, getSplitCueText, getStepCueText } from './cueText';

interface Cue {
  vibration?: VibrationKind;
  /** Returns null if these settings do not speak the cue. */
  getText: (settings: Settings) => string | null;
}

/** Of several steps that end in one batch, only the one that is now current is announced. */
function getGoalCue(previousRun: ActiveRun | null, run: ActiveRun): Cue | null {
  const { goal, stepIndex, stepStart } = run;
  if (goal.mode === 'open' || stepIndex === previousRun?.stepIndex) {
    return null;
  }
  if (run.isGoalReached) {
    return { vibration: 'finish', getText: ({ units }) => getGoalCueText(goal, stepStart, units) };
  }
  const step = goal.mode === 'workout' && getWorkoutSteps(goal.workout)[stepIndex];
  return step
    ? {
        vibration: step.role === 'work' ? 'work' : 'recovery',
        getText: ({ units }) => getStepCueText(goal.workout, step, units),
      }
    : null;
}

function getSplitCue(previousRun: ActiveRun, { lastSplits }: ActiveRun): Cue | null {
  const isNew = (units: Units) => lastSplits[units].count > previousRun.lastSplits[units].count;
  const getText = ({ units, spokenSplits }: Settings) =>
    spokenSplits && isNew(units) ? getSplitCueText(lastSplits[units], units) : null;
  return isNew('km') || isNew('mi') ? { getText } : null;
}

function getStatusCue(previousRun: ActiveRun, run: ActiveRun): Cue | null {
  if (isPaused(run)) {
    return null;
  }
  if (run.track.isAutoPaused !== previousRun.track.isAutoPaused) {
    return { getText: () => (run.track.isAutoPaused ? 'Auto-paused.' : 'Resumed.') };
  }
  if (run.isSignalLost !== previousRun.isSignalLost) {
    return { getText: () => (run.isSignalLost ? 'GPS signal lost.' : 'GPS signal is back.') };
  }
  return null;
}

/**
 * Plays the cues for the change from `previousRun`, which is null at Start, to `run`. Reads nothing
 * if none is due.
 */
export async function playCues(
  context: RepositoryContext,
  cuePlayer: CuePlayer,
  previousRun: ActiveRun | null,
  run: ActiveRun,
): Promise<void> {
  const cues = [
    previousRun && getStatusCue(previousRun, run),
    // A step or the target replaces a split in the same batch.
    getGoalCue(previousRun, run) ?? (previousRun && getSplitCue(previousRun, run)),
  ].filter((cue) => cue !== null);
  if (cues.length === 0) {
    return;
  }

  const settings = await loadSettings(context).catch((error: unknown) => {
    logError(error);
    return { ...DEFAULT_SETTINGS, voiceCues: false };
  });
  for (const { vibration, getText } of cues) {
    if (vibration) {
      cuePlayer.vibrate(vibration);
    }
    const text = settings.voiceCues ? getText(settings) : null;
    if (text !== null) {
      cuePlayer.speak(text);
    }
  }
}

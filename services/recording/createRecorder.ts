import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RepositoryContext } from '@/repositories/database';
import {
  insertActiveRun,
  loadActiveRun,
  type StoredActiveRun,
} from '@/repositories/recording/activeRun';
import { deleteRun } from '@/repositories/runs/runWrites';
import { loadSettings } from '@/repositories/settings';
import { getLiveTotals, isPaused, type ActiveRun } from '@/shared/domain/recording/activeRun';
import { canRecordWith } from '@/shared/domain/recording/locationAccess';
import type { RunGoal } from '@/shared/domain/recording/runGoal';
import type { LocationFix, RunTotals } from '@/shared/domain/runs/run';
import { getUnsaveableReason } from '@/shared/domain/runs/saveable';
import type { Adapters } from '@/shared/types/adapters';
import type { FixHandler } from '@/shared/types/location';
import { logError, UserError } from '@/shared/utils/errors';
import { createSerialQueue } from '@/shared/utils/serialQueue';

import { createRunSession, type RunSession } from './createRunSession';
import { playCues } from './playCues';
import { canReattach, continuesTrack, getTrackingStatus } from './recovery';

interface EndedRun extends RunTotals {
  id: string;
  /** A run that is too short to save stays paused, so that it can still be resumed. */
  state: 'finished' | 'paused';
}

/** Records the one active run. Needs no React tree, and handles its calls one at a time. */
export interface Recorder {
  activeRun: StoreApi<ActiveRun | null>;
  /** `taskId` is the task that the run was started from. */
  startRun(goal: RunGoal, taskId?: string): Promise<void>;
  /** Does nothing unless a run is recording. A storage failure sets `hasStorageFailure`. */
  recordFixes: FixHandler;
  /** Also turns an auto-pause into a pause that only `resumeRun` ends. */
  pauseRun(): Promise<void>;
  resumeRun(): Promise<void>;
  /** Ends the workout's step `stepIndex`. Does nothing if that step has ended meanwhile. */
  skipStep(stepIndex: number): Promise<void>;
  endRun(): Promise<EndedRun>;
  /** Deletes the active run, if there is one, and stops location updates. */
  abortRun(): Promise<void>;
  /** Tries at once to commit what a storage failure left in memory. */
  retryStorage(): Promise<void>;
  /**
   * Runs `replace`, an erase or a restore, while no run can start or change. If it succeeds, the
   * active run becomes the one that the new data holds, if any.
   */
  replaceStoredData(replace: () => Promise<void>): Promise<void>;
}

/**
 * Creates the recorder, and recovers the run that was active when the app last stopped.
 * `takeLaunchFixes` returns the fixes that arrived before the recorder existed.
 */
export async function createRecorder(
  context: RepositoryContext,
  { location, cues }: Pick<Adapters, 'location' | 'cues'>,
  takeLaunchFixes: () => LocationFix[],
): Promise<Recorder> {
  const enqueue = createSerialQueue();
  const activeRun = createStore<ActiveRun | null>(() => null);
  let session: RunSession | null = null;

  function openSession(storedRun: StoredActiveRun, isAutoPauseOn: boolean) {
    session = createRunSession(context, storedRun, {
      isAutoPauseOn,
      minSpacingMeters: location.getMinSpacingMeters(),
      onChange: (run) => activeRun.setState(run, true),
    });
    return session;
  }

  async function closeSession() {
    session = null;
    activeRun.setState(null, true);
    await location.stopUpdates().catch(logError);
  }

  function requireSession(action: string, ...expectedStates: ('recording' | 'paused')[]) {
    const state = session && (isPaused(session.getRun()) ? 'paused' : 'recording');
    if (!session || !state || !expectedStates.includes(state)) {
      throw new Error(
        `${action} requires a ${expectedStates.join(' or ')} run, received ${state ?? 'none'}`,
      );
    }
    return session;
  }

  async function startUpdates() {
    if (!canRecordWith(await location.getAccess())) {
      throw new UserError('Turn on precise location for Daystride to record your run.');
    }
    await location.startUpdates().catch((error: unknown) => {
      logError(error);
      throw new UserError('Location tracking didn’t start. Try again.');
    });
  }

  /** The commit precedes the cues, so that a crash between them cannot repeat one. */
  async function updateWithCues(activeSession: RunSession, update: () => Promise<void>) {
    const previousRun = activeSession.getRun();
    await update();
    await playCues(context, cues, previousRun, activeSession.getRun());
  }

  async function recoverRun() {
    const storedRun = await loadActiveRun(context);
    if (!storedRun) {
      // A registration survives restarts, and would keep the GPS on.
      await closeSession();
      return;
    }
    const recoveredSession = openSession(storedRun, (await loadSettings(context)).autoPause);
    const status = await getTrackingStatus(location);
    const launchFixes = takeLaunchFixes();
    const now = context.clock.getTime();
    const hasQueuedFixes = continuesTrack(recoveredSession.getRun().track, launchFixes, now);
    if (hasQueuedFixes) {
      await updateWithCues(recoveredSession, () => recoveredSession.recordQueuedFixes(launchFixes));
    }
    if (!canReattach(recoveredSession.getRun().track, status, now)) {
      await recoveredSession.interrupt();
      await location.stopUpdates().catch(logError);
    } else if (!hasQueuedFixes && launchFixes.length > 0) {
      await recordFixes(launchFixes);
    }
  }

  async function startRun(goal: RunGoal, taskId: string | null) {
    if (session) {
      throw new UserError('A run is already in progress.');
    }
    const startedAt = context.clock.getTime();
    const { autoPause } = await loadSettings(context);
    await startUpdates();
    const storedRun = await insertActiveRun(context, { startedAt, goal, taskId }).catch(
      async (error: unknown) => {
        await closeSession();
        throw error;
      },
    );
    await playCues(context, cues, null, openSession(storedRun, autoPause).getRun());
  }

  async function pauseSession(recordingSession: RunSession) {
    await updateWithCues(recordingSession, recordingSession.pause);
    // The stored run still says that it is recording. Without updates, a launch after a kill asks
    // the user, and does not record whatever they did next.
    if (recordingSession.getRun().hasStorageFailure) {
      await location.stopUpdates().catch(logError);
    }
  }

  async function skipStep(stepIndex: number) {
    const activeSession = requireSession('skipStep', 'recording', 'paused');
    const run = activeSession.getRun();
    if (run.goal.mode === 'workout' && !run.isGoalReached && run.stepIndex === stepIndex) {
      await updateWithCues(activeSession, () => activeSession.skipStep());
    }
  }

  async function resumeRun() {
    const pausedSession = requireSession('resumeRun', 'paused');
    // Updates run through a pause, since Android cannot restart them from the background. They are
    // started again here because an interruption or the system may have stopped them.
    await startUpdates();
    await pausedSession.resume();
  }

  async function endRun(): Promise<EndedRun> {
    const endingSession = requireSession('endRun', 'recording', 'paused');
    if (!isPaused(endingSession.getRun())) {
      await pauseSession(endingSession);
    }
    const run = endingSession.getRun();
    const totals = getLiveTotals(run, context.clock.getTime());
    if (getUnsaveableReason(totals)) {
      return { id: run.id, state: 'paused', ...totals };
    }
    await endingSession.finish();
    await closeSession();
    return { id: run.id, state: 'finished', ...totals };
  }

  async function abortRun() {
    if (session) {
      await deleteRun(context, session.getRun().id);
      await closeSession();
    }
  }

  async function recordFixes(fixes: readonly LocationFix[]) {
    const activeSession = session;
    if (activeSession) {
      await updateWithCues(activeSession, () => activeSession.recordFixes(fixes));
    }
  }

  async function replaceStoredData(replace: () => Promise<void>) {
    await replace();
    await closeSession();
    // A rejection would tell the caller that nothing was replaced. The next launch tries again.
    await recoverRun().catch(logError);
  }

  await recoverRun();
  return {
    activeRun,
    startRun: (goal, taskId) => enqueue(() => startRun(goal, taskId ?? null)),
    recordFixes: (fixes) => enqueue(() => recordFixes(fixes)),
    pauseRun: () => enqueue(() => pauseSession(requireSession('pauseRun', 'recording'))),
    resumeRun: () => enqueue(resumeRun),
    skipStep: (stepIndex) => enqueue(() => skipStep(stepIndex)),
    endRun: () => enqueue(endRun),
    abortRun: () => enqueue(abortRun),
    retryStorage: () => enqueue(async () => session?.commitChanges()),
    replaceStoredData: (replace) => enqueue(() => replaceStoredData(replace)),
  };
}

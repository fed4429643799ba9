import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RepositoryContext } from '@/repositories/database';
import {
  insertActiveRun,
  loadActiveRun,
  type ActiveRunRow,
} from '@/repositories/recording/activeRun';
import { deleteRun } from '@/repositories/runs/runWrites';
import {
  canReattach,
  getLiveTotals,
  isPaused,
  type ActiveRun,
} from '@/shared/domain/recording/activeRun';
import { canRecordWith } from '@/shared/domain/recording/locationAccess';
import type { RunGoal } from '@/shared/domain/recording/target';
import { restoreTrack, startTrack, type Track } from '@/shared/domain/recording/track';
import type { RunTotals } from '@/shared/domain/runs/run';
import { getUnsaveableReason } from '@/shared/domain/runs/saveable';
import type { Adapters } from '@/shared/types/adapters';
import type { FixHandler } from '@/shared/types/location';
import { logError, UserError } from '@/shared/utils/errors';
import { createSerialQueue } from '@/shared/utils/serialQueue';

import { createRunSession, type RunSession } from './createRunSession';
import { getTrackingStatus } from './getTrackingStatus';
import { playCues } from './playCues';

interface EndedRun extends RunTotals {
  id: string;
  /** A run that is too short to save stays paused, so that it can still be resumed. */
  state: 'finished' | 'paused';
}

/** Records the one active run. Needs no React tree, and handles its calls one at a time. */
export interface Recorder {
  activeRun: StoreApi<ActiveRun | null>;
  startRun(goal: RunGoal): Promise<void>;
  /** Does nothing unless a run is recording. A storage failure sets `hasStorageFailure`. */
  recordFixes: FixHandler;
  pauseRun(): Promise<void>;
  resumeRun(): Promise<void>;
  endRun(): Promise<EndedRun>;
  /** Deletes the active run, if there is one, and stops location updates. */
  abortRun(): Promise<void>;
  /** Tries at once to commit what a storage failure left in memory. */
  retryStorage(): Promise<void>;
}

/** Creates the recorder, and recovers the run that was active when the app last stopped. */
export async function createRecorder(
  context: RepositoryContext,
  { location, cues }: Pick<Adapters, 'location' | 'cues'>,
): Promise<Recorder> {
  const enqueue = createSerialQueue();
  const activeRun = createStore<ActiveRun | null>(() => null);
  let session: RunSession | null = null;

  function openSession(row: ActiveRunRow, track: Track) {
    session = createRunSession(context, row, track, (run) => activeRun.setState(run, true));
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

  async function recoverRun() {
    const storedRun = await loadActiveRun(context);
    if (!storedRun) {
      // A registration survives restarts, and would keep the GPS on.
      await closeSession();
      return;
    }
    const { row, segments, points } = storedRun;
    const track = restoreTrack(row.startedAt, segments, points);
    const recoveredSession = openSession(row, track);
    if (!canReattach(track, await getTrackingStatus(location), context.clock.getTime())) {
      await recoveredSession.interrupt();
      await location.stopUpdates().catch(logError);
    }
  }

  async function startRun(goal: RunGoal) {
    if (session) {
      throw new UserError('A run is already in progress.');
    }
    const startedAt = context.clock.getTime();
    const targetMeters = goal.mode === 'target' ? goal.targetMeters : null;
    await startUpdates();
    try {
      openSession(await insertActiveRun(context, startedAt, targetMeters), startTrack(startedAt));
    } catch (error) {
      await closeSession();
      throw error;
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
      await endingSession.pause();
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

  const recordFixes: FixHandler = async (fixes) => {
    if (session) {
      const previousRun = session.getRun();
      // The commit precedes the cue, so that a crash between them cannot repeat the cue.
      await session.recordFixes(fixes);
      await playCues(context, cues, previousRun, session.getRun());
    }
  };

  await recoverRun();
  return {
    activeRun,
    startRun: (goal) => enqueue(() => startRun(goal)),
    recordFixes: (fixes) => enqueue(() => recordFixes(fixes)),
    pauseRun: () => enqueue(() => requireSession('pauseRun', 'recording').pause()),
    resumeRun: () => enqueue(resumeRun),
    endRun: () => enqueue(endRun),
    abortRun: () => enqueue(abortRun),
    retryStorage: () => enqueue(async () => session?.commitChanges()),
  };
}

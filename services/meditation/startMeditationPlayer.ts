import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RepositoryContext } from '@/repositories/database';
import { subscribeToQuery } from '@/repositories/defineQuery';
import {
  loadMeditationTimer,
  saveEndedMeditationTimer,
  type SavedSession,
} from '@/repositories/meditation/timer';
import { loadSettings } from '@/repositories/settings';
import { MS_PER_SECOND } from '@/shared/domain/localDate';
import { listBellTracks } from '@/shared/domain/meditation/bellTracks';
import {
  getElapsedMs,
  getEndTime,
  hasTimerEnded,
  type MeditationTimer,
} from '@/shared/domain/meditation/meditationTimer';
import type { MeditationAudio } from '@/shared/types/meditationAudio';
import { logError } from '@/shared/utils/errors';
import { createSerialQueue } from '@/shared/utils/serialQueue';

interface PlayerState {
  /** The end of the timed session that is playing. It changes with each pause. */
  endTime: number | null;
  /** The session that has just ended, until the UI has shown it and cleared this. */
  savedSession: SavedSession | null;
}

export interface MeditationPlayer {
  state: StoreApi<PlayerState>;
  /** Saves a timed session that has ended, and makes the audio match the stored timer. */
  synchronize(): Promise<void>;
}

/** Plays the bells of the stored timer, and saves a timed session at its end. */
export function startMeditationPlayer(
  context: RepositoryContext,
  audio: MeditationAudio,
): MeditationPlayer {
  const { clock } = context;
  const state = createStore<PlayerState>(() => ({ endTime: null, savedSession: null }));
  const enqueue = createSerialQueue();

  async function playTimer(timer: MeditationTimer, minutes: number) {
    const { bellIntervalMinutes, ambientSound } = await loadSettings(context);
    audio.play({
      tracks: listBellTracks(minutes, bellIntervalMinutes),
      hasAmbientSound: ambientSound,
      getPositionSeconds: () => getElapsedMs(timer, clock.getTime()) / MS_PER_SECOND,
      onEndBell: () => void synchronize().catch(logError),
    });
  }

  async function applyStoredTimer() {
    const timer = await loadMeditationTimer(context);
    if (timer && hasTimerEnded(timer, clock.getTime())) {
      // The end bell rings out, and the playback then ends by itself.
      audio.recover();
      state.setState({ savedSession: await saveEndedMeditationTimer(context), endTime: null });
      return;
    }
    const endTime = timer && getEndTime(timer);
    if (endTime === state.getState().endTime) {
      return;
    }
    state.setState({ endTime });
    if (timer?.plannedMinutes && endTime !== null) {
      await playTimer(timer, timer.plannedMinutes);
    } else {
      audio.stop();
    }
  }

  function synchronize() {
    return enqueue(applyStoredTimer);
  }

  subscribeToQuery(context.database, loadMeditationTimer, () => void synchronize().catch(logError));
  clock.onChange(() => {
    if (state.getState().endTime !== null) {
      audio.recover();
      synchronize().catch(logError);
    }
  });
  return { state, synchronize };
}

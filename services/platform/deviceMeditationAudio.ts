import { createAudioPlayer, createAudioPlaylist, type AudioPlaylistStatus } from 'expo-audio';
import { Platform } from 'react-native';

import bell from '@/assets/sounds/bell.wav';
import silence from '@/assets/sounds/silence.wav';
import waves from '@/assets/sounds/waves.wav';
import { TRACK_SECONDS } from '@/shared/domain/meditation/bellTracks';
import type { MeditationAudio, MeditationProgram } from '@/shared/types/meditationAudio';
import { logError } from '@/shared/utils/errors';
import { createSerialQueue } from '@/shared/utils/serialQueue';

import { acquireAudioSession } from './audioSession';

const TRACK_SOURCES = { bell, silence };

/** Gaps between tracks add up, and the system continues a paused playlist where it stopped. */
const MAX_DRIFT_SECONDS = 2;
const AMBIENT_FADE_SECONDS = 8;

interface Playback {
  /** Plays from the program's position. */
  resume(): Promise<void>;
  release(): Promise<void>;
}

function createAmbientPlayer() {
  const player = createAudioPlayer(waves, { keepAudioSessionActive: true });
  player.loop = true;
  return player;
}

async function createPlayback(program: MeditationProgram, onFinish: () => void): Promise<Playback> {
  const { tracks, hasAmbientSound, getPositionSeconds, onEndBell } = program;
  const releaseSession = await acquireAudioSession('bell');
  const playlist = createAudioPlaylist({ sources: tracks.map((track) => TRACK_SOURCES[track]) });
  const ambientPlayer = hasAmbientSound ? createAmbientPlayer() : null;
  let isSeeking = false;
  let hasReportedEndBell = false;

  /** Resolves to false if the program's position is after its last track. */
  async function correctDrift(): Promise<boolean> {
    const positionSeconds = getPositionSeconds();
    const index = Math.floor(positionSeconds / TRACK_SECONDS);
    if (index >= tracks.length) {
      onFinish();
      return false;
    }
    const { currentIndex, currentTime } = playlist.currentStatus;
    const driftSeconds = positionSeconds - (currentIndex * TRACK_SECONDS + currentTime);
    if (!isSeeking && Math.abs(driftSeconds) > MAX_DRIFT_SECONDS) {
      isSeeking = true;
      playlist.skipTo(index);
      await playlist.seekTo(positionSeconds % TRACK_SECONDS).finally(() => (isSeeking = false));
    }
    return true;
  }

  function handleStatus({
    playing,
    didJustFinish,
    currentIndex,
    currentTime,
  }: AudioPlaylistStatus) {
    const isEndBell = currentIndex === tracks.length - 1;
    if (ambientPlayer) {
      ambientPlayer.volume = isEndBell ? Math.max(0, 1 - currentTime / AMBIENT_FADE_SECONDS) : 1;
      // The lock screen's pause button reaches only the playlist.
      ambientPlayer.muted = !playing;
    }
    if (isEndBell && playing && !hasReportedEndBell) {
      hasReportedEndBell = true;
      onEndBell();
    }
    if (didJustFinish) {
      onFinish();
    } else if (playing) {
      correctDrift().catch(logError);
    }
  }

  const subscription = playlist.addListener('playlistStatusUpdate', handleStatus);
  // This starts the foreground service, without which Android stops the playback within minutes.
  if (Platform.OS === 'android') {
    const metadata = { title: 'Meditation', artist: 'Daystride' };
    playlist.setActiveForLockScreen(true, metadata, { isLiveStream: true });
  }

  return {
    async resume() {
      if (await correctDrift()) {
        playlist.play();
        ambientPlayer?.play();
      }
    },
    async release() {
      subscription.remove();
      // On Android, only `destroy` removes a playlist from those that audio focus changes reach.
      playlist.destroy();
      playlist.release();
      ambientPlayer?.release();
      await releaseSession();
    },
  };
}

export function createDeviceMeditationAudio(): MeditationAudio {
  const enqueue = createSerialQueue();
  const runInOrder = (job: () => Promise<void>) => void enqueue(job).catch(logError);
  let playback: Playback | null = null;

  async function releasePlayback() {
    const previousPlayback = playback;
    playback = null;
    await previousPlayback?.release();
  }

  async function startPlayback(program: MeditationProgram) {
    await releasePlayback();
    const startedPlayback = await createPlayback(program, () =>
      runInOrder(async () => {
        if (playback === startedPlayback) {
          await releasePlayback();
        }
      }),
    );
    playback = startedPlayback;
    await playback.resume();
  }

  return {
    play: (program) => runInOrder(() => startPlayback(program)),
    recover: () => runInOrder(async () => playback?.resume()),
    stop: () => runInOrder(releasePlayback),
  };
}

import { createAudioPlayer, createAudioPlaylist } from 'expo-audio';
import { Platform } from 'react-native';

import { listBellTracks } from '@/shared/domain/meditation/bellTracks';

import { acquireAudioSession } from '../audioSession';
import { createDeviceMeditationAudio } from '../deviceMeditationAudio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), createAudioPlaylist: jest.fn() }));
jest.mock('../audioSession', () => ({ acquireAudioSession: jest.fn() }));

/** An `AudioPlaylistStatus` of the four tracks of one minute. */
const STATUS = {
  id: 'playlist',
  currentIndex: 0,
  trackCount: 4,
  currentTime: 0,
  duration: 20,
  playing: true,
  isBuffering: false,
  isLoaded: true,
  playbackRate: 1,
  muted: false,
  volume: 1,
  loop: 'none',
  didJustFinish: false,
};

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

let audio, playlist, player, releaseSession, onEndBell, positionSeconds;

async function play({ hasAmbientSound = false } = {}) {
  const tracks = listBellTracks(1, null);
  audio.play({ tracks, hasAmbientSound, onEndBell, getPositionSeconds: () => positionSeconds });
  await flushPromises();
}

function emitStatus(changes) {
  playlist.currentStatus = { ...STATUS, ...changes };
  playlist.addListener.mock.calls[0][1](playlist.currentStatus);
  return flushPromises();
}

beforeEach(() => {
  jest.clearAllMocks();
  playlist = {
    currentStatus: STATUS,
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    destroy: jest.fn(),
    play: jest.fn(),
    release: jest.fn(),
    seekTo: jest.fn(async () => undefined),
    setActiveForLockScreen: jest.fn(),
    skipTo: jest.fn(),
  };
  player = { play: jest.fn(), release: jest.fn() };
  releaseSession = jest.fn();
  onEndBell = jest.fn();
  positionSeconds = 0.2;
  createAudioPlaylist.mockReturnValue(playlist);
  createAudioPlayer.mockReturnValue(player);
  acquireAudioSession.mockResolvedValue(releaseSession);
  audio = createDeviceMeditationAudio();
});

describe('play', () => {
  it('plays the whole session as one playlist, from the strike of the first bell', async () => {
    await play();

    expect(createAudioPlaylist.mock.calls[0][0].sources).toHaveLength(4);
    expect(playlist.seekTo).not.toHaveBeenCalled();
    expect(playlist.play).toHaveBeenCalled();
  });

  it('starts the playback service on Android', async () => {
    await play();

    expect(playlist.setActiveForLockScreen).toHaveBeenCalledTimes(
      Number(Platform.OS === 'android'),
    );
  });

  it('starts a resumed session at its position', async () => {
    positionSeconds = 47;

    await play();

    expect([playlist.skipTo.mock.calls, playlist.seekTo.mock.calls]).toEqual([[[2]], [[7]]]);
  });

  it('loops the ambient sound without ending the shared audio session', async () => {
    await play({ hasAmbientSound: true });

    expect(createAudioPlayer.mock.calls[0][1]).toEqual({ keepAudioSessionActive: true });
    expect(player.loop).toBe(true);
  });
});

describe('during the playback', () => {
  beforeEach(() => play({ hasAmbientSound: true }));

  it('catches up when the system continues it after a call', async () => {
    positionSeconds = 45;

    await emitStatus({ currentTime: 10 });

    expect(playlist.skipTo).toHaveBeenCalledWith(2);
  });

  it('rings no late bell after a call that outlasted the session', async () => {
    positionSeconds = 300;

    await emitStatus({ currentTime: 10 });

    expect(playlist.release).toHaveBeenCalled();
  });

  it('reports the end bell once', async () => {
    positionSeconds = 60.5;

    await emitStatus({ currentIndex: 3 });
    await emitStatus({ currentIndex: 3, currentTime: 0.5 });

    expect(onEndBell).toHaveBeenCalledTimes(1);
  });

  it('fades the ambient sound under the end bell', async () => {
    positionSeconds = 64;

    await emitStatus({ currentIndex: 3, currentTime: 4 });

    expect(player.volume).toBe(0.5);
  });

  it('unregisters the playlist before it releases it', async () => {
    audio.stop();
    await flushPromises();

    const [destroyOrder] = playlist.destroy.mock.invocationCallOrder;
    expect(destroyOrder).toBeLessThan(playlist.release.mock.invocationCallOrder[0]);
  });

  it.each([
    ['when it finishes', () => emitStatus({ playing: false, didJustFinish: true })],
    ['when it is stopped', () => audio.stop()],
  ])('releases the players and the audio session %s', async (_name, end) => {
    await end();
    await flushPromises();

    for (const release of [playlist.release, player.release, releaseSession]) {
      expect(release).toHaveBeenCalledTimes(1);
    }
  });
});

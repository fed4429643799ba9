import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { speak } from 'expo-speech';
import { AppState, Platform, Vibration } from 'react-native';

import { speakWithAudioFocus, turnSpeakerphoneOff } from '@/modules/voice-cues';

import { acquireAudioSession } from '../audioSession';
import { createDeviceCues } from '../deviceCues';
import { deviceKeepAwake } from '../deviceKeepAwake';

jest.mock('@/modules/voice-cues', () => ({
  speakWithAudioFocus: jest.fn(async () => undefined),
  turnSpeakerphoneOff: jest.fn(async () => undefined),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  setIsAudioActiveAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

async function startSpeaking(...texts) {
  const cues = createDeviceCues();
  texts.forEach((text) => cues.speak(text));
  await flushPromises();
  return speak.mock.calls.map(([, options]) => options);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

function describeOn(os, name, defineTests) {
  if (Platform.OS === os) {
    describe(name, defineTests);
  }
}

describeOn('android', 'speak on Android', () => {
  it('uses the module that takes audio focus, and leaves the audio mode alone', async () => {
    await startSpeaking('Target reached.');

    expect(speakWithAudioFocus).toHaveBeenCalledWith('Target reached.');
    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });

  it('speaks again after a cue has failed', async () => {
    speakWithAudioFocus.mockRejectedValueOnce(new Error('Speech timed out'));

    await startSpeaking('1 kilometre.', 'Target reached.');

    expect(speakWithAudioFocus).toHaveBeenLastCalledWith('Target reached.');
  });
});

describeOn('ios', 'speak on iOS', () => {
  afterEach(async () => {
    speak.mock.calls.forEach(([, options]) => options.onDone());
    await flushPromises();
  });

  it('uses an active session that plays when muted or locked, and ducks others', async () => {
    await startSpeaking('Target reached.');

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    expect(setIsAudioActiveAsync.mock.calls).toEqual([[true]]);
  });

  it.each(['onDone', 'onStopped', 'onError'])('ends the session after %s', async (callback) => {
    const [options] = await startSpeaking('Target reached.');

    options[callback]();
    await flushPromises();

    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
  });

  it('keeps the session while a second utterance is queued', async () => {
    const [firstOptions] = await startSpeaking('1 kilometre.', 'Target reached.');

    firstOptions.onDone();
    await flushPromises();

    expect(setIsAudioActiveAsync).not.toHaveBeenCalledWith(false);
  });

  it('speaks even if the session cannot be activated', async () => {
    setIsAudioActiveAsync.mockRejectedValueOnce(new Error('Session activation failed'));

    expect(await startSpeaking('Target reached.')).toHaveLength(1);
  });
});

describe('the audio session', () => {
  it('stays active for a bell after a cue has released it', async () => {
    const releaseBell = await acquireAudioSession('bell');
    const releaseCue = await acquireAudioSession('cue');

    await releaseCue();

    expect(setIsAudioActiveAsync).not.toHaveBeenCalledWith(false);
    await releaseBell();
  });

  it('is deactivated once if its holder releases it twice', async () => {
    const releaseBell = await acquireAudioSession('bell');

    await Promise.all([releaseBell(), releaseBell()]);

    expect(setIsAudioActiveAsync.mock.calls).toEqual([[true], [false]]);
  });

  it('turns the speakerphone off again on Android only', async () => {
    const releaseBell = await acquireAudioSession('bell');

    expect(turnSpeakerphoneOff).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
    await releaseBell();
  });
});

describe('vibrate', () => {
  it('has a different pattern for each kind in the background', () => {
    AppState.currentState = 'background';

    ['finish', 'work', 'recovery'].forEach(createDeviceCues().vibrate);

    expect(new Set(Vibration.vibrate.mock.calls.map(String)).size).toBe(3);
  });

  it('uses haptic feedback for the target in the foreground on iOS only', () => {
    AppState.currentState = 'active';

    createDeviceCues().vibrate('finish');

    const expectedCall = Platform.select({ ios: notificationAsync, android: Vibration.vibrate });
    expect(expectedCall).toHaveBeenCalledTimes(1);
  });
});

it('releases the keep-awake lock that it acquired', () => {
  deviceKeepAwake.acquireLock()();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('live-run');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('live-run');
});

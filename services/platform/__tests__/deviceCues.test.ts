import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { speak } from 'expo-speech';
import { AppState, Platform, Vibration } from 'react-native';

import { createDeviceCues } from '../deviceCues';
import { deviceKeepAwake } from '../deviceKeepAwake';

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

describe('speak', () => {
  it('uses an active session that plays when muted or locked, and ducks others', async () => {
    await startSpeaking('Target reached.');

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    expect(setIsAudioActiveAsync.mock.calls).toEqual([[true]]);
  });

  it('passes a bare language code', async () => {
    const [options] = await startSpeaking('Target reached.');

    expect(options.language).toBe('en');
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

describe('vibrate', () => {
  it('uses the vibration motor in the background', () => {
    AppState.currentState = 'background';

    createDeviceCues().vibrate();

    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });

  it('uses haptic feedback in the foreground on iOS only', () => {
    AppState.currentState = 'active';

    createDeviceCues().vibrate();

    const expectedCall = Platform.select({ ios: notificationAsync, android: Vibration.vibrate });
    expect(expectedCall).toHaveBeenCalledTimes(1);
  });
});

it('releases the keep-awake lock that it acquired', () => {
  deviceKeepAwake.acquireLock()();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('live-run');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('live-run');
});

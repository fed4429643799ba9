import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createTestServices } from '@/dev/testing/createTestServices';
import { loadMissionText, saveMission } from '@/repositories/direction/mission';

import { useAutosave } from '../hooks/useAutosave';
import { useFlushBeforeExit } from '../hooks/useFlushBeforeExit';
import { renderScreenHook } from './renderScreenHook';

let services;
let hook;

beforeEach(async () => {
  services = await createTestServices();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  hook = await renderScreenHook(services, () => {
    const autosave = useAutosave();
    useFlushBeforeExit(autosave);
    return autosave;
  });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function typeText(text) {
  return act(() => hook.result.current.scheduleSave(() => saveMission(services, text)));
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

describe('useAutosave', () => {
  it('saves nothing before the debounce ends', async () => {
    await typeText('Draft');

    await advanceTime(399);

    expect(await loadMissionText(services)).toBe('');
  });

  it('saves the latest text after the debounce', async () => {
    await typeText('Dra');
    await typeText('Draft');

    await advanceTime(400);

    expect(await loadMissionText(services)).toBe('Draft');
  });

  it('saves within 2 seconds of continuous typing', async () => {
    for (const text of ['1', '2', '3', '4', '5', '6', '7']) {
      await typeText(text);
      await advanceTime(300);
    }

    expect(await loadMissionText(services)).toBe('7');
  });

  it('flushes when another screen opens', async () => {
    await typeText('Draft');

    await hook.openChildScreen();

    expect(await loadMissionText(services)).toBe('Draft');
  });

  it('flushes when the screen unmounts', async () => {
    await typeText('Draft');

    await hook.unmount();

    expect(await loadMissionText(services)).toBe('Draft');
  });

  it('flushes when the app enters the background', async () => {
    const [, handleAppState] = AppState.addEventListener.mock.lastCall;
    await typeText('Draft');

    await act(() => handleAppState('background'));

    expect(await loadMissionText(services)).toBe('Draft');
  });

  it('closes without a question when the last save succeeds', async () => {
    await typeText('Draft');

    await hook.goBack();

    expect(hook.getRouteName()).toBe('Parent');
  });
});

describe('useAutosave after a failed save', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    services.adapters.faults.failCommits();
    await typeText('Draft');
    await advanceTime(400);
  });

  it('reports the failure', () => {
    expect(hook.result.current.status).toBe('failed');
  });

  it('saves the same text at the next flush', async () => {
    services.adapters.faults.clearFaults();

    await act(() => hook.result.current.flush());

    expect(await loadMissionText(services)).toBe('Draft');
  });

  it('stays open when the user keeps editing', async () => {
    await hook.goBack();

    await fireEvent.press(screen.getByRole('button', { name: 'Keep editing' }));

    expect(hook.getRouteName()).toBe('Subject');
  });

  it('closes when the user leaves without saving', async () => {
    await hook.goBack();

    await fireEvent.press(screen.getByRole('button', { name: 'Leave without saving' }));

    expect(hook.getRouteName()).toBe('Parent');
  });
});

import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createTestServices } from '@/dev/testing/createTestServices';

import { useNow } from '../hooks/useNow';
import { renderScreenHook } from './renderScreenHook';

function setAppState(state) {
  AppState.currentState = state;
  return act(() => AppState.addEventListener.mock.lastCall[1](state));
}

/** Renders `useNow` at time 0, and lets 5 s pass in the background. */
async function waitInBackground() {
  AppState.currentState = 'active';
  const services = await createTestServices({ time: 0 });
  const { result } = await renderScreenHook(services, () => useNow(1000));
  await setAppState('background');
  await act(() => services.clock.advanceSeconds(5));
  return result;
}

it('does not tick in the background', async () => {
  expect((await waitInBackground()).current).toBe(0);
});

it('is current again in the foreground', async () => {
  const result = await waitInBackground();

  await setAppState('active');

  expect(result.current).toBe(5000);
});

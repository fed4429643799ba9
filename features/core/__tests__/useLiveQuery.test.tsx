import { act } from '@testing-library/react-native';

import { createTestServices } from '@/dev/testing/createTestServices';
import { recordStatements } from '@/dev/testing/recordStatements';
import { defineQuery } from '@/repositories/defineQuery';
import { loadMissionText, saveMission } from '@/repositories/direction/mission';
import { updateSettings } from '@/repositories/settings';

import { useLiveQuery, useQueryOnce } from '../hooks/useLiveQuery';
import { createDeferred, renderScreenHook } from './renderScreenHook';

let services;
let loadMission;

beforeEach(async () => {
  services = await createTestServices();
  await saveMission(services, 'First');
  loadMission = defineQuery(['mission'], jest.fn(loadMissionText));
});

afterEach(() => jest.restoreAllMocks());

function renderMissionQuery() {
  return renderScreenHook(services, () => useLiveQuery(loadMission));
}

describe('useLiveQuery', () => {
  it('reloads after a commit to its group', async () => {
    const { result } = await renderMissionQuery();

    await act(() => saveMission(services, 'Second'));

    expect(result.current.data).toBe('Second');
  });

  it('ignores a commit to another group', async () => {
    await renderMissionQuery();

    await act(() => updateSettings(services, { units: 'mi' }));

    expect(loadMission).toHaveBeenCalledTimes(1);
  });

  it('runs no query while its screen is covered', async () => {
    const { openChildScreen } = await renderMissionQuery();
    await openChildScreen();

    await act(() => saveMission(services, 'Second'));

    expect(loadMission).toHaveBeenCalledTimes(1);
  });

  it('reloads when its screen regains focus', async () => {
    const { result, openChildScreen, goBack } = await renderMissionQuery();
    await openChildScreen();
    await act(() => saveMission(services, 'Second'));

    await goBack();

    expect(result.current.data).toBe('Second');
  });

  it('runs no statement on focus when nothing has changed', async () => {
    const { openChildScreen, goBack } = await renderMissionQuery();
    await openChildScreen();

    expect(await recordStatements(services, goBack)).toEqual([]);
  });

  it('discards a result that arrives after the result for newer arguments', async () => {
    const slowResult = createDeferred();
    const loadEcho = defineQuery([], (_services, text) =>
      text === 'old' ? slowResult.promise : Promise.resolve(text),
    );
    const { result, rerender } = await renderScreenHook(
      services,
      (text) => useLiveQuery(loadEcho, text),
      { initialProps: 'old' },
    );
    await rerender('new');

    await act(() => slowResult.resolve('old'));

    expect(result.current.data).toBe('new');
  });

  describe('after a failed read', () => {
    beforeEach(() => {
      jest.spyOn(console, 'error').mockImplementation();
      services.adapters.faults.failWhen(() => true);
    });

    it('reports the error', async () => {
      const { result } = await renderMissionQuery();

      expect(result.current).toMatchObject({ data: undefined, hasError: true });
    });

    it('recovers on retry', async () => {
      const { result } = await renderMissionQuery();
      services.adapters.faults.clearFaults();

      await act(() => result.current.retry());

      expect(result.current).toMatchObject({ data: 'First', hasError: false });
    });
  });
});

describe('useQueryOnce', () => {
  it('keeps its first result after a commit', async () => {
    const { result } = await renderScreenHook(services, () => useQueryOnce(loadMission));

    await act(() => saveMission(services, 'Second'));

    expect(result.current.data).toBe('First');
  });
});

import { act } from '@testing-library/react-native';

import { createTestServices } from '@/dev/testing/createTestServices';
import { defineQuery } from '@/repositories/defineQuery';
import { saveMission } from '@/repositories/direction/mission';

import { usePagedQuery } from '../hooks/usePagedQuery';
import { renderScreenHook } from './renderScreenHook';

const createRange = (length) => Array.from({ length }, (_, index) => index);

/** Pages through the integers from 0 to `itemCount - 1`. */
async function renderRangeQuery(itemCount) {
  const services = await createTestServices();
  const loadRange = jest.fn(async (_services, { after, limit }, length) =>
    createRange(length)
      .filter((item) => after === null || item > after)
      .slice(0, limit),
  );
  const query = defineQuery(['mission'], loadRange);
  const hook = await renderScreenHook(services, (length) => usePagedQuery(query, length), {
    initialProps: itemCount,
  });
  const loadMore = () => act(() => hook.result.current.loadMore());
  return { ...hook, services, loadRange, loadMore };
}

describe('usePagedQuery', () => {
  it('loads one page at first', async () => {
    const { result } = await renderRangeQuery(100);

    expect(result.current.data).toEqual(createRange(40));
  });

  it('appends each page once when loadMore calls overlap', async () => {
    const { result } = await renderRangeQuery(100);

    await act(() => {
      result.current.loadMore();
      result.current.loadMore();
    });

    expect(result.current.data).toEqual(createRange(100));
  });

  it('runs no query after the last page', async () => {
    const { loadRange, loadMore } = await renderRangeQuery(39);

    await loadMore();

    expect(loadRange).toHaveBeenCalledTimes(1);
  });

  it('reads all loaded pages again after a commit', async () => {
    const { services, loadRange, loadMore } = await renderRangeQuery(100);
    await loadMore();

    await act(() => saveMission(services, 'Changed'));

    expect(loadRange.mock.lastCall[1]).toEqual({ after: null, limit: 80 });
  });

  it('returns to one page when the arguments change', async () => {
    const { result, rerender, loadMore } = await renderRangeQuery(100);
    await loadMore();

    await rerender(200);

    expect(result.current.data).toEqual(createRange(40));
  });
});

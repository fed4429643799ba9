import { useLiveQuery } from '@/features/core';
import { loadMantraStatus } from '@/repositories/mantra/mantra';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

/** Reads the mantra, its streak and whether it was read on the current date. */
export function useMantraStatus() {
  const { today } = useLocalContext();
  return useLiveQuery(loadMantraStatus, today);
}

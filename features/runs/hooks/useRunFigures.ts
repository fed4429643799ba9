import { useSettings } from '@/features/core';
import type { RunTotals } from '@/shared/domain/runs/run';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { formatRunFigures } from '../runText';

/** Returns the distance, duration and pace of `run` in the user's units and locale. */
export function useRunFigures(run: RunTotals) {
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  return { ...formatRunFigures(run, units, formatter), units };
}

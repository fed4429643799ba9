import { formatRunFigures } from '@/features/runs';
import type { Formatter } from '@/shared/domain/formatter';
import type { RunTotals } from '@/shared/domain/runs/run';
import type { Units } from '@/shared/domain/settings';

/** Returns text such as "3.42 km in 17:27". */
export function describeTotals(totals: RunTotals, units: Units, formatter: Formatter): string {
  const { distance, duration } = formatRunFigures(totals, units, formatter);
  return `${distance} ${units} in ${duration}`;
}

import type { Formatter } from '@/shared/domain/formatter';
import type { Run } from '@/shared/domain/runs/run';
import { toUnitDistance } from '@/shared/domain/runs/units';
import type { Units } from '@/shared/domain/settings';

import { filterByStatus, type ImportProgress } from './importProgress';

interface ImportHeadline {
  kind: 'importing' | 'stopped' | 'changed' | 'unchanged';
  title: string;
  detail: string;
}

/** Returns text such as "3 runs and 1 walk", without the counts that are zero. */
function joinCounts(countsByNoun: Record<string, number>, formatter: Formatter): string {
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatter.formatCount(count, noun))
    .join(' and ');
}

function describeRuns(runs: readonly Run[], formatter: Formatter): string {
  const walkCount = runs.filter(({ runType }) => runType === 'walk').length;
  return joinCounts({ run: runs.length - walkCount, walk: walkCount }, formatter);
}

export function describeImport(
  { state, fileCount, fileIndex, fileName, fraction, results }: ImportProgress,
  units: Units,
  formatter: Formatter,
): ImportHeadline {
  const percentText = `${formatter.formatNumber(Math.floor(100 * fraction))}%`;
  if (state === 'importing') {
    const position = fileCount > 1 ? `${fileIndex + 1} of ${fileCount}` : percentText;
    return { kind: state, title: `Importing ${position}`, detail: fileName };
  }
  if (state === 'stopped') {
    const detail = 'Continue now, or choose the same files later. Nothing is added twice.';
    return { kind: state, title: `Stopped at ${percentText}`, detail };
  }
  const fileText = `${formatter.formatCount(fileCount, 'file')} checked`;
  const runs = results.flatMap((result) => (result.status === 'imported' ? [result.run] : []));
  if (runs.length > 0) {
    const meters = runs.reduce((sum, run) => sum + run.distanceMeters, 0);
    return {
      kind: 'changed',
      title: `${describeRuns(runs, formatter)} imported`,
      detail: `${formatter.formatNumber(toUnitDistance(meters, units), 1)} ${units} · ${fileText}`,
    };
  }
  const updatedCount = filterByStatus(results, 'updated').length;
  return updatedCount > 0
    ? {
        kind: 'changed',
        title: `${formatter.formatCount(updatedCount, 'run')} updated`,
        detail: fileText,
      }
    : { kind: 'unchanged', title: 'No new runs', detail: fileText };
}

/** Returns null if the import held nothing but runs and walks. */
export function describeLeftOut(progress: ImportProgress, formatter: Formatter): string | null {
  const { otherSportCount, otherFileCount } = progress;
  const parts = [
    otherSportCount > 0 && `${formatter.formatCount(otherSportCount, 'workout')} of another sport`,
    otherFileCount > 0 &&
      `${formatter.formatCount(otherFileCount, 'other file')}, such as photos and health data`,
  ].filter(Boolean);
  return parts.length > 0 ? `Left out: ${parts.join(', and ')}.` : null;
}

import { MS_PER_SECOND } from '@/shared/domain/localDate';
import { toUnitDistance, UNIT_NAMES } from '@/shared/domain/runs/units';
import type { Units } from '@/shared/domain/settings';

import type { CompletedSplit } from './progress';

// The voice is English whatever the phone's locale, so these texts do not use the formatter.
function describeCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

function describeDistance(unitCount: number, units: Units): string {
  const { singular, plural } = UNIT_NAMES[units];
  return describeCount(Number(unitCount.toFixed(1)), singular, plural);
}

function describeDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / MS_PER_SECOND);
  const parts = [
    { count: Math.floor(totalSeconds / 3600), name: 'hour' },
    { count: Math.floor(totalSeconds / 60) % 60, name: 'minute' },
    { count: totalSeconds % 60, name: 'second' },
  ];
  return parts
    .filter(({ count }) => count > 0)
    .map(({ count, name }) => describeCount(count, name))
    .join(' ');
}

export function getTargetCueText(targetMeters: number, movingMs: number, units: Units): string {
  const distance = describeDistance(toUnitDistance(targetMeters, units), units);
  return `Target reached. ${distance} in ${describeDuration(movingMs)}.`;
}

export function getSplitCueText(split: CompletedSplit, units: Units): string {
  const total = `${describeDistance(split.count, units)} in ${describeDuration(split.endMovingMs)}.`;
  return split.count === 1
    ? total
    : `${total} Last ${UNIT_NAMES[units].singular}, ${describeDuration(split.durationMs)}.`;
}

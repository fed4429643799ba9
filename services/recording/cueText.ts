import { getWholeSeconds, type CompletedSplit } from '@/shared/domain/runs/splits';
import { toUnitDistance, UNIT_NAMES } from '@/shared/domain/runs/units';
import type { Units } from '@/shared/domain/settings';

// The voice is English whatever the phone's locale, so these texts do not use the formatter.
function describeCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

function describeDistance(unitCount: number, units: Units): string {
  const { singular, plural } = UNIT_NAMES[units];
  return describeCount(Number(unitCount.toFixed(1)), singular, plural);
}

function describeDuration(durationSeconds: number): string {
  const totalSeconds = Math.round(durationSeconds);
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

export function getTargetCueText(
  targetMeters: number,
  movingSeconds: number,
  units: Units,
): string {
  const distance = describeDistance(toUnitDistance(targetMeters, units), units);
  return `Target reached. ${distance} in ${describeDuration(movingSeconds)}.`;
}

export function getSplitCueText(split: CompletedSplit, units: Units): string {
  const total = `${describeDistance(split.count, units)} in ${describeDuration(split.endSeconds)}.`;
  return split.count === 1
    ? total
    : `${total} Last ${UNIT_NAMES[units].singular}, ${describeDuration(getWholeSeconds(split))}.`;
}

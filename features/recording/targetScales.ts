import type * as v from 'valibot';

import type { Formatter } from '@/shared/domain/formatter';
import {
  createTargetFieldSchema,
  formatTargetField,
  TARGET_DISTANCE_RANGE,
  TARGET_MINUTES_RANGE,
  targetMinutesFieldSchema,
} from '@/shared/domain/recording/target';
import { METERS_PER_UNIT, UNIT_NAMES } from '@/shared/domain/runs/units';
import type { Units } from '@/shared/domain/settings';

/** How a target is typed. An amount is in the typed unit, and a value in metres or seconds. */
export interface TargetScale {
  unitName: string;
  valuePerUnit: number;
  range: { min: number; max: number };
  increment: number;
  presets: { label: string; amount: number }[];
  formatAmount: (amount: number) => string;
  schema: v.GenericSchema<string, number>;
}

const DISTANCE_PRESETS: Record<Units, TargetScale['presets']> = {
  km: [
    { label: '3 km', amount: 3 },
    { label: '5 km', amount: 5 },
    { label: '10 km', amount: 10 },
    { label: 'Half', amount: 21.1 },
  ],
  mi: [
    { label: '2 mi', amount: 2 },
    { label: '5K', amount: 3.1 },
    { label: '10K', amount: 6.2 },
    { label: 'Half', amount: 13.1 },
  ],
};

const PRESET_MINUTES = [20, 30, 45, 60];

export function createDistanceScale(units: Units, formatter: Formatter): TargetScale {
  return {
    unitName: UNIT_NAMES[units].plural,
    valuePerUnit: METERS_PER_UNIT[units],
    range: TARGET_DISTANCE_RANGE,
    increment: 0.1,
    presets: DISTANCE_PRESETS[units],
    formatAmount: (distance) => formatTargetField(distance, formatter),
    schema: createTargetFieldSchema(units),
  };
}

export function createTimeScale({ formatNumber }: Formatter): TargetScale {
  return {
    unitName: 'minutes',
    valuePerUnit: 60,
    range: TARGET_MINUTES_RANGE,
    increment: 1,
    presets: PRESET_MINUTES.map((amount) => ({ label: `${formatNumber(amount)} min`, amount })),
    formatAmount: (minutes) => formatNumber(minutes),
    schema: targetMinutesFieldSchema,
  };
}

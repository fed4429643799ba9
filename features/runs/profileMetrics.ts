import { formatDuration, type Formatter } from '@/shared/domain/formatter';
import type { ProfilePoint } from '@/shared/domain/runs/profile';
import { METERS_PER_UNIT, SHORT_UNITS, toShortDistance } from '@/shared/domain/runs/units';
import type { Units } from '@/shared/domain/settings';

import { getPaceRange } from './paceColors';

export type MetricName = 'pace' | 'elevation' | 'heartRate';

/** One quantity of a run's profile, in the user's units. */
export interface ProfileMetric {
  name: MetricName;
  label: string;
  unit: string;
  /** One for each profile point; null where nothing was measured. */
  values: (number | null)[];
  /** The values at the bottom and at the top of the chart. */
  range: [number, number];
  axisSteps: number[];
  formatValue: (value: number) => string;
}

const PACE_OUTLIER_FRACTION = 0.03;
const RANGE_PADDING_FRACTION = 0.15;
const MIN_PACE_RANGE_SECONDS_PER_KM = 60;
const MIN_ELEVATION_RANGE_METERS = 30;
const MIN_HEART_RATE_RANGE_BPM = 20;

function padRange(min: number, max: number, minSpan: number): [number, number] {
  const span = Math.max(minSpan, max - min);
  const padding = (span - (max - min)) / 2 + RANGE_PADDING_FRACTION * span;
  return [min - padding, max + padding];
}

function getValueRange(values: readonly (number | null)[], minSpan: number): [number, number] {
  const measuredValues = values.filter((value) => value !== null);
  return padRange(Math.min(...measuredValues), Math.max(...measuredValues), minSpan);
}

/** Returns the metrics that the run measured, beginning with pace. */
export function listProfileMetrics(
  profile: readonly ProfilePoint[],
  units: Units,
  formatter: Formatter,
): [ProfileMetric, ...ProfileMetric[]] {
  const kmPerUnit = METERS_PER_UNIT[units] / METERS_PER_UNIT.km;
  const { fastest, slowest } = getPaceRange(profile, PACE_OUTLIER_FRACTION);
  const [topPace, bottomPace] = padRange(
    fastest * kmPerUnit,
    slowest * kmPerUnit,
    MIN_PACE_RANGE_SECONDS_PER_KM * kmPerUnit,
  );
  const altitudes = profile.map(({ altitudeMeters }) =>
    altitudeMeters === null ? null : toShortDistance(altitudeMeters, units),
  );
  const heartRates = profile.map((point) => point.heartRateBpm);
  const formatWholeNumber = (value: number) => formatter.formatNumber(Math.round(value) || 0);
  const sensorMetrics: ProfileMetric[] = [
    {
      name: 'elevation',
      label: 'Elevation',
      unit: SHORT_UNITS[units],
      values: altitudes,
      range: getValueRange(altitudes, toShortDistance(MIN_ELEVATION_RANGE_METERS, units)),
      axisSteps: [10, 20, 50, 100, 200, 500, 1000],
      formatValue: formatWholeNumber,
    },
    {
      name: 'heartRate',
      label: 'Heart rate',
      unit: 'bpm',
      values: heartRates,
      range: getValueRange(heartRates, MIN_HEART_RATE_RANGE_BPM),
      axisSteps: [5, 10, 20, 40],
      formatValue: formatWholeNumber,
    },
  ];
  return [
    {
      name: 'pace',
      label: 'Pace',
      unit: `/${units}`,
      values: profile.map((point) => point.paceSecondsPerKm * kmPerUnit),
      range: [bottomPace, Math.max(0, topPace)],
      axisSteps: [10, 15, 30, 60, 120, 300, 600],
      formatValue: formatDuration,
    },
    ...sensorMetrics.filter(({ values }) => values.some((value) => value !== null)),
  ];
}

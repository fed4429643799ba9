import type { RunSource } from './run';
import type { SeriesPoint } from './series';

interface GainRule {
  windowSeconds: number;
  /** A climb ends, or begins, once the smoothed altitude has turned by this much. */
  reversalMeters: number;
}

const BAROMETER_RULE: GainRule = { windowSeconds: 15, reversalMeters: 2 };
const GPS_RULE: GainRule = { windowSeconds: 60, reversalMeters: 10 };
/** A larger mean difference between the raw and the smoothed altitudes is GPS noise. */
const MAX_BAROMETER_NOISE_METERS = 0.5;

/** Returns the mean of the altitudes within `windowSeconds` around each one. */
function smoothAltitudes(altitudes: readonly SeriesPoint[], windowSeconds: number): number[] {
  let [firstIndex, nextIndex, sum] = [0, 0, 0];
  let [first, next] = [altitudes[0], altitudes[0]];
  return altitudes.map(({ seconds }) => {
    for (; next && next.seconds <= seconds + windowSeconds / 2; next = altitudes[++nextIndex]) {
      sum += next.value;
    }
    for (; first && first.seconds < seconds - windowSeconds / 2; first = altitudes[++firstIndex]) {
      sum -= first.value;
    }
    return sum / (nextIndex - firstIndex);
  });
}

function sumClimbs(altitudesMeters: readonly number[], reversalMeters: number): number {
  let gainMeters = 0;
  let isClimbing = false;
  // The highest altitude of the current climb, or the lowest since the last one.
  let extremeMeters = altitudesMeters[0] ?? 0;
  for (const meters of altitudesMeters) {
    const riseMeters = meters - extremeMeters;
    if (isClimbing ? riseMeters > 0 : riseMeters >= reversalMeters) {
      gainMeters += riseMeters;
      isClimbing = true;
      extremeMeters = meters;
    } else if (isClimbing ? riseMeters <= -reversalMeters : riseMeters < 0) {
      isClimbing = false;
      extremeMeters = meters;
    }
  }
  return gainMeters;
}

function splitBySegment(altitudes: readonly SeriesPoint[]): SeriesPoint[][] {
  const groups: SeriesPoint[][] = [];
  let group: SeriesPoint[] = [];
  for (const altitude of altitudes) {
    if (group[0]?.segment !== altitude.segment) {
      group = [];
      groups.push(group);
    }
    group.push(altitude);
  }
  return groups;
}

function applyRule(altitudes: readonly SeriesPoint[], rule: GainRule) {
  let gainMeters = 0;
  let deviationMeters = 0;
  for (const group of splitBySegment(altitudes)) {
    const smoothedMeters = smoothAltitudes(group, rule.windowSeconds);
    gainMeters += sumClimbs(smoothedMeters, rule.reversalMeters);
    deviationMeters += group.reduce(
      (sum, { value }, index) => sum + Math.abs(value - (smoothedMeters[index] ?? value)),
      0,
    );
  }
  return { gainMeters, noiseMeters: deviationMeters / altitudes.length };
}

/** Returns the sum of the climbs within each segment, or null without altitudes. */
export function computeElevationGain(
  altitudes: readonly SeriesPoint[],
  source: RunSource,
): number | null {
  if (altitudes.length < 2) {
    return null;
  }
  const barometric = source === 'phone' ? null : applyRule(altitudes, BAROMETER_RULE);
  return barometric && barometric.noiseMeters <= MAX_BAROMETER_NOISE_METERS
    ? barometric.gainMeters
    : applyRule(altitudes, GPS_RULE).gainMeters;
}

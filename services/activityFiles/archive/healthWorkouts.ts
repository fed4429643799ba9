import { MS_PER_SECOND } from '@/shared/domain/localDate';
import { METERS_PER_UNIT } from '@/shared/domain/runs/units';
import { getUtcOffsetMinutes } from '@/shared/domain/timeZone';

import {
  addRecord,
  createActivity,
  createTrackRecord,
  toTotal,
  type Activity,
  type Interval,
} from '../activity';
import { findListedSport } from '../sports';
import type { XmlVisitor } from '../xml/xmlReader';
import { decodeEntities } from '../xml/xmlText';
import { parseInstant, parseNumber } from '../xml/xmlValues';

type Attributes = Partial<Record<string, string>>;

export interface Workout extends Interval {
  /** It has no records yet. */
  activity: Activity;
  /** Relative to the directory of the export. */
  routeFileNames: string[];
}

/** Metres or seconds for each unit that Apple Health writes. */
const UNIT_FACTORS = new Map([
  ['cm', 0.01],
  ['m', 1],
  ['km', METERS_PER_UNIT.km],
  ['ft', 0.3048],
  ['yd', 0.9144],
  ['mi', METERS_PER_UNIT.mi],
  ['s', 1],
  ['sec', 1],
  ['min', 60],
  ['hr', 3600],
]);
const CLOCK_TOLERANCE_MS = 5 * MS_PER_SECOND;

function parseQuantity(value: string | undefined, unit = ''): number | null {
  return toTotal(parseNumber(value) * (UNIT_FACTORS.get(unit) ?? NaN));
}

function createWorkout(attributes: Attributes): Workout {
  const activity = createActivity();
  const type = attributes.workoutActivityType?.replace('HKWorkoutActivityType', '') ?? '';
  activity.sport = findListedSport(type.replace(/\B[A-Z]/g, '_$&'));
  activity.totals.timerSeconds = parseQuantity(attributes.duration, attributes.durationUnit);
  // Before iOS 16, the distance was an attribute.
  activity.totals.distanceMeters = parseQuantity(
    attributes.totalDistance,
    attributes.totalDistanceUnit,
  );
  return {
    activity,
    startedAt: parseInstant(attributes.startDate),
    endedAt: parseInstant(attributes.endDate),
    routeFileNames: [],
  };
}

function readStatistics({ totals }: Activity, { type, sum, average, unit }: Attributes) {
  if (type === 'HKQuantityTypeIdentifierDistanceWalkingRunning') {
    totals.distanceMeters = parseQuantity(sum, unit);
  } else if (type === 'HKQuantityTypeIdentifierHeartRate') {
    totals.averageHeartRateBpm = toTotal(parseNumber(average));
  }
}

/** The export's dates have the offset of the day it was made, so only a time zone tells the local time. */
function findUtcOffset(instant: number, timeZone: string): number | null {
  try {
    return getUtcOffsetMinutes(instant, timeZone);
  } catch (error) {
    if (error instanceof RangeError) {
      return null;
    }
    throw error;
  }
}

function readMetadata({ activity, startedAt }: Workout, { key, value = '' }: Attributes) {
  if (key === 'HKElevationAscended') {
    const [amount, unit] = value.split(' ');
    activity.totals.elevationGainMeters = parseQuantity(amount, unit);
  } else if (key === 'HKIndoorWorkout') {
    activity.isIndoor = value === '1';
  } else if (key === 'HKTimeZone') {
    activity.utcOffsetMinutes = findUtcOffset(startedAt, value);
  }
}

/** Reads each `Workout` of Apple Health's export. */
export function createWorkoutVisitor(): XmlVisitor<Workout[]> {
  const workouts: Workout[] = [];
  return {
    getResult: () => workouts,
    openElement(name, getAttributes, parentName) {
      const workout = workouts.at(-1);
      if (name === 'Workout') {
        workouts.push(createWorkout(getAttributes()));
      } else if (workout && name === 'FileReference') {
        workout.routeFileNames.push(decodeEntities(getAttributes().path ?? '').replace(/^\//, ''));
      } else if (workout && parentName === 'Workout' && name === 'WorkoutStatistics') {
        readStatistics(workout.activity, getAttributes());
      } else if (workout && parentName === 'Workout' && name === 'MetadataEntry') {
        readMetadata(workout, getAttributes());
      }
    },
    closeElement: () => undefined,
  };
}

/** Returns the workout with those records of `routes` that lie within it. */
export function createWorkoutActivity(workout: Workout, routes: readonly Activity[]): Activity {
  const { startedAt, endedAt } = workout;
  const records = routes
    .flatMap(({ segments }) => segments.flat())
    .filter(({ t }) => t >= startedAt - CLOCK_TOLERANCE_MS && t <= endedAt + CLOCK_TOLERANCE_MS)
    .concat(createTrackRecord(startedAt), createTrackRecord(endedAt))
    .sort((a, b) => a.t - b.t);
  const activity = { ...workout.activity, segments: [] };
  records.forEach((record) => addRecord(activity, record));
  return activity;
}

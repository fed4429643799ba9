import { MS_PER_SECOND } from '@/shared/domain/localDate';

import {
  addRecord,
  createActivity,
  createTotals,
  createTrackRecord,
  sumTotals,
  toTotal,
  type Activity,
  type DeviceTotals,
  type TrackRecord,
} from '../activity';
import { findSport } from '../sports';
import type { XmlVisitor } from './xmlReader';
import { parseInstant, parseNumber, parseUtcOffset } from './xmlValues';

const MIN_LAP_COVERAGE = 0.97;

/** The elements inside `Trackpoint` that hold a number. `Value` belongs to `HeartRateBpm`. */
const RECORD_FIELDS = new Map<string, keyof TrackRecord>([
  ['LatitudeDegrees', 'lat'],
  ['LongitudeDegrees', 'lon'],
  ['AltitudeMeters', 'altitudeMeters'],
  ['DistanceMeters', 'distanceMeters'],
  ['Value', 'heartRateBpm'],
]);

/** Some programs omit the last, unfinished lap. The track then exceeds the laps in both totals. */
function coversTrack({ distanceMeters, timerSeconds }: DeviceTotals, { segments }: Activity) {
  const records = segments.flat().filter((record) => record.distanceMeters >= 0);
  const [first, last] = [records[0], records.at(-1)];
  if (!first || !last || distanceMeters === null || timerSeconds === null) {
    return true;
  }
  return (
    distanceMeters >= MIN_LAP_COVERAGE * (last.distanceMeters - first.distanceMeters) ||
    timerSeconds >= (MIN_LAP_COVERAGE * (last.t - first.t)) / MS_PER_SECOND
  );
}

function readLapElement(lap: DeviceTotals, name: string, text: string, parentName?: string) {
  if (name === 'TotalTimeSeconds') {
    lap.timerSeconds = toTotal(parseNumber(text));
  } else if (name === 'DistanceMeters' && parentName === 'Lap') {
    lap.distanceMeters = toTotal(parseNumber(text)) ?? 0;
  } else if (name === 'Value' && parentName === 'AverageHeartRateBpm') {
    lap.averageHeartRateBpm = toTotal(parseNumber(text));
  }
}

/** Reads each `Activity` of a TCX file. Courses and workouts are ignored. */
export function createTcxVisitor(): XmlVisitor<Activity[]> {
  const activities: Activity[] = [];
  let activity: Activity | null = null;
  let laps: DeviceTotals[] = [];
  let record: TrackRecord | null = null;
  let lapTrackCount = 0;

  function openLap(lapActivity: Activity, startTime: string | undefined) {
    if (laps.length === 0) {
      addRecord(lapActivity, createTrackRecord(parseInstant(startTime)));
    }
    lapActivity.utcOffsetMinutes ??= parseUtcOffset(startTime);
    laps.push(createTotals());
    lapTrackCount = 0;
  }

  function closeActivity(closedActivity: Activity) {
    const totals = sumTotals(laps.filter((lap) => lap.timerSeconds !== null));
    activities.push(
      coversTrack(totals, closedActivity) ? { ...closedActivity, totals } : closedActivity,
    );
    activity = null;
  }

  return {
    getResult: () => activities,
    openElement(name, getAttributes) {
      if (name === 'Trackpoint') {
        record = createTrackRecord();
      } else if (name === 'Activity') {
        activity = { ...createActivity(), sport: findSport(getAttributes().Sport ?? '') };
        laps = [];
        record = null;
      } else if (name === 'Lap' && activity) {
        openLap(activity, getAttributes().StartTime);
      } else if (name === 'Track' && activity) {
        // A new lap continues the segment. A further track within one lap follows a pause.
        if (lapTrackCount > 0) {
          activity.segments.push([]);
        }
        lapTrackCount += 1;
      }
    },
    closeElement(name, text, parentName) {
      if (!activity) {
        return;
      }
      const field = RECORD_FIELDS.get(name);
      if (record && field) {
        record[field] = parseNumber(text);
      } else if (record && name === 'Time') {
        record.t = parseInstant(text);
      } else if (record && name === 'Trackpoint') {
        addRecord(activity, record);
        record = null;
      } else if (name === 'Notes' && parentName === 'Activity') {
        activity.note = text.trim() || null;
      } else if (name === 'Activity') {
        closeActivity(activity);
      } else if (!record) {
        readLapElement(laps.at(-1) ?? createTotals(), name, text, parentName);
      }
    },
  };
}

import { MS_PER_SECOND } from '@/shared/domain/localDate';

import {
  addRecord,
  createActivity,
  createTrackRecord,
  MIN_RECORDED_TIME,
  toTotal,
  type Activity,
  type TrackRecord,
} from '../activity';
import { toRunName } from '../runName';
import { findSamsungSport, findSport } from '../sports';
import { mergeTracks } from './mergeTracks';
import type { XmlVisitor } from './xmlReader';
import { parseInstant, parseNumber, parseUtcOffset, toUtcOffset } from './xmlValues';

/** The elements inside `trkpt` that hold a number, under the names that apps give them. */
const RECORD_FIELDS = new Map<string, keyof TrackRecord>([
  ['ele', 'altitudeMeters'],
  ['altitude', 'altitudeMeters'],
  ['hr', 'heartRateBpm'],
  ['heartrate', 'heartRateBpm'],
  ['distance', 'distanceMeters'],
  ['hAcc', 'accuracyM'],
  ['accuracy_horizontal', 'accuracyM'],
  ['accuracy', 'accuracyM'],
]);

function readTrackElement(activity: Activity, name: string, text: string) {
  if (name === 'name') {
    activity.name = toRunName(text);
  } else if (name === 'desc') {
    activity.note = text.trim() || null;
  } else if (name === 'type') {
    activity.sport = findSport(text);
  }
}

/** Reads Garmin's `TrackStatsExtension`, and the extensions that `formatGpx` writes. */
function readTrackExtension(activity: Activity, name: string, text: string) {
  const { totals } = activity;
  switch (name) {
    case 'TimerTime':
    case 'movingSeconds':
      totals.timerSeconds = toTotal(parseNumber(text));
      break;
    case 'Distance':
    case 'distanceMeters':
      totals.distanceMeters = toTotal(parseNumber(text));
      break;
    case 'Ascent':
    case 'elevationGainMeters':
      totals.elevationGainMeters = toTotal(parseNumber(text));
      break;
    case 'averageHeartRateBpm':
      totals.averageHeartRateBpm = toTotal(parseNumber(text));
      break;
    case 'utcOffsetMinutes':
      activity.utcOffsetMinutes = toUtcOffset(parseNumber(text));
      break;
    case 'segmentStart':
      // GPX puts a segment's extensions after its points.
      if (parseInstant(text) >= MIN_RECORDED_TIME) {
        activity.segments.at(-1)?.unshift(createTrackRecord(parseInstant(text)));
      }
      break;
    case 'segmentEnd':
      addRecord(activity, createTrackRecord(parseInstant(text)));
  }
}

/** Reads Samsung Health's `exerciseinfo`, which follows the track. */
function readExerciseInfo(activity: Activity, name: string, value: number) {
  if (name === 'exercisetype') {
    activity.sport = findSamsungSport(value);
  } else if (name === 'duration') {
    activity.totals.timerSeconds = toTotal(value / MS_PER_SECOND);
  } else if (name === 'distance') {
    activity.totals.distanceMeters = toTotal(value);
  } else if (name === 'elevationgain') {
    activity.totals.elevationGainMeters = toTotal(value);
  }
}

/** Reads the tracks of a GPX file. Waypoints and routes are ignored. */
export function createGpxVisitor(): XmlVisitor<Activity[]> {
  const tracks: Activity[] = [];
  let activity = createActivity();
  let record: TrackRecord | null = null;
  let fileName: string | null = null;

  function readPointElement(point: TrackRecord, name: string, text: string) {
    const field = RECORD_FIELDS.get(name);
    if (field) {
      point[field] = parseNumber(text);
    } else if (name === 'time') {
      point.t = parseInstant(text);
      if (!activity.segments[0]?.length) {
        activity.utcOffsetMinutes ??= parseUtcOffset(text);
      }
    } else if (name === 'trkpt') {
      addRecord(activity, point);
      record = null;
    }
  }

  return {
    getResult: () =>
      mergeTracks(tracks).map((track) => ({ ...track, name: track.name ?? fileName })),
    openElement(name, getAttributes) {
      if (name === 'trkpt') {
        const { lat, lon } = getAttributes();
        record = createTrackRecord();
        record.lat = parseNumber(lat);
        record.lon = parseNumber(lon);
      } else if (name === 'trkseg') {
        activity.segments.push([]);
      } else if (name === 'trk') {
        activity = createActivity();
        tracks.push(activity);
      }
    },
    closeElement(name, text, parentName) {
      if (record) {
        readPointElement(record, name, text);
      } else if (parentName === 'trk') {
        readTrackElement(activity, name, text);
      } else if (parentName === 'extensions' || parentName === 'TrackStatsExtension') {
        readTrackExtension(activity, name, text);
      } else if (parentName === 'exerciseinfo') {
        readExerciseInfo(activity, name, parseNumber(text));
      } else if (parentName === 'metadata' && name === 'name') {
        fileName = toRunName(text);
      }
    },
  };
}

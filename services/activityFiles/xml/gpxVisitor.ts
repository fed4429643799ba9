import {
  addRecord,
  addTimerInstant,
  addToTotal,
  createActivity,
  createTrackRecord,
  startSegment,
  type Activity,
} from '../activity';
import { mergeTracks } from '../mergeTracks';
import { findOtherSport } from '../sports';
import type { XmlVisitor } from './xmlReader';
import { parseInstant, parseNumber, parseUtcOffset, toUtcOffset } from './xmlValues';

/** Reads the tracks of a GPX file. Waypoints and routes are ignored. */
export function createGpxVisitor(): XmlVisitor {
  const tracks: Activity[] = [];
  let activity = createActivity();
  let record = createTrackRecord();

  return {
    listActivities: () => mergeTracks(tracks),
    openElement(name, getAttributes) {
      if (name === 'trkpt') {
        const { lat, lon } = getAttributes();
        record = { t: NaN, lat: parseNumber(lat), lon: parseNumber(lon), accuracyM: NaN };
      } else if (name === 'trkseg') {
        startSegment(activity);
      } else if (name === 'trk') {
        activity = createActivity();
        tracks.push(activity);
      }
    },
    closeElement(name, text, parentName) {
      switch (name) {
        case 'trkpt':
          addRecord(activity, record);
          break;
        case 'time':
          if (parentName === 'trkpt') {
            record.t = parseInstant(text);
            if (!activity.segments[0]?.fixes.length) {
              activity.utcOffsetMinutes ??= parseUtcOffset(text);
            }
          }
          break;
        // Apple Health, OpenTracks and RunnerUp, in that order.
        case 'hAcc':
        case 'accuracy_horizontal':
        case 'accuracy':
          record.accuracyM = parseNumber(text);
          break;
        case 'type':
          if (parentName === 'trk') {
            activity.otherSport = findOtherSport(text);
          }
          break;
        // Garmin's TrackStatsExtension, then the extensions that `formatGpx` writes.
        case 'TimerTime':
        case 'movingSeconds':
          activity.timerSeconds = addToTotal(activity.timerSeconds, parseNumber(text));
          break;
        case 'segmentStart':
        case 'segmentEnd':
          addTimerInstant(activity, parseInstant(text));
          break;
        case 'utcOffsetMinutes':
          activity.utcOffsetMinutes = toUtcOffset(parseNumber(text));
          break;
      }
    },
  };
}

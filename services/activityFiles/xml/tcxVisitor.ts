import {
  addRecord,
  addTimerInstant,
  addToTotal,
  createActivity,
  createTrackRecord,
  startSegment,
  type Activity,
} from '../activity';
import { findOtherSport } from '../sports';
import type { XmlVisitor } from './xmlReader';
import { parseInstant, parseNumber, parseUtcOffset } from './xmlValues';

/** Reads each `Activity` of a TCX file. Courses and workouts are ignored. */
export function createTcxVisitor(): XmlVisitor {
  const activities: Activity[] = [];
  let activity: Activity | undefined;
  let record = createTrackRecord();
  let lapTrackCount = 0;

  return {
    listActivities: () => activities,
    openElement(name, getAttributes) {
      if (name === 'Trackpoint') {
        record = createTrackRecord();
      } else if (name === 'Activity') {
        activity = { ...createActivity(), otherSport: findOtherSport(getAttributes().Sport ?? '') };
        activities.push(activity);
      } else if (name === 'Lap' && activity) {
        const { StartTime } = getAttributes();
        if (activity.segments.length === 0) {
          addTimerInstant(activity, parseInstant(StartTime));
        }
        activity.utcOffsetMinutes ??= parseUtcOffset(StartTime);
        lapTrackCount = 0;
      } else if (name === 'Track' && activity) {
        // A new lap continues the segment. A further track within one lap follows a pause.
        if (lapTrackCount > 0) {
          startSegment(activity);
        }
        lapTrackCount += 1;
      }
    },
    closeElement(name, text, parentName) {
      if (!activity) {
        return;
      }
      switch (name) {
        case 'Trackpoint':
          addRecord(activity, record);
          break;
        case 'Time':
          record.t = parseInstant(text);
          break;
        case 'LatitudeDegrees':
          record.lat = parseNumber(text);
          break;
        case 'LongitudeDegrees':
          record.lon = parseNumber(text);
          break;
        case 'DistanceMeters':
          if (parentName === 'Lap') {
            const lapMeters = parseNumber(text);
            activity.deviceDistanceMeters = addToTotal(activity.deviceDistanceMeters, lapMeters);
          }
          break;
        case 'TotalTimeSeconds':
          activity.timerSeconds = addToTotal(activity.timerSeconds, parseNumber(text));
          break;
        case 'Activity':
          activity = undefined;
          break;
      }
    },
  };
}

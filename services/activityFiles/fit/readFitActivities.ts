import { UserError } from '@/shared/utils/errors';
import { yieldToEventLoop } from '@/shared/utils/processSlices';

import {
  addRecord,
  addTimerInstant,
  addToTotal,
  createActivity,
  startSegment,
  type Activity,
  type Interval,
  type TrackRecord,
} from '../activity';
import { IMPORT_ERROR_MESSAGES } from '../importErrorMessages';
import { findOtherFitSport, isIndoorFitSport } from '../sports';
import { ACTIVITY_FILE_TYPE, INDOOR_SUB_SPORTS, SPORTS } from './fitProfile';
import { readFitFiles, type FitFile, type FitSession } from './readFitFiles';

/** This holds a day of records, one a second. */
const MAX_FIT_BYTES = 5 * 1024 * 1024;

const UNKNOWN_SESSION: FitSession = {
  startedAt: NaN,
  sport: NaN,
  subSport: NaN,
  timerSeconds: NaN,
  distanceMeters: NaN,
};

/** Splits `session` at each timer stop and the start that follows it. */
function listTimerIntervals({ timerEvents }: FitFile, session: Interval): Interval[] {
  let runningInterval: Interval | null = { ...session };
  const intervals = [runningInterval];
  for (const { t, isStart } of timerEvents) {
    const isInSession = t >= session.startedAt && t <= session.endedAt;
    if (isInSession && runningInterval && !isStart) {
      runningInterval.endedAt = t;
      runningInterval = null;
    } else if (isInSession && !runningInterval && isStart) {
      runningInterval = { startedAt: t, endedAt: session.endedAt };
      intervals.push(runningInterval);
    }
  }
  return intervals;
}

/**
 * Adds a segment with the records of `interval`, from `startIndex` on. Returns the index of the
 * first record after the interval.
 */
function addSegment(
  activity: Activity,
  { startedAt, endedAt }: Interval,
  records: readonly TrackRecord[],
  startIndex: number,
): number {
  startSegment(activity);
  for (const bound of [startedAt, endedAt].filter(Number.isFinite)) {
    addTimerInstant(activity, bound);
  }
  let index = startIndex;
  for (let record = records[index]; record; record = records[++index]) {
    if (record.t > endedAt) {
      break;
    }
    if (record.t >= startedAt || Number.isNaN(record.t)) {
      addRecord(activity, record);
    }
  }
  return index;
}

function listSessions({ fileType = NaN, sessions, records, sport }: FitFile): FitSession[] {
  if (!Number.isNaN(fileType) && fileType !== ACTIVITY_FILE_TYPE) {
    return [];
  }
  // A device that lost power wrote records but no session.
  return sessions.length === 0 && records.length > 0
    ? [{ ...UNKNOWN_SESSION, ...sport }]
    : sessions;
}

function createSessionActivity(file: FitFile, session: FitSession): Activity {
  const sport = SPORTS[session.sport];
  const subSport = INDOOR_SUB_SPORTS[session.subSport] ?? '';
  return {
    ...createActivity(),
    otherSport: sport ? findOtherFitSport(sport, subSport) : null,
    isIndoor: isIndoorFitSport(subSport),
    timerSeconds: addToTotal(null, session.timerSeconds),
    deviceDistanceMeters: addToTotal(null, session.distanceMeters),
    utcOffsetMinutes: file.utcOffsetMinutes ?? null,
  };
}

/** Passes over the records once, so that sessions which overlap do not multiply them. */
async function readFileActivities(file: FitFile): Promise<Activity[]> {
  const sessions = listSessions(file);
  const activities: Activity[] = [];
  let recordIndex = 0;
  for (const [index, session] of sessions.entries()) {
    await yieldToEventLoop();
    const activity = createSessionActivity(file, session);
    const sessionInterval = {
      startedAt: session.startedAt || -Infinity,
      endedAt: sessions[index + 1]?.startedAt || Infinity,
    };
    for (const interval of listTimerIntervals(file, sessionInterval)) {
      recordIndex = addSegment(activity, interval, file.records, recordIndex);
    }
    activities.push(activity);
    // A record at the instant where two sessions meet belongs to both.
    recordIndex = Math.max(0, recordIndex - 1);
  }
  return activities;
}

/** Reads each session of a FIT file, or of several chained ones, as one activity. */
export async function readFitActivities(bytes: Uint8Array): Promise<Activity[]> {
  if (bytes.length > MAX_FIT_BYTES) {
    throw new UserError(IMPORT_ERROR_MESSAGES.fitTooLarge);
  }
  const activities: Activity[] = [];
  for (const file of await readFitFiles(bytes)) {
    activities.push(...(await readFileActivities(file)));
  }
  return activities;
}

import { yieldToEventLoop } from '@/shared/utils/processSlices';

import {
  addRecord,
  createActivity,
  createTotals,
  createTrackRecord,
  type Activity,
  type Interval,
  type TrackRecord,
} from '../activity';
import { findFitSport } from '../sports';
import { INDOOR_SUB_SPORTS, SPORTS } from './fitProfile';
import { readFitFiles, type FitFile, type FitSession } from './readFitFiles';
import { repairFitClock } from './repairFitClock';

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
  activity.segments.push([]);
  addRecord(activity, createTrackRecord(startedAt));
  let index = startIndex;
  for (let record = records[index]; record && !(record.t > endedAt); record = records[++index]) {
    if (!(record.t < startedAt)) {
      // The first record can belong to the previous session too, which has its own changes.
      addRecord(activity, record.t === startedAt ? { ...record } : record);
    }
  }
  if (Number.isFinite(endedAt)) {
    addRecord(activity, createTrackRecord(endedAt));
  }
  return index;
}

function listSessions({ sessions, records, sport }: FitFile): FitSession[] {
  // A device that lost power wrote records but no session.
  return sessions.length === 0 && records.length > 0
    ? [{ startedAt: NaN, sport: NaN, subSport: NaN, totals: createTotals(), ...sport }]
    : sessions;
}

function createSessionActivity(file: FitFile, session: FitSession): Activity {
  const indoorSubSport = INDOOR_SUB_SPORTS[session.subSport];
  return {
    ...createActivity(),
    sport: findFitSport(SPORTS[session.sport], indoorSubSport),
    isIndoor: indoorSubSport !== undefined,
    totals: session.totals,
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
  const activities: Activity[] = [];
  for (const file of await readFitFiles(bytes)) {
    activities.push(...(await readFileActivities(repairFitClock(file))));
  }
  return activities;
}

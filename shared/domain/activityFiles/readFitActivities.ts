import FitParser, { type ParsedFit } from 'fit-file-parser';

import { UserError } from '@/shared/domain/errors';
import { MS_PER_MINUTE } from '@/shared/domain/localDate';

import {
  addRecord,
  addTimerInstant,
  addToTotal,
  createActivity,
  startSegment,
  type Activity,
  type Interval,
} from './activity';
import { REFUSALS } from './refusals';
import { findOtherFitSport, isIndoorFitSport } from './sports';
import { toUtcOffset } from './xmlValues';

type FitSession = Partial<NonNullable<ParsedFit['sessions']>[number]>;

/** The library decodes a file in one blocking call. This holds a day of records, one a second. */
const MAX_FIT_BYTES = 5 * 1024 * 1024;
/** Each session scans the file's events and records. */
const MAX_SESSION_COUNT = 100;
const UTC_OFFSET_STEP_MINUTES = 15;

/** Returns NaN for a field that is missing, or that the file defines with the wrong type. */
function toInstant(value: unknown): number {
  return value instanceof Date ? value.getTime() : NaN;
}

function toNumber(value: unknown): number {
  return typeof value === 'number' ? value : NaN;
}

/** Returns null for a zero offset, which some devices write wherever they are. */
function readUtcOffset({ messages }: ParsedFit): number | null {
  const summary = messages?.activity?.[0];
  const offsetMs = toInstant(summary?.local_timestamp) - toInstant(summary?.timestamp);
  const stepCount = Math.round(offsetMs / MS_PER_MINUTE / UTC_OFFSET_STEP_MINUTES);
  return toUtcOffset(stepCount * UTC_OFFSET_STEP_MINUTES) || null;
}

/** Splits `session` at each timer stop and the start that follows it. */
function listTimerIntervals({ events = [] }: ParsedFit, session: Interval): Interval[] {
  let runningInterval: Interval | null = { ...session };
  const intervals = [runningInterval];
  for (const { event, event_type: eventType, timestamp } of events) {
    const t = toInstant(timestamp);
    if (event !== 'timer' || !(t >= session.startedAt && t <= session.endedAt)) {
      continue;
    }
    if (runningInterval && String(eventType).startsWith('stop')) {
      runningInterval.endedAt = t;
      runningInterval = null;
    } else if (!runningInterval && eventType === 'start') {
      runningInterval = { startedAt: t, endedAt: session.endedAt };
      intervals.push(runningInterval);
    }
  }
  return intervals;
}

function addRecords(activity: Activity, { records = [] }: ParsedFit, intervals: Interval[]): void {
  let recordIndex = 0;
  for (const { startedAt, endedAt } of intervals) {
    startSegment(activity);
    for (const bound of [startedAt, endedAt].filter(Number.isFinite)) {
      addTimerInstant(activity, bound);
    }
    for (let record = records[recordIndex]; record; record = records[++recordIndex]) {
      const t = toInstant(record.timestamp);
      if (t > endedAt) {
        break;
      }
      if (t >= startedAt || Number.isNaN(t)) {
        addRecord(activity, {
          t,
          lat: toNumber(record.position_lat),
          lon: toNumber(record.position_long),
          accuracyM: toNumber(record.gps_accuracy),
        });
      }
    }
  }
}

function readSession(fit: ParsedFit, session: FitSession, nextSession?: FitSession): Activity {
  const subSport = String(session.sub_sport);
  const activity: Activity = {
    ...createActivity(),
    otherSport:
      typeof session.sport === 'string' ? findOtherFitSport(session.sport, subSport) : null,
    isIndoor: isIndoorFitSport(subSport),
    timerSeconds: addToTotal(null, toNumber(session.total_timer_time)),
    deviceDistanceMeters: addToTotal(null, toNumber(session.total_distance)),
    utcOffsetMinutes: readUtcOffset(fit),
  };
  // A session's own timestamp is when it was written, which some devices do at its start.
  const interval = {
    startedAt: toInstant(session.start_time) || -Infinity,
    endedAt: toInstant(nextSession?.start_time) || Infinity,
  };
  addRecords(activity, fit, listTimerIntervals(fit, interval));
  return activity;
}

function readSessions(fit: ParsedFit): Activity[] {
  const { file_ids: fileIds, sessions = [], sports = [], records = [] } = fit;
  if ((fileIds?.[0]?.type ?? 'activity') !== 'activity') {
    return [];
  }
  if (sessions.length > MAX_SESSION_COUNT) {
    throw new UserError(REFUSALS.damaged);
  }
  if (sessions.length === 0) {
    // A device that lost power wrote records but no session.
    const { sport, sub_sport } = sports[0] ?? {};
    return records.length > 0 ? [readSession(fit, { sport, sub_sport })] : [];
  }
  return sessions.map((session, index) => readSession(fit, session, sessions[index + 1]));
}

/** Reads each session of a FIT file, or of several chained ones, as one activity. */
export async function readFitActivities(bytes: Uint8Array): Promise<Activity[]> {
  if (bytes.length > MAX_FIT_BYTES) {
    throw new UserError(REFUSALS.fitTooLarge);
  }
  const files = await new FitParser({ force: false })
    .parseFilesAsync(new Uint8Array(bytes).buffer)
    .catch((cause: unknown) => {
      throw new UserError(REFUSALS.damaged, { cause });
    });
  return files.flatMap(readSessions);
}

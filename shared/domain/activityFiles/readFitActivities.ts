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
import { decodeFitFiles, readFitField, type FitMessage } from './fitMessages';
import {
  ACTIVITY_FILE_TYPE,
  DEGREES_PER_SEMICIRCLE,
  FIELDS,
  FIT_EPOCH,
  INDOOR_SUB_SPORTS,
  MESSAGES,
  SPORTS,
  START_EVENT_TYPE,
  STOP_EVENT_TYPES,
  TIMER_EVENT,
} from './fitProfile';
import { REFUSALS } from './refusals';
import { findOtherFitSport, isIndoorFitSport } from './sports';
import { toUtcOffset } from './xmlValues';

/** This holds a day of records, one a second. */
const MAX_FIT_BYTES = 5 * 1024 * 1024;
/** Each session scans the file's events and records. */
const MAX_SESSION_COUNT = 100;
const UTC_OFFSET_STEP_MINUTES = 15;

interface FitFile {
  fileId: FitMessage | undefined;
  sport: FitMessage | undefined;
  summary: FitMessage | undefined;
  sessions: FitMessage[];
  records: FitMessage[];
  events: FitMessage[];
}

/** A missing value is NaN. */
interface Session {
  startedAt: number;
  sport: number;
  subSport: number;
  timerSeconds: number;
  distanceMeters: number;
}

function groupMessages(messages: FitMessage[]): FitFile {
  const listMessages = (messageNumber: number) =>
    messages.filter(({ definition }) => definition.messageNumber === messageNumber);
  return {
    fileId: listMessages(MESSAGES.fileId)[0],
    sport: listMessages(MESSAGES.sport)[0],
    summary: listMessages(MESSAGES.activity)[0],
    sessions: listMessages(MESSAGES.session),
    records: listMessages(MESSAGES.record),
    events: listMessages(MESSAGES.event),
  };
}

function toInstant(timestamp: number): number {
  return FIT_EPOCH + timestamp * 1000;
}

/** Returns null for a zero offset, which some devices write wherever they are. */
function readUtcOffset(summary: FitMessage): number | null {
  const localTimestamp = readFitField(summary, FIELDS.activityLocalTimestamp);
  const offsetMs = toInstant(localTimestamp) - toInstant(summary.timestamp);
  const stepCount = Math.round(offsetMs / MS_PER_MINUTE / UTC_OFFSET_STEP_MINUTES);
  return toUtcOffset(stepCount * UTC_OFFSET_STEP_MINUTES) || null;
}

/** Splits `session` at each timer stop and the start that follows it. */
function listTimerIntervals({ events }: FitFile, session: Interval): Interval[] {
  let runningInterval: Interval | null = { ...session };
  const intervals = [runningInterval];
  for (const event of events) {
    const t = toInstant(event.timestamp);
    const isInSession = t >= session.startedAt && t <= session.endedAt;
    if (!isInSession || readFitField(event, FIELDS.event) !== TIMER_EVENT) {
      continue;
    }
    const eventType = readFitField(event, FIELDS.eventType);
    if (runningInterval && STOP_EVENT_TYPES.includes(eventType)) {
      runningInterval.endedAt = t;
      runningInterval = null;
    } else if (!runningInterval && eventType === START_EVENT_TYPE) {
      runningInterval = { startedAt: t, endedAt: session.endedAt };
      intervals.push(runningInterval);
    }
  }
  return intervals;
}

function addRecords(activity: Activity, { records }: FitFile, intervals: Interval[]): void {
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
          lat: readFitField(record, FIELDS.recordLatitude) * DEGREES_PER_SEMICIRCLE,
          lon: readFitField(record, FIELDS.recordLongitude) * DEGREES_PER_SEMICIRCLE,
          accuracyM: readFitField(record, FIELDS.recordAccuracyM),
        });
      }
    }
  }
}

function readSession(message: FitMessage): Session {
  return {
    // A session's own timestamp is when it was written, which some devices do at its start.
    startedAt: toInstant(readFitField(message, FIELDS.sessionStartTime)),
    sport: readFitField(message, FIELDS.sessionSport),
    subSport: readFitField(message, FIELDS.sessionSubSport),
    timerSeconds: readFitField(message, FIELDS.sessionTimerMs) / 1000,
    distanceMeters: readFitField(message, FIELDS.sessionDistanceCm) / 100,
  };
}

function listSessions({ sessions, records, sport }: FitFile): Session[] {
  if (sessions.length > 0 || records.length === 0) {
    return sessions.map(readSession);
  }
  // A device that lost power wrote records but no session.
  return [
    {
      startedAt: NaN,
      sport: sport ? readFitField(sport, FIELDS.sport) : NaN,
      subSport: sport ? readFitField(sport, FIELDS.subSport) : NaN,
      timerSeconds: NaN,
      distanceMeters: NaN,
    },
  ];
}

function readActivity(fit: FitFile, session: Session, nextSession?: Session): Activity {
  const sport = SPORTS[session.sport];
  const subSport = INDOOR_SUB_SPORTS[session.subSport] ?? '';
  const activity: Activity = {
    ...createActivity(),
    otherSport: sport ? findOtherFitSport(sport, subSport) : null,
    isIndoor: isIndoorFitSport(subSport),
    timerSeconds: addToTotal(null, session.timerSeconds),
    deviceDistanceMeters: addToTotal(null, session.distanceMeters),
    utcOffsetMinutes: fit.summary ? readUtcOffset(fit.summary) : null,
  };
  const interval = {
    startedAt: session.startedAt || -Infinity,
    endedAt: nextSession?.startedAt || Infinity,
  };
  addRecords(activity, fit, listTimerIntervals(fit, interval));
  return activity;
}

function readFileActivities(fit: FitFile): Activity[] {
  const fileType = fit.fileId ? readFitField(fit.fileId, FIELDS.fileType) : NaN;
  if (!Number.isNaN(fileType) && fileType !== ACTIVITY_FILE_TYPE) {
    return [];
  }
  if (fit.sessions.length > MAX_SESSION_COUNT) {
    throw new UserError(REFUSALS.damaged);
  }
  return listSessions(fit).map((session, index, sessions) =>
    readActivity(fit, session, sessions[index + 1]),
  );
}

/** Reads each session of a FIT file, or of several chained ones, as one activity. */
export async function readFitActivities(bytes: Uint8Array): Promise<Activity[]> {
  if (bytes.length > MAX_FIT_BYTES) {
    throw new UserError(REFUSALS.fitTooLarge);
  }
  const files = await decodeFitFiles(bytes);
  return files.map(groupMessages).flatMap(readFileActivities);
}

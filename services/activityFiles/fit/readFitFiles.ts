import { MS_PER_MINUTE, MS_PER_SECOND } from '@/shared/domain/localDate';

import { MAX_DURATION_MS, toTotal, type DeviceTotals, type TrackRecord } from '../activity';
import { ImportError } from '../importError';
import { toUtcOffset } from '../xml/xmlValues';
import { decodeFitMessages, readFitField, type FitMessage } from './fitMessages';
import {
  ACTIVITY_FILE_TYPE,
  ALTITUDE_OFFSET_METERS,
  ALTITUDE_UNITS_PER_METER,
  DEGREES_PER_SEMICIRCLE,
  FIELDS,
  FIT_EPOCH,
  MESSAGES,
  START_EVENT_TYPE,
  STOP_EVENT_TYPES,
  TIMER_EVENT,
} from './fitProfile';

const UTC_OFFSET_STEP_MINUTES = 15;
const CM_PER_METER = 100;

/** Limits for all chained files together. A message can be one byte, so size alone sets none. */
const MAX_COUNTS = {
  sessions: 100,
  timerEvents: 10_000,
  records: MAX_DURATION_MS / MS_PER_SECOND,
};

interface FitSport {
  sport: number;
  subSport: number;
}

export interface FitSession extends FitSport {
  startedAt: number;
  totals: DeviceTotals;
}

/** What an import reads from one file. A missing field is NaN. */
export interface FitFile {
  isActivity?: boolean;
  createdAt?: number;
  /** When the device wrote its summary, which is after the activity. */
  savedAt?: number;
  /** The wall clock at `savedAt`, read as UTC. */
  savedAtLocalTime?: number;
  sport?: FitSport;
  utcOffsetMinutes?: number | null;
  sessions: FitSession[];
  timerEvents: { t: number; isStart: boolean }[];
  records: TrackRecord[];
}

function toInstant(timestamp: number): number {
  return FIT_EPOCH + timestamp * MS_PER_SECOND;
}

/** Returns null for a zero offset, which some devices write wherever they are. */
function readUtcOffset(message: FitMessage): number | null {
  const localTimestamp = readFitField(message, FIELDS.activityLocalTimestamp);
  const offsetMs = toInstant(localTimestamp) - toInstant(message.timestamp);
  const stepCount = Math.round(offsetMs / MS_PER_MINUTE / UTC_OFFSET_STEP_MINUTES);
  return toUtcOffset(stepCount * UTC_OFFSET_STEP_MINUTES) || null;
}

function isActivityFile(fileId: FitMessage): boolean {
  const fileType = readFitField(fileId, FIELDS.fileType);
  return Number.isNaN(fileType) || fileType === ACTIVITY_FILE_TYPE;
}

function readSport(message: FitMessage): FitSport {
  return {
    sport: readFitField(message, FIELDS.sport),
    subSport: readFitField(message, FIELDS.subSport),
  };
}

function readSession(message: FitMessage): FitSession {
  return {
    // A session's own timestamp is when it was written, which some devices do at its start.
    startedAt: toInstant(readFitField(message, FIELDS.sessionStartTime)),
    sport: readFitField(message, FIELDS.sessionSport),
    subSport: readFitField(message, FIELDS.sessionSubSport),
    totals: {
      timerSeconds: toTotal(readFitField(message, FIELDS.sessionTimerMs) / MS_PER_SECOND),
      distanceMeters: toTotal(readFitField(message, FIELDS.sessionDistanceCm) / CM_PER_METER),
      elevationGainMeters: toTotal(readFitField(message, FIELDS.sessionAscentMeters)),
      averageHeartRateBpm: toTotal(readFitField(message, FIELDS.sessionHeartRateBpm)),
    },
  };
}

function readRecord(message: FitMessage): TrackRecord {
  // Some devices write 0, which is 500 m below the sea, for a missing altitude.
  const altitude =
    readFitField(message, FIELDS.recordEnhancedAltitude) ||
    readFitField(message, FIELDS.recordAltitude) ||
    NaN;
  return {
    t: toInstant(message.timestamp),
    lat: readFitField(message, FIELDS.recordLatitude) * DEGREES_PER_SEMICIRCLE,
    lon: readFitField(message, FIELDS.recordLongitude) * DEGREES_PER_SEMICIRCLE,
    accuracyM: readFitField(message, FIELDS.recordAccuracyM),
    distanceMeters: readFitField(message, FIELDS.recordDistanceCm) / CM_PER_METER,
    altitudeMeters: altitude / ALTITUDE_UNITS_PER_METER - ALTITUDE_OFFSET_METERS,
    heartRateBpm: readFitField(message, FIELDS.recordHeartRateBpm),
  };
}

/** Returns null for an event that neither starts nor stops the timer. */
function readTimerEvent(message: FitMessage) {
  const eventType = readFitField(message, FIELDS.eventType);
  const isStart = eventType === START_EVENT_TYPE;
  const isTimer = readFitField(message, FIELDS.event) === TIMER_EVENT;
  return isTimer && (isStart || STOP_EVENT_TYPES.includes(eventType))
    ? { t: toInstant(message.timestamp), isStart }
    : null;
}

/** Returns the content of each chained activity file in `bytes`. */
export async function readFitFiles(bytes: Uint8Array): Promise<FitFile[]> {
  const files: FitFile[] = [];
  const counts = { sessions: 0, timerEvents: 0, records: 0 };

  function incrementCount(listName: keyof typeof MAX_COUNTS) {
    counts[listName] += 1;
    if (counts[listName] > MAX_COUNTS[listName]) {
      throw new ImportError('corrupt');
    }
  }

  function addMessage(file: FitFile, message: FitMessage) {
    switch (message.definition.messageNumber) {
      case MESSAGES.record:
        incrementCount('records');
        file.records.push(readRecord(message));
        break;
      case MESSAGES.event: {
        const timerEvent = readTimerEvent(message);
        if (timerEvent) {
          incrementCount('timerEvents');
          file.timerEvents.push(timerEvent);
        }
        break;
      }
      case MESSAGES.session:
        incrementCount('sessions');
        file.sessions.push(readSession(message));
        break;
      case MESSAGES.fileId:
        // Most of a Garmin export is monitoring files, which this spares from being decoded.
        if (file === files[0] && !isActivityFile(message)) {
          throw new ImportError('noActivity');
        }
        file.isActivity ??= isActivityFile(message);
        file.createdAt ??= toInstant(readFitField(message, FIELDS.fileCreationTime));
        break;
      case MESSAGES.sport:
        file.sport ??= readSport(message);
        break;
      case MESSAGES.activity:
        file.savedAt ??= toInstant(message.timestamp);
        file.savedAtLocalTime ??= toInstant(readFitField(message, FIELDS.activityLocalTimestamp));
        file.utcOffsetMinutes ??= readUtcOffset(message);
    }
  }

  await decodeFitMessages(bytes, () => {
    const file: FitFile = { sessions: [], timerEvents: [], records: [] };
    files.push(file);
    return (message) => addMessage(file, message);
  });
  return files.filter(({ isActivity = true }) => isActivity);
}

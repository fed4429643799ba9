import { MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from '@/shared/domain/localDate';

import { MIN_RECORDED_TIME, type TrackRecord } from '../activity';
import { dropMisdatedRecords } from '../track/orderRecords';
import type { FitFile } from './readFitFiles';

const MAX_BACKWARD_STEP_MS = MS_PER_MINUTE;
/** A shorter step forward is a pause, which the timer accounts for. */
const MAX_FORWARD_STEP_MS = MS_PER_DAY;

function isRecordedTime(time: number | undefined): time is number {
  return time !== undefined && time >= MIN_RECORDED_TIME;
}

/** Returns `records` with one second in place of each jump, and the times that each part implies. */
function closeJumps(records: readonly TrackRecord[]) {
  const firstTime = records[0]?.t ?? NaN;
  const impliedStartTimes = [firstTime];
  let shiftMs = 0;
  const closedRecords = records.map((record, index) => {
    const stepMs = record.t - (records[index - 1] ?? record).t;
    if (stepMs < -MAX_BACKWARD_STEP_MS || stepMs > MAX_FORWARD_STEP_MS) {
      shiftMs += MS_PER_SECOND - stepMs;
      impliedStartTimes.push(firstTime - shiftMs);
    }
    return shiftMs === 0 ? record : { ...record, t: record.t + shiftMs };
  });
  return { closedRecords, impliedStartTimes };
}

/**
 * Dates a single activity whose clock jumps, or counts from when the device was switched on. Its
 * timer events cannot be placed then, so the session's timer decides the pauses.
 */
export function repairFitClock(file: FitFile): FitFile {
  const records = dropMisdatedRecords(file.records.filter(({ t }) => !Number.isNaN(t)));
  const { closedRecords, impliedStartTimes } = closeJumps(records);
  const [session] = file.sessions;
  const firstTime = closedRecords[0]?.t ?? session?.startedAt ?? NaN;
  const lastTime = closedRecords.at(-1)?.t ?? firstTime;
  const isStartPlausible = !(Math.abs((session?.startedAt ?? NaN) - firstTime) > MS_PER_DAY);
  const isSteady = impliedStartTimes.length === 1 && isRecordedTime(firstTime) && isStartPlausible;
  if (isSteady || file.sessions.length > 1) {
    return records.length === 0 ? file : { ...file, records };
  }
  // A clock is set when the device finds the satellites, so its last reading is the most reliable.
  const utcStartTime = [
    ...impliedStartTimes.reverse(),
    session?.startedAt,
    file.createdAt,
    (file.savedAt ?? NaN) - (lastTime - firstTime),
  ].find(isRecordedTime);
  const startedAt = utcStartTime ?? (file.savedAtLocalTime ?? NaN) - (lastTime - firstTime);
  if (!isRecordedTime(startedAt)) {
    return file;
  }
  return {
    ...file,
    sessions: session ? [{ ...session, startedAt }] : [],
    timerEvents: [],
    // With only a local time, an offset of zero shows the time that the device showed.
    utcOffsetMinutes: utcStartTime === undefined ? 0 : file.utcOffsetMinutes,
    records: closedRecords.map((record) => ({ ...record, t: record.t - firstTime + startedAt })),
  };
}

import * as v from 'valibot';

import { getMedian } from '@/shared/utils/median';

import {
  createIntegerSchema,
  idSchema,
  instantSchema,
  utcOffsetMinutesSchema,
} from '../fieldSchemas';
import { MS_PER_MINUTE } from '../localDate';

export const MAX_MEDITATION_MINUTES = 300;

/** A timer up to this length is always plausible. */
const MIN_PLAUSIBLE_LIMIT_MINUTES = 30;
const PLAUSIBLE_MULTIPLE_OF_USUAL = 3;
const DEFAULT_USUAL_MINUTES = 20;

export const meditationMinutesSchema = createIntegerSchema(
  1,
  MAX_MEDITATION_MINUTES,
  `Enter whole minutes, from 1 to ${MAX_MEDITATION_MINUTES}.`,
);

export const meditationTimerSchema = v.object({
  startedAt: instantSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  /** Null for an open session, which counts up until it is stopped. */
  plannedMinutes: v.optional(v.nullable(meditationMinutesSchema), null),
  /** The start of the current pause. */
  pausedAt: v.optional(v.nullable(instantSchema), null),
  /** The total of the pauses that have ended. */
  pausedMs: v.optional(v.pipe(v.number(), v.safeInteger()), 0),
  /** The task that the timer was started from. */
  taskId: v.optional(v.nullable(idSchema), null),
});

export type MeditationTimer = v.InferOutput<typeof meditationTimerSchema>;

export type TimerOptions = Pick<MeditationTimer, 'plannedMinutes' | 'taskId'>;

/** Returns the unpaused time since the start, which can exceed `plannedMinutes`. */
export function getElapsedMs(timer: MeditationTimer, now: number): number {
  return Math.max(0, (timer.pausedAt ?? now) - timer.startedAt - timer.pausedMs);
}

/** Returns the instant at which a timed session ends, or null while it is paused or if it is open. */
export function getEndTime(timer: MeditationTimer): number | null {
  const { startedAt, pausedAt, pausedMs, plannedMinutes } = timer;
  return plannedMinutes === null || pausedAt !== null
    ? null
    : startedAt + pausedMs + plannedMinutes * MS_PER_MINUTE;
}

export function hasTimerEnded(timer: MeditationTimer, now: number): boolean {
  return now >= (getEndTime(timer) ?? Infinity);
}

/** Returns the longest open timer that is believed, from the lengths of the recent sessions. */
export function getPlausibleLimitMinutes(recentMinutes: readonly number[]): number {
  const median = getMedian(recentMinutes) ?? DEFAULT_USUAL_MINUTES;
  const limit = Math.max(MIN_PLAUSIBLE_LIMIT_MINUTES, PLAUSIBLE_MULTIPLE_OF_USUAL * median);
  return Math.min(limit, MAX_MEDITATION_MINUTES);
}

/** Returns the whole minutes of the session that `timer` stands for, or why it cannot be saved. */
export function getSessionMinutes(
  timer: MeditationTimer,
  now: number,
  plausibleLimitMinutes: number,
): number | 'tooShort' | 'tooLong' {
  const elapsedMs = getElapsedMs(timer, now);
  if (elapsedMs < MS_PER_MINUTE) {
    return 'tooShort';
  }
  const minutes = Math.round(elapsedMs / MS_PER_MINUTE);
  if (timer.plannedMinutes !== null) {
    return Math.min(minutes, timer.plannedMinutes);
  }
  return minutes > plausibleLimitMinutes ? 'tooLong' : minutes;
}

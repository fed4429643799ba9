import * as v from 'valibot';

import { MAX_DURATION_MS, MIN_RECORDED_TIME } from '@/shared/domain/activityFiles/activity';
import { idSchema, instantSchema, utcOffsetMinutesSchema } from '@/shared/domain/fieldSchemas';
import type { RunTrack } from '@/shared/domain/runs/run';
import { runSegmentSchema, unfilteredPointSchema } from '@/shared/domain/runs/runSchemas';

const PAYLOAD_VERSION = 1;

export const MAX_PAYLOAD_BYTES = 20 * 1024 * 1024;

/** A finished run as the watch recorded it. The points have not passed the GPS filter. */
export interface WatchRun extends RunTrack {
  id: string;
  startedAt: number;
  endedAt: number;
  utcOffsetMinutes: number;
}

const newerPayloadSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.gtValue(PAYLOAD_VERSION)),
});

const fieldsSchema = v.object({
  version: v.literal(PAYLOAD_VERSION),
  run: v.object({
    id: v.pipe(idSchema, v.toLowerCase()),
    startedAt: v.pipe(instantSchema, v.minValue(MIN_RECORDED_TIME)),
    endedAt: instantSchema,
    utcOffsetMinutes: utcOffsetMinutesSchema,
  }),
  segments: v.pipe(v.array(runSegmentSchema), v.nonEmpty()),
  points: v.array(
    v.object({ ...unfilteredPointSchema.entries, accuracyM: v.nullable(v.number()) }),
  ),
});

export type WatchPayload = v.InferOutput<typeof fieldsSchema>;

function hasOrderedSegments({ run, segments }: WatchPayload): boolean {
  return segments.every(({ segment, startedAt, endedAt }, index) => {
    const previous = segments[index - 1] ?? { segment: -1, endedAt: run.startedAt };
    return (
      segment > previous.segment &&
      startedAt >= previous.endedAt &&
      endedAt >= startedAt &&
      endedAt <= run.endedAt
    );
  });
}

function hasListedSegments({ segments, points }: WatchPayload): boolean {
  const segmentIndexes = new Set(segments.map(({ segment }) => segment));
  return points.every(({ segment }) => segmentIndexes.has(segment));
}

const payloadSchema = v.pipe(
  fieldsSchema,
  v.check(({ run }) => run.endedAt - run.startedAt <= MAX_DURATION_MS, 'run exceeds 7 days'),
  v.check(hasOrderedSegments, 'segments must ascend without overlap, within the run'),
  v.check(hasListedSegments, 'each point must name a listed segment'),
);

export type ParsedPayload =
  | { status: 'valid'; run: WatchRun }
  | { status: 'newerVersion' }
  /** `cause` is technical, for the device log. */
  | { status: 'invalid'; cause: string };

export function parseWatchPayload(text: string): ParsedPayload {
  const json = v.safeParse(v.pipe(v.string(), v.trim(), v.parseJson()), text);
  if (!json.success) {
    return { status: 'invalid', cause: v.summarize(json.issues) };
  }
  if (v.is(newerPayloadSchema, json.output)) {
    return { status: 'newerVersion' };
  }
  const payload = v.safeParse(payloadSchema, json.output, { abortEarly: true });
  if (!payload.success) {
    return { status: 'invalid', cause: v.summarize(payload.issues) };
  }
  const { run, segments, points } = payload.output;
  return { status: 'valid', run: { ...run, segments, points } };
}

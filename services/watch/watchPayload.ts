import * as v from 'valibot';

import { MAX_DURATION_MS, MIN_RECORDED_TIME } from '@/services/activityFiles/activity';
import { idSchema, instantSchema, utcOffsetMinutesSchema } from '@/shared/domain/fieldSchemas';
import type { RunPoint, RunTrack } from '@/shared/domain/runs/run';
import { runSegmentSchema, unfilteredPointSchema } from '@/shared/domain/runs/runSchemas';
import { processSlices } from '@/shared/utils/processSlices';

const PAYLOAD_VERSION = 1;

export const MAX_PAYLOAD_BYTES = 20 * 1024 * 1024;
/** Without a JIT, validating or filtering this many points takes about a frame. */
export const POINTS_PER_SLICE = 1000;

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
  points: v.array(v.unknown()),
});

type PayloadFields = v.InferOutput<typeof fieldsSchema>;

export type WatchPayload = Omit<PayloadFields, 'points'> & { points: RunPoint[] };

function hasOrderedSegments({ run, segments }: PayloadFields): boolean {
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

const payloadSchema = v.pipe(
  fieldsSchema,
  v.check(({ run }) => run.endedAt - run.startedAt <= MAX_DURATION_MS, 'run exceeds 7 days'),
  v.check(hasOrderedSegments, 'segments must ascend without overlap, within the run'),
);

export type ParsedPayload =
  | { status: 'valid'; run: WatchRun }
  | { status: 'newerVersion' }
  /** `cause` is technical, for the device log. */
  | { status: 'invalid'; cause: string };

async function parsePoints({ segments, points: inputs }: PayloadFields): Promise<RunPoint[]> {
  const segmentIndexes = new Set(segments.map(({ segment }) => segment));
  const pointsSchema = v.array(
    v.object({
      ...unfilteredPointSchema.entries,
      accuracyM: v.nullable(v.number()),
      altitudeMeters: v.optional(v.nullable(v.number())),
      segment: v.pipe(
        v.number(),
        v.check((segment) => segmentIndexes.has(segment), 'each point must name a listed segment'),
      ),
    }),
  );
  const points: RunPoint[] = [];
  await processSlices(inputs, POINTS_PER_SLICE, (slice) => {
    points.push(...v.parse(pointsSchema, slice, { abortEarly: true }));
  });
  return points;
}

export async function parseWatchPayload(text: string): Promise<ParsedPayload> {
  try {
    const json = v.parse(v.pipe(v.string(), v.trim(), v.parseJson()), text);
    if (v.is(newerPayloadSchema, json)) {
      return { status: 'newerVersion' };
    }
    const fields = v.parse(payloadSchema, json, { abortEarly: true });
    const points = await parsePoints(fields);
    return { status: 'valid', run: { ...fields.run, segments: fields.segments, points } };
  } catch (error) {
    if (v.isValiError(error)) {
      return { status: 'invalid', cause: v.summarize(error.issues) };
    }
    throw error;
  }
}

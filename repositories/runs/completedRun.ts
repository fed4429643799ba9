import * as v from 'valibot';

import { storableTextSchema } from '@/shared/domain/fieldSchemas';
import type {
  RunRecording,
  RunSample,
  RunSource,
  RunTrack,
  RunType,
} from '@/shared/domain/runs/run';
import { MAX_RUN_NAME_LENGTH, MAX_RUN_NOTE_LENGTH } from '@/shared/domain/runs/runSchemas';
import {
  normalizeDistance,
  normalizeHeartRate,
  normalizeSamples,
} from '@/shared/domain/runs/sampleBlock';
import { toAltitudeSamples } from '@/shared/domain/runs/series';
import { toSingleLine, truncateText } from '@/shared/utils/text';

/** `points` have passed the GPS filter. The moving time is the sum of `segments`. */
export interface CompletedRun extends RunTrack {
  /** Generated if omitted. */
  id?: string;
  source: RunSource;
  startedAt: number;
  endedAt: number;
  utcOffsetMinutes: number;
  /** Ordered by time. Default: the altitudes of `points`. */
  samples?: RunSample[];
  name?: string | null;
  note?: string | null;
  /** Default: `run`. The speed decides an `unknown` type. */
  runType?: RunType | 'unknown';
  /** This and the next two are the device's totals, which take precedence over computed ones. */
  distanceMeters?: number | null;
  elevationGainMeters?: number | null;
  averageHeartRateBpm?: number | null;
  /** A run of a bulk import completes and reopens no task. */
  isBulkImport?: boolean;
}

export function toRecording(input: CompletedRun): RunRecording {
  return {
    segments: input.segments,
    points: input.points,
    samples: normalizeSamples(input.samples ?? toAltitudeSamples(input.points)),
    reportedMeters: input.distanceMeters ?? null,
    reportedGainMeters: normalizeDistance(input.elevationGainMeters),
    reportedHeartRateBpm: normalizeHeartRate(input.averageHeartRateBpm),
  };
}

function shortenText(text: string, maxLength: number): string | null {
  return truncateText(v.parse(storableTextSchema, text), maxLength).trim() || null;
}

/** Returns the name and the note, shortened to their limits. */
export function toRunTexts({ name, note }: CompletedRun) {
  return {
    name: shortenText(toSingleLine(name ?? ''), MAX_RUN_NAME_LENGTH),
    note: shortenText(note ?? '', MAX_RUN_NOTE_LENGTH),
  };
}

import type { BackupRecord } from '@/repositories/backup/entities';
import {
  isNumberBetween,
  isStorableAccuracy,
  isValidPosition,
} from '@/shared/domain/runs/pointBounds';

type RunPointRecord = BackupRecord<'RunPoint'>;

const MAX_FAST_CHECK_INSTANT = Date.UTC(2200, 0, 1);

/**
 * Returns true only for a record that the `RunPoint` schema accepts unchanged. Without a JIT the
 * schema is too slow for millions of points, so it checks only the records that this does not pass.
 *
 * @param validRunId A run id that the schema has accepted.
 */
export function passesRunPointFastCheck(
  input: unknown,
  validRunId: string,
): input is RunPointRecord {
  const point = input as Partial<Record<keyof RunPointRecord, unknown>> | null;
  return (
    point?.runId === validRunId &&
    Number.isInteger(point.t) &&
    isNumberBetween(point.t, 0, MAX_FAST_CHECK_INSTANT) &&
    isValidPosition(point.lat, point.lon) &&
    isStorableAccuracy(point.accuracyM) &&
    Number.isInteger(point.segment) &&
    isNumberBetween(point.segment, 0, Number.MAX_SAFE_INTEGER)
  );
}

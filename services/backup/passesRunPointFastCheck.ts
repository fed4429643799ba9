import type { BackupRecord } from '@/shared/domain/backup/backupFormat';
import { MAX_ACCURACY_METERS } from '@/shared/domain/runs/gpsFilter';

type RunPointRecord = BackupRecord<'RunPoint'>;

const MAX_FAST_CHECK_INSTANT = Date.UTC(2200, 0, 1);

function isNumberBetween(value: unknown, min: number, max: number): boolean {
  return typeof value === 'number' && value >= min && value <= max;
}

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
    isNumberBetween(point.lat, -90, 90) &&
    isNumberBetween(point.lon, -180, 180) &&
    (point.accuracyM === null || isNumberBetween(point.accuracyM, 0, MAX_ACCURACY_METERS)) &&
    Number.isInteger(point.segment) &&
    isNumberBetween(point.segment, 0, Number.MAX_SAFE_INTEGER)
  );
}

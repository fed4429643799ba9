export const BACKUP_FORMAT = 'daystride-backup';

export const BACKUP_VERSION = 2;

/** The entities whose counts the user sees. */
export const COUNTED_ENTITY_NAMES = [
  'Task',
  'DayFocus',
  'LifeArea',
  'Run',
  'ExerciseEntry',
  'MeditationSession',
  'MantraRead',
  'Note',
  'Mission',
  'Mantra',
  'DeletedRecord',
] as const;

/** `Task` excludes the rows that only mark a deleted occurrence. */
export type RecordCounts = Record<(typeof COUNTED_ENTITY_NAMES)[number], number>;

export function sumRecordCounts(counts: RecordCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

export interface BackupSummary {
  version: number;
  exportedAt: number;
  counts: RecordCounts;
}

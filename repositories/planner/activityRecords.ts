import type { LocalDate } from '@/shared/domain/localDate';
import type { TaskActivity } from '@/shared/domain/planner/task';
import type { RunType } from '@/shared/domain/runs/run';

import type { Reader } from '../database';

export interface ActivityKey {
  kind: TaskActivity['kind'];
  id: string;
}

/** A saved run, training entry or meditation session, in the terms that a task asks for. */
export interface ActivityRecord extends ActivityKey {
  date: LocalDate;
  seconds: number;
  distanceMeters: number;
  categoryId: string | null;
  runType?: RunType;
}

const RECORD_QUERIES: Record<ActivityKey['kind'], string> = {
  run: `SELECT id, date, movingSeconds AS seconds, distanceMeters, NULL AS categoryId,
      runType
    FROM Run WHERE state = 'saved'`,
  training: `SELECT id, date, minutes * 60 AS seconds, 0 AS distanceMeters, categoryId
    FROM ExerciseEntry`,
  meditation: `SELECT id, date, minutes * 60 AS seconds, 0 AS distanceMeters, NULL AS categoryId
    FROM MeditationSession`,
};

export function selectActivityRecord(
  reader: Reader,
  { kind, id }: ActivityKey,
): Promise<ActivityRecord | null> {
  return reader.getFirst(`SELECT ? AS kind, * FROM (${RECORD_QUERIES[kind]}) WHERE id = ?`, [
    kind,
    id,
  ]);
}

/** Returns the records of `date` that complete no task. */
export function selectUnlinkedRecords(
  reader: Reader,
  kind: ActivityKey['kind'],
  date: LocalDate,
): Promise<ActivityRecord[]> {
  return reader.getAll(
    `SELECT ? AS kind, * FROM (${RECORD_QUERIES[kind]})
     WHERE date = ? AND NOT EXISTS (SELECT 1 FROM TaskLink WHERE recordId = id AND isActive)`,
    [kind, date],
  );
}

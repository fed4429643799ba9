import type { LocalDate } from '@/shared/domain/localDate';
import type { EditorSubject } from '@/shared/domain/planner/task';
import { getToday } from '@/shared/domain/timeZone';
import { UserError } from '@/shared/utils/errors';

import type { Reader, RepositoryContext } from '../database';
import {
  REPEAT_COLUMNS,
  RESOLVED_TEMPLATE_COLUMNS,
  toSchedule,
  toTemplate,
  type TemplateRow,
} from './columns';
import { getNextDate, NEXT_DATE_COLUMNS, type NextDateRow } from './seriesList';

export type SubjectKey = { taskId: string } | { seriesId: string };

interface TaskRow extends TemplateRow {
  dueDate: LocalDate;
  seriesId: string | null;
  completedAt: number | null;
}

/** Returns null for a series that has ended, whose remaining occurrences act as single tasks. */
function selectActiveSeries(reader: Reader, seriesId: string, today: LocalDate) {
  return reader.getFirst<TemplateRow & NextDateRow & { id: string }>(
    `SELECT id, ${RESOLVED_TEMPLATE_COLUMNS}, ${REPEAT_COLUMNS}, ${NEXT_DATE_COLUMNS} FROM RepeatSeries
     WHERE id = ?2 AND (endDate IS NULL OR endDate >= ?1)`,
    [today, seriesId],
  );
}

async function selectSeriesSubject(
  reader: Reader,
  seriesId: string,
  today: LocalDate,
): Promise<EditorSubject | null> {
  const row = await selectActiveSeries(reader, seriesId, today);
  return (
    row && {
      template: toTemplate(row),
      dueDate: getNextDate(row, today) ?? today,
      task: null,
      series: { id: row.id, schedule: toSchedule(row) },
    }
  );
}

async function selectTaskSubject(
  reader: Reader,
  taskId: string,
  today: LocalDate,
): Promise<EditorSubject | null> {
  const row = await reader.getFirst<TaskRow>(
    `SELECT ${RESOLVED_TEMPLATE_COLUMNS}, dueDate, seriesId, completedAt FROM Task
     WHERE id = ? AND deletedAt IS NULL`,
    [taskId],
  );
  const seriesRow = row?.seriesId ? await selectActiveSeries(reader, row.seriesId, today) : null;
  return (
    row && {
      template: toTemplate(row),
      dueDate: row.dueDate,
      task: { id: taskId, isCompleted: row.completedAt !== null },
      series: seriesRow && { id: seriesRow.id, schedule: toSchedule(seriesRow) },
    }
  );
}

/** Returns null if the task was deleted or the series has ended. */
export function selectEditorSubject(
  reader: Reader,
  key: SubjectKey,
  today: LocalDate,
): Promise<EditorSubject | null> {
  return 'taskId' in key
    ? selectTaskSubject(reader, key.taskId, today)
    : selectSeriesSubject(reader, key.seriesId, today);
}

export function loadEditorSubject(
  { database, clock }: RepositoryContext,
  key: SubjectKey,
): Promise<EditorSubject | null> {
  return database.read((reader) => selectEditorSubject(reader, key, getToday(clock)));
}

/** Returns `value`, a part of a task that a write needs, or throws if the task is gone. */
export function requireValue<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) {
    throw new UserError('This task no longer exists.');
  }
  return value;
}

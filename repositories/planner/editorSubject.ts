import type { LocalDate } from '@/shared/domain/localDate';
import type { EditorSubject } from '@/shared/domain/planner/task';
import { getToday } from '@/shared/domain/timeZone';

import type { Reader, RepositoryContext } from '../database';
import { getNextDate, NEXT_DATE_COLUMNS, type NextDateRow } from './seriesList';
import { selectRecord } from '../records';
import { toSchedule, toTemplate } from './columns';
import { SERIES_TABLE, TASK_TABLE } from './tables';

export type SubjectKey = { taskId: string } | { seriesId: string };

/** Returns null for a series that has ended, whose remaining occurrences act as single tasks. */
function selectActiveSeries(reader: Reader, seriesId: string, today: LocalDate) {
  return reader.getFirst<NextDateRow & { id: string }>(
    `SELECT ${SERIES_TABLE.columns}, ${NEXT_DATE_COLUMNS} FROM RepeatSeries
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
      template: toTemplate(SERIES_TABLE.toRecord(row)),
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
  const task = await selectRecord(reader, TASK_TABLE, taskId);
  if (!task || task.deletedAt !== null) {
    return null;
  }
  const seriesRow = task.seriesId ? await selectActiveSeries(reader, task.seriesId, today) : null;
  return {
    template: toTemplate(task),
    dueDate: task.dueDate,
    task: { id: taskId, isCompleted: task.completedAt !== null },
    series: seriesRow && { id: seriesRow.id, schedule: toSchedule(seriesRow) },
  };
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

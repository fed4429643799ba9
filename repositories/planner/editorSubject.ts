import type { LocalDate } from '@/shared/domain/localDate';
import { findVersion, listDueDates } from '@/shared/domain/planner/series';
import type { EditorSubject, SeriesSubject } from '@/shared/domain/planner/task';
import { getToday } from '@/shared/domain/timeZone';

import type { Reader, RepositoryContext } from '../database';
import { selectRecord } from '../records';
import { toTemplate } from './columns';
import { tryEnsureOccurrences } from './occurrences';
import { selectSeries } from './seriesRows';
import { TASK_TABLE } from './tables';

/** `seriesId` is the id of any version of the series. */
export type SubjectKey = { taskId: string } | { seriesId: string };

async function selectSeriesSubject(
  reader: Reader,
  seriesId: string,
  today: LocalDate,
): Promise<SeriesSubject | null> {
  const series = await selectSeries(reader, seriesId, today);
  if (!series) {
    return null;
  }
  const [dueDate = today] = listDueDates(series, today, 1);
  const version = findVersion(series, dueDate, today);
  return (
    version && {
      template: version.template,
      dueDate,
      task: null,
      series,
      repeat: version.schedule.repeat,
    }
  );
}

/** An occurrence acts as a single task once it is undated or its series has ended. */
async function selectTaskSubject(
  reader: Reader,
  taskId: string,
  today: LocalDate,
): Promise<EditorSubject | null> {
  const record = await selectRecord(reader, TASK_TABLE, taskId);
  if (!record || record.deletedAt !== null) {
    return null;
  }
  const { seriesId, dueDate } = record;
  const task = { id: taskId, isCompleted: record.completedAt !== null };
  const subject = { template: toTemplate(record), dueDate, task, series: null, repeat: null };
  if (seriesId === null || dueDate === null) {
    return subject;
  }
  const series = await selectSeries(reader, seriesId, today, taskId);
  const version = series && findVersion(series, dueDate, today);
  return version ? { ...subject, dueDate, series, repeat: version.schedule.repeat } : subject;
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

export async function loadEditorSubject(
  context: RepositoryContext,
  key: SubjectKey,
): Promise<EditorSubject | null> {
  const today = getToday(context.clock);
  await tryEnsureOccurrences(context, today, today);
  return context.database.read((reader) => selectEditorSubject(reader, key, today));
}

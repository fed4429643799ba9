import { loadEditorSubject, type SubjectKey } from '@/repositories/planner/editorSubject';
import { ensureOccurrences } from '@/repositories/planner/occurrences';
import { requireValue } from '@/repositories/planner/requireValue';
import { updateSeries } from '@/repositories/planner/series';
import { updateTask } from '@/repositories/planner/tasks';
import type { LocalDate } from '@/shared/domain/localDate';
import type { SeriesInput } from '@/shared/domain/planner/task';

import type { TestServices } from './createTestServices';
import { loadTask } from './plannerHelpers';

type Changes = Partial<SeriesInput>;

/** Returns what the editor would save after `changes`. */
async function loadEditorInput(services: TestServices, key: SubjectKey, changes: Changes) {
  const { template, dueDate, repeat } = requireValue(await loadEditorSubject(services, key));
  return { ...template, dueDate, repeat, ...changes };
}

/** Views `date`, and returns the key of its first task. */
export async function loadTaskKey(services: TestServices, date: LocalDate) {
  return { taskId: (await loadTask(services, date)).id };
}

export async function editThisOne(services: TestServices, date: LocalDate, changes: Changes) {
  const key = await loadTaskKey(services, date);
  return updateTask(services, key.taskId, await loadEditorInput(services, key, changes));
}

/** Edits the series from `source`: a key, or the date of an occurrence. */
export async function editAllFuture(
  services: TestServices,
  source: LocalDate | SubjectKey,
  changes: Changes,
) {
  const key = typeof source === 'string' ? await loadTaskKey(services, source) : source;
  return updateSeries(services, key, await loadEditorInput(services, key, changes));
}

/** Views `endDate`, and returns the `MM-DD` of each task up to it. */
export async function loadDueDates(services: TestServices, endDate: LocalDate): Promise<string[]> {
  await ensureOccurrences(services, endDate);
  const rows = await services.database.read((reader) =>
    reader.getAll<{ dueDate: LocalDate }>(
      'SELECT dueDate FROM Task WHERE deletedAt IS NULL AND dueDate <= ? ORDER BY dueDate',
      [endDate],
    ),
  );
  return rows.map(({ dueDate }) => dueDate.slice(5));
}

import { addDays, type LocalDate } from '@/shared/domain/localDate';
import { getEarlierDate } from '@/shared/domain/planner/dateOrder';
import { listOccurrenceDates } from '@/shared/domain/planner/repeat';
import { getScheduleChange, type ScheduleChange } from '@/shared/domain/planner/seriesEdit';
import type { TaskInput, TaskTemplate } from '@/shared/domain/planner/task';
import { getToday } from '@/shared/domain/timeZone';

import type { RepositoryContext, Transaction } from '../database';
import { selectEditorSubject, type SubjectKey } from './editorSubject';
import { clampToHorizon, createOccurrences } from './occurrences';
import { parseTaskInput, updateTaskRow } from './taskRows';
import { updateRecords } from '../records';
import { toRepeatFields, toTemplateRecord } from './columns';
import { requireValue } from './requireValue';
import { SERIES_TABLE, TASK_TABLE } from './tables';

const IS_OPEN = 'completedAt IS NULL AND deletedAt IS NULL';

/** A series inside a write, with the time of that write. */
interface SeriesWrite {
  transaction: Transaction;
  seriesId: string;
  today: LocalDate;
  now: number;
}

/** Stores the occurrences before `date`, so that an edit from `date` leaves them as they were. */
function createEarlierOccurrences({ transaction, today, now }: SeriesWrite, date: LocalDate) {
  return createOccurrences(transaction, clampToHorizon(addDays(date, -1), today), now);
}

async function endSeries({ transaction, seriesId, now }: SeriesWrite, fromDate: LocalDate) {
  await transaction.run(
    'UPDATE RepeatSeries SET endDate = min(?1, ifnull(endDate, ?1)) WHERE id = ?2',
    [addDays(fromDate, -1), seriesId],
  );
  await transaction.run(
    `UPDATE Task SET deletedAt = ? WHERE seriesId = ? AND dueDate >= ? AND ${IS_OPEN}`,
    [now, seriesId, fromDate],
  );
}

async function applyTemplate(write: SeriesWrite, template: TaskTemplate, fromDate: LocalDate) {
  const { transaction, seriesId } = write;
  const fields = toTemplateRecord(template);
  await updateRecords(transaction, SERIES_TABLE, fields, 'id = ?', [seriesId]);
  const condition = `seriesId = ? AND dueDate >= ? AND ${IS_OPEN}`;
  await updateRecords(transaction, TASK_TABLE, fields, condition, [seriesId, fromDate]);
}

/** Replaces the open occurrences that the new schedule lacks. Moved and deleted ones stay. */
async function applySchedule(write: SeriesWrite, { schedule, effectiveDate }: ScheduleChange) {
  const { transaction, seriesId, today, now } = write;
  const row = await transaction.getFirst<{ generatedUntil: LocalDate | null }>(
    'SELECT generatedUntil FROM RepeatSeries WHERE id = ?',
    [seriesId],
  );
  const endDate = clampToHorizon(row?.generatedUntil ?? today, today);
  const keptDates = listOccurrenceDates(schedule, { startDate: effectiveDate, endDate });
  await transaction.run(
    `DELETE FROM Task WHERE seriesId = ? AND dueDate >= ? AND dueDate = occurrenceDate
       AND ${IS_OPEN} AND +dueDate NOT IN (SELECT value FROM json_each(?))`,
    [seriesId, effectiveDate, JSON.stringify(keptDates)],
  );
  const fields = {
    ...toRepeatFields(schedule.repeat),
    startDate: schedule.startDate,
    generatedUntil: null,
  };
  await updateRecords(transaction, SERIES_TABLE, fields, 'id = ?', [seriesId]);
  await createOccurrences(transaction, endDate, now);
}

/** Ends the series, and keeps the edited occurrence as a single task if it is open. */
async function stopRepeating(write: SeriesWrite, openTaskId: string | null) {
  await write.transaction.run(
    'UPDATE Task SET seriesId = NULL, occurrenceDate = NULL WHERE id = ?',
    [openTaskId],
  );
  await endSeries(write, write.today);
}

/**
 * Edits "All future" from an occurrence, or a series from today. Completed occurrences stay as
 * they are, and a new rule applies from today.
 */
export function updateSeries(
  { database, clock }: RepositoryContext,
  key: SubjectKey,
  input: TaskInput,
): Promise<void> {
  return database.write(['tasks'], async (transaction) => {
    const values = await parseTaskInput(transaction, input);
    const today = getToday(clock);
    const subject = requireValue(await selectEditorSubject(transaction, key, today));
    const seriesId = requireValue(subject.series).id;
    const write = { transaction, seriesId, today, now: clock.getTime() };
    const openTaskId = subject.task?.isCompleted === false ? subject.task.id : null;
    if (openTaskId !== null) {
      await updateTaskRow(transaction, openTaskId, values);
    }
    if (values.repeat === null) {
      await stopRepeating(write, openTaskId);
      return;
    }
    const change = getScheduleChange(subject, { ...values, repeat: values.repeat }, today);
    const selectedDate = subject.task ? subject.dueDate : today;
    const effectiveDate = change?.effectiveDate ?? selectedDate;
    await createEarlierOccurrences(write, effectiveDate);
    await applyTemplate(write, values, getEarlierDate(selectedDate, effectiveDate));
    if (change?.replacesTask) {
      await transaction.run('DELETE FROM Task WHERE id = ?', [openTaskId]);
    }
    if (change) {
      await applySchedule(write, change);
    }
  });
}

/** Deletes "All future" from an occurrence, or a series from today. Completed ones stay. */
export function deleteSeries(
  { database, clock }: RepositoryContext,
  key: SubjectKey,
): Promise<void> {
  return database.write(['tasks'], async (transaction) => {
    const today = getToday(clock);
    const subject = requireValue(await selectEditorSubject(transaction, key, today));
    const seriesId = requireValue(subject.series).id;
    const write = { transaction, seriesId, today, now: clock.getTime() };
    await endSeries(write, subject.task ? subject.dueDate : today);
  });
}

import { localDateSchema, parseInput } from '@/shared/domain/fieldSchemas';
import type { LocalDate } from '@/shared/domain/localDate';
import { listDueDates, type Series } from '@/shared/domain/planner/series';
import { planSeriesDeletion, planSeriesEdit } from '@/shared/domain/planner/seriesEdit';
import { planSeriesBreak } from '@/shared/domain/planner/seriesVersions';
import type { SeriesInput, SeriesSubject } from '@/shared/domain/planner/task';
import { getToday } from '@/shared/domain/timeZone';

import type { RepositoryContext, Transaction } from '../database';
import { selectEditorSubject, type SubjectKey } from './editorSubject';
import { createOccurrences } from './occurrences';
import { requireValue } from './requireValue';
import { saveSeries } from './seriesRows';
import { parseTaskInput } from './taskRows';

type SeriesPlanner = (
  subject: SeriesSubject,
  today: LocalDate,
  transaction: Transaction,
) => Series | Promise<Series>;

/** Stores the series that `planChange` returns, and resolves to its next due date. */
function changeSeries(context: RepositoryContext, key: SubjectKey, planChange: SeriesPlanner) {
  return context.database.write(['tasks'], async (transaction): Promise<LocalDate | null> => {
    const today = getToday(context.clock);
    await createOccurrences(transaction, today, context.clock.getTime());
    const found = await selectEditorSubject(transaction, key, today);
    const subject = requireValue(found?.series ? found : null);
    const series = await planChange(subject, today, transaction);
    await saveSeries(context, transaction, subject.series, series);
    return listDueDates(series, today, 1)[0] ?? null;
  });
}

/** Edits "All future" from an occurrence, or a series from today. Returns its next due date. */
export function updateSeries(
  context: RepositoryContext,
  key: SubjectKey,
  input: SeriesInput,
): Promise<LocalDate | null> {
  return changeSeries(context, key, async (subject, today, transaction) => {
    const values = await parseTaskInput(transaction, input);
    const isEndDateRemoved = input.isEndDateRemoved ?? false;
    return planSeriesEdit(subject, { ...values, isEndDateRemoved }, today);
  });
}

/** Deletes "All future" from an occurrence, or a series from today. Completed ones stay. */
export async function deleteSeries(context: RepositoryContext, key: SubjectKey): Promise<void> {
  await changeSeries(context, key, planSeriesDeletion);
}

/**
 * Skips a series from today to the day before `skipUntil`, or with null ends its break. Returns its
 * next due date.
 */
export function setSeriesBreak(
  context: RepositoryContext,
  seriesId: string,
  skipUntil: LocalDate | null,
): Promise<LocalDate | null> {
  return changeSeries(context, { seriesId }, ({ series }, today) =>
    planSeriesBreak(series, skipUntil && parseInput(localDateSchema, skipUntil), today),
  );
}

import { useState } from 'react';

import { useServices } from '@/features/core';
import type { SubjectKey } from '@/repositories/planner/editorSubject';
import { deleteSeries, updateSeries } from '@/repositories/planner/series';
import { createTask, deleteTask, updateTask } from '@/repositories/planner/tasks';
import { confirmDestructiveAction, showDialog } from '@/shared/components/overlays/dialogStore';
import { showToast } from '@/shared/components/overlays/toastStore';
import type { LocalDate } from '@/shared/domain/localDate';
import type { EditorSubject, SeriesSubject, TaskFormValues } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { isDeepEqual } from '@/shared/utils/structuralSharing';

import { formatDateInSentence } from '../formatDateInSentence';
import { useOpenDueDate } from './useOpenDueDate';

const THIS_ONE = { value: 'one', label: 'This one' } as const;
const ALL_FUTURE = { value: 'future', label: 'All future' } as const;
const COMPLETED_NOTE = 'Completed ones stay as they are.';

/** Returns the effect of a change that only "All future" can make, or null if there is none. */
function describeSeriesChange(subject: SeriesSubject, values: TaskFormValues): string | null {
  if (values.repeat === null) {
    return 'It stops repeating after this one.';
  }
  if (!isDeepEqual(values.repeat, subject.repeat)) {
    return 'The new schedule applies from today.';
  }
  return values.isEndDateRemoved ? 'It keeps repeating, with no end date.' : null;
}

function askEditScope(seriesChange: string | null) {
  const allFuture = { ...ALL_FUTURE, variant: 'primary' } as const;
  return showDialog({
    title: 'Change a repeating task',
    message: `${seriesChange ?? 'Change only this one, or the ones after it too?'} ${COMPLETED_NOTE}`,
    choices: seriesChange ? [allFuture] : [{ ...THIS_ONE, variant: 'tonal' }, allFuture],
  });
}

async function askDeleteScope({ task, series, template }: EditorSubject) {
  const title = `Delete “${template.title}”?`;
  if (task && series) {
    return showDialog({
      title,
      message: '“All future” stops it repeating, and keeps the ones you completed.',
      choices: [
        { ...THIS_ONE, variant: 'danger' },
        { ...ALL_FUTURE, variant: 'danger' },
      ],
    });
  }
  const message = series ? `It stops repeating from today. ${COMPLETED_NOTE}` : undefined;
  const isConfirmed = await confirmDestructiveAction({ title, message, confirmLabel: 'Delete' });
  return isConfirmed ? (series ? ALL_FUTURE : THIS_ONE).value : null;
}

/** The editor's writes, with their dialogs. Each resolves to `'stay'` if the user cancels. */
export function useTaskWrites(subject: EditorSubject | null, initialDate: LocalDate | null) {
  const services = useServices();
  const openDueDate = useOpenDueDate();
  const { today, formatter } = useLocalContext();
  const [openedDate] = useState(today);
  const { task, series } = subject ?? {};
  const getKey = (seriesId: string): SubjectKey => (task ? { taskId: task.id } : { seriesId });

  function announceDate(prefix: string, date: LocalDate | null) {
    showToast(`${prefix} ${formatDateInSentence(date, formatter)}`, {
      label: 'View',
      onPress: () => openDueDate(date),
    });
  }

  function announceOtherDay(date: LocalDate | null) {
    // At midnight the Today tab below the editor moves on to the new day.
    if (date !== (openedDate === today ? initialDate : today)) {
      announceDate('Saved for', date);
    }
  }

  async function saveAllFuture(seriesSubject: SeriesSubject, values: TaskFormValues) {
    const nextDate = await updateSeries(services, getKey(seriesSubject.series.id), values);
    const isDateChanged = values.dueDate !== seriesSubject.dueDate;
    if (isDateChanged && task?.isCompleted === false) {
      announceDate('Saved for', values.dueDate);
    } else if (isDateChanged || !isDeepEqual(values.repeat, seriesSubject.repeat)) {
      if (nextDate === null || values.repeat === null) {
        showToast('It stops repeating');
      } else {
        announceDate('Next due', nextDate);
      }
    }
  }

  async function saveTask(values: TaskFormValues): Promise<'stay' | undefined> {
    if (subject?.series) {
      const seriesChange = describeSeriesChange(subject, values);
      const scope = task ? await askEditScope(seriesChange) : ALL_FUTURE.value;
      if (scope === null) {
        return 'stay';
      }
      if (scope === 'future') {
        await saveAllFuture(subject, values);
        return;
      }
    }
    announceOtherDay(
      task
        ? await updateTask(services, task.id, values)
        : (await createTask(services, values)).dueDate,
    );
  }

  async function removeTask(): Promise<'stay' | undefined> {
    const scope = subject && (await askDeleteScope(subject));
    if (scope === 'one' && task) {
      await deleteTask(services, task.id);
    } else if (scope === 'future' && series) {
      await deleteSeries(services, getKey(series.id));
    } else {
      return 'stay';
    }
  }

  return { saveTask, removeTask };
}

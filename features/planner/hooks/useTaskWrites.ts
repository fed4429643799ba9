import { useServices } from '@/features/core';
import type { SubjectKey } from '@/repositories/planner/editorSubject';
import { deleteSeries, updateSeries } from '@/repositories/planner/series';
import { createTask, deleteTask, updateTask } from '@/repositories/planner/tasks';
import { confirmDestructiveAction, showDialog } from '@/shared/components/overlays/dialogStore';
import { showToast } from '@/shared/components/overlays/toastStore';
import type { LocalDate } from '@/shared/domain/localDate';
import { isSameRepeat } from '@/shared/domain/planner/seriesEdit';
import type { EditorSubject, TaskFormValues } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { formatDateInSentence } from '../formatDateInSentence';

const THIS_ONE = { value: 'one', label: 'This one' } as const;
const ALL_FUTURE = { value: 'future', label: 'All future' } as const;
const COMPLETED_NOTE = 'Completed ones stay as they are.';

function askEditScope(isRuleChanged: boolean) {
  const allFuture = { ...ALL_FUTURE, variant: 'primary' } as const;
  return showDialog({
    title: 'Change a repeating task',
    message: isRuleChanged
      ? `The new schedule applies from today. ${COMPLETED_NOTE}`
      : `Change only this one, or the ones after it too? ${COMPLETED_NOTE}`,
    choices: isRuleChanged ? [allFuture] : [{ ...THIS_ONE, variant: 'tonal' }, allFuture],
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
export function useTaskWrites(subject: EditorSubject | null, initialDate: LocalDate) {
  const services = useServices();
  const navigation = useStackNavigation();
  const { formatter } = useLocalContext();
  const { task, series } = subject ?? {};
  const getKey = (seriesId: string): SubjectKey => (task ? { taskId: task.id } : { seriesId });

  function announceOtherDay(date: LocalDate) {
    if (date !== initialDate) {
      showToast(`Saved for ${formatDateInSentence(date, formatter)}`, {
        label: 'View',
        onPress: () => navigation.popTo('Tabs', { screen: 'Today', params: { date } }),
      });
    }
  }

  async function saveTask(values: TaskFormValues): Promise<'stay' | undefined> {
    if (!series) {
      announceOtherDay(
        task
          ? await updateTask(services, task.id, values)
          : (await createTask(services, values)).dueDate,
      );
      return;
    }
    const isRuleChanged = !isSameRepeat(values.repeat, series.schedule.repeat);
    const scope = task ? await askEditScope(isRuleChanged) : ALL_FUTURE.value;
    if (scope === null) {
      return 'stay';
    }
    await (scope === 'one' && task
      ? updateTask(services, task.id, values)
      : updateSeries(services, getKey(series.id), values));
    if (task) {
      announceOtherDay(values.dueDate);
    }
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

import type { TestServices } from '@/dev/testing/createTestServices';
import { countEarlierTasks, moveTasksToToday } from '@/repositories/planner/earlierTasks';
import { loadEditorSubject } from '@/repositories/planner/editorSubject';
import { saveFocus } from '@/repositories/planner/focus';
import { reopenLinkedTasks } from '@/repositories/planner/linkedTasks';
import { ensureOccurrences } from '@/repositories/planner/occurrences';
import { loadDayPlan, loadHistory } from '@/repositories/planner/plans';
import { deleteSeries, setSeriesBreak, updateSeries } from '@/repositories/planner/series';
import { loadSeriesList } from '@/repositories/planner/seriesList';
import { loadSeriesOverview } from '@/repositories/planner/seriesOverview';
import {
  moveTask,
  restoreTaskPositions,
  type TaskPosition,
} from '@/repositories/planner/taskMoves';
import { reorderTask } from '@/repositories/planner/taskOrder';
import { createTask, deleteTask, setTaskCompleted, updateTask } from '@/repositories/planner/tasks';
import { loadUndatedTasks, loadUpcoming } from '@/repositories/planner/upcoming';
import { addDays, addPeriods } from '@/shared/domain/localDate';
import { MAX_DAYS_AHEAD } from '@/shared/domain/planner/repeat';
import type { TaskInput } from '@/shared/domain/planner/task';
import { getToday } from '@/shared/domain/timeZone';

import type { Operation } from './operation';

const TITLE = 'Measured task';
const DAILY = { rule: 'daily' } as const;

/** What the last measurement moved, so that the next one starts from the generated backlog. */
const movedPositions = new WeakMap<TestServices, TaskPosition[]>();

function getInput({ clock }: TestServices, changes: Partial<TaskInput> = {}): TaskInput {
  return { title: TITLE, dueDate: getToday(clock), ...changes };
}

/** Removes what earlier runs added, so that repeated measurements see the same data. */
function removeMeasuredTasks({ database }: TestServices): Promise<void> {
  return database.write(['tasks'], async (transaction) => {
    await transaction.run('DELETE FROM Task WHERE title = ?', [TITLE]);
    await transaction.run('DELETE FROM RepeatSeries WHERE title = ?', [TITLE]);
  });
}

async function addTask(services: TestServices, changes?: Partial<TaskInput>): Promise<string> {
  await removeMeasuredTasks(services);
  return (await createTask(services, getInput(services, changes))).id;
}

function addOverdueTask(services: TestServices): Promise<string> {
  return addTask(services, { dueDate: addDays(getToday(services.clock), -1) });
}

/** Adds a daily series with every occurrence that may exist, which is the most an edit rewrites. */
async function addSeries(services: TestServices): Promise<string> {
  const seriesId = await addTask(services, { repeat: DAILY });
  await ensureOccurrences(services, addDays(getToday(services.clock), MAX_DAYS_AHEAD));
  return seriesId;
}

export const PLANNER_OPERATIONS: Operation[] = [
  {
    name: 'loadToday',
    kind: 'read',
    budgetMs: 3,
    prepare: (services) => () => loadDayPlan(services, getToday(services.clock)),
  },
  {
    name: 'loadHistoryMonth',
    kind: 'read',
    prepare: (services) => () =>
      loadHistory(services, addPeriods(getToday(services.clock), -1, 'month')),
  },
  {
    name: 'loadSeriesList',
    kind: 'read',
    prepare: (services) => () => loadSeriesList(services, getToday(services.clock)),
  },
  {
    name: 'loadUpcoming',
    kind: 'read',
    prepare: (services) => () => loadUpcoming(services, getToday(services.clock)),
  },
  {
    name: 'loadUndatedTasks',
    kind: 'read',
    prepare: (services) => () => loadUndatedTasks(services, getToday(services.clock)),
  },
  {
    name: 'loadSeriesOverview',
    kind: 'read',
    // The best streak is an all-time figure.
    isBounded: false,
    async prepare(services) {
      const today = getToday(services.clock);
      const series = await loadSeriesList(services, today);
      const seriesId = series.find(({ repeat }) => repeat?.rule === 'daily')?.id ?? '';
      return () => loadSeriesOverview(services, seriesId, today);
    },
  },
  {
    name: 'loadSeriesSubject',
    kind: 'read',
    async prepare(services) {
      const seriesId = await addSeries(services);
      return () => loadEditorSubject(services, { seriesId });
    },
  },
  {
    name: 'loadEditorSubject',
    kind: 'read',
    async prepare(services) {
      const taskId = await addTask(services);
      return () => loadEditorSubject(services, { taskId });
    },
  },
  {
    name: 'countEarlierTasks',
    kind: 'read',
    prepare: (services) => () => countEarlierTasks(services),
  },
  {
    name: 'completeTask',
    kind: 'write',
    budgetMs: 3,
    async prepare(services) {
      const taskId = await addTask(services);
      return () => setTaskCompleted(services, taskId, true);
    },
  },
  {
    name: 'reopenLinkedTasks',
    kind: 'write',
    async prepare(services) {
      const id = await addTask(services);
      await setTaskCompleted(services, id, true);
      return () => reopenLinkedTasks(services, [{ id }]);
    },
  },
  {
    name: 'saveFocus',
    kind: 'write',
    prepare: (services) => () => saveFocus(services, getToday(services.clock), 'One thing'),
  },
  {
    name: 'createTask',
    kind: 'write',
    async prepare(services) {
      await removeMeasuredTasks(services);
      return () => createTask(services, getInput(services));
    },
  },
  {
    name: 'createSeries',
    kind: 'write',
    async prepare(services) {
      await removeMeasuredTasks(services);
      return () => createTask(services, getInput(services, { repeat: DAILY }));
    },
  },
  {
    name: 'updateTask',
    kind: 'write',
    async prepare(services) {
      const taskId = await addTask(services);
      return () => updateTask(services, taskId, getInput(services, { repeat: DAILY }));
    },
  },
  {
    name: 'deleteTask',
    kind: 'write',
    async prepare(services) {
      const taskId = await addTask(services);
      return () => deleteTask(services, taskId);
    },
  },
  {
    name: 'moveTask',
    kind: 'write',
    async prepare(services) {
      const taskId = await addOverdueTask(services);
      return () => moveTask(services, taskId, null);
    },
  },
  {
    name: 'moveTaskToToday',
    kind: 'write',
    async prepare(services) {
      const taskId = await addOverdueTask(services);
      return () => moveTasksToToday(services, taskId);
    },
  },
  {
    name: 'restoreTaskPositions',
    kind: 'write',
    async prepare(services) {
      const positions = await moveTasksToToday(services, await addOverdueTask(services));
      return () => restoreTaskPositions(services, positions);
    },
  },
  {
    name: 'moveAllTasksToToday',
    kind: 'write',
    async prepare(services) {
      await restoreTaskPositions(services, movedPositions.get(services) ?? []);
      return async () => movedPositions.set(services, await moveTasksToToday(services, null));
    },
  },
  {
    name: 'undoMoveAllTasks',
    kind: 'write',
    async prepare(services) {
      const positions = await moveTasksToToday(services, null);
      return () => restoreTaskPositions(services, positions);
    },
  },
  {
    name: 'createOccurrences',
    kind: 'write',
    async prepare(services) {
      const horizonDate = addDays(getToday(services.clock), MAX_DAYS_AHEAD);
      await ensureOccurrences(services, horizonDate);
      await addTask(services, { repeat: DAILY });
      return () => ensureOccurrences(services, horizonDate);
    },
  },
  {
    name: 'reorderTask',
    kind: 'write',
    async prepare(services) {
      const seriesId = await addSeries(services);
      const { tasks } = await loadDayPlan(services, getToday(services.clock));
      const taskId = tasks.find((task) => task.seriesId === seriesId)?.id ?? '';
      return () => reorderTask(services, taskId, 0);
    },
  },
  {
    name: 'updateSeries',
    kind: 'write',
    async prepare(services) {
      const seriesId = await addSeries(services);
      const input = getInput(services, { repeat: { rule: 'weekdays' } });
      return () => updateSeries(services, { seriesId }, input);
    },
  },
  {
    name: 'setSeriesBreak',
    kind: 'write',
    async prepare(services) {
      const seriesId = await addSeries(services);
      return () => setSeriesBreak(services, seriesId, addDays(getToday(services.clock), 14));
    },
  },
  {
    name: 'deleteSeries',
    kind: 'write',
    async prepare(services) {
      const seriesId = await addSeries(services);
      return () => deleteSeries(services, { seriesId });
    },
  },
];

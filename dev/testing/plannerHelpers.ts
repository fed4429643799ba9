import type { RepositoryContext } from '@/repositories/database';
import { ensureOccurrences } from '@/repositories/planner/occurrences';
import { loadDayPlan } from '@/repositories/planner/plans';
import { selectDayTasks } from '@/repositories/planner/taskListItems';
import { createTask } from '@/repositories/planner/tasks';
import type { LocalDate } from '@/shared/domain/localDate';
import type { TaskInput, TaskListItem } from '@/shared/domain/planner/task';
import { getToday } from '@/shared/domain/timeZone';

import type { TestServices } from './createTestServices';

/** Sets the clock to 09:00 UTC on `date`. */
export function setToday({ clock }: TestServices, date: LocalDate): void {
  clock.setTime(`${date}T09:00:00Z`);
}

/** Views `date` and returns its task titles in list order. */
export async function loadTitles(services: TestServices, date: LocalDate): Promise<string[]> {
  return (await loadDayPlan(services, date)).tasks.map((task) => task.title);
}

/** Views `date` and returns its first task, or the one named `title`. */
export async function loadTask(
  services: TestServices,
  date: LocalDate,
  title?: string,
): Promise<TaskListItem> {
  const { tasks } = await loadDayPlan(services, date);
  const task = tasks.find((item) => title === undefined || item.title === title);
  if (!task) {
    throw new Error(`No task with title ${title ?? '(any)'} is due on ${date}`);
  }
  return task;
}

/** Returns the rows of today's Earlier section as "title dueDate". */
export async function loadEarlierRows(services: TestServices): Promise<string[]> {
  const { earlierTasks } = await loadDayPlan(services, getToday(services.clock));
  return earlierTasks.map(({ title, dueDate }) => `${title} ${dueDate}`);
}

/** Creates a task or a series, and returns the id of the task or of the first occurrence. */
export async function addFirstTask(context: RepositoryContext, input: TaskInput): Promise<string> {
  const { id, dueDate } = await createTask(context, input);
  if (dueDate === null) {
    return id;
  }
  await ensureOccurrences(context, dueDate);
  const tasks = await context.database.read((reader) => selectDayTasks(reader, dueDate));
  return tasks.find((task) => task.seriesId === id)?.id ?? id;
}

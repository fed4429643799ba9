import { addCategory } from '@/dev/testing/trainingFixtures';
import { createRun } from '@/repositories/runs/__tests__/runFixtures';
import { insertCompletedRun } from '@/repositories/runs/insertCompletedRun';

import { loadDayPlan } from '../plans';
import { createTask } from '../tasks';

export const YESTERDAY = '2027-01-10';
export const TODAY = '2027-01-11';

export const createRunActivity = (distanceMeters) => ({ kind: 'run', distanceMeters });

export async function addTask(services, title, activity, changes = {}) {
  return (await createTask(services, { title, activity, dueDate: TODAY, ...changes })).id;
}

export async function addTrainingTask(services, name, changes = {}) {
  const categoryId = await addCategory(services, name);
  return {
    categoryId,
    taskId: await addTask(services, name, { kind: 'training', categoryId }, changes),
  };
}

/** Saves a run at 5:00 per kilometre. */
export function addRun(services, meters, start?) {
  const legs = [{ meters, seconds: Math.round(meters * 0.3) }];
  return insertCompletedRun(services, createRun({ legs, start }));
}

export async function loadDoneTitles(services, date = TODAY) {
  const { tasks } = await loadDayPlan(services, date);
  return tasks.filter((task) => task.isCompleted).map((task) => task.title);
}

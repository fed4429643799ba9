import { parseInput } from '@/shared/domain/fieldSchemas';
import type { LocalDate } from '@/shared/domain/localDate';
import { isAdjustable, toCurrentDates } from '@/shared/domain/racePlan/adaptation';
import {
  planChoicesSchema,
  type PlanRun,
  type ScheduledRun,
} from '@/shared/domain/racePlan/racePlan';
import { canPrepare, isTooFar, type PlanRequest } from '@/shared/domain/racePlan/readiness';
import { scheduleRuns } from '@/shared/domain/racePlan/scheduleRuns';
import { getToday } from '@/shared/domain/timeZone';
import { UserError } from '@/shared/utils/errors';

import type { Reader, RepositoryContext, Transaction } from '../database';
import { appendTasks } from '../planner/taskMoves';
import { insertTask } from '../planner/tasks';
import { insertRecord, updateRecords, upsertRecord } from '../records';
import { selectPlanRuns, selectRacePlan, toTaskInput } from './planRows';
import { PLAN_RUN_TABLE, RACE_PLAN_TABLE } from './tables';

/** What saving a request does. The preview and the write share it. */
async function selectPlanChange(reader: Reader, request: PlanRequest, today: LocalDate) {
  const plan = await selectRacePlan(reader);
  const storedRuns = plan ? await selectPlanRuns(reader, plan) : [];
  const isReplaced = (run: PlanRun) => isAdjustable(run) && run.date >= today;
  const keptRuns = storedRuns.filter((run) => !isReplaced(run));
  const isMissed = ({ isCompleted, dueDate }: PlanRun) =>
    !isCompleted && dueDate !== null && dueDate < today;
  return {
    plan,
    keptRuns,
    removedRuns: storedRuns.filter(isReplaced),
    addedRuns: scheduleRuns(
      request,
      keptRuns.filter((run) => !isMissed(run)),
    ),
  };
}

async function deleteTasks(transaction: Transaction, runs: readonly PlanRun[]): Promise<void> {
  await transaction.run('DELETE FROM Task WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(runs.map(({ taskId }) => taskId)),
  ]);
}

/** Returns every run that the plan has after `saveRacePlan(request)`, in date order. */
export async function loadPlanPreview(
  { database, clock }: RepositoryContext,
  request: PlanRequest,
): Promise<ScheduledRun[]> {
  const { keptRuns, addedRuns } = await database.read((reader) =>
    selectPlanChange(reader, request, getToday(clock)),
  );
  return [...toCurrentDates(keptRuns), ...addedRuns].sort(
    (a, b) => Date.parse(a.date) - Date.parse(b.date),
  );
}

/**
 * Creates the plan, or rebuilds the active one from today. Completed runs, missed ones and tasks
 * that the user edited stay as they are.
 */
export function saveRacePlan(context: RepositoryContext, request: PlanRequest): Promise<void> {
  return context.database.write(['tasks'], async (transaction) => {
    const choices = parseInput(planChoicesSchema, request);
    if (isTooFar(request) || !canPrepare(request)) {
      throw new UserError('A plan doesn’t fit before this race date. Choose another date.');
    }
    const change = await selectPlanChange(transaction, request, getToday(context.clock));
    const planId = change.plan?.id ?? context.generateId();
    const { startDate, resumeDate } = request;
    // The stored distance stands for the weeks before `startDate` in every later rebuild.
    const { startingMeters } = change.plan && resumeDate > startDate ? change.plan : choices;
    await upsertRecord(transaction, RACE_PLAN_TABLE, {
      ...choices,
      id: planId,
      startingMeters,
      startDate,
      resumeDate,
      reviewedDate: resumeDate,
    });
    await deleteTasks(transaction, change.removedRuns);
    for (const run of change.addedRuns) {
      const task = await insertTask(context, transaction, toTaskInput(run, choices));
      await insertRecord(transaction, PLAN_RUN_TABLE, { ...run, planId, taskId: task.id });
    }
  });
}

/** Removes the plan and its open tasks. Completed and edited ones stay as ordinary tasks. */
export function endRacePlan({ database }: RepositoryContext): Promise<void> {
  return database.write(['tasks'], async (transaction) => {
    const plan = await selectRacePlan(transaction);
    if (plan) {
      await deleteTasks(
        transaction,
        (await selectPlanRuns(transaction, plan)).filter(isAdjustable),
      );
      await transaction.run('DELETE FROM PlanRun WHERE planId = ?', [plan.id]);
      await transaction.run('DELETE FROM RacePlan');
    }
  });
}

/** Moves a run as the plan's own change, so that its task does not count as edited. */
export function movePlanRun(
  { database, clock }: RepositoryContext,
  taskId: string,
  date: LocalDate,
): Promise<void> {
  return database.write(['tasks'], async (transaction) => {
    await updateRecords(transaction, PLAN_RUN_TABLE, { date }, 'taskId = ?', [taskId]);
    await appendTasks(transaction, [{ id: taskId }], date, getToday(clock));
  });
}

/** Ends the offer to rebuild, until another week is missed. */
export function keepRacePlan({ database, clock }: RepositoryContext): Promise<void> {
  return database.write(['tasks'], async (transaction) => {
    await transaction.run('UPDATE RacePlan SET reviewedDate = ?', [getToday(clock)]);
  });
}

import * as v from 'valibot';

import type { DateRange } from '@/shared/domain/localDate';
import { taskTemplateSchema, type TaskInput } from '@/shared/domain/planner/task';
import type { DayDistance } from '@/shared/domain/racePlan/adaptation';
import {
  getPlanRunTitle,
  type PlanChoices,
  type PlanRun,
  type RacePlan,
  type ScheduledRun,
} from '@/shared/domain/racePlan/racePlan';

import type { Reader } from '../database';
import type { Row } from '../defineTable';
import { toTemplateRecord } from '../planner/columns';
import { TASK_TABLE } from '../planner/tables';
import { selectRecords } from '../records';
import { PLAN_RUN_TABLE, RACE_PLAN_TABLE } from './tables';

export async function selectRacePlan(reader: Reader): Promise<RacePlan | null> {
  return (await selectRecords(reader, RACE_PLAN_TABLE, ''))[0] ?? null;
}

/** Returns the task that the plan writes for `run`. */
export function toTaskInput(run: ScheduledRun, { race, lifeAreaId }: PlanChoices): TaskInput {
  return {
    title: getPlanRunTitle(run, race),
    dueDate: run.date,
    lifeAreaId,
    activity: run.workout
      ? { kind: 'run', distanceMeters: null, workout: run.workout }
      : { kind: 'run', distanceMeters: run.meters },
  };
}

/** Returns true if the task differs from what the plan wrote. */
function isTaskEdited(taskRow: Row, run: ScheduledRun, plan: RacePlan): boolean {
  const template = toTemplateRecord(v.parse(taskTemplateSchema, toTaskInput(run, plan)));
  const plannedRow = TASK_TABLE.toColumns({ ...template, dueDate: run.date, seriesId: null });
  return Object.entries(plannedRow).some(([column, value]) => taskRow[column] !== value);
}

/** Returns the plan's runs in the order of their planned dates. */
export async function selectPlanRuns(reader: Reader, plan: RacePlan): Promise<PlanRun[]> {
  const rows = await reader.getAll<Row>(
    `SELECT PlanRun.*, Task.*,
       EXISTS (SELECT 1 FROM TaskLink WHERE taskId = Task.id AND isActive) AS isLinked
     FROM PlanRun CROSS JOIN Task ON Task.id = taskId
     WHERE planId = ? AND deletedAt IS NULL ORDER BY date`,
    [plan.id],
  );
  return rows.map((row) => {
    const run = PLAN_RUN_TABLE.toRecord(row);
    return {
      ...run,
      meters: (row.activityMeters as number | null) ?? run.meters,
      dueDate: row.dueDate as PlanRun['dueDate'],
      isCompleted: row.completedAt !== null,
      isCheckedByHand: row.completedAt !== null && row.isLinked === 0,
      isEdited: isTaskEdited(row, run, plan),
    };
  });
}

/** Returns the distance of the saved runs on each date of `range` that has one. */
export function selectDayDistances(reader: Reader, range: DateRange): Promise<DayDistance[]> {
  return reader.getAll(
    `SELECT date, sum(distanceMeters) AS meters FROM Run
     WHERE state = 'saved' AND runType = 'run' AND date BETWEEN ? AND ? GROUP BY date`,
    [range.startDate, range.endDate],
  );
}

import type { LocalDate } from '@/shared/domain/localDate';
import { RACE_NAMES, type Race } from '@/shared/domain/racePlan/racePlan';

import type { Reader } from '../database';

// What the task lists know of the plan.

/** For a row of `Task`, true if it is a run of the active plan. */
export const IS_PLAN_RUN = `EXISTS (
  SELECT 1 FROM PlanRun JOIN RacePlan ON RacePlan.id = planId WHERE taskId = Task.id)`;

interface PlanRunRow {
  taskId: string;
  planId: string;
  race: Race;
  isRegular: number;
}

/**
 * Describes each task of the active plan that is due after `date`, by its id. The training runs
 * that the user has not moved share a `key`, as the occurrences of a series do.
 */
export async function selectPlanMemberships(reader: Reader, date: LocalDate) {
  const rows = await reader.getAll<PlanRunRow>(
    `SELECT taskId, planId, race, dueDate = date AND kind <> 'race' AS isRegular
     FROM RacePlan CROSS JOIN PlanRun CROSS JOIN Task
     WHERE planId = RacePlan.id AND Task.id = taskId AND +dueDate > ?`,
    [date],
  );
  return new Map(
    rows.map(({ taskId, planId, race, isRegular }) => [
      taskId,
      { key: isRegular ? planId : taskId, planName: `${RACE_NAMES[race]} plan` },
    ]),
  );
}

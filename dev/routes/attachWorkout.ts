import type { RepositoryContext } from '@/repositories/database';
import { selectExistingRun, updateRun } from '@/repositories/runs/runRows';
import {
  createIntervalWorkout,
  estimateStep,
  getWorkoutSteps,
} from '@/shared/domain/recording/workout';

/** Every step is timed, so its end does not depend on the route. */
const TIMED_WORKOUT = createIntervalWorkout(4, { kind: 'time', seconds: 120 });

/** Makes a stored run one that followed `TIMED_WORKOUT`, as far as it lasted. */
export function attachWorkout({ database }: RepositoryContext, runId: string): Promise<void> {
  return database.write(['runs'], async (transaction) => {
    const run = await selectExistingRun(transaction, runId);
    let seconds = 0;
    const stepEndSeconds = getWorkoutSteps(TIMED_WORKOUT)
      .map((step) => (seconds += estimateStep(TIMED_WORKOUT, step).seconds))
      .filter((endSeconds) => endSeconds <= run.movingSeconds);
    await updateRun(transaction, run.key, { workout: TIMED_WORKOUT, stepEndSeconds });
  });
}

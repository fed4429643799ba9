import { createTestServices } from '@/dev/testing/createTestServices';
import { createIntervalWorkout } from '@/shared/domain/recording/workout';

import { loadDayPlan } from '../plans';
import { createTask } from '../tasks';

const TIMED_RUN = { kind: 'run', distanceMeters: null, durationSeconds: 2400 };
const WORKOUT_RUN = {
  kind: 'run',
  distanceMeters: null,
  workout: createIntervalWorkout(6, { kind: 'distance', meters: 800 }),
};

it.each([TIMED_RUN, WORKOUT_RUN])('copies %j to the occurrences of a series', async (activity) => {
  const services = await createTestServices();

  await createTask(services, {
    title: 'Run',
    dueDate: '2027-01-11',
    repeat: { rule: 'daily' },
    activity,
  });

  expect((await loadDayPlan(services, '2027-01-12')).tasks).toMatchObject([{ activity }]);
});

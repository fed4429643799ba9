import { MS_PER_DAY } from '@/shared/domain/localDate';

import type { Operation } from './operation';

export const STARTUP_OPERATIONS: Operation[] = [
  {
    name: 'startServices',
    // It creates occurrences, but tolerates a failure to, so the fault test does not apply.
    kind: 'read',
    budgetMs: 50,
    // The services of an earlier launch would stay alive, and share the connection.
    needsFreshDatabase: true,
    async prepare(services) {
      services.clock.setTime(services.clock.getTime() + 3 * MS_PER_DAY);
      await services.backups.waitUntilIdle();
      await services.reminders.synchronize();
      return services.restartApp;
    },
  },
];

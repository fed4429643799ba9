import { MS_PER_DAY } from '@/shared/domain/localDate';

import type { Operation } from './operation';

export const STARTUP_OPERATIONS: Operation[] = [
  {
    name: 'startServices',
    // It creates occurrences, but tolerates a failure to, so the fault test does not apply.
    kind: 'read',
    budgetMs: 50,
    prepare(services) {
      services.clock.setTime(services.clock.getTime() + 3 * MS_PER_DAY);
      return services.restartApp;
    },
  },
];

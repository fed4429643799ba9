import { loadDay } from '@/repositories/review/day';
import { loadWeeklyReview } from '@/repositories/review/weeklyReview';
import { addDays } from '@/shared/domain/localDate';
import { getToday } from '@/shared/domain/timeZone';

import type { Operation } from './operation';

export const REVIEW_OPERATIONS: Operation[] = [
  {
    name: 'loadDay',
    kind: 'read',
    prepare: (services) => () => loadDay(services, addDays(getToday(services.clock), -1)),
  },
  {
    name: 'loadWeeklyReview',
    kind: 'read',
    prepare(services) {
      const today = getToday(services.clock);
      return () => loadWeeklyReview(services, addDays(today, -7), today);
    },
  },
];

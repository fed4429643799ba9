import type { RepositoryContext } from '@/repositories/database';
import { loadDay } from '@/repositories/review/day';
import { finishReview } from '@/repositories/review/lastReview';
import { loadUnfinishedTasks, loadWeekAhead } from '@/repositories/review/planning';
import { loadWeeklyReview } from '@/repositories/review/weeklyReview';
import { addDays, getPeriodRange } from '@/shared/domain/localDate';
import { getToday } from '@/shared/domain/timeZone';

import type { Operation } from './operation';

function getNextWeek({ clock }: RepositoryContext) {
  return getPeriodRange(addDays(getToday(clock), 7), 'week');
}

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
  {
    name: 'loadUnfinishedTasks',
    kind: 'read',
    prepare: (services) => () =>
      loadUnfinishedTasks(services, getNextWeek(services), getToday(services.clock)),
  },
  {
    name: 'loadWeekAhead',
    kind: 'read',
    prepare: (services) => () => loadWeekAhead(services, getNextWeek(services)),
  },
  { name: 'finishReview', kind: 'write', prepare: (services) => () => finishReview(services) },
];

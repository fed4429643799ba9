import type { ScreenRegistry } from '@/shared/types/navigation';

import { DayScreen } from './screens/DayScreen';
import { UnfinishedTasksScreen } from './screens/UnfinishedTasksScreen';
import { WeekAheadScreen } from './screens/WeekAheadScreen';
import { WeeklyReviewScreen } from './screens/WeeklyReviewScreen';

export const REVIEW_SCREENS = {
  Day: { getComponent: () => DayScreen },
  WeeklyReview: { getComponent: () => WeeklyReviewScreen },
  UnfinishedTasks: { getComponent: () => UnfinishedTasksScreen },
  WeekAhead: { getComponent: () => WeekAheadScreen },
} satisfies Partial<ScreenRegistry>;

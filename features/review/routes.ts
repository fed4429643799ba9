import type { ScreenRegistry } from '@/shared/types/navigation';

import { DayScreen } from './screens/DayScreen';
import { WeeklyReviewScreen } from './screens/WeeklyReviewScreen';

export const REVIEW_SCREENS = {
  Day: { getComponent: () => DayScreen },
  WeeklyReview: { getComponent: () => WeeklyReviewScreen },
} satisfies Partial<ScreenRegistry>;

import { ScaffoldScreen } from '@/shared/components/ScaffoldScreen';
import type { ScreenRegistry } from '@/shared/types/navigation';

export const REVIEW_SCREENS = {
  Day: { getComponent: () => ScaffoldScreen },
  WeeklyReview: { getComponent: () => ScaffoldScreen },
} satisfies Partial<ScreenRegistry>;

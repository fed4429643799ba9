import type { ScreenRegistry } from '@/shared/types/navigation';

import { RecentlyDeletedScreen } from './screens/RecentlyDeletedScreen';

export const RECENTLY_DELETED_SCREENS = {
  RecentlyDeleted: { getComponent: () => RecentlyDeletedScreen },
} satisfies Partial<ScreenRegistry>;

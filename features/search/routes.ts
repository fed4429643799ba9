import type { ScreenRegistry } from '@/shared/types/navigation';

import { SearchScreen } from './screens/SearchScreen';

export const SEARCH_SCREENS = {
  Search: { getComponent: () => SearchScreen },
} satisfies Partial<ScreenRegistry>;

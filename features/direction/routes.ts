import { ScaffoldScreen } from '@/shared/components/ScaffoldScreen';
import type { ScreenRegistry } from '@/shared/types/navigation';

export const DIRECTION_SCREENS = {
  MissionEditor: { getComponent: () => ScaffoldScreen },
  LifeArea: { getComponent: () => ScaffoldScreen },
  LifeAreaEditor: { getComponent: () => ScaffoldScreen },
} satisfies Partial<ScreenRegistry>;

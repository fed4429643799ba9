import { MODAL_OPTIONS } from '@/shared/constants/screenOptions';
import type { ScreenRegistry } from '@/shared/types/navigation';

import { LifeAreaEditorScreen } from './screens/LifeAreaEditorScreen';
import { LifeAreaScreen } from './screens/LifeAreaScreen';
import { MissionEditorScreen } from './screens/MissionEditorScreen';

export const DIRECTION_SCREENS = {
  MissionEditor: { getComponent: () => MissionEditorScreen },
  LifeArea: { getComponent: () => LifeAreaScreen },
  LifeAreaEditor: { getComponent: () => LifeAreaEditorScreen, options: MODAL_OPTIONS },
} satisfies Partial<ScreenRegistry>;

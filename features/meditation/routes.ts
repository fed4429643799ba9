import { MODAL_OPTIONS } from '@/shared/constants/screenOptions';
import type { ScreenRegistry } from '@/shared/types/navigation';

import { MeditationScreen } from './screens/MeditationScreen';
import { SessionEditorScreen } from './screens/SessionEditorScreen';
import { TimerEditorScreen } from './screens/TimerEditorScreen';

export const MEDITATION_SCREENS = {
  Meditation: { getComponent: () => MeditationScreen, options: MODAL_OPTIONS },
  MeditationSessionEditor: { getComponent: () => SessionEditorScreen, options: MODAL_OPTIONS },
  MeditationTimerEditor: { getComponent: () => TimerEditorScreen, options: MODAL_OPTIONS },
} satisfies Partial<ScreenRegistry>;

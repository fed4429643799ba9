import { MODAL_OPTIONS } from '@/shared/constants/screenOptions';
import type { ScreenRegistry } from '@/shared/types/navigation';

import { PersonalBestsScreen } from './screens/PersonalBestsScreen';
import { RunDetailScreen } from './screens/RunDetailScreen';
import { RunEditorScreen } from './screens/RunEditorScreen';
import { RunProgressScreen } from './screens/RunProgressScreen';
import { RunTrimScreen } from './screens/RunTrimScreen';
import { ShareComposerScreen } from './screens/ShareComposerScreen';
import { TreadmillRunEditorScreen } from './screens/TreadmillRunEditorScreen';
import { WeeklyGoalEditorScreen } from './screens/WeeklyGoalEditorScreen';

export const RUN_SCREENS = {
  RunDetail: { getComponent: () => RunDetailScreen },
  RunEditor: { getComponent: () => RunEditorScreen, options: MODAL_OPTIONS },
  RunProgress: { getComponent: () => RunProgressScreen },
  PersonalBests: { getComponent: () => PersonalBestsScreen },
  WeeklyGoalEditor: { getComponent: () => WeeklyGoalEditorScreen, options: MODAL_OPTIONS },
  RunTrim: { getComponent: () => RunTrimScreen, options: MODAL_OPTIONS },
  ShareComposer: { getComponent: () => ShareComposerScreen, options: MODAL_OPTIONS },
  TreadmillRunEditor: { getComponent: () => TreadmillRunEditorScreen, options: MODAL_OPTIONS },
} satisfies Partial<ScreenRegistry>;

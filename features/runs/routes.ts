import { MODAL_OPTIONS } from '@/shared/constants/screenOptions';
import type { ScreenRegistry } from '@/shared/types/navigation';

import { RunDetailScreen } from './screens/RunDetailScreen';
import { RunTrimScreen } from './screens/RunTrimScreen';
import { ShareComposerScreen } from './screens/ShareComposerScreen';
import { TreadmillRunEditorScreen } from './screens/TreadmillRunEditorScreen';

export const RUN_SCREENS = {
  RunDetail: { getComponent: () => RunDetailScreen },
  RunTrim: { getComponent: () => RunTrimScreen, options: MODAL_OPTIONS },
  ShareComposer: { getComponent: () => ShareComposerScreen, options: MODAL_OPTIONS },
  TreadmillRunEditor: { getComponent: () => TreadmillRunEditorScreen, options: MODAL_OPTIONS },
} satisfies Partial<ScreenRegistry>;

import { ScaffoldScreen } from '@/shared/components/ScaffoldScreen';
import type { ScreenRegistry } from '@/shared/types/navigation';

export const RUN_SCREENS = {
  RunDetail: { getComponent: () => ScaffoldScreen },
  RunTrim: { getComponent: () => ScaffoldScreen },
  ShareComposer: { getComponent: () => ScaffoldScreen },
  TreadmillRunEditor: { getComponent: () => ScaffoldScreen },
} satisfies Partial<ScreenRegistry>;

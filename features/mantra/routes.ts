import { MODAL_OPTIONS } from '@/shared/constants/screenOptions';
import type { ScreenRegistry } from '@/shared/types/navigation';

import { MantraEditorScreen } from './screens/MantraEditorScreen';

export const MANTRA_SCREENS = {
  MantraEditor: { getComponent: () => MantraEditorScreen, options: MODAL_OPTIONS },
} satisfies Partial<ScreenRegistry>;

import { ScaffoldScreen } from '@/shared/components/ScaffoldScreen';
import type { ScreenRegistry } from '@/shared/types/navigation';

export const MANTRA_SCREENS = {
  MantraEditor: { getComponent: () => ScaffoldScreen },
} satisfies Partial<ScreenRegistry>;

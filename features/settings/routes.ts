import { ScaffoldScreen } from '@/shared/components/ScaffoldScreen';
import type { ScreenRegistry } from '@/shared/types/navigation';

export const SETTINGS_SCREENS = {
  Settings: { getComponent: () => ScaffoldScreen },
} satisfies Partial<ScreenRegistry>;

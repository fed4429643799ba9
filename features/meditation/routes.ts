import { ScaffoldScreen } from '@/shared/components/ScaffoldScreen';
import type { ScreenRegistry } from '@/shared/types/navigation';

export const MEDITATION_SCREENS = {
  MeditationSessionEditor: { getComponent: () => ScaffoldScreen },
} satisfies Partial<ScreenRegistry>;

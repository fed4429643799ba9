import { ScaffoldScreen } from '@/shared/components/ScaffoldScreen';
import type { ScreenRegistry } from '@/shared/types/navigation';

export const NOTE_SCREENS = {
  NoteEditor: { getComponent: () => ScaffoldScreen },
} satisfies Partial<ScreenRegistry>;

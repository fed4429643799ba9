import type { ScreenRegistry } from '@/shared/types/navigation';

import { NoteEditorScreen } from './screens/NoteEditorScreen';

export const NOTE_SCREENS = {
  NoteEditor: { getComponent: () => NoteEditorScreen },
} satisfies Partial<ScreenRegistry>;

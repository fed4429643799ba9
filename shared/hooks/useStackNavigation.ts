import { useNavigation } from '@react-navigation/native';

import type { ScreenProps } from '@/shared/types/navigation';

/** Returns the typed navigation object. Stack actions bubble up from a tab to the root stack. */
export function useStackNavigation() {
  return useNavigation<ScreenProps<'Tabs'>['navigation']>();
}

import { Appearance } from 'react-native';

import type { SystemAppearance } from '@/shared/types/adapters';

export const deviceAppearance: SystemAppearance = {
  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  },
};

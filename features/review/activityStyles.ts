import type { IconName } from '@/shared/components/Icon';
import { PALETTE } from '@/shared/constants/colors';

/** The icon and stored colour of each kind of record on the day page and in the weekly review. */
export const ACTIVITY_STYLES = {
  run: { icon: 'activity', color: PALETTE.green.light },
  training: { icon: 'zap', color: PALETTE.amber.light },
  meditation: { icon: 'wind', color: PALETTE.teal.light },
  mantra: { icon: 'feather', color: PALETTE.violet.light },
  note: { icon: 'edit-3', color: PALETTE.blue.light },
} satisfies Record<string, { icon: IconName; color: string }>;

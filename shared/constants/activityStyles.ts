import { PALETTE } from './colors';

/** The icon and stored colour of each kind of record, wherever kinds are listed together. */
export const ACTIVITY_STYLES = {
  task: { icon: 'check-circle', color: PALETTE.green.light },
  run: { icon: 'activity', color: PALETTE.green.light },
  training: { icon: 'zap', color: PALETTE.amber.light },
  meditation: { icon: 'wind', color: PALETTE.teal.light },
  mantra: { icon: 'feather', color: PALETTE.violet.light },
  note: { icon: 'edit-3', color: PALETTE.blue.light },
} as const;

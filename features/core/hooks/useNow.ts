import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useIsForeground } from '@/shared/hooks/useIsForeground';
import { subscribeToTicks } from '@/shared/utils/ticks';

import { useServices } from './useServices';

/**
 * Returns the clock's time, refreshed every `intervalMs` while the screen is focused and the app is
 * in the foreground. Call it in the smallest component that displays the time.
 */
export function useNow(intervalMs: number): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getTime());
  // iOS keeps timers running while a background mode keeps the app alive.
  const isForeground = useIsForeground();

  useFocusEffect(
    useCallback(() => {
      const refreshTime = () => setNow(clock.getTime());
      refreshTime();
      return isForeground ? subscribeToTicks(clock, intervalMs, refreshTime) : undefined;
    }, [clock, intervalMs, isForeground]),
  );

  return now;
}

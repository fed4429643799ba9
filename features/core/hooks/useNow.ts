import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { subscribeToTicks } from '@/shared/utils/ticks';

import { useServices } from './useServices';

/**
 * Returns the clock's time, refreshed every `intervalMs` while the screen is focused.
 * Call it in the smallest component that displays the time.
 */
export function useNow(intervalMs: number): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getTime());

  useFocusEffect(
    useCallback(() => {
      const refreshTime = () => setNow(clock.getTime());
      refreshTime();
      return subscribeToTicks(clock, intervalMs, refreshTime);
    }, [clock, intervalMs]),
  );

  return now;
}

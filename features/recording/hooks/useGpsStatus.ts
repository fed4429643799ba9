import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/features/core';
import { MS_PER_SECOND } from '@/shared/domain/localDate';
import {
  getGpsStatus,
  SIGNAL_TIMEOUT_MS,
  type GpsSignal,
  type GpsStatus,
} from '@/shared/domain/recording/gpsStatus';
import { useIsForeground } from '@/shared/hooks/useIsForeground';
import { shareStructure } from '@/shared/utils/structuralSharing';
import { subscribeToTicks } from '@/shared/utils/ticks';

interface GpsReading {
  status: GpsStatus;
  /** True once the search has outlasted the signal timeout. */
  isSignalLost: boolean;
}

const INITIAL_READING: GpsReading = {
  status: 'searching',
  isSignalLost: false,
};

/** Watches the GPS while the screen is focused and in the foreground. Requires location access. */
export function useGpsStatus(): GpsReading {
  const { location, clock } = useServices().adapters;
  const [reading, setReading] = useState(INITIAL_READING);
  const isForeground = useIsForeground();

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) {
        return undefined;
      }
      const watchStartedAt = clock.getTime();
      let lastSignal: GpsSignal | null = null;
      function refreshReading() {
        const now = clock.getTime();
        const status = getGpsStatus(lastSignal, now);
        const nextReading = {
          status,
          isSignalLost: status === 'searching' && now - watchStartedAt >= SIGNAL_TIMEOUT_MS,
        };
        setReading((previous) => shareStructure(previous, nextReading));
      }
      const stopWatching = location.watchSignal(({ accuracyM }) => {
        lastSignal = { receivedAt: clock.getTime(), accuracyM };
        refreshReading();
      });
      const stopTicking = subscribeToTicks(clock, MS_PER_SECOND, refreshReading);
      return () => {
        stopWatching();
        stopTicking();
      };
    }, [location, clock, isForeground]),
  );

  return reading;
}

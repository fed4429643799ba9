import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { getMonotonicTime } from '@/modules/system-clock';
import type { Clock } from '@/shared/types/clock';

function readTimeZone(): string {
  // expo-localization documents a null time zone for browsers only.
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function createDeviceClock(): Clock {
  const listeners = new Set<() => void>();
  AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      listeners.forEach((listener) => listener());
    }
  });

  return {
    getTime: () => Date.now(),
    getMonotonicTime,
    getTimeZone: readTimeZone,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

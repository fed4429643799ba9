import { createContext, use } from 'react';

import type { Formatter } from '@/shared/domain/formatter';
import type { LocalDate } from '@/shared/domain/localDate';

interface LocalContextValue {
  /** Updates at local midnight, on return to the foreground and on a time zone change. */
  today: LocalDate;
  timeZone: string;
  formatter: Formatter;
}

export const LocalContext = createContext<LocalContextValue | null>(null);

/** Returns the user's current date, time zone and locale formatter. */
export function useLocalContext(): LocalContextValue {
  const value = use(LocalContext);
  if (!value) {
    throw new Error('useLocalContext requires a LocalContext provider');
  }
  return value;
}

import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { useServices } from '@/features/core';
import { createFormatter } from '@/shared/domain/formatter';
import { MS_PER_MINUTE } from '@/shared/domain/localDate';
import { getToday } from '@/shared/domain/timeZone';
import { LocalContext } from '@/shared/hooks/useLocalContext';
import type { Adapters } from '@/shared/types/adapters';
import { shareStructure } from '@/shared/utils/structuralSharing';
import { subscribeToTicks } from '@/shared/utils/ticks';

function readLocalState({ clock, getLocale }: Adapters) {
  return { today: getToday(clock), timeZone: clock.getTimeZone(), locale: getLocale() };
}

export function LocalContextProvider({ children }: { children: ReactNode }) {
  const { adapters } = useServices();
  const [{ today, timeZone, locale }, setState] = useState(() => readLocalState(adapters));

  // Midnight falls on a minute boundary in every time zone.
  useEffect(
    () =>
      subscribeToTicks(adapters.clock, MS_PER_MINUTE, () =>
        setState((previous) => shareStructure(previous, readLocalState(adapters))),
      ),
    [adapters],
  );

  const value = useMemo(
    () => ({ today, timeZone, formatter: createFormatter(locale, today) }),
    [today, timeZone, locale],
  );
  return <LocalContext value={value}>{children}</LocalContext>;
}

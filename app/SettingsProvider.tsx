import { useEffect, type ReactNode } from 'react';

import { SettingsContext, useLiveQuery, useServices } from '@/features/core';
import { loadSettings } from '@/repositories/settings';

import { FailureScreen } from './FailureScreen';
import { ThemedRoot } from './ThemedRoot';

export function SettingsProvider({ children }: { children: ReactNode }) {
  const { systemAppearance } = useServices().adapters;
  const { data: settings, hasError, retry } = useLiveQuery(loadSettings);
  const appearance = settings?.appearance ?? 'system';

  useEffect(() => systemAppearance.setAppearance(appearance), [systemAppearance, appearance]);

  if (hasError) {
    return (
      <FailureScreen
        title="Daystride can’t read your settings"
        message="Nothing has been deleted."
        onRetry={retry}
      />
    );
  }
  return settings ? (
    <SettingsContext value={settings}>
      <ThemedRoot appearance={appearance}>{children}</ThemedRoot>
    </SettingsContext>
  ) : null;
}

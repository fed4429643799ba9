import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/features/core';
import type { Services } from '@/services/createServices';
import { useTheme } from '@/shared/hooks/useTheme';

import { LocalContextProvider } from './LocalContextProvider';
import { SettingsProvider } from './SettingsProvider';

interface NavigationProps {
  /** Defaults to the Today tab. */
  initialState?: InitialState;
  children: ReactNode;
}

function ThemedNavigationContainer(props: NavigationProps) {
  const { scheme, colors } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };
  return <NavigationContainer {...props} theme={theme} />;
}

/** Provides the services, settings, theme, local date and navigation state to the screens. */
export function AppProviders({ services, ...props }: NavigationProps & { services: Services }) {
  return (
    <ServicesContext value={services}>
      <SettingsProvider>
        <LocalContextProvider>
          <ThemedNavigationContainer {...props} />
        </LocalContextProvider>
      </SettingsProvider>
    </ServicesContext>
  );
}

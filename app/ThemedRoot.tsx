import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { COLORS } from '@/shared/constants/colors';
import type { Settings } from '@/shared/domain/settings';
import { ColorSchemeContext } from '@/shared/hooks/useTheme';

interface ThemedRootProps {
  appearance: Settings['appearance'];
  children?: ReactNode;
}

/** The first visible view. Sets the colour scheme, and replaces the splash screen. */
export function ThemedRoot({ appearance, children }: ThemedRootProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => hideSplashScreen(), []);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: COLORS[scheme].background }}>{children}</View>
    </ColorSchemeContext>
  );
}

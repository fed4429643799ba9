import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '@/services/createServices';
import type { ServicesLoader } from '@/services/createServicesLoader';
import { ErrorBoundary } from '@/shared/components/ErrorBoundary';
import type { Adapters } from '@/shared/types/adapters';
import { getUserMessage, logError } from '@/shared/utils/errors';

import { AppProviders } from './AppProviders';
import { FailureScreen } from './FailureScreen';
import { MigrationScreen } from './MigrationScreen';
import { RootNavigator } from './RootNavigator';
import { StartupFailureScreen } from './StartupFailureScreen';
import { ThemedRoot } from './ThemedRoot';

const FONT_FILES = { Outfit_400Regular, Outfit_500Medium, Outfit_600SemiBold, Outfit_700Bold };

const OPEN_FAILURE_MESSAGE =
  'Nothing has been deleted. Check that your phone has free space, then try again.';

const SLOW_LAUNCH_MS = 1000;

type Startup = { services: Services } | { failureMessage: string };

function renderAppFailure(retry: () => void) {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Your data is still on this phone."
      onRetry={retry}
    />
  );
}

export function App({
  adapters,
  loadServices,
}: {
  adapters: Adapters;
  loadServices: ServicesLoader;
}) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [startup, setStartup] = useState<Startup>();
  const [migrationFraction, setMigrationFraction] = useState<number>();
  const [isLaunchSlow, setIsLaunchSlow] = useState(false);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    loadServices(setMigrationFraction).then(
      (services) => setStartup({ services }),
      (error: unknown) => {
        logError(error);
        setStartup({ failureMessage: getUserMessage(error, OPEN_FAILURE_MESSAGE) });
      },
    );
  }, [loadServices, attemptCount]);

  useEffect(() => {
    if (fontError) {
      logError(fontError);
    }
  }, [fontError]);

  useEffect(() => {
    if (!startup) {
      const timer = setTimeout(() => setIsLaunchSlow(true), SLOW_LAUNCH_MS);
      return () => clearTimeout(timer);
    }
  }, [startup]);

  // The failure screen is removed, because its actions would close the database in mid-migration.
  function retryStartup() {
    setStartup(undefined);
    setMigrationFraction(undefined);
    setAttemptCount(attemptCount + 1);
  }

  // The splash screen covers these waits. After a font error, text uses the system font.
  if (!(areFontsLoaded || fontError)) {
    return null;
  }
  if (!startup) {
    if (isLaunchSlow && migrationFraction !== undefined) {
      return <MigrationScreen fraction={migrationFraction} />;
    }
    // The failure screen has hidden the splash screen, so a retry shows the plain background.
    return attemptCount > 1 ? <ThemedRoot appearance="system" /> : null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {'services' in startup ? (
            <ErrorBoundary renderFallback={renderAppFailure}>
              <AppProviders services={startup.services}>
                <RootNavigator />
              </AppProviders>
            </ErrorBoundary>
          ) : (
            <StartupFailureScreen
              adapters={adapters}
              message={startup.failureMessage}
              onRetry={retryStartup}
            />
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

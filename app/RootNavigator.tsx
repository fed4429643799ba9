import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { View } from 'react-native';

import { OpenedFilePrompt } from '@/features/activityFiles';
import { MeditationAnnouncer } from '@/features/meditation';
import { RunRecoveryPrompt } from '@/features/recording';
import { NotificationResponder } from '@/features/reminders';
import { WatchRunAnnouncer } from '@/features/watch';
import { DialogHost } from '@/shared/components/overlays/DialogHost';
import { useSheetStore } from '@/shared/components/overlays/sheetStore';
import { ToastHost } from '@/shared/components/overlays/ToastHost';
import type { ScreenRegistry, StackRoutes } from '@/shared/types/navigation';

import { ScreenBoundary } from './ScreenBoundary';
import { SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const SCREEN_NAMES = Object.keys(SCREENS) as (keyof ScreenRegistry)[];

function renderScreen<Name extends keyof ScreenRegistry>(name: Name, screen: ScreenRegistry[Name]) {
  return (
    <Stack.Screen
      key={name}
      name={name}
      getComponent={screen.getComponent}
      options={screen.options}
    />
  );
}

function Screens() {
  const isCovered = useSheetStore((state) => state.openSheetCount > 0);
  return (
    <View
      // Fabric would flatten this view while it is not hidden, and re-parent the native stack.
      collapsable={false}
      style={{ flex: 1 }}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <ScreenBoundary hasBackButton={route.name !== 'Tabs'}>{children}</ScreenBoundary>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {SCREEN_NAMES.map((name) => renderScreen(name, SCREENS[name]))}
      </Stack.Navigator>
    </View>
  );
}

/** The screens, and the overlays above them. Requires a navigation container. */
export function RootNavigator() {
  return (
    <>
      <BottomSheetModalProvider>
        <Screens />
      </BottomSheetModalProvider>
      <RunRecoveryPrompt />
      <WatchRunAnnouncer />
      <OpenedFilePrompt />
      <MeditationAnnouncer />
      <NotificationResponder />
      <ToastHost />
      <DialogHost />
    </>
  );
}

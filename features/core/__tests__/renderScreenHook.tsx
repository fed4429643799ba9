import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderHook } from '@testing-library/react-native';

import { DialogHost } from '@/shared/components/overlays/DialogHost';

import { ServicesContext } from '../hooks/useServices';

const Stack = createNativeStackNavigator();

const INITIAL_STATE = { routes: [{ name: 'Root' }, { name: 'Parent' }, { name: 'Subject' }] };

/** Renders `useSubject` in the screen named Subject, on top of two empty screens. */
export async function renderScreenHook(services, useSubject, options = {}) {
  const navigation = createNavigationContainerRef();
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <NavigationContainer ref={navigation} initialState={INITIAL_STATE}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Root">{() => null}</Stack.Screen>
          <Stack.Screen name="Parent">{() => null}</Stack.Screen>
          <Stack.Screen name="Subject">{() => children}</Stack.Screen>
          <Stack.Screen name="Child">{() => null}</Stack.Screen>
        </Stack.Navigator>
        <DialogHost />
      </NavigationContainer>
    </ServicesContext>
  );
  return {
    ...(await renderHook(useSubject, { ...options, wrapper })),
    getRouteName: () => navigation.getCurrentRoute().name,
    openChildScreen: () => act(() => navigation.navigate('Child')),
    goBack: () => act(() => navigation.goBack()),
  };
}

/** Returns a promise and the function that resolves it. */
export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

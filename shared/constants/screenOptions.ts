import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/**
 * A card that slides up. With `presentation: 'modal'`, iOS would draw the screen above the root
 * view and hide the sheets and toasts that the root view hosts.
 */
export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

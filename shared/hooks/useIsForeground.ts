import { useState } from 'react';
import { AppState } from 'react-native';

import { useAppStateChange } from './useAppStateChange';

/** Returns false while the app is in the background. It stays true under a system overlay. */
export function useIsForeground(): boolean {
  const readIsForeground = () => AppState.currentState !== 'background';
  const [isForeground, setIsForeground] = useState(readIsForeground);
  useAppStateChange(() => setIsForeground(readIsForeground()));
  return isForeground;
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { registerBottomBar } from './overlays/toastStore';

interface BottomBarProps extends Omit<ViewProps, 'onLayout'> {
  /** True if the screen keeps the bar above the open keyboard. */
  isAboveKeyboard?: boolean;
}

/** Controls directly above the bottom safe area inset. Toasts stay clear of them. */
export function BottomBar({ isAboveKeyboard = false, ...props }: BottomBarProps) {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(
    () => (isFocused ? registerBottomBar({ height, isAboveKeyboard }) : undefined),
    [isFocused, height, isAboveKeyboard],
  );
  return <View {...props} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />;
}

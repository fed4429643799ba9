import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { registerBottomBar } from './overlays/toastStore';

/** Controls directly above the bottom safe area inset. Toasts stay clear of them. */
export function BottomBar(props: Omit<ViewProps, 'onLayout'>) {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => (isFocused ? registerBottomBar(height) : undefined), [isFocused, height]);
  return <View {...props} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />;
}

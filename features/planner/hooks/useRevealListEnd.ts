import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

/**
 * Scrolls to the end of a list when it next changes its size after `requestReveal`. The list is a
 * direct child of the scroll view.
 */
export function useRevealListEnd(scrollRef: AnimatedRef<Animated.ScrollView>) {
  const viewportHeight = useRef(0);
  const isRequested = useRef(false);
  return {
    requestReveal() {
      isRequested.current = true;
    },
    handleViewportLayout({ nativeEvent }: LayoutChangeEvent) {
      viewportHeight.current = nativeEvent.layout.height;
    },
    handleListLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      const offset = layout.y + layout.height - viewportHeight.current;
      if (isRequested.current && offset > 0) {
        scrollRef.current?.scrollTo({ y: offset });
      }
      isRequested.current = false;
    },
  };
}

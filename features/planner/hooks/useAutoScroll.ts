import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

const getBottom = ({ nativeEvent: { layout } }: LayoutChangeEvent) => layout.y + layout.height;

/**
 * Keeps what the user types on Today above the keyboard: the focus while it is edited, and a task
 * that is appended to the list. Both sections are direct children of the scroll view.
 */
export function useAutoScroll(scrollRef: AnimatedRef<Animated.ScrollView>) {
  const viewportHeight = useRef(0);
  const focusBottom = useRef(0);
  const isEditingFocus = useRef(false);
  const followsListEnd = useRef(false);

  function scrollIntoView(bottom: number) {
    if (bottom > viewportHeight.current) {
      scrollRef.current?.scrollTo({ y: bottom - viewportHeight.current });
    }
  }

  function revealEditedFocus() {
    if (isEditingFocus.current) {
      scrollIntoView(focusBottom.current);
    }
  }

  return {
    handleViewportLayout: (event: LayoutChangeEvent) => {
      viewportHeight.current = event.nativeEvent.layout.height;
      revealEditedFocus();
    },
    handleFocusLayout: (event: LayoutChangeEvent) => {
      focusBottom.current = getBottom(event);
      revealEditedFocus();
    },
    handleFocusEditingChange: (isEditing: boolean) => {
      isEditingFocus.current = isEditing;
      revealEditedFocus();
    },
    /** The view follows the end of the list until the user touches it or adds a task elsewhere. */
    setFollowsListEnd: (isFollowing: boolean) => {
      followsListEnd.current = isFollowing;
    },
    handleListLayout: (event: LayoutChangeEvent) => {
      if (followsListEnd.current) {
        scrollIntoView(getBottom(event));
      }
    },
  };
}

import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { isStrayTap, type Tap } from '@/shared/utils/strayTap';

let lastAcceptedTap: Tap | null = null;

/**
 * Returns a press handler that calls `onPress` unless the press is a stray tap. A control whose
 * `state` has changed since the first tap, such as Pause to Resume, counts as another control.
 */
export function usePressGuard(
  onPress: ((event: GestureResponderEvent) => void) | null | undefined,
  state = '',
): (event: GestureResponderEvent) => void {
  const controlId = useId();
  return (event) => {
    const { pageX, pageY } = event.nativeEvent;
    // The event's own time keeps a slow render between two taps out of the interval.
    if (acceptTap({ target: `${controlId} ${state}`, timeMs: event.timeStamp, pageX, pageY })) {
      onPress?.(event);
    }
  };
}

function acceptTap(tap: Tap): boolean {
  if (lastAcceptedTap && isStrayTap(tap, lastAcceptedTap)) {
    return false;
  }
  lastAcceptedTap = tap;
  return true;
}

import { useState } from 'react';
import { useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPRING } from '@/shared/constants/motion';

import { OVERLAY_TOPS, type OverlayPosition } from '../shareLayout';

const SNAP_SPRING = { ...SPRING, overshootClamping: true };
const FINISH_TIMING = { duration: 80 };

/** Where the statistics stand on the share image. `top` springs to each new `position`. */
export function useOverlayPosition() {
  const [position, setPosition] = useState<OverlayPosition>('bottom');
  const top = useSharedValue(OVERLAY_TOPS.bottom);

  function moveOverlay(newPosition: OverlayPosition) {
    setPosition(newPosition);
    top.set(withSpring(OVERLAY_TOPS[newPosition], SNAP_SPRING));
  }

  /** Resolves once the overlay is at `position`, so that a capture does not show it on its way. */
  function finishMove() {
    return new Promise<void>((resolve) => {
      const handleFinish = () => resolve();
      top.set(
        withTiming(OVERLAY_TOPS[position], FINISH_TIMING, () => {
          'worklet';
          scheduleOnRN(handleFinish);
        }),
      );
    });
  }

  return { position, top, moveOverlay, finishMove };
}

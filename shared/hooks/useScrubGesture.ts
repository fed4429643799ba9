import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 4;

/**
 * Reports the horizontal position of a tap or a sideways drag, and leaves vertical drags to a
 * scroll view. `onMove` runs on the JavaScript thread, so it can set React state.
 */
export function useScrubGesture(onMove: (x: number) => void) {
  const handleEvent = ({ x }: { x: number }) => onMove(x);
  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: handleEvent,
  });
  const tap = useTapGesture({ runOnJS: true, onActivate: handleEvent });
  return useCompetingGestures(pan, tap);
}

import type { ComponentRef, ReactNode, Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Landscape } from '@/shared/components/Landscape';
import { COLORS } from '@/shared/constants/colors';
import { RADII } from '@/shared/constants/layout';
import { ColorSchemeContext } from '@/shared/hooks/useTheme';

import type { useOverlayPosition } from '../hooks/useOverlayPosition';
import { useRunFigures } from '../hooks/useRunFigures';
import { getRunTimeOfDay } from '../runText';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  getNearestPosition,
  MAX_OVERLAY_TOP,
  OVERLAY_HEIGHT,
  OVERLAY_TOPS,
  SHARE_IMAGE_PIXELS,
} from '../shareLayout';
import { ShareOverlay, type ShareContent } from './ShareOverlay';

const DRAG_THRESHOLD = 4;
/** A flick snaps to where the overlay would be after this time. */
const MOMENTUM_SECONDS = 0.08;

interface SharePreviewProps {
  /** Receives the view to capture. */
  canvasRef: Ref<ComponentRef<typeof View>>;
  content: ShareContent;
  width: number;
  overlay: ReturnType<typeof useOverlayPosition>;
  /** The photo, which covers the plain background. */
  children: ReactNode;
}

/**
 * The share image with its draggable overlay. Android captures a view at its laid-out size, so the
 * canvas is laid out at the export's size in pixels and a parent scales it to `width`.
 */
export function SharePreview(props: SharePreviewProps) {
  const { canvasRef, content, width, overlay, children } = props;
  const { run, route } = content;
  const { position, top: overlayTop, moveOverlay } = overlay;
  const { distance, duration, pace, units } = useRunFigures(run);
  const previewScale = width / CANVAS_WIDTH;
  const canvasScale = SHARE_IMAGE_PIXELS.width / PixelRatio.get() / CANVAS_WIDTH;
  const canvasSize = { width: CANVAS_WIDTH * canvasScale, height: CANVAS_HEIGHT * canvasScale };

  const pan = usePanGesture({
    activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ translationY }) => {
      'worklet';
      const top = OVERLAY_TOPS[position] + translationY / previewScale;
      overlayTop.set(clamp(top, 0, MAX_OVERLAY_TOP));
    },
    onDeactivate: ({ velocityY }) => {
      'worklet';
      const momentum = (velocityY * MOMENTUM_SECONDS) / previewScale;
      const nearestPosition = getNearestPosition(overlayTop.get() + momentum);
      scheduleOnRN(moveOverlay, nearestPosition);
    },
  });
  const overlayStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: overlayTop.get() * canvasScale }],
  }));
  const handleFrame = {
    top: OVERLAY_TOPS[position] * previewScale,
    height: OVERLAY_HEIGHT * previewScale,
  };
  const extras = [
    route && 'route',
    run.name && 'name',
    run.elevationGainMeters !== null && 'climb',
  ].filter((extra) => typeof extra === 'string');
  const summary = `${distance} ${units} in ${duration} at ${pace} /${units}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`Share image: ${summary}${extras.map((extra) => `, with the ${extra}`).join('')}`}
      style={[styles.preview, { width, height: CANVAS_HEIGHT * previewScale }]}
    >
      <View style={[styles.scaler, { transform: [{ scale: previewScale / canvasScale }] }]}>
        <View ref={canvasRef} collapsable={false} style={[styles.canvas, canvasSize]}>
          <ColorSchemeContext value="dark">
            <Landscape region="poster" timeOfDay={getRunTimeOfDay(run)} />
          </ColorSchemeContext>
          {children}
          <Animated.View style={overlayStyle}>
            <ShareOverlay content={content} scale={canvasScale} />
          </Animated.View>
        </View>
      </View>
      {/* The handle is outside the scaled view, so the drag is measured in screen points. */}
      <View style={[styles.handleFrame, handleFrame]}>
        <GestureDetector gesture={pan}>
          <View collapsable={false} testID="shareOverlayHandle" style={styles.handle} />
        </GestureDetector>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADII.card },
  scaler: { position: 'absolute', transformOrigin: 'top left', pointerEvents: 'none' },
  canvas: { overflow: 'hidden', backgroundColor: COLORS.dark.background },
  handleFrame: { position: 'absolute', left: 0, right: 0 },
  handle: { flex: 1 },
});

export const SHARE_IMAGE_PIXELS = { width: 1080, height: 1350 };

// The image is laid out in units of 1/360 of its width.
export const CANVAS_WIDTH = 360;
export const CANVAS_HEIGHT = 450;
export const OVERLAY_HEIGHT = 176;
export const MAX_OVERLAY_TOP = CANVAS_HEIGHT - OVERLAY_HEIGHT;

export const OVERLAY_TOPS = { top: 0, middle: MAX_OVERLAY_TOP / 2, bottom: MAX_OVERLAY_TOP };

export type OverlayPosition = keyof typeof OVERLAY_TOPS;

/** Returns the position nearest to an overlay whose top edge is at `top`. */
export function getNearestPosition(top: number): OverlayPosition {
  'worklet';
  if (top < MAX_OVERLAY_TOP / 4) {
    return 'top';
  }
  return top > (3 * MAX_OVERLAY_TOP) / 4 ? 'bottom' : 'middle';
}

import { File } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { ViewCapture } from '@/shared/types/images';

export const deviceViewCapture: ViewCapture = {
  async capturePng(view, sizePixels) {
    // iOS takes the size in points and returns a path; Android takes pixels and returns a URI.
    const isIos = Platform.OS === 'ios';
    const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
    const location = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      width: sizePixels.width / pixelsPerUnit,
      height: sizePixels.height / pixelsPerUnit,
    });
    try {
      return await new File(isIos ? `file://${location}` : location).bytes();
    } finally {
      releaseCapture(location);
    }
  },
};

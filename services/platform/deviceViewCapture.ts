import { File } from 'expo-file-system';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '@/shared/types/images';

// SCAFFOLD: the saved runs owner checks size units and the iOS path against the library source.
export const deviceViewCapture: ViewCapture = {
  async capturePng(view, sizePixels) {
    return new File(await captureRef(view, { format: 'png', ...sizePixels })).bytes();
  },
};

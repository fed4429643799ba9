import type { ComponentRef } from 'react';
import type { View } from 'react-native';

type PhotoPickResult = { status: 'picked'; uri: string } | { status: 'canceled' | 'denied' };

export interface PhotoPicker {
  /** Rejects when the chosen photo cannot be read. */
  pickPhoto(): Promise<PhotoPickResult>;
}

export interface ViewCapture {
  /** Renders `view` to PNG bytes of exactly `sizePixels`. */
  capturePng(
    view: ComponentRef<typeof View>,
    sizePixels: { width: number; height: number },
  ): Promise<Uint8Array>;
}

import type { PhotoPicker, ViewCapture } from '@/shared/types/images';

import { openFileChooser } from './browserFiles';

/** Stands in for the photo library with the browser's file chooser. */
export const browserPhotoPicker: PhotoPicker & { isDenied: boolean } = {
  isDenied: false,
  async pickPhoto() {
    if (this.isDenied) {
      return { status: 'denied' };
    }
    const [file] = await openFileChooser({ multiple: false, accept: 'image/*' });
    return file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'canceled' };
  },
};

/** A phone captures a view at its own size, whatever transforms its ancestors have. */
function removeAncestorTransforms(element: HTMLElement): void {
  for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
    ancestor.style.transform = 'none';
  }
}

export const browserViewCapture: ViewCapture = {
  async capturePng(view, sizePixels) {
    // In react-native-web, the ref of a View is its DOM element.
    const element = view as unknown as HTMLElement;
    const { default: html2canvas } = await import('html2canvas-pro');
    const renderedCanvas = await html2canvas(element, {
      logging: false,
      scale: sizePixels.width / element.offsetWidth,
      onclone: (_, clonedElement) => removeAncestorTransforms(clonedElement),
    });
    const canvas = new OffscreenCanvas(sizePixels.width, sizePixels.height);
    canvas.getContext('2d')?.drawImage(renderedCanvas, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: 'image/png' });
    return new Uint8Array(await blob.arrayBuffer());
  },
};

import type { PhotoPicker, ViewCapture } from '@/shared/types/images';

import { openFileChooser } from './browserFiles';

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const [file] = await openFileChooser({ multiple: false, accept: 'image/*' });
    return file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'canceled' };
  },
};

// SCAFFOLD: the saved runs owner implements this.
export const browserViewCapture: ViewCapture = {
  capturePng: () => Promise.reject(new Error('browserViewCapture is not implemented')),
};

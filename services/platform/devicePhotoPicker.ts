import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '@/shared/types/images';

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    const uri = assets?.[0]?.uri;
    return uri ? { status: 'picked', uri } : { status: 'canceled' };
  },
};

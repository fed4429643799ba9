import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '@/shared/types/images';

// Expo derives this code from the library's `UserRejectedPermissionsException`.
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

/** The system picker runs outside the app, so no photo permission is requested. */
export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    try {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
      const uri = assets?.[0]?.uri;
      return uri ? { status: 'picked', uri } : { status: 'canceled' };
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === PERMISSION_ERROR_CODE) {
        return { status: 'denied' };
      }
      throw error;
    }
  },
};

import { useState } from 'react';

import { useServices } from '@/features/core';
import { showToast } from '@/shared/components/overlays/toastStore';
import { logError } from '@/shared/utils/errors';

const DENIED_MESSAGE = 'Daystride isn’t allowed to open your photos.';
const UNREADABLE_MESSAGE = 'That photo couldn’t be opened. Try another.';

/** The photo behind the share image. Null means the plain background. */
export function useSharePhoto() {
  const { photoPicker } = useServices().adapters;
  const [photo, setPhoto] = useState<{ uri: string; isLoaded: boolean } | null>(null);

  function rejectPhoto(message: string) {
    setPhoto(null);
    showToast(message);
  }

  async function pickPhoto() {
    try {
      const result = await photoPicker.pickPhoto();
      if (result.status === 'picked') {
        setPhoto({ uri: result.uri, isLoaded: false });
      } else if (result.status === 'denied') {
        rejectPhoto(DENIED_MESSAGE);
      }
    } catch (error) {
      logError(error);
      rejectPhoto(UNREADABLE_MESSAGE);
    }
  }

  return {
    photo,
    pickPhoto,
    removePhoto: () => setPhoto(null),
    handleLoad: () => setPhoto((current) => current && { ...current, isLoaded: true }),
    handleError: () => rejectPhoto(UNREADABLE_MESSAGE),
  };
}

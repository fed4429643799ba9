import { useState } from 'react';

import { useServices } from '@/features/core';
import { logError } from '@/shared/utils/errors';

export type SharePhoto =
  { status: 'none' | 'denied' | 'unreadable' } | { status: 'loading' | 'loaded'; uri: string };

/** The photo behind the share image. A status without a `uri` means the plain background. */
export function useSharePhoto() {
  const { photoPicker } = useServices().adapters;
  const [photo, setPhoto] = useState<SharePhoto>({ status: 'none' });

  async function pickPhoto() {
    try {
      const result = await photoPicker.pickPhoto();
      if (result.status === 'picked') {
        setPhoto({ status: 'loading', uri: result.uri });
      } else if (result.status === 'denied') {
        setPhoto({ status: 'denied' });
      }
    } catch (error) {
      logError(error);
      setPhoto({ status: 'unreadable' });
    }
  }

  return {
    photo,
    pickPhoto,
    removePhoto: () => setPhoto({ status: 'none' }),
    handleLoad: () =>
      setPhoto((current) =>
        current.status === 'loading' ? { ...current, status: 'loaded' } : current,
      ),
    handleError: () => setPhoto({ status: 'unreadable' }),
  };
}

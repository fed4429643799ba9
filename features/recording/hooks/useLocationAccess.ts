import { useEffect, useState } from 'react';

import { useServices } from '@/features/core';
import type { LocationAccess } from '@/shared/types/location';
import { logError } from '@/shared/utils/errors';

/** Returns the current access, or undefined until it is known. Follows changes in system settings. */
export function useLocationAccess(): LocationAccess | undefined {
  const { location } = useServices().adapters;
  const [access, setAccess] = useState<LocationAccess>();

  useEffect(() => {
    const refreshAccess = () => void location.getAccess().then(setAccess, logError);
    refreshAccess();
    return location.onAccessChange(refreshAccess);
  }, [location]);

  return access;
}

import { useEffect, useState } from 'react';

import { useServices } from '@/features/core';
import { updateSearchIndex } from '@/repositories/search/searchIndex';
import { logError } from '@/shared/utils/errors';

/**
 * Updates the search index, and returns the completed fraction while that takes long, or else null.
 * After a failure the search itself tries again, and shows the error.
 */
export function useIndexProgress(): number | null {
  const { database } = useServices();
  const [fraction, setFraction] = useState<number | null>(null);

  useEffect(() => {
    void updateSearchIndex(database, setFraction)
      .catch(logError)
      .then(() => setFraction(null));
  }, [database]);

  return fraction;
}

import type { Adapters } from '@/shared/types/adapters';

import { createServices, type Services } from './createServices';

/** Returns a function that creates the services once. A call after a failure tries again. */
export function createServicesLoader(adapters: Adapters): () => Promise<Services> {
  let servicesPromise: Promise<Services> | null = null;
  return () => {
    servicesPromise ??= createServices(adapters).catch((error: unknown) => {
      servicesPromise = null;
      throw error;
    });
    return servicesPromise;
  };
}

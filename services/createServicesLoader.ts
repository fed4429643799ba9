import type { Adapters } from '@/shared/types/adapters';

import { createServices, type Services } from './createServices';

/**
 * Returns a function that creates the services once. A call after a failure tries again.
 * Call this while the entry module loads: a location event can launch the app without its UI.
 */
export function createServicesLoader(adapters: Adapters): () => Promise<Services> {
  let servicesPromise: Promise<Services> | null = null;
  function loadServices() {
    servicesPromise ??= createServices(adapters).catch((error: unknown) => {
      servicesPromise = null;
      throw error;
    });
    return servicesPromise;
  }

  adapters.location.setFixHandler(async (fixes) =>
    (await loadServices()).recorder.recordFixes(fixes),
  );
  return loadServices;
}

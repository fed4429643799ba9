import type { Adapters } from '@/shared/types/adapters';

import { createServices, type Services } from './createServices';

/** `onMigrationProgress` receives the completed fraction while stored data is upgraded. */
export type ServicesLoader = (
  onMigrationProgress?: (fraction: number) => void,
) => Promise<Services>;

/**
 * Returns a function that creates the services once. A call after a failure tries again.
 * Call this while the entry module loads: a location event can launch the app without its UI.
 */
export function createServicesLoader(adapters: Adapters): ServicesLoader {
  let servicesPromise: Promise<Services> | null = null;
  let progressListener: Parameters<ServicesLoader>[0];
  const loadServices: ServicesLoader = (onMigrationProgress) => {
    progressListener = onMigrationProgress ?? progressListener;
    servicesPromise ??= createServices(adapters, (fraction) => progressListener?.(fraction)).catch(
      (error: unknown) => {
        servicesPromise = null;
        throw error;
      },
    );
    return servicesPromise;
  };

  adapters.location.setFixHandler(async (fixes) =>
    (await loadServices()).recorder.recordFixes(fixes),
  );
  return loadServices;
}

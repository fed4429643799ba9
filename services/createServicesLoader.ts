import type { LocationFix } from '@/shared/domain/runs/run';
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
  // iOS can hand over a whole backlog at launch, which recovery must see before it decides.
  const pendingFixes: LocationFix[] = [];
  const takePendingFixes = () => pendingFixes.splice(0);
  let progressListener: Parameters<ServicesLoader>[0];
  const loadServices: ServicesLoader = (onMigrationProgress) => {
    progressListener = onMigrationProgress ?? progressListener;
    servicesPromise ??= createServices(
      adapters,
      (fraction) => progressListener?.(fraction),
      takePendingFixes,
    ).catch((error: unknown) => {
      servicesPromise = null;
      throw error;
    });
    return servicesPromise;
  };

  adapters.location.setFixHandler(async (fixes) => {
    pendingFixes.push(...fixes);
    await (await loadServices()).recorder.recordFixes(takePendingFixes());
  });
  return loadServices;
}

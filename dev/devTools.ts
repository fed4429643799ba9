import { updateSettings } from '@/repositories/settings';
import type { Services } from '@/services/createServices';
import type { Settings } from '@/shared/domain/settings';

import type { DevAdapters } from './createDevAdapters';
import { loadDemoData } from './demo/loadDemoData';

/** What the dev menu and the end-to-end tests control. */
export function createDevTools(adapters: DevAdapters, loadServices: () => Promise<Services>) {
  return {
    adapters,
    loadServices,
    loadDemoData: async () => loadDemoData(await loadServices()),
    updateSettings: async (changes: Partial<Settings>) =>
      updateSettings(await loadServices(), changes),
  };
}

export type DevTools = ReturnType<typeof createDevTools>;

import { updateSettings } from '@/repositories/settings';
import { eraseAllData } from '@/services/backup/eraseAllData';
import type { Services } from '@/services/createServices';
import type { Settings } from '@/shared/domain/settings';

import type { DevAdapters } from './createDevAdapters';
import { loadDemoData } from './demo/loadDemoData';
import { runInOneTransaction } from './demo/runInOneTransaction';
import { generateData, type GeneratorOptions } from './generator/generateData';

/** What the dev menu and the end-to-end tests control. */
export function createDevTools(adapters: DevAdapters, loadServices: () => Promise<Services>) {
  return {
    adapters,
    loadServices,
    loadDemoData: async () => runInOneTransaction(await loadServices(), loadDemoData),
    /** Replaces all data by generated records. */
    async loadGeneratedData(options: GeneratorOptions) {
      const services = await loadServices();
      await eraseAllData(services);
      await runInOneTransaction(services, (transactionServices) =>
        generateData(transactionServices, options),
      );
    },
    updateSettings: async (changes: Partial<Settings>) =>
      updateSettings(await loadServices(), changes),
  };
}

export type DevTools = ReturnType<typeof createDevTools>;

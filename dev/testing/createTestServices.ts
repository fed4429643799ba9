import type { Services } from '@/services/createServices';
import { createServicesLoader } from '@/services/createServicesLoader';

import { createTestAdapters, type TestAdapters, type TestOptions } from './createTestAdapters';

export interface TestServices extends Services {
  adapters: TestAdapters;
  clock: TestAdapters['clock'];
  /** Simulates a process kill and relaunch: new services on the same database and stand-ins. */
  restartApp: () => Promise<TestServices>;
}

async function startServices(adapters: TestAdapters): Promise<TestServices> {
  const loadServices = createServicesLoader(adapters);
  return {
    ...(await loadServices()),
    adapters,
    clock: adapters.clock,
    restartApp: () => startServices(adapters),
  };
}

export async function createTestServices(options?: TestOptions): Promise<TestServices> {
  return startServices(await createTestAdapters(options));
}

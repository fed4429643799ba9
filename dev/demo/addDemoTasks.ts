import type { Services } from '@/services/createServices';

// SCAFFOLD: the feature's owner implements this.
export function addDemoTasks(services: Services): Promise<void> {
  return services.database.read(() => Promise.resolve());
}

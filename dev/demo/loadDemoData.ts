import type { Services } from '@/services/createServices';

import { addDemoDirection } from './addDemoDirection';
import { addDemoLog } from './addDemoLog';
import { addDemoNotes } from './addDemoNotes';
import { addDemoRuns } from './addDemoRuns';
import { addDemoTasks } from './addDemoTasks';

/** Adds a few weeks of records that end today. Tasks come last, because they link to the rest. */
export async function loadDemoData(services: Services): Promise<void> {
  await addDemoDirection(services);
  await addDemoLog(services);
  await addDemoRuns(services);
  await addDemoNotes(services);
  await addDemoTasks(services);
}

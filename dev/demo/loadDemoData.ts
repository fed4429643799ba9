import { updateSettings } from '@/repositories/settings';
import type { Services } from '@/services/createServices';
import { MS_PER_DAY } from '@/shared/domain/localDate';

import { addDemoDeletions } from './addDemoDeletions';
import { addDemoDirection } from './addDemoDirection';
import { addDemoLog } from './addDemoLog';
import { addDemoNotes } from './addDemoNotes';
import { addDemoRuns } from './addDemoRuns';
import { addDemoTasks } from './addDemoTasks';

/** Adds a few weeks of records that end today. Tasks come last, because they link to the rest. */
export async function loadDemoData(services: Services): Promise<void> {
  // An export postpones the backup reminder, which weeks of records would show at once.
  await updateSettings(services, { lastExportAt: services.clock.getTime() - 3 * MS_PER_DAY });
  await addDemoDeletions(services);
  await addDemoDirection(services);
  await addDemoLog(services);
  await addDemoRuns(services);
  await addDemoNotes(services);
  await addDemoTasks(services);
}

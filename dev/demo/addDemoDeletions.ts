import { addSampleRun } from '@/dev/testing/addSampleRecords';
import { deleteNote, saveNote } from '@/repositories/notes/notes';
import { createTask, deleteTask } from '@/repositories/planner/tasks';
import { deleteRun } from '@/repositories/runs/runWrites';
import type { Services } from '@/services/createServices';
import { MS_PER_DAY } from '@/shared/domain/localDate';
import { getToday } from '@/shared/domain/timeZone';

/** Fills Recently deleted. */
export async function addDemoDeletions(services: Services): Promise<void> {
  const startedAt = services.clock.getTime() - 200 * MS_PER_DAY;
  const run = { startedAt, distanceMeters: 2400, intervalSeconds: 10 };
  await deleteRun(services, await addSampleRun(services, run));

  const dueDate = getToday(services.clock);
  const task = await createTask(services, { title: 'Return the library books', dueDate });
  await deleteTask(services, task.id);

  const noteId = services.generateId();
  const body = 'Packing list for the coast path, with everything that we forgot the last time\nMap';
  await saveNote(services, noteId, { title: '', body });
  await deleteNote(services, noteId);
}

import { readBytes } from '@/dev/standIns/byteStore';
import { createInputFile } from '@/dev/standIns/memoryFiles';
import { createTestServices } from '@/dev/testing/createTestServices';
import { writeNote } from '@/dev/testing/noteRecords';
import { selectRows } from '@/dev/testing/selectRows';

import { applyRestore } from '../applyRestore';
import { prepareRestore } from '../prepareRestore';
import { listSnapshots } from '../snapshots/listSnapshots';

export async function enableBackups(services) {
  await services.backups.chooseDirectory();
  await services.backups.waitUntilIdle();
}

/** Returns services with the note "First", and one backup of it. */
export async function createBackedUpServices() {
  const services = await createTestServices();
  await writeNote(services, { title: 'First' });
  await enableBackups(services);
  return services;
}

/** The stand-in clock reports each jump as a phone's clock reports a return to the foreground. */
export async function returnAfterHours(services, hourCount) {
  services.clock.advanceSeconds(hourCount * 3600);
  await services.backups.waitUntilIdle();
}

export async function listFileNames(store) {
  return (await store.listFiles()).map(({ name }) => name);
}

export function listDirectoryNames(services) {
  return listFileNames(services.adapters.backupDirectory.files);
}

export async function listStoredSnapshots(services) {
  return (await listSnapshots(services.adapters, services.backups.state.getState())).snapshots;
}

export async function readDirectoryFile(services, name) {
  return createInputFile(name, await readBytes(services.adapters.backupDirectory.files, name));
}

export async function restoreSource(services, source, options?) {
  const restore = await prepareRestore(services, source);
  await applyRestore(services, restore, options).finally(() => restore.deleteCopies());
}

export async function listNoteTitles(services) {
  const notes = await selectRows(services, 'SELECT title FROM Note ORDER BY title');
  return notes.map(({ title }) => title);
}

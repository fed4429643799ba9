import { addSampleRun } from '@/dev/testing/addSampleRecords';
import type { TestServices } from '@/dev/testing/createTestServices';
import { writeNote } from '@/dev/testing/noteRecords';
import { deleteNote } from '@/repositories/notes/notes';
import {
  deleteExpiredRecords,
  deleteRecordsPermanently,
  loadDeletedRecords,
} from '@/repositories/recentlyDeleted/deletedRecords';
import { restoreDeletedRecord } from '@/repositories/recentlyDeleted/restoreDeletedRecord';
import { deleteRun } from '@/repositories/runs/runWrites';
import { MS_PER_DAY } from '@/shared/domain/localDate';

import { RARE_WRITE, type Operation } from './operation';

function requireDeletionId(deletionId: string | null): string {
  if (deletionId === null) {
    throw new Error('The deletion of a stored record returned null');
  }
  return deletionId;
}

async function addDeletedNote(services: TestServices): Promise<string> {
  const noteId = await writeNote(services, { body: 'Buy oats, and a lime for the soup.' });
  return requireDeletionId(await deleteNote(services, noteId));
}

async function addDeletedMarathon(services: TestServices): Promise<string> {
  // Each sample is a day later, so that it is no duplicate of the one before.
  services.clock.advanceSeconds(MS_PER_DAY / 1000);
  const startedAt = services.clock.getTime() - MS_PER_DAY / 4;
  const runId = await addSampleRun(services, {
    startedAt,
    distanceMeters: 42_195,
    intervalSeconds: 1,
  });
  return requireDeletionId(await deleteRun(services, runId));
}

export const RECENTLY_DELETED_OPERATIONS: Operation[] = [
  {
    name: 'loadDeletedRecords',
    kind: 'read',
    async prepare(services) {
      await addDeletedNote(services);
      return () => loadDeletedRecords(services);
    },
  },
  {
    // As at almost every launch, nothing has expired, so this only reads.
    name: 'deleteExpiredRecords',
    kind: 'read',
    prepare: (services) => () => deleteExpiredRecords(services),
  },
  {
    name: 'restoreDeletedNote',
    kind: 'write',
    async prepare(services) {
      const deletionId = await addDeletedNote(services);
      return () => restoreDeletedRecord(services, deletionId);
    },
  },
  {
    name: 'restoreDeletedMarathon',
    ...RARE_WRITE,
    async prepare(services) {
      const deletionId = await addDeletedMarathon(services);
      return () => restoreDeletedRecord(services, deletionId);
    },
  },
  {
    name: 'deleteRecordsPermanently',
    kind: 'write',
    async prepare(services) {
      const deletionId = await addDeletedNote(services);
      return () => deleteRecordsPermanently(services, [deletionId]);
    },
  },
];

import type { Services } from '@/services/createServices';

import type { Activity } from '../activity';
import { joinChunks, MAX_FILE_BYTES } from '../byteChunks';
import { importActivity } from '../importActivity';
import { ImportError } from '../importError';
import { toMemberResult, type ImportResult, type ImportStep } from '../importResult';
import { readActivities } from '../readActivities';
import { isLimitError, type ArchiveLimits } from './archiveLimits';
import type { Member } from './zipMembers';

export interface ArchiveOptions {
  services: Services;
  limits: ArchiveLimits;
  isBulk: boolean;
}

/** Returns the result of a member that failed with `error`, unless that ends the whole archive. */
export function recoverFromError(fileName: string, error: unknown): ImportResult {
  if (isLimitError(error)) {
    throw error;
  }
  return toMemberResult(fileName, error);
}

export function getFileName({ name }: Member): string {
  return name.slice(name.lastIndexOf('/') + 1);
}

export function readMemberBytes(member: Member): Promise<Uint8Array> {
  return member.sizeBytes > MAX_FILE_BYTES
    ? Promise.reject(new ImportError('tooLarge'))
    : joinChunks(member.readChunks());
}

/** The state of one archive's import. Progress is the part of `readableBytes` that is finished. */
export function createArchiveSession(options: ArchiveOptions, readableBytes: number) {
  const { services, limits, isBulk } = options;
  const finishedNames = new Set<string>();
  let finishedBytes = 0;

  return {
    ...options,

    /** Marks a member that was read ahead of its turn, as a catalog or a part of one's activity. */
    markFinished(member: Member): void {
      finishedNames.add(member.name);
    },
    isFinished: (member: Member) => finishedNames.has(member.name),

    addProgress(member: Member): void {
      finishedBytes += member.compressedBytes;
    },
    /** `pendingBytes` is the finished part of a member that is still being read. */
    createStep(results: ImportResult[], pendingBytes = 0): ImportStep {
      return {
        fraction: Math.min(1, (finishedBytes + pendingBytes) / readableBytes || 0),
        results,
      };
    },

    readMemberActivities: async (member: Member) =>
      readActivities(await readMemberBytes(member), limits.countChunks),

    /** Imports what `loadActivities` returns. A failure of either becomes a result. */
    async importActivities(
      fileName: string,
      loadActivities: () => Promise<Activity[]> | Activity[],
    ): Promise<ImportResult[]> {
      const results: ImportResult[] = [];
      try {
        for (const activity of await loadActivities()) {
          results.push(
            await importActivity(services, activity, { fileName, isBulk }).catch((error: unknown) =>
              toMemberResult(fileName, error),
            ),
          );
        }
      } catch (error) {
        results.push(recoverFromError(fileName, error));
      }
      return results;
    },
  };
}

export type ArchiveSession = ReturnType<typeof createArchiveSession>;

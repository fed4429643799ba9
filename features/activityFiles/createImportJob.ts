import { importFiles } from '@/services/activityFiles/importFiles';
import type { Services } from '@/services/createServices';
import type { CachedFile } from '@/shared/types/files';

import { addStep, createProgress, type ImportProgress } from './importProgress';

/** An archive has thousands of steps, and a render for each would slow the import down. */
const REPORT_INTERVAL_MS = 200;

/** One import of `files`, which can be stopped and continued. */
export function createImportJob(
  services: Services,
  files: readonly CachedFile[],
  onProgress: (progress: ImportProgress) => void,
) {
  const steps = importFiles(services, files);
  let progress = createProgress(files.length);
  let isStopRequested = false;

  async function runStep(): Promise<ImportProgress> {
    const next = await steps.next();
    if (next.done) {
      return { ...progress, state: 'finished' };
    }
    const isStopped = isStopRequested && next.value.fraction < 1;
    return { ...addStep(progress, next.value), state: isStopped ? 'stopped' : 'importing' };
  }

  return {
    /** Runs until the end or until `stop`, and returns the progress at that point. */
    async run(): Promise<ImportProgress> {
      isStopRequested = false;
      progress = { ...progress, state: 'importing' };
      onProgress(progress);
      let reportedAt = performance.now();
      while (progress.state === 'importing') {
        const previousFileName = progress.fileName;
        progress = await runStep();
        if (
          progress.fileName !== previousFileName ||
          performance.now() - reportedAt >= REPORT_INTERVAL_MS
        ) {
          reportedAt = performance.now();
          onProgress(progress);
        }
      }
      onProgress(progress);
      return progress;
    },

    /** Takes effect after the current activity. */
    stop(): void {
      isStopRequested = true;
    },

    /** Ends the import for good, and deletes the copies of its files. */
    async dispose(): Promise<void> {
      isStopRequested = true;
      await steps.return(undefined);
    },
  };
}

export type ImportJob = ReturnType<typeof createImportJob>;

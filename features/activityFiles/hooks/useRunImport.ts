import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { runWrite, showLinkedTaskToast, useExclusiveWrite, useServices } from '@/features/core';
import type { CachedFile } from '@/shared/types/files';
import { logError } from '@/shared/utils/errors';

import { createImportJob, type ImportJob } from '../createImportJob';
import type { ImportProgress } from '../importProgress';
import { takeOpenedFiles, useOpenedFileStore } from '../openedFileStore';

const FAILURE_MESSAGE = 'Your files couldn’t be opened. Try again.';

/** Imports picked or opened files. Leaving the screen ends the import after the current activity. */
export function useRunImport() {
  const services = useServices();
  const { filePicker, haptics, keepAwake } = services.adapters;
  const runExclusively = useExclusiveWrite();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const hasOpenedFiles = useOpenedFileStore(({ files }) => files.length > 0);
  const job = useRef<ImportJob | null>(null);
  const isMounted = useRef(false);
  const isImporting = progress?.state === 'importing';

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      job.current?.dispose().catch(logError);
    };
  }, []);

  // A locked phone suspends the app, and an archive of several years takes minutes.
  useEffect(() => (isImporting ? keepAwake.acquireLock() : undefined), [isImporting, keepAwake]);

  async function runJob(previousResultCount: number) {
    const results = (await job.current?.run())?.results.slice(previousResultCount) ?? [];
    if (results.some(({ status }) => status === 'imported')) {
      haptics.playFeedback('success');
    }
    showLinkedTaskToast(
      services,
      results.map((result) => ('linkedTask' in result ? result.linkedTask : null)),
    );
  }

  async function startJob(files: readonly CachedFile[]) {
    if (!isMounted.current) {
      files.forEach((file) => file.deleteCopy());
    } else if (files.length > 0) {
      job.current?.dispose().catch(logError);
      job.current = createImportJob(services, files, setProgress);
      await runJob(0);
    }
  }

  async function pickAndImportFiles() {
    setIsPicking(true);
    await startJob(
      await filePicker.pickFiles({ isMultiple: true }).finally(() => setIsPicking(false)),
    );
  }

  const importOpenedFiles = useEffectEvent(() => {
    void runWrite(() => startJob(takeOpenedFiles()), FAILURE_MESSAGE);
  });

  useEffect(() => {
    if (hasOpenedFiles && !isImporting && !isPicking) {
      importOpenedFiles();
    }
  }, [hasOpenedFiles, isImporting, isPicking]);

  return {
    progress,
    /** True while the system's picker is open, and while the picked files are copied. */
    isPicking,
    startImport: () => void runExclusively(pickAndImportFiles, FAILURE_MESSAGE),
    stopImport: () => job.current?.stop(),
    continueImport: () =>
      void runExclusively(() => runJob(progress?.results.length ?? 0), FAILURE_MESSAGE),
  };
}

import { useEffect, useRef, useState } from 'react';

import { showLinkedTaskToast, useExclusiveWrite, useServices } from '@/features/core';
import { importRunFile, type ImportResult } from '@/services/activityFiles/importRunFile';
import { showToast } from '@/shared/components/overlays/toastStore';
import type { InputFile } from '@/shared/types/files';

export type FileResult = ImportResult & { fileName: string };

export interface ImportProgress {
  fileCount: number;
  finishedFileCount: number;
  /** The file that is being read; null once the import has ended. */
  currentFileName: string | null;
  results: FileResult[];
}

const PICKER_FAILURE_MESSAGE = 'Your files couldn’t be opened. Try again.';

function waitForFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => resolve()));
}

/** Imports picked files one at a time. Stopping or leaving the screen ends after the current one. */
export function useRunImport() {
  const services = useServices();
  const runExclusively = useExclusiveWrite();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const isStopRequested = useRef(false);

  function stopImport() {
    isStopRequested.current = true;
  }

  useEffect(() => stopImport, []);

  // A locked phone suspends the app, and an archive of several years takes minutes.
  const isImporting = progress !== null && progress.currentFileName !== null;
  const { keepAwake } = services.adapters;
  useEffect(() => (isImporting ? keepAwake.acquireLock() : undefined), [isImporting, keepAwake]);

  async function importFiles(files: InputFile[]) {
    const fileCount = files.length;
    let results: FileResult[] = [];
    let finishedFileCount = 0;
    for (const file of files) {
      if (isStopRequested.current) {
        showToast(`Import stopped after ${finishedFileCount} of ${fileCount} files`);
        break;
      }
      const fileName = await file.readName();
      setProgress({ fileCount, finishedFileCount, currentFileName: fileName, results });
      // Reading a FIT file blocks JavaScript, so the progress is drawn first.
      await waitForFrame();
      const fileResults = await importRunFile(services, file);
      results = results.concat(fileResults.map((result) => ({ ...result, fileName })));
      finishedFileCount += 1;
    }
    setProgress({ fileCount, finishedFileCount, currentFileName: null, results });

    const importedResults = results.filter((result) => result.status === 'imported');
    if (importedResults.length > 0) {
      services.adapters.haptics.playFeedback('success');
    }
    showLinkedTaskToast(
      services,
      importedResults.map(({ linkedTask }) => linkedTask),
    );
  }

  async function pickAndImportFiles() {
    isStopRequested.current = false;
    const files = await services.adapters.filePicker.pickFiles({ isMultiple: true });
    if (files.length > 0) {
      await importFiles(files);
    }
  }

  return {
    progress,
    isImporting,
    startImport: () => void runExclusively(pickAndImportFiles, PICKER_FAILURE_MESSAGE),
    stopImport,
  };
}

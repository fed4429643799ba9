import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/features/core';
import type { ProgressOptions } from '@/shared/types/progress';
import { getUserMessage, logError } from '@/shared/utils/errors';

interface CancelableJob {
  /** Null unless the job has reported progress and is still running. */
  percent: number | null;
  /** Why the last job failed. Cancellation is not a failure. */
  errorMessage: string | null;
  /** Ignored while a job is running, as in a double tap. */
  startJob: (
    job: (options: Required<ProgressOptions>) => Promise<void>,
    failureMessage: string,
  ) => void;
  cancelJob: () => void;
}

/** Runs one long job at a time, and cancels it when the screen closes. */
export function useCancelableJob(): CancelableJob {
  const controllerRef = useRef<AbortController | null>(null);
  const [percent, setPercent] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  // A locked phone suspends the app, and years of runs outlast the screen timeout.
  const isRunning = percent !== null;
  const { keepAwake } = useServices().adapters;
  useEffect(() => (isRunning ? keepAwake.acquireLock() : undefined), [isRunning, keepAwake]);

  return {
    percent,
    errorMessage,
    cancelJob: () => controllerRef.current?.abort(),
    startJob(job, failureMessage) {
      if (controllerRef.current) {
        return;
      }
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setErrorMessage(null);
      // Whole percents limit a job to 100 renders.
      job({ signal, onProgress: (fraction) => setPercent(Math.floor(fraction * 100)) })
        .catch((error: unknown) => {
          if (error !== signal.reason) {
            logError(error);
            setErrorMessage(getUserMessage(error, failureMessage));
          }
        })
        .finally(() => {
          controllerRef.current = null;
          setPercent(null);
        });
    },
  };
}

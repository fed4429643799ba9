/** Observes and cancels a long operation. A canceled operation rejects with the signal's reason. */
export interface ProgressOptions {
  signal?: AbortSignal;
  /** `fraction` rises from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export type SerialQueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs jobs one at a time, in call order. */
export function createSerialQueue(): SerialQueue {
  let previousJob: Promise<unknown> = Promise.resolve();
  return (job) => {
    // The caller of the previous job receives its rejection; the next job runs either way.
    const result = previousJob.then(job, job);
    previousJob = result;
    return result;
  };
}

import type { TestServices } from '@/dev/testing/createTestServices';

/**
 * The data work behind one screen read or one user action. The benchmark, the query plan test and
 * the fault test each run every operation.
 */
export interface Operation {
  name: string;
  kind: 'read' | 'write';
  /** The limit with ten years of data. Default: 16, one frame. From 1,000 it is sampled once. */
  budgetMs?: number;
  /** False if the cost may grow with the data. Defaults to true. */
  isBounded?: boolean;
  /** True if the operation destroys the generated data, so each measurement needs a new copy. */
  needsFreshDatabase?: boolean;
  /**
   * Selects or creates what the operation needs, and returns the function to measure. Runs before
   * every measurement, on a database that holds generated data and the effects of earlier runs.
   */
  prepare: (services: TestServices) => Promise<Measured> | Measured;
}

type Measured = () => Promise<unknown>;

/** For a write that users seldom make, and whose cost follows the number of rows it changes. */
export const RARE_WRITE = { kind: 'write', budgetMs: 150, isBounded: false } as const;

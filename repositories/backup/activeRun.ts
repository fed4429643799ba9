import { defineQuery } from '@/repositories/defineQuery';
import { UserError } from '@/shared/utils/errors';

import type { Reader } from '../database';
import { selectActiveRun } from '../runs/runRows';

export const ACTIVE_RUN_MESSAGE =
  'Export and restore would hold up the recording, so they’re unavailable until you end your run.';

async function selectHasActiveRun(reader: Reader): Promise<boolean> {
  return (await selectActiveRun(reader)) !== null;
}

export const loadHasActiveRun = defineQuery(['runs'], ({ database }): Promise<boolean> =>
  database.read(selectHasActiveRun),
);

/** Export and restore hold the only connection, which the recorder needs for every fix. */
export async function assertNoActiveRun(reader: Reader): Promise<void> {
  if (await selectHasActiveRun(reader)) {
    throw new UserError(ACTIVE_RUN_MESSAGE);
  }
}

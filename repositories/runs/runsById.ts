import type { RunListItem } from '@/shared/domain/runs/run';

import { defineQuery } from '../defineQuery';
import { selectRuns } from './runRows';

/** Returns each of `runIds` with its run, or with null if that has been deleted. */
export const loadRunsById = defineQuery(
  ['runs'],
  async ({ database }, runIds: string[]): Promise<Record<string, RunListItem | null>> => {
    const runs = await database.read((reader) =>
      selectRuns(reader, 'WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(runIds)]),
    );
    const runsById = new Map(runs.map((run) => [run.id, run]));
    return Object.fromEntries(runIds.map((id) => [id, runsById.get(id) ?? null]));
  },
);

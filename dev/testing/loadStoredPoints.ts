import type { RepositoryContext } from '@/repositories/database';
import { decodePoints } from '@/repositories/runs/pointBytes';
import { BLOCK_COLUMNS, type BlockRow } from '@/repositories/runs/runPoints';

/** Returns the points of every run, each with its `runKey`. */
export async function loadStoredPoints({ database }: RepositoryContext) {
  const rows = await database.read((reader) =>
    reader.getAll<BlockRow>(`SELECT ${BLOCK_COLUMNS} FROM RunPointBlock ORDER BY 1, 2, 3`),
  );
  return rows.flatMap(({ runKey, segment, pointBytes }) =>
    decodePoints(pointBytes, segment).map((point) => ({ ...point, runKey })),
  );
}

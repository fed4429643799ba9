import type { RunPoint } from '@/shared/domain/runs/run';
import { getWindowStart } from '@/shared/domain/runs/sampleBlock';

import type { Reader, Transaction } from '../database';

import { BYTES_PER_POINT, decodePoints, encodePoints } from './pointBytes';

const BLOCKS_PER_STATEMENT = 100;

export const BLOCK_COLUMNS = 'runKey, segment, windowStart, pointBytes';

export const SELECT_POINT_COUNT = `SELECT total(length(pointBytes)) / ${BYTES_PER_POINT} AS pointCount
  FROM RunPointBlock`;

export type BlockRow = {
  runKey: number;
  segment: number;
  windowStart: number;
  pointBytes: Uint8Array;
};

interface Block extends Pick<BlockRow, 'segment' | 'windowStart'> {
  points: RunPoint[];
}

export class DuplicatePointError extends Error {}

/** Returns a run's points in the windows from that of `fromTime`, ordered by segment and time. */
export async function selectRunPoints(
  reader: Reader,
  runKey: number,
  fromTime = 0,
): Promise<RunPoint[]> {
  const rows = await reader.getAll<BlockRow>(
    `SELECT ${BLOCK_COLUMNS} FROM RunPointBlock WHERE runKey = ? AND windowStart >= ?
     ORDER BY segment, windowStart`,
    [runKey, getWindowStart(fromTime)],
  );
  const points: RunPoint[] = [];
  for (const { pointBytes, segment } of rows) {
    decodePoints(pointBytes, segment, points);
  }
  return points;
}

function groupIntoBlocks(points: readonly RunPoint[]): Block[] {
  const blocksByKey = new Map<string, Block>();
  let block: Block | undefined;
  for (const point of points) {
    const { segment } = point;
    const windowStart = getWindowStart(point.t);
    if (block?.segment !== segment || block.windowStart !== windowStart) {
      const key = `${segment} ${windowStart}`;
      block = blocksByKey.get(key) ?? { segment, windowStart, points: [] };
      blocksByKey.set(key, block);
    }
    block.points.push(point);
  }
  return [...blocksByKey.values()];
}

function findUnorderedPoint(points: readonly RunPoint[]): RunPoint | undefined {
  let previousTime = -Infinity;
  for (const point of points) {
    if (point.t <= previousTime) {
      return point;
    }
    previousTime = point.t;
  }
  return undefined;
}

/** Returns the bytes of `block` together with its stored points, ordered by time. */
function mergeBlock(block: Block, storedRows: readonly BlockRow[]): Uint8Array {
  const storedRow = storedRows.find(
    ({ segment, windowStart }) => segment === block.segment && windowStart === block.windowStart,
  );
  const points = storedRow
    ? decodePoints(storedRow.pointBytes, block.segment).concat(block.points)
    : block.points;
  // Only a backup that another program rearranged is out of order.
  if (findUnorderedPoint(points)) {
    const duplicate = findUnorderedPoint(points.sort((first, second) => first.t - second.t));
    if (duplicate) {
      throw new DuplicatePointError(
        `Segment ${block.segment} has two points with t ${duplicate.t}`,
      );
    }
  }
  return encodePoints(points);
}

async function storeBlocks(transaction: Transaction, runKey: number, blocks: readonly Block[]) {
  const storedRows = await transaction.getAll<BlockRow>(
    `SELECT ${BLOCK_COLUMNS} FROM json_each(?) CROSS JOIN RunPointBlock
     WHERE runKey = ? AND segment = value ->> 0 AND windowStart = value ->> 1`,
    [JSON.stringify(blocks.map(({ segment, windowStart }) => [segment, windowStart])), runKey],
  );
  await transaction.run(
    `INSERT INTO RunPointBlock (${BLOCK_COLUMNS}) VALUES ${blocks.map(() => '(?, ?, ?, ?)').join()}
     ON CONFLICT DO UPDATE SET pointBytes = excluded.pointBytes`,
    blocks.flatMap((block) => [
      runKey,
      block.segment,
      block.windowStart,
      mergeBlock(block, storedRows),
    ]),
  );
}

/**
 * Adds `points`, in any order, to a run. Throws a `DuplicatePointError` if a segment would have
 * two points with the same time.
 */
export async function insertRunPoints(
  transaction: Transaction,
  runKey: number,
  points: readonly RunPoint[],
): Promise<void> {
  const blocks = groupIntoBlocks(points);
  for (let index = 0; index < blocks.length; index += BLOCKS_PER_STATEMENT) {
    await storeBlocks(transaction, runKey, blocks.slice(index, index + BLOCKS_PER_STATEMENT));
  }
}

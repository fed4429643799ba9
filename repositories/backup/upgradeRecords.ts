import type { Transaction } from '../database';
import type { RecordUpgrade } from '../migrations/migrationStep';
import { VERSION_2_RECORD_UPGRADES } from '../migrations/version2';

/** `RECORD_UPGRADES[n - 1]` upgrades the records of backup version n to n + 1. */
const RECORD_UPGRADES: readonly RecordUpgrade[][] = [VERSION_2_RECORD_UPGRADES];

/**
 * Completes the restored records of a backup of `version`. A field that the file lacks already
 * has its schema's default, and these steps derive the values that need more than a default.
 */
export async function upgradeRecords(transaction: Transaction, version: number): Promise<void> {
  for (const upgrade of RECORD_UPGRADES.slice(version - 1).flat()) {
    await upgrade(transaction);
  }
}

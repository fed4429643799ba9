import { MS_PER_MINUTE } from '@/shared/domain/localDate';
import { MAX_MEDITATION_MINUTES } from '@/shared/domain/meditation/meditationTimer';

import type { Transaction } from '../database';

/** A restored timer that began longer ago than a session can last is not running any more. */
export async function deleteStaleTimer(transaction: Transaction, now: number): Promise<void> {
  const timer = await transaction.getFirst<{ startedAt: number }>(
    'SELECT startedAt FROM MeditationTimer',
  );
  if (timer && now - timer.startedAt > MAX_MEDITATION_MINUTES * MS_PER_MINUTE) {
    await transaction.run('DELETE FROM MeditationTimer');
  }
}

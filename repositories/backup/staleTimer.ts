import { roundTimerDuration } from '@/shared/domain/meditation/meditationSession';

import type { Transaction } from '../database';

/** A restored timer that began longer ago than a session can last is not running any more. */
export async function deleteStaleTimer(transaction: Transaction, now: number): Promise<void> {
  const timer = await transaction.getFirst<{ startedAt: number }>(
    'SELECT startedAt FROM MeditationTimer',
  );
  if (timer && roundTimerDuration(now - timer.startedAt) === 'tooLong') {
    await transaction.run('DELETE FROM MeditationTimer');
  }
}

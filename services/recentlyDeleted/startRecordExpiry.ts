import type { RepositoryContext } from '@/repositories/database';
import { deleteExpiredRecords } from '@/repositories/recentlyDeleted/deletedRecords';
import type { LocalDate } from '@/shared/domain/localDate';
import { getToday } from '@/shared/domain/timeZone';
import { logError } from '@/shared/utils/errors';

/** Deletes expired records now, and at the first return to the foreground of each later day. */
export async function startRecordExpiry(context: RepositoryContext): Promise<void> {
  let checkedDate: LocalDate | null = null;

  async function expireRecords() {
    const today = getToday(context.clock);
    if (today !== checkedDate) {
      checkedDate = today;
      await deleteExpiredRecords(context).catch(logError);
    }
  }

  context.clock.onChange(() => void expireRecords());
  await expireRecords();
}

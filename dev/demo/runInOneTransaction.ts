import { TABLE_GROUPS } from '@/repositories/database';
import type { Services } from '@/services/createServices';

/**
 * Runs `body` with services whose reads and writes share one transaction. The visible screen then
 * reloads once instead of after each of several hundred writes.
 */
export function runInOneTransaction(
  services: Services,
  body: (transactionServices: Services) => Promise<void>,
): Promise<void> {
  return services.database.write(TABLE_GROUPS, (transaction) =>
    body({
      ...services,
      database: {
        ...services.database,
        read: (query) => query(transaction),
        write: (_groups, mutation) => mutation(transaction),
      },
    }),
  );
}

import type { TestServices } from '@/dev/testing/createTestServices';
import {
  deleteMantra,
  loadLongestStreak,
  loadMantraReadDates,
  loadMantraStatus,
  loadMantraText,
  markMantraRead,
  saveMantra,
} from '@/repositories/mantra/mantra';
import { getPeriodRange } from '@/shared/domain/localDate';
import { getToday } from '@/shared/domain/timeZone';

import type { Operation } from './operation';

function deleteTodayRead({ database, clock }: TestServices) {
  return database.write(['mantra'], (transaction) =>
    transaction.run('DELETE FROM MantraRead WHERE date = ?', [getToday(clock)]),
  );
}

/** Adds a read on every day since the first one, which gives the longest possible streak. */
function fillReadGaps({ database, clock }: TestServices) {
  return database.write(['mantra'], (transaction) =>
    transaction.run(
      `WITH RECURSIVE Day (date) AS (
         SELECT min(date) FROM MantraRead
         UNION ALL SELECT date(date, '+1 day') FROM Day WHERE date < ?
       )
       INSERT OR IGNORE INTO MantraRead (date, readAt) SELECT date, unixepoch(date) * 1000 FROM Day`,
      [getToday(clock)],
    ),
  );
}

export const MANTRA_OPERATIONS: Operation[] = [
  {
    name: 'loadMantraStatus',
    kind: 'read',
    prepare: (services) => () => loadMantraStatus(services, getToday(services.clock)),
  },
  {
    // An all-time figure: the current streak began with the first read.
    name: 'loadUnbrokenStreak',
    kind: 'read',
    isBounded: false,
    async prepare(services) {
      await fillReadGaps(services);
      return () => loadMantraStatus(services, getToday(services.clock));
    },
  },
  {
    name: 'loadLongestStreak',
    kind: 'read',
    isBounded: false,
    prepare: (services) => () => loadLongestStreak(services),
  },
  {
    name: 'loadMantraReadDates',
    kind: 'read',
    prepare: (services) => () =>
      loadMantraReadDates(services, getPeriodRange(getToday(services.clock), 'month')),
  },
  { name: 'loadMantraText', kind: 'read', prepare: (services) => () => loadMantraText(services) },
  {
    name: 'saveMantra',
    kind: 'write',
    prepare: (services) => () => saveMantra(services, 'One step at a time.'),
  },
  {
    name: 'deleteMantra',
    kind: 'write',
    async prepare(services) {
      await saveMantra(services, 'One step at a time.');
      return () => deleteMantra(services);
    },
  },
  {
    name: 'markMantraRead',
    kind: 'write',
    async prepare(services) {
      await deleteTodayRead(services);
      return () => markMantraRead(services);
    },
  },
];

import type { TestServices } from '@/dev/testing/createTestServices';
import {
  deleteMeditationSession,
  loadMeditationSession,
  loadMeditationSessions,
  loadMeditationTotals,
  saveMeditationSession,
} from '@/repositories/meditation/sessions';
import {
  discardMeditationTimer,
  loadMeditationTimer,
  saveEndedMeditationTimer,
  saveMeditationTimer,
  setMeditationPaused,
  startMeditationTimer,
  stopMeditationTimer,
} from '@/repositories/meditation/timer';
import { MS_PER_MINUTE } from '@/shared/domain/localDate';
import { getInitialDateTime } from '@/shared/domain/recordTime';
import { getToday } from '@/shared/domain/timeZone';

import type { Operation } from './operation';

const FIRST_PAGE = { after: null, limit: 40 };

/** Returns the last session of the first page. */
async function loadSampleSession(services: TestServices) {
  const session = (await loadMeditationSessions(services, FIRST_PAGE)).at(-1);
  if (!session) {
    throw new Error('The database must hold at least one MeditationSession');
  }
  return session;
}

function createInput({ clock }: TestServices) {
  return { dateTime: getInitialDateTime(clock, null), minutes: 15, note: 'Body scan' };
}

/** Returns a write that runs on a timer that started 20 minutes ago. */
function createTimerOperation(
  name: string,
  write: (services: TestServices) => Promise<unknown>,
  plannedMinutes: number | null = null,
): Operation {
  return {
    name,
    kind: 'write',
    async prepare(services) {
      await discardMeditationTimer(services);
      await startMeditationTimer(services, { plannedMinutes });
      // The player keeps the real clock, so that it does not save the session first.
      await services.meditationPlayer.synchronize();
      const laterTime = services.clock.getTime() + 20 * MS_PER_MINUTE;
      return () => write({ ...services, clock: { ...services.clock, getTime: () => laterTime } });
    },
  };
}

export const MEDITATION_OPERATIONS: Operation[] = [
  {
    name: 'loadMeditationSessions',
    kind: 'read',
    prepare: (services) => () => loadMeditationSessions(services, FIRST_PAGE),
  },
  {
    name: 'loadMeditationSessionsNextPage',
    kind: 'read',
    async prepare(services) {
      const after = await loadSampleSession(services);
      return () => loadMeditationSessions(services, { ...FIRST_PAGE, after });
    },
  },
  {
    name: 'loadMeditationSession',
    kind: 'read',
    async prepare(services) {
      const { id } = await loadSampleSession(services);
      return () => loadMeditationSession(services, id);
    },
  },
  {
    name: 'loadMeditationTotals',
    kind: 'read',
    isBounded: false,
    prepare: (services) => () => loadMeditationTotals(services, getToday(services.clock)),
  },
  {
    name: 'loadMeditationTimer',
    kind: 'read',
    prepare: (services) => () => loadMeditationTimer(services),
  },
  {
    name: 'createMeditationSession',
    kind: 'write',
    prepare: (services) => () =>
      saveMeditationSession(services, services.generateId(), createInput(services)),
  },
  {
    name: 'updateMeditationSession',
    kind: 'write',
    async prepare(services) {
      const { id } = await loadSampleSession(services);
      return () => saveMeditationSession(services, id, createInput(services));
    },
  },
  {
    name: 'deleteMeditationSession',
    kind: 'write',
    async prepare(services) {
      const id = services.generateId();
      await saveMeditationSession(services, id, createInput(services));
      return () => deleteMeditationSession(services, id);
    },
  },
  {
    name: 'startMeditationTimer',
    kind: 'write',
    async prepare(services) {
      await discardMeditationTimer(services);
      return () => startMeditationTimer(services);
    },
  },
  createTimerOperation('stopMeditationTimer', stopMeditationTimer),
  createTimerOperation('saveEndedMeditationTimer', saveEndedMeditationTimer, 15),
  createTimerOperation('pauseMeditationTimer', (services) => setMeditationPaused(services, true)),
  createTimerOperation('discardMeditationTimer', discardMeditationTimer),
  createTimerOperation('saveMeditationTimer', (services) =>
    saveMeditationTimer(services, createInput(services)),
  ),
];

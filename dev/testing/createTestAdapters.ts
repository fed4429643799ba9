import { randomUUID } from 'node:crypto';

import { createAdjustableClock } from '@/dev/standIns/adjustableClock';
import { createSqlJsStorage } from '@/dev/standIns/createSqlJsStorage';
import { createFaultInjector } from '@/dev/standIns/faultInjector';
import { createMemoryCues, createMemoryKeepAwake } from '@/dev/standIns/memoryCues';
import { createMemoryFilePicker, createMemoryFileSharing } from '@/dev/standIns/memoryFiles';
import {
  createMemoryIncomingFiles,
  createMemoryTemporaryFiles,
} from '@/dev/standIns/memoryImportFiles';
import { createMemoryLocation } from '@/dev/standIns/memoryLocation';
import { createMemoryMeditationAudio } from '@/dev/standIns/memoryMeditationAudio';
import { createMemoryNotifications } from '@/dev/standIns/memoryNotifications';
import { createMemoryWatchInbox } from '@/dev/standIns/memoryWatchInbox';
import { openSqlJsConnection } from '@/dev/standIns/sqlJsConnection';
import type { Adapters } from '@/shared/types/adapters';

export interface TestOptions {
  /** Epoch milliseconds or an ISO 8601 string with an offset. Default: Monday 2027-01-11 09:00Z. */
  time?: number | string;
  timeZone?: string;
  /** The content of an existing database file. */
  databaseBytes?: Uint8Array;
}

/** Returns stand-ins that run in Node: real SQLite in memory, and a stopped clock. */
export async function createTestAdapters(options: TestOptions = {}) {
  const { time = '2027-01-11T09:00:00Z', timeZone = 'UTC', databaseBytes } = options;
  const connection = await openSqlJsConnection(databaseBytes);
  const faults = createFaultInjector();
  const anchorTime = new Date(time).getTime();
  const clock = createAdjustableClock({ anchorTime, anchorSystemTime: 0, rate: 0, timeZone });

  const adapters = {
    ...createSqlJsStorage(connection),
    openConnection: () => Promise.resolve(faults.wrapConnection(connection)),
    clock,
    generateId: (): string => randomUUID(),
    getLocale: () => ({ languageTag: 'en-GB', uses24HourClock: true }),
    location: createMemoryLocation('always'),
    watchInbox: createMemoryWatchInbox(),
    cues: createMemoryCues(),
    meditationAudio: createMemoryMeditationAudio(),
    notifications: createMemoryNotifications(clock),
    keepAwake: createMemoryKeepAwake(),
    haptics: { playFeedback: () => undefined },
    systemAppearance: { setAppearance: () => undefined },
    filePicker: createMemoryFilePicker(),
    fileSharing: createMemoryFileSharing(),
    incomingFiles: createMemoryIncomingFiles(),
    temporaryFiles: createMemoryTemporaryFiles(),
    photoPicker: { pickPhoto: () => Promise.resolve({ status: 'canceled' }) },
    viewCapture: { capturePng: () => Promise.resolve(new Uint8Array()) },
    TimePicker: () => null,
  } satisfies Adapters;
  return { ...adapters, connection, faults };
}

export type TestAdapters = Awaited<ReturnType<typeof createTestAdapters>>;

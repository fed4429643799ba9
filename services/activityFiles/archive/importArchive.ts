import type { Services } from '@/services/createServices';
import type { InputFile } from '@/shared/types/files';

import type { ImportOptions } from '../importActivity';
import { ImportError } from '../importError';
import type { ImportResult, ImportStep } from '../importResult';
import { isOtherSport } from '../sports';
import { createArchiveLimits, MAX_NESTING_DEPTH } from './archiveLimits';
import {
  createArchiveSession,
  getFileName,
  readMemberBytes,
  recoverFromError,
  type ArchiveOptions,
  type ArchiveSession,
} from './archiveSession';
import { importHealthExport } from './importHealthExport';
import { getDirectoryPrefix, getMemberKind, indexArchive } from './indexArchive';
import { applyStravaRow, createStravaActivity, readStravaList, type StravaRow } from './stravaList';
import { listMembers, type Member } from './zipMembers';

/** The part of a nested archive's progress that its extraction takes. */
const EXTRACTION_FRACTION = 0.2;

/** The rows that still await their file, by its member's name or, without one, by a unique key. */
type PendingRows = Map<string | symbol, StravaRow>;

async function addStravaRows(session: ArchiveSession, member: Member, rows: PendingRows) {
  session.markFinished(member);
  session.addProgress(member);
  for (const row of await readStravaList(await readMemberBytes(member))) {
    rows.set(row.fileName ? getDirectoryPrefix(member.name) + row.fileName : Symbol(), row);
  }
}

function importMember(session: ArchiveSession, member: Member, row: StravaRow | undefined) {
  const fileName = getFileName(member);
  if (row && isOtherSport(row.sport)) {
    return [{ fileName, status: 'otherSport' } as const];
  }
  return session.importActivities(fileName, async () => {
    const activities = await session.readMemberActivities(member);
    // A row cannot describe each part of a multisport file.
    return row && activities.length === 1
      ? activities.map((activity) => applyStravaRow(activity, row))
      : activities;
  });
}

function importRow(
  session: ArchiveSession,
  row: StravaRow,
): ImportResult[] | Promise<ImportResult[]> {
  const fileName = row.name || 'activities.csv';
  return isOtherSport(row.sport)
    ? [{ fileName, status: 'otherSport' }]
    : session.importActivities(fileName, () => [createStravaActivity(row)]);
}

/** A compressed member has no random access, so a nested archive is read from a temporary copy. */
async function* importNestedArchive(
  session: ArchiveSession,
  member: Member,
  depth: number,
): AsyncGenerator<ImportStep> {
  if (depth > MAX_NESTING_DEPTH) {
    throw new ImportError('nestedTooDeep');
  }
  const createStep = (results: ImportResult[], fraction: number) =>
    session.createStep(results, fraction * member.compressedBytes);
  const copy = session.services.adapters.temporaryFiles.createFile();
  try {
    for await (const chunk of member.readChunks()) {
      await copy.append(chunk);
      yield createStep([], (EXTRACTION_FRACTION * copy.sizeBytes) / member.sizeBytes);
    }
    for await (const { results, fraction } of importMembers(session, copy, depth)) {
      yield createStep(results, EXTRACTION_FRACTION + (1 - EXTRACTION_FRACTION) * fraction);
    }
  } finally {
    copy.deleteCopy();
  }
}

/** Passes `steps` through, and ends with a result for `member` if they fail. */
async function* recoverSteps(
  session: ArchiveSession,
  member: Member,
  steps: AsyncGenerator<ImportStep>,
): AsyncGenerator<ImportStep> {
  try {
    yield* steps;
  } catch (error) {
    session.markFinished(member);
    yield session.createStep([recoverFromError(getFileName(member), error)]);
  }
}

async function* importCatalog(
  session: ArchiveSession,
  file: InputFile,
  member: Member,
  rows: PendingRows,
): AsyncGenerator<ImportStep> {
  if (getMemberKind(member) === 'stravaList') {
    await addStravaRows(session, member, rows);
  } else {
    yield* importHealthExport(session, file, member);
  }
}

async function* importMembers(
  { services, limits, isBulk }: ArchiveOptions,
  file: InputFile,
  depth: number,
): AsyncGenerator<ImportStep> {
  const { catalogs, readableCount, readableBytes } = await indexArchive(file, limits);
  const session = createArchiveSession(
    { services, limits, isBulk: isBulk || readableCount > 1 || catalogs.length > 0 },
    readableBytes,
  );
  const rows: PendingRows = new Map();
  for (const member of catalogs) {
    yield* recoverSteps(session, member, importCatalog(session, file, member, rows));
  }
  for await (const member of listMembers(file)) {
    const kind = getMemberKind(member);
    if (session.isFinished(member)) {
      continue;
    } else if (kind === 'archive') {
      yield* recoverSteps(session, member, importNestedArchive(session, member, depth + 1));
      session.addProgress(member);
    } else if (kind === 'activity') {
      const results = await importMember(session, member, rows.get(member.name));
      rows.delete(member.name);
      session.addProgress(member);
      yield session.createStep(results);
    } else {
      yield session.createStep([{ fileName: getFileName(member), status: 'otherFile' }]);
    }
  }
  for (const row of rows.values()) {
    yield session.createStep(await importRow(session, row));
  }
}

/** Imports every activity in a ZIP archive. Throws if the archive itself is corrupt or beyond a limit. */
export async function* importArchive(
  services: Services,
  file: InputFile,
  { isBulk }: ImportOptions,
): AsyncGenerator<ImportStep> {
  const limits = createArchiveLimits(file.sizeBytes);
  let hasListedResult = false;
  for await (const step of importMembers({ services, limits, isBulk }, file, 0)) {
    hasListedResult ||= step.results.some(
      ({ status }) => status !== 'otherSport' && status !== 'otherFile',
    );
    yield step;
  }
  if (!hasListedResult) {
    throw new ImportError('noArchivedActivity');
  }
}

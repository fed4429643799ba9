import type { InputFile } from '@/shared/types/files';

import { ImportError } from '../importError';
import type { ArchiveLimits } from './archiveLimits';
import { listMembers, type Member } from './zipMembers';

type MemberKind = 'activity' | 'archive' | 'stravaList' | 'xml' | 'other';

// The first match decides. macOS adds a "._" file beside each file that it zips.
const MEMBER_KINDS: readonly [pattern: RegExp, kind: MemberKind][] = [
  [/(^|\/)\._[^/]*$/, 'other'],
  [/\.(gpx|tcx|fit)(\.gz)?$/i, 'activity'],
  [/\.zip$/i, 'archive'],
  [/(^|\/)activities\.csv$/i, 'stravaList'],
  // The name of Apple Health's export.xml is translated.
  [/\.xml$/i, 'xml'],
];

/** Goes by the name, so that photos are not even read. */
export function getMemberKind({ name }: Member): MemberKind {
  return MEMBER_KINDS.find(([pattern]) => pattern.test(name))?.[1] ?? 'other';
}

/** Returns the part of a member's name up to and including its last slash. */
export function getDirectoryPrefix(name: string): string {
  return name.slice(0, name.lastIndexOf('/') + 1);
}

interface ArchiveIndex {
  /** Members that may describe the others: Strava's list, and XML files. */
  catalogs: Member[];
  /** The number of members that are activity files, archives or catalogs. */
  readableCount: number;
  /** The compressed size of those members, which progress is measured against. */
  readableBytes: number;
}

/** Reads the archive's directory, and throws if it is beyond `limits`. */
export async function indexArchive(file: InputFile, limits: ArchiveLimits): Promise<ArchiveIndex> {
  const index: ArchiveIndex = { catalogs: [], readableCount: 0, readableBytes: 0 };
  for await (const member of listMembers(file, (entryCount) => limits.addMembers(entryCount))) {
    const kind = getMemberKind(member);
    if (kind === 'other') {
      continue;
    }
    if (member.isEncrypted) {
      throw new ImportError('encrypted');
    }
    limits.addExpandedBytes(member.sizeBytes);
    index.readableCount += 1;
    index.readableBytes += member.compressedBytes;
    if (kind === 'stravaList' || kind === 'xml') {
      index.catalogs.push(member);
    }
  }
  return index;
}

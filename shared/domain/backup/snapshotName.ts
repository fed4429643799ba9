/** An automatic backup, or the safety copy that precedes a restore or a migration. */
export type SnapshotKind = 'backup' | 'restore' | 'migration';

export interface SnapshotInfo {
  name: string;
  kind: SnapshotKind;
  createdAt: number;
}

const PREFIXES: Record<SnapshotKind, string> = {
  backup: 'backup',
  restore: 'before-restore',
  migration: 'before-update',
};

// The end is open, because a download or a sync conflict adds text such as " (1)".
const NAME_PATTERN = /^daystride-([a-z-]+)-(\d{4}-\d\d-\d\d)T(\d\d)(\d\d)(\d\d)Z.*\.sqlite$/;

const CHECKSUM_PATTERN = /^daystride-.*Z-\w+\.([0-9a-f]{8})\b/;

/**
 * Returns a name such as `daystride-backup-2027-01-21T071204Z-9f86d081.sqlite`. The part of
 * `uniqueId` keeps two phones that share a directory from choosing the same name.
 */
export function createSnapshotName(kind: SnapshotKind, time: number, uniqueId: string): string {
  const timestamp = new Date(time).toISOString().replace(/:|\.\d+/g, '');
  return `daystride-${PREFIXES[kind]}-${timestamp}-${uniqueId.slice(-8)}.sqlite`;
}

/** SQLite cannot detect a changed byte inside a value, so a backup's name carries its checksum. */
export function addChecksum(name: string, hexDigest: string): string {
  return name.replace(/\.sqlite$/, `.${hexDigest.slice(0, 8)}.sqlite`);
}

/** Also true for a name without a checksum. */
export function matchesChecksum(name: string, hexDigest: string): boolean {
  return hexDigest.startsWith(CHECKSUM_PATTERN.exec(name)?.[1] ?? '');
}

/** Returns null for the name of any other file. */
export function parseSnapshotName(name: string): SnapshotInfo | null {
  const [, prefix, date, ...timeParts] = NAME_PATTERN.exec(name) ?? [];
  const kind = (Object.keys(PREFIXES) as SnapshotKind[]).find((key) => PREFIXES[key] === prefix);
  const createdAt = Date.parse(`${String(date)}T${timeParts.join(':')}Z`);
  return kind && !Number.isNaN(createdAt) ? { name, kind, createdAt } : null;
}

/** Returns the snapshots among `files`, newest first. */
export function filterSnapshots<File extends { name: string }>(
  files: readonly File[],
): (File & SnapshotInfo)[] {
  return files
    .flatMap((file) => {
      const info = parseSnapshotName(file.name);
      return info ? [{ ...file, ...info }] : [];
    })
    .sort((first, second) => second.createdAt - first.createdAt);
}

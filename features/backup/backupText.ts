import type { BackupFailureCode } from '@/services/backup/automatic/backupState';
import type { SnapshotInfo } from '@/shared/domain/backup/snapshotName';
import type { Formatter } from '@/shared/domain/formatter';
import type { LocalDate } from '@/shared/domain/localDate';
import { toLocalDateTime } from '@/shared/domain/timeZone';
import { formatPastTime } from '@/shared/utils/formatRecordDate';

export interface LocalFormat {
  formatter: Formatter;
  timeZone: string;
  today: LocalDate;
}

interface FailureText {
  /** Names the cause in one line. */
  title: string;
  message: string;
  recoveryAction: 'chooseDirectory' | 'backUpNow';
}

export const FAILURE_TEXTS: Record<BackupFailureCode, FailureText> = {
  directoryMissing: {
    title: 'The backup folder is gone',
    message: 'It was moved or deleted. Choose a folder to carry on.',
    recoveryAction: 'chooseDirectory',
  },
  accessDenied: {
    title: 'No access to the backup folder',
    message: 'Choose the folder again to allow access.',
    recoveryAction: 'chooseDirectory',
  },
  diskFull: {
    title: 'No space for a backup',
    message: 'Free up space on your phone or in the folder, then try again.',
    recoveryAction: 'backUpNow',
  },
  unknown: {
    title: 'The last backup didn’t finish',
    message: 'Try again, or choose another folder.',
    recoveryAction: 'backUpNow',
  },
};

export const RECOVERY_LABELS = { chooseDirectory: 'Choose folder', backUpNow: 'Try again' };

const BYTES_PER_MEGABYTE = 1e6;
const MIN_SHOWN_MEGABYTES = 0.1;

/** Returns "today at 07:12" or "on 14 Jan at 07:12". */
export function describeInstant(instant: number, { formatter, timeZone, today }: LocalFormat) {
  return formatPastTime(toLocalDateTime(instant, timeZone), today, formatter, 'dayMonthShort');
}

export function describeSnapshot(
  { kind, createdAt }: SnapshotInfo,
  { formatter, timeZone }: LocalFormat,
): { title: string; subtitle?: string } {
  const { date, minuteOfDay } = toLocalDateTime(createdAt, timeZone);
  const time = `${formatter.formatRelativeDate(date, 'short')}, ${formatter.formatTime(minuteOfDay)}`;
  return kind === 'backup'
    ? { title: time }
    : { title: kind === 'restore' ? 'Before a restore' : 'Before an app update', subtitle: time };
}

export function formatFileSize(sizeBytes: number, { formatNumber }: Formatter): string {
  return `${formatNumber(Math.max(sizeBytes / BYTES_PER_MEGABYTE, MIN_SHOWN_MEGABYTES), 1)} MB`;
}

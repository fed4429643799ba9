import { UserError } from '@/shared/utils/errors';

export function createUnsupportedFormatError(): UserError {
  return new UserError(
    'This isn’t a Daystride backup. Choose a file whose name starts with “daystride-backup”.',
  );
}

export function createUtf16Error(): UserError {
  return new UserError(
    'This file was saved as UTF-16 text, and a backup is UTF-8. Choose the original file, or save this one again as UTF-8.',
  );
}

export function createNewerVersionError(): UserError {
  return new UserError(
    'This backup was made by a newer version of Daystride. Update the app, then try again.',
  );
}

export function createTruncatedFileError(): UserError {
  return new UserError(
    'This file is incomplete: it stops part-way through. Copy or download it again.',
  );
}

/** `cause` completes the sentence "This backup is damaged: …". */
export function createCorruptBackupError(cause: string): UserError {
  return new UserError(
    `This backup is damaged: ${cause}. Copy or download it again, or choose an earlier backup.`,
  );
}

import { UserError } from '@/shared/utils/errors';

export function createUnsupportedFormatError(): UserError {
  return new UserError('This isn’t a Daystride backup. Choose a file made with Export all data.');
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
  return new UserError(`This backup is damaged: ${cause}.`);
}

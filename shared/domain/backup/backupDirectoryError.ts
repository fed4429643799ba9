export const DIRECTORY_ERROR_CODES = ['directoryMissing', 'accessDenied', 'diskFull'] as const;

export type DirectoryErrorCode = (typeof DIRECTORY_ERROR_CODES)[number];

export class BackupDirectoryError extends Error {
  override name = 'BackupDirectoryError';

  constructor(
    readonly code: DirectoryErrorCode,
    options?: ErrorOptions,
  ) {
    super(`The backup directory is unusable, code ${code}`, options);
  }
}

/** An expected failure whose `message` is written for the user and can be displayed as it is. */
export class UserError extends Error {
  override name = 'UserError';
}

/** Returns the message of a `UserError`, and `fallbackMessage` for any other error. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserError ? error.message : fallbackMessage;
}

/** Writes an unexpected error to the device log. A `UserError` is expected and is not logged. */
export function logError(error: unknown): void {
  if (!(error instanceof UserError)) {
    console.error(error);
  }
}

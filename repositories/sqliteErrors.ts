// expo-sqlite's errors carry no result code, but they quote SQLite's message, which is not localized.

/** SQLITE_CORRUPT or SQLITE_NOTADB. */
export function isCorruptionError(error: unknown): boolean {
  return /malformed|not a database|unsupported file format/.test(String(error));
}

/** SQLITE_FULL. */
export function isDiskFullError(error: unknown): boolean {
  return String(error).includes('disk is full');
}

/** An error whose `message` is already translated and written for the teacher. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

/** Thrown by work that its `AbortSignal` cancelled. It is never shown. */
export class CancellationError extends Error {
  override name = 'CancellationError';
}

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancellationError('signal was aborted');
}

// SQLITE_FULL, ENOSPC (Android, POSIX) and NSFileWriteOutOfSpaceError (iOS). Expo passes on only the
// description of an NSError, which iOS translates into the app's language.
const STORAGE_FULL_PATTERN =
  /disk is full|ENOSPC|no space left|enough space|out of space|Code=640|suficiente espacio|espacio suficiente|(sin|no (tiene|queda|hay)) espacio/i;

export function isStorageFullError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  const { message, cause } = error as Partial<Error>;
  return STORAGE_FULL_PATTERN.test(message ?? '') || isStorageFullError(cause);
}

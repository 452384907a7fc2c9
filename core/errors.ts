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

// SQLITE_FULL, ENOSPC (Android, POSIX) and NSFileWriteOutOfSpaceError (iOS). Expo drops the code of an
// NSError and passes on its translated description, so `classifyWriteError` also covers other wordings.
const STORAGE_FULL_PATTERN =
  /disk is full|ENOSPC|no space left|enough space|out of space|Code=640|suficiente espacio|espacio suficiente|(sin|no (tiene|queda|hay)) espacio/i;

export function isStorageFullError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  const { message, cause } = error as Partial<Error>;
  return STORAGE_FULL_PATTERN.test(message ?? '') || isStorageFullError(cause);
}

/** A file system refuses writes before its free space reaches zero. */
const MIN_FREE_BYTE_COUNT = 5_000_000;

/**
 * Returns the `error` of a failed write of `byteCount` bytes, wrapped so that `isStorageFullError`
 * accepts it when they do not fit in `availableByteCount`.
 */
export function classifyWriteError(
  error: unknown,
  availableByteCount: number,
  byteCount = 0,
): unknown {
  if (availableByteCount >= byteCount + MIN_FREE_BYTE_COUNT) return error;
  return new Error(`no space left: availableByteCount is ${availableByteCount}`, { cause: error });
}

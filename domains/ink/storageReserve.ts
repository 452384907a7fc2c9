import type { FileStorage } from '@/core/ports/fileStorage';

/** Room for a full write-ahead log of 4 MB, and for thousands of strokes. */
const RESERVE_BYTE_COUNT = 8_000_000;

const LOW_STORAGE_BYTE_COUNT = 50_000_000;

/** Outside the cache directory, which the system clears for other apps when space runs out. */
function getReserveUri(files: FileStorage): string {
  return `${files.documentDirectoryUri}storage-reserve`;
}

export function isStorageLow(files: FileStorage): boolean {
  return files.getAvailableBytes() < LOW_STORAGE_BYTE_COUNT;
}

/** Writes a file whose only purpose is to be removed when a stroke finds the storage full. */
export async function ensureStorageReserve(files: FileStorage): Promise<void> {
  const uri = getReserveUri(files);
  if (files.getSize(uri) === RESERVE_BYTE_COUNT || isStorageLow(files)) return;
  await files.writeBytes(uri, new Uint8Array(RESERVE_BYTE_COUNT));
}

export function releaseStorageReserve(files: FileStorage): Promise<void> {
  return files.remove(getReserveUri(files));
}

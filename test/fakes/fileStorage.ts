import { fromByteArray } from 'base64-js';

import type { FileStorage } from '@/core/ports/fileStorage';

import type { StorageSpace } from './storageSpace';

const AVAILABLE_BYTES = 8e9;

const MAX_FILE_NAME_BYTES = 255;

/** Android parses the URI with `java.net.URI`, and both platforms limit the length of a name. */
function assertValidFileUri(uri: string): void {
  if (!/^file:\/\/(\/[\w\-.~!$&'()*+,;=:@%]+)+$/.test(uri))
    throw new Error(`uri ${uri} is not an absolute, percent-encoded file URI`);
  const fileName = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  if (new TextEncoder().encode(fileName).length > MAX_FILE_NAME_BYTES)
    throw new Error(`ENAMETOOLONG: uri ${uri}`);
}

export interface FakeFileStorage extends FileStorage {
  /** Contents by URI. */
  readonly entries: Map<string, Uint8Array>;
}

export function createFakeFileStorage(
  storageSpace: StorageSpace,
  entries = new Map<string, Uint8Array>(),
): FakeFileStorage {
  function readEntry(uri: string): Uint8Array {
    const bytes = entries.get(uri);
    if (!bytes) throw new Error(`ENOENT: uri ${uri} does not exist`);
    return bytes;
  }

  function writeEntry(uri: string, bytes: Uint8Array): void {
    assertValidFileUri(uri);
    // Like the real file system, a failed write leaves a partial file.
    entries.set(uri, storageSpace.isFull ? new Uint8Array() : bytes.slice());
    if (storageSpace.isFull) throw new Error('ENOSPC: No space left on device');
  }

  function assertUnused(uri: string): void {
    if (entries.has(uri)) throw new Error(`destinationUri ${uri} already exists`);
  }

  function listEntries(directoryUri: string): string[] {
    return [...entries.keys()].filter((uri) => uri.startsWith(directoryUri));
  }

  return {
    entries,
    documentDirectoryUri: 'file:///documents/',
    cacheDirectoryUri: 'file:///cache/',
    readBytes: async (uri) => readEntry(uri).slice(),
    readBase64: async (uri) => fromByteArray(readEntry(uri)),
    readRange: async (uri, offset, length) => readEntry(uri).slice(offset, offset + length),
    writeBytes: async (uri, bytes) => writeEntry(uri, bytes),
    async appendBytes(uri, bytes) {
      const existingBytes = entries.get(uri) ?? new Uint8Array();
      const joinedBytes = new Uint8Array(existingBytes.length + bytes.length);
      joinedBytes.set(existingBytes);
      joinedBytes.set(bytes, existingBytes.length);
      writeEntry(uri, joinedBytes);
    },
    async copy(sourceUri, destinationUri) {
      assertUnused(destinationUri);
      writeEntry(destinationUri, readEntry(sourceUri));
    },
    async move(sourceUri, destinationUri) {
      assertUnused(destinationUri);
      assertValidFileUri(destinationUri);
      entries.set(destinationUri, readEntry(sourceUri));
      entries.delete(sourceUri);
    },
    async remove(uri) {
      for (const entryUri of uri.endsWith('/') ? listEntries(uri) : [uri]) entries.delete(entryUri);
    },
    getSize: (uri) => entries.get(uri)?.length ?? null,
    listFiles: async (directoryUri) => listEntries(directoryUri),
    getAvailableBytes: () => (storageSpace.isFull ? 0 : AVAILABLE_BYTES),
    getSourceUri: (uri) => uri,
  };
}

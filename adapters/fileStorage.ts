import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';

import { classifyWriteError } from '@/core/errors';
import type { FileStorage } from '@/core/ports/fileStorage';

function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function accessFile<Result>(
  file: File,
  mode: FileMode,
  access: (handle: FileHandle) => Promise<Result>,
): Promise<Result> {
  const handle = file.open(mode);
  try {
    return await access(handle);
  } finally {
    handle.close();
  }
}

/**
 * A handle rejects on a full disk. `File.write` instead ignores a short write on Android, and raises
 * an Objective-C exception when it appends on iOS.
 */
async function writeFile(uri: string, bytes: Uint8Array, mode: FileMode): Promise<void> {
  try {
    const file = prepareDestination(uri);
    if (!file.exists) await file.write('');
    await accessFile(file, mode, (handle) => handle.writeBytes(bytes));
  } catch (error) {
    throw classifyWriteError(error, Paths.availableDiskSpace, bytes.length);
  }
}

async function copyFile(sourceUri: string, destinationUri: string): Promise<void> {
  const source = new File(sourceUri);
  try {
    await source.copy(prepareDestination(destinationUri));
  } catch (error) {
    throw source.exists ? classifyWriteError(error, Paths.availableDiskSpace, source.size) : error;
  }
}

function listFilesRecursively(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFilesRecursively(entry) : entry.uri));
}

export const fileStorage: FileStorage = {
  documentDirectoryUri: Paths.document.uri,
  cacheDirectoryUri: Paths.cache.uri,
  readBytes: (uri) => new File(uri).bytes(),
  readBase64: (uri) => new File(uri).base64(),
  readRange: async (uri, offset, length) =>
    accessFile(new File(uri), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),
  writeBytes: (uri, bytes) => writeFile(uri, bytes, FileMode.Truncate),
  appendBytes: (uri, bytes) => writeFile(uri, bytes, FileMode.Append),
  copy: copyFile,
  move: async (sourceUri, destinationUri) =>
    new File(sourceUri).move(prepareDestination(destinationUri)),
  async remove(uri) {
    const entry = uri.endsWith('/') ? new Directory(uri) : new File(uri);
    if (entry.exists) entry.delete();
  },
  getSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  async listFiles(directoryUri) {
    const directory = new Directory(directoryUri);
    return directory.exists ? listFilesRecursively(directory) : [];
  },
  getAvailableBytes: () => Paths.availableDiskSpace,
  getSourceUri: (uri) => uri,
};

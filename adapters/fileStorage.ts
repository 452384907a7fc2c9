import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStorage } from '@/core/ports/fileStorage';

function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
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
  async readRange(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return await handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  writeBytes: async (uri, bytes) => prepareDestination(uri).write(bytes),
  appendBytes: async (uri, bytes) => prepareDestination(uri).write(bytes, { append: true }),
  copy: async (sourceUri, destinationUri) =>
    new File(sourceUri).copy(prepareDestination(destinationUri)),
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

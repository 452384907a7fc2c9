import type { Random } from './ports/device';
import type { FileStorage } from './ports/fileStorage';

/** Subdirectory of the document directory that holds every file referenced by a row. */
export const ATTACHMENT_DIRECTORY = 'attachments/';

/** Subdirectory of the cache directory for exports and staging. */
export const TEMPORARY_DIRECTORY = 'temporary/';

/** A character takes up to 4 bytes, and a file name with its extension at most 255. */
const MAX_FILE_NAME_LENGTH = 60;

interface FileServices {
  files: FileStorage;
  random: Random;
}

/** Resolves the relative `filePath` of a row. */
export function getAttachmentUri(files: FileStorage, filePath: string): string {
  return `${files.documentDirectoryUri}${filePath}`;
}

/**
 * Copies a file into the app and resolves to the `filePath` to store in a row. Attachments are
 * immutable, so several rows may share one.
 */
export async function storeAttachment(
  { files, random }: FileServices,
  sourceUri: string,
  extension: string,
): Promise<string> {
  const filePath = `${ATTACHMENT_DIRECTORY}${random.createUuid()}.${extension}`;
  const destinationUri = getAttachmentUri(files, filePath);
  try {
    await files.copy(sourceUri, destinationUri);
  } catch (error) {
    await files.remove(destinationUri);
    throw error;
  }
  return filePath;
}

/** Returns the URI, with a trailing slash, of an unused temporary directory. */
export function createTemporaryDirectoryUri({ files, random }: FileServices): string {
  return `${files.cacheDirectoryUri}${TEMPORARY_DIRECTORY}${random.createUuid()}/`;
}

/** Returns an unused temporary URI whose file name, seen by recipients, derives from `title`. */
export function createExportUri(services: FileServices, title: string, extension: string): string {
  const validTitle = title.replace(/[\\/:*?"<>|%#\s]+/g, ' ').replace(/^[ .]+/, '');
  const baseName = [...validTitle].slice(0, MAX_FILE_NAME_LENGTH).join('').trim() || 'Pauta';
  return `${createTemporaryDirectoryUri(services)}${encodeURIComponent(baseName)}.${extension}`;
}

import { createTemporaryDirectoryUri } from './files';
import type { ArchiveEntry } from './ports/documents';
import type { Services } from './services';

const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

/**
 * Extracts a zip file from outside the app, unless `validateEntries` throws. A `sourceUri` in the
 * cache directory is a picker's copy, and is consumed. The caller removes `outputDirectoryUri`.
 */
export async function extractArchive(
  services: Pick<Services, 'archives' | 'files' | 'random'>,
  sourceUri: string,
  outputDirectoryUri: string,
  validateEntries: (fileEntries: ArchiveEntry[]) => void,
): Promise<void> {
  const { archives, files } = services;
  // The archive library needs a `file://` URI without percent-encoding.
  const zipDirectoryUri = createTemporaryDirectoryUri(services);
  const zipUri = `${zipDirectoryUri}archive.zip`;
  try {
    const isPickerCopy = sourceUri.startsWith(files.cacheDirectoryUri) && !sourceUri.includes('..');
    await (isPickerCopy ? files.move(sourceUri, zipUri) : files.copy(sourceUri, zipUri));
    const entries = await archives.listEntries(zipUri);
    const unsafeEntry = entries.find(({ path }) => UNSAFE_PATH_PATTERN.test(path));
    if (unsafeEntry) throw new Error(`entry path ${unsafeEntry.path} leaves the archive`);
    validateEntries(entries.filter(({ isDirectory }) => !isDirectory));
    if (entries.reduce((sum, { size }) => sum + size, 0) > files.getAvailableBytes()) {
      throw new Error(`no space left for the entries of sourceUri ${sourceUri}`);
    }
    await archives.extractZip(zipUri, outputDirectoryUri);
  } finally {
    await files.remove(zipDirectoryUri);
  }
}

import { createTemporaryDirectoryUri } from '@/core/files';
import type { Services } from '@/core/services';

type FileServices = Pick<Services, 'archives' | 'files' | 'random'>;

export interface ReceivedFile {
  kind: 'unit' | 'backup' | 'spreadsheet';
  /** A copy in the cache directory. */
  uri: string;
}

/** Android's `content:` URIs carry no file name, so the content decides before the extension. */
async function detectKind(
  { archives }: FileServices,
  uri: string,
  sourceUri: string,
): Promise<ReceivedFile['kind']> {
  // What is not a zip archive may still be a spreadsheet, whose import names the fault.
  const entries = await archives.listEntries(uri).catch(() => []);
  const paths = entries.map(({ path }) => path);
  if (paths.includes('unit.json') || sourceUri.endsWith('.pautaunit')) return 'unit';
  if (paths.includes('backup.json') || sourceUri.endsWith('.pautabackup')) return 'backup';
  return 'spreadsheet';
}

/** Copies a file that another app opened with Pauta, while the permission to read it lasts. */
export async function receiveFile(
  services: FileServices,
  sourceUri: string,
): Promise<ReceivedFile> {
  const uri = `${createTemporaryDirectoryUri(services)}received`;
  await services.files.copy(sourceUri, uri);
  // iOS delivers a copy in the app's Inbox directory, and leaves its removal to the app.
  if (/^file:.*\/Documents\/Inbox\/[^/]+$/.test(sourceUri)) await services.files.remove(sourceUri);
  return { kind: await detectKind(services, uri, sourceUri), uri };
}

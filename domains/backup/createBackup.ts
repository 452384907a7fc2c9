import { getTableName } from 'drizzle-orm';

import type { JobOptions } from '@/core/async';
import { toCalendarDate } from '@/core/dates';
import { purgedRecords } from '@/core/db/schema';
import { createTemporaryDirectoryUri, getAttachmentUri } from '@/core/files';

import { calculateContentHash, createAttachmentManifest } from '../sync/content';
import { DATA_VERSION, encodeLines, encodeRecord, encodeText } from '../sync/recordCodec';
import { countRecords, iterateRecords } from '../sync/recordStorage';
import { createCheckpoint } from '../sync/scheduling';
import { syncedTables } from '../sync/tables';
import { listReferencedFilePaths } from '../trash/unusedFiles';
import {
  BACKUP_EXTENSION,
  BACKUP_FORMAT,
  getPartPath,
  MANIFEST_PATH,
  type BackupManifest,
  type BackupServices,
} from './format';

const PART_RECORD_COUNT = 500;
/** Share of the progress bar for the records, and again for the attachments. Zipping has the rest. */
const PHASE_FRACTION = 0.45;

const RECORD_TABLE_NAMES = [getTableName(purgedRecords), ...syncedTables.map(({ name }) => name)];

/**
 * Resolves to the hash of each part. It starts again when a row changes meanwhile, because a backup
 * that mixes two states can hold a row without its parent, which `openBackup` rejects.
 */
async function writeRecords(
  services: BackupServices,
  stagingUri: string,
  options: JobOptions,
): Promise<string[]> {
  const { clock, database, files } = services;
  const awaitCheckpoint = createCheckpoint(clock, options.signal);
  const revision = database.getRevision(RECORD_TABLE_NAMES);
  const recordCount = countRecords(database.orm);
  const partHashes: string[] = [];
  let writtenCount = 0;
  for (const records of iterateRecords(database.orm, PART_RECORD_COUNT)) {
    const bytes = encodeLines(records.map(encodeRecord));
    await files.writeBytes(`${stagingUri}${getPartPath(partHashes.length)}`, bytes);
    partHashes.push(await calculateContentHash(services, bytes));
    writtenCount += records.length;
    options.onProgress?.((PHASE_FRACTION * writtenCount) / recordCount);
    await awaitCheckpoint();
    if (database.getRevision(RECORD_TABLE_NAMES) !== revision) {
      await files.remove(stagingUri);
      return writeRecords(services, stagingUri, options);
    }
  }
  return partHashes;
}

async function writeContents(
  services: BackupServices,
  stagingUri: string,
  { signal, onProgress }: JobOptions,
): Promise<void> {
  const { clock, database, files } = services;
  const awaitCheckpoint = createCheckpoint(clock, signal);
  const manifest: BackupManifest = {
    format: BACKUP_FORMAT,
    dataVersion: DATA_VERSION,
    createdAt: clock.now(),
    partHashes: await writeRecords(services, stagingUri, { signal, onProgress }),
    attachments: [],
  };

  const filePaths = [...listReferencedFilePaths(database)];
  for (const [index, filePath] of filePaths.entries()) {
    const sourceUri = getAttachmentUri(files, filePath);
    // A row can be waiting for a file that sync has not delivered.
    if (files.getSize(sourceUri) === null) continue;
    await files.copy(sourceUri, `${stagingUri}${filePath}`);
    manifest.attachments.push(
      await createAttachmentManifest(services, stagingUri, filePath, { signal }),
    );
    onProgress?.(PHASE_FRACTION * (1 + (index + 1) / filePaths.length));
    await awaitCheckpoint();
  }
  await files.writeBytes(`${stagingUri}${MANIFEST_PATH}`, encodeText(JSON.stringify(manifest)));
}

/** Writes the backup to a temporary file and resolves to its URI. */
export async function createBackup(
  services: BackupServices,
  options: JobOptions = {},
): Promise<string> {
  const { archives, clock, files } = services;
  const stagingUri = createTemporaryDirectoryUri(services);
  const backupUri = `${createTemporaryDirectoryUri(services)}Pauta-${toCalendarDate(clock.now())}.${BACKUP_EXTENSION}`;
  try {
    await writeContents(services, stagingUri, options);
    await archives.createZip(stagingUri, backupUri);
    return backupUri;
  } catch (error) {
    await files.remove(backupUri);
    throw error;
  } finally {
    await files.remove(stagingUri);
  }
}

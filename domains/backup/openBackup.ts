import { getTableName } from 'drizzle-orm';

import type { JobOptions } from '@/core/async';
import { isStorageFullError, UserFacingError } from '@/core/errors';
import { extractArchive } from '@/core/extractArchive';
import { createTemporaryDirectoryUri } from '@/core/files';
import { i18n } from '@/core/i18n';

import { sharedSettings } from '../school/schema';
import { calculateContentHash, createAttachmentManifest } from '../sync/content';
import { getRecordKey } from '../sync/fileNames';
import {
  DATA_VERSION,
  decodeLines,
  decodeRecord,
  decodeText,
  parseJson,
  type SyncRecord,
} from '../sync/recordCodec';
import { iterateRecords } from '../sync/recordStorage';
import { createCheckpoint } from '../sync/scheduling';
import { getTable, PURGES_TABLE_NAME } from '../sync/tables';
import {
  backupHeaderSchema,
  backupManifestSchema,
  getPartPath,
  MANIFEST_PATH,
  type BackupManifest,
  type BackupServices,
} from './format';

const t = i18n.getFixedT(null, 'backup');

export const READ_BATCH_SIZE = 500;

/** Onboarding can set the region before a restore, and a purge counts through its markers. */
const UNCOUNTED_TABLE_NAMES: string[] = [getTableName(sharedSettings), PURGES_TABLE_NAME];

interface BackupRecord {
  /** The encoded record, because the restoring transaction is synchronous and cannot read files. */
  line: string;
  hlcTimestamp: string;
  /** Set on ink. */
  surfaceId: string | undefined;
}

/** A backup that is extracted and fully validated. Pass it to `restoreBackup` or `closeBackup`. */
export interface OpenedBackup {
  manifest: BackupManifest;
  /** The temporary directory of the extracted entries. */
  contentsUri: string;
  /** By record key, parents first. */
  records: Map<string, BackupRecord>;
  /** The number of rows that are not deleted, directly or through a parent, by table name. */
  rowCounts: Record<string, number>;
  /** Rows that this device has added, changed or deleted since the backup. */
  newerRecordCount: number;
}

function assertValid(condition: unknown): asserts condition {
  if (!condition) throw new UserFacingError(t('error.unreadable'));
}

export function decodeLine(line: string): SyncRecord {
  const record = decodeRecord(line);
  assertValid(record);
  return record;
}

/** The keys of the rows that `record` references. */
export function listParentKeys(
  record: SyncRecord,
  { isRequiredOnly }: { isRequiredOnly: boolean },
): string[] {
  return getTable(record.tableName).parents.flatMap(
    ({ columnKey, parentTableName, isRequired }) => {
      const parentId = record.values?.[columnKey];
      const isListed = typeof parentId === 'string' && (isRequired || !isRequiredOnly);
      return isListed ? getRecordKey(parentTableName, parentId) : [];
    },
  );
}

async function extractBackup(
  services: BackupServices,
  sourceUri: string,
  contentsUri: string,
): Promise<void> {
  try {
    await extractArchive(services, sourceUri, contentsUri, (entries) =>
      assertValid(entries.some(({ path }) => path === MANIFEST_PATH)),
    );
  } catch (error) {
    assertValid(isStorageFullError(error));
    throw error;
  }
}

async function readEntry({ files }: BackupServices, uri: string): Promise<Uint8Array> {
  assertValid(files.getSize(uri) !== null);
  return files.readBytes(uri);
}

async function readManifest(
  services: BackupServices,
  contentsUri: string,
): Promise<BackupManifest> {
  const json = decodeText(await readEntry(services, `${contentsUri}${MANIFEST_PATH}`));
  const header = parseJson(json, backupHeaderSchema);
  if (header && header.dataVersion > DATA_VERSION)
    throw new UserFacingError(t('error.newerVersion'));
  const manifest = parseJson(json, backupManifestSchema);
  assertValid(manifest);
  return manifest;
}

async function readRecords(
  services: BackupServices,
  contentsUri: string,
  { partHashes }: BackupManifest,
  completeStep: () => Promise<void>,
): Promise<Pick<OpenedBackup, 'records' | 'rowCounts'>> {
  const records = new Map<string, BackupRecord>();
  const rowCounts: Record<string, number> = {};
  const hiddenKeys = new Set<string>();
  const purgedKeys = new Set<string>();
  const referencedKeys = new Set<string>();

  for (const [partIndex, contentHash] of partHashes.entries()) {
    const part = await readEntry(services, `${contentsUri}${getPartPath(partIndex)}`);
    assertValid((await calculateContentHash(services, part)) === contentHash);
    for (const line of decodeLines(part)) {
      const record = decodeLine(line);
      const key = getRecordKey(record.tableName, record.id);
      assertValid(!records.has(key));
      const surfaceId = record.values?.surfaceId as string | undefined;
      records.set(key, { line, hlcTimestamp: record.hlcTimestamp, surfaceId });
      for (const parentKey of listParentKeys(record, { isRequiredOnly: false }))
        referencedKeys.add(parentKey);
      const hasHiddenParent = listParentKeys(record, { isRequiredOnly: true }).some((parentKey) =>
        hiddenKeys.has(parentKey),
      );
      if (!record.values) purgedKeys.add(key);
      else if (record.values.deletedAt || hasHiddenParent) hiddenKeys.add(key);
      else rowCounts[record.tableName] = (rowCounts[record.tableName] ?? 0) + 1;
    }
    await completeStep();
  }
  for (const key of referencedKeys) assertValid(records.has(key) && !purgedKeys.has(key));
  return { records, rowCounts };
}

function isNewerWork(record: SyncRecord, records: OpenedBackup['records']): boolean {
  const version = records.get(getRecordKey(record.tableName, record.id))?.hlcTimestamp;
  if (UNCOUNTED_TABLE_NAMES.includes(record.tableName)) return false;
  return version ? record.hlcTimestamp > version : !!record.values && !record.values.deletedAt;
}

/** Validates the whole file without changing any data. Rejects with a `UserFacingError`. */
export async function openBackup(
  services: BackupServices,
  sourceUri: string,
  { signal, onProgress }: JobOptions = {},
): Promise<OpenedBackup> {
  const { clock, database, files } = services;
  const awaitCheckpoint = createCheckpoint(clock, signal);
  const contentsUri = createTemporaryDirectoryUri(services);
  try {
    await extractBackup(services, sourceUri, contentsUri);
    const manifest = await readManifest(services, contentsUri);
    let completedCount = 0;
    function completeStep(): Promise<void> {
      onProgress?.(++completedCount / (manifest.partHashes.length + manifest.attachments.length));
      return awaitCheckpoint();
    }

    const { records, rowCounts } = await readRecords(services, contentsUri, manifest, completeStep);
    for (const { filePath, byteCount, chunkHashes } of manifest.attachments) {
      assertValid(files.getSize(`${contentsUri}${filePath}`) === byteCount);
      const actual = await createAttachmentManifest(services, contentsUri, filePath, { signal });
      assertValid(actual.chunkHashes.join() === chunkHashes.join());
      await completeStep();
    }

    let newerRecordCount = 0;
    for (const batch of iterateRecords(database.orm, READ_BATCH_SIZE)) {
      newerRecordCount += batch.filter((record) => isNewerWork(record, records)).length;
      await awaitCheckpoint();
    }
    return { records, rowCounts, manifest, contentsUri, newerRecordCount };
  } catch (error) {
    await files.remove(contentsUri);
    throw error;
  }
}

export function closeBackup({ files }: BackupServices, backup: OpenedBackup): Promise<void> {
  return files.remove(backup.contentsUri);
}

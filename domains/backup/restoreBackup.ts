import { eq, getTableName } from 'drizzle-orm';

import { yieldToEventLoop, type JobOptions } from '@/core/async';
import { DEVICE_ID_KEY } from '@/core/db/localState';
import type { Orm } from '@/core/db/orm';
import { localState } from '@/core/db/schema';
import type { Database } from '@/core/db/database';
import type { Transaction } from '@/core/db/transaction';
import { throwIfAborted } from '@/core/errors';
import { getAttachmentUri } from '@/core/files';

import { getRecordKey } from '../sync/fileNames';
import { createSuccessor, mergeRecords } from '../sync/merge';
import { rebuildOutbox } from '../sync/outbox';
import type { SyncRecord } from '../sync/recordCodec';
import { listOwners } from '../sync/recordOwners';
import { iterateRecords, readRecord } from '../sync/recordStorage';
import { getTable, PURGES_TABLE_NAME } from '../sync/tables';
import { annotations } from '../units/schema';
import { saveBackupTime } from './backupTime';
import type { BackupServices } from './format';
import { closeBackup, decodePart, READ_BATCH_SIZE, type OpenedBackup } from './openBackup';

/**
 * - `keepNewer`: merges like a sync, so newer work wins, here and on other devices.
 * - `revert`: undoes this device's newer work with new edits, which sync passes on.
 */
export type RestoreMode = 'keepNewer' | 'revert';

const ANNOTATIONS_TABLE_NAME = getTableName(annotations);

/** The new version does not descend from the one it replaces, which is kept as a lost value. */
function restampIfOutdated(transaction: Transaction, record: SyncRecord): SyncRecord {
  const local = readRecord(transaction.orm, record.tableName, record.id);
  if (!record.values || !local || local.hlcTimestamp <= record.hlcTimestamp) return record;
  return createSuccessor(transaction, record);
}

/** The rows that would take `record` with them to Recently deleted. */
function listOwnerKeys(orm: Orm, record: SyncRecord): string[] {
  return listOwners(orm, record).flatMap((owner) =>
    // A deleted annotation does not hide its ink, so the ink belongs to the material.
    owner.tableName === ANNOTATIONS_TABLE_NAME
      ? listOwnerKeys(orm, owner)
      : getRecordKey(owner.tableName, owner.id),
  );
}

/** Tombstones only the roots, so that each can be recovered whole from Recently deleted. */
function deleteAddedRows(transaction: Transaction, { versions }: OpenedBackup): void {
  for (const batch of iterateRecords(transaction.orm, READ_BATCH_SIZE)) {
    for (const record of batch) {
      const { tableName, id, values } = record;
      if (!values || values.deletedAt || versions.has(getRecordKey(tableName, id))) continue;
      if (tableName === PURGES_TABLE_NAME) continue;
      const isRoot = listOwnerKeys(transaction.orm, record).every((key) => versions.has(key));
      if (isRoot) transaction.softDelete(getTable(tableName).table, id);
    }
  }
}

function restoreRecords(database: Database, backup: OpenedBackup, mode: RestoreMode): void {
  database.runTransaction((transaction) => {
    const { orm } = transaction;
    // The next timestamp creates a new device id.
    orm.delete(localState).where(eq(localState.key, DEVICE_ID_KEY)).run();
    const waitingRecords = backup.parts.flatMap((part) => {
      const records = decodePart(part);
      return mergeRecords(
        database,
        mode === 'revert'
          ? records.map((record) => restampIfOutdated(transaction, record))
          : records,
      );
    });
    // What still waits after this belongs to a row that was purged since the backup.
    mergeRecords(database, waitingRecords);
    if (mode === 'revert') deleteAddedRows(transaction, backup);
    rebuildOutbox(orm);
    saveBackupTime(database, backup.manifest.createdAt);
  });
}

/** Restores everything or nothing, and closes `backup`. */
export async function restoreBackup(
  services: BackupServices,
  backup: OpenedBackup,
  mode: RestoreMode,
  { signal }: JobOptions = {},
): Promise<void> {
  const { database, files } = services;
  const addedUris: string[] = [];
  try {
    for (const { filePath } of backup.manifest.attachments) {
      const destinationUri = getAttachmentUri(files, filePath);
      // Attachments are immutable, so a file with this name has this content.
      if (files.getSize(destinationUri) !== null) continue;
      addedUris.push(destinationUri);
      await files.move(`${backup.contentsUri}${filePath}`, destinationUri);
    }
    // The transaction blocks rendering, so the progress dialog has to be drawn first.
    await yieldToEventLoop();
    throwIfAborted(signal);
    restoreRecords(database, backup, mode);
  } catch (error) {
    for (const uri of addedUris) await files.remove(uri);
    throw error;
  } finally {
    await closeBackup(services, backup);
  }
}

import { eq } from 'drizzle-orm';

import { yieldToEventLoop, type JobOptions } from '@/core/async';
import type { Database } from '@/core/db/database';
import { DEVICE_ID_KEY } from '@/core/db/localState';
import { localState } from '@/core/db/schema';
import type { Transaction } from '@/core/db/transaction';
import { getAttachmentUri } from '@/core/files';

import { commitWithInk } from '../units/stagedInk';
import { createSuccessor, mergeRecords } from '../sync/merge';
import { rebuildOutbox } from '../sync/outbox';
import { createPurgeRootChecker } from '../sync/purgeConflictDetection';
import type { SyncRecord } from '../sync/recordCodec';
import { hasRow, readRecord } from '../sync/recordStorage';
import { createCheckpoint } from '../sync/scheduling';
import { getTable } from '../sync/tables';
import { saveBackupTime } from './backupTime';
import type { BackupServices } from './format';
import { closeBackup, decodeLine, type OpenedBackup } from './openBackup';
import { planRestore, type RestorePlan } from './restorePlan';

/**
 * - `keepNewer`: merges like a sync, so newer work wins, here and on other devices.
 * - `revert`: undoes this device's newer work with new edits, which sync passes on.
 */
export type RestoreMode = 'keepNewer' | 'revert';

/** The new version does not descend from the one it replaces, which is kept as a lost value. */
function restampIfOutdated(transaction: Transaction, record: SyncRecord): SyncRecord {
  const local = readRecord(transaction.orm, record.tableName, record.id);
  if (!record.values || !local || local.hlcTimestamp <= record.hlcTimestamp) return record;
  return createSuccessor(transaction, record);
}

function restoreRecords(database: Database, plan: RestorePlan, mode: RestoreMode): void {
  database.runTransaction((transaction) => {
    const { orm } = transaction;
    // The next timestamp creates a new device id.
    orm.delete(localState).where(eq(localState.key, DEVICE_ID_KEY)).run();
    const checkPurgeRoot = createPurgeRootChecker();
    const waitingRecords = plan.changedRecords.flatMap((line) => {
      const record = decodeLine(line);
      if (!record.values) checkPurgeRoot(transaction, record);
      return mergeRecords(database, [
        mode === 'revert' ? restampIfOutdated(transaction, record) : record,
      ]);
    });
    // What still waits after this belongs to a row that was purged since the backup.
    mergeRecords(database, waitingRecords);
    // Only roots get a tombstone, so that each can be recovered whole from Recently deleted.
    for (const { tableName, id } of mode === 'revert' ? plan.addedRoots : []) {
      if (hasRow(orm, tableName, id)) transaction.softDelete(getTable(tableName).table, id);
    }
    rebuildOutbox(orm);
  });
}

/** Restores everything or nothing, and closes `backup`. */
export async function restoreBackup(
  services: BackupServices,
  backup: OpenedBackup,
  mode: RestoreMode,
  options: JobOptions = {},
): Promise<void> {
  const { clock, database, files } = services;
  const addedUris: string[] = [];
  try {
    // The transaction blocks rendering, so the progress dialog has to be drawn first.
    await yieldToEventLoop();
    const plan = await planRestore(database.orm, backup, createCheckpoint(clock, options.signal));
    for (const { filePath } of backup.manifest.attachments) {
      const destinationUri = getAttachmentUri(files, filePath);
      // Attachments are immutable, so a file with this name has this content.
      if (files.getSize(destinationUri) !== null) continue;
      addedUris.push(destinationUri);
      await files.move(`${backup.contentsUri}${filePath}`, destinationUri);
    }

    const newSurfaces = [...plan.newInk].map(([id, lines]) => ({
      id,
      writeInk: () => void mergeRecords(database, lines.map(decodeLine)),
    }));
    function commitRecords(): void {
      restoreRecords(database, plan, mode);
      saveBackupTime(database, backup.manifest.createdAt);
    }
    await commitWithInk(database, newSurfaces, commitRecords, options);
  } catch (error) {
    for (const uri of addedUris) await files.remove(uri);
    throw error;
  } finally {
    await closeBackup(services, backup);
  }
}

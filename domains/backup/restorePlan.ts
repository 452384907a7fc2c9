import { getTableName } from 'drizzle-orm';

import type { Orm } from '@/core/db/orm';

import { getRecordKey } from '../sync/fileNames';
import type { SyncRecord } from '../sync/recordCodec';
import { listOwners } from '../sync/recordOwners';
import { iterateRecords } from '../sync/recordStorage';
import { PURGES_TABLE_NAME, SURFACE_TABLE_NAMES } from '../sync/tables';
import { annotations } from '../units/schema';
import { READ_BATCH_SIZE, type OpenedBackup } from './openBackup';

const ANNOTATIONS_TABLE_NAME = getTableName(annotations);

/** How a backup differs from this device. Records are encoded, and parents come first. */
export interface RestorePlan {
  /** The ink of the surfaces of which this device holds nothing, by `surfaceId`. */
  newInk: Map<string, string[]>;
  /** The other records that this device lacks or holds in another version. */
  changedRecords: string[];
  /** The rows added since the backup, without those that another added row contains. */
  addedRoots: Pick<SyncRecord, 'tableName' | 'id'>[];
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

function isAddedRoot(orm: Orm, record: SyncRecord, { records }: OpenedBackup): boolean {
  const { tableName, id, values } = record;
  if (!values || values.deletedAt || tableName === PURGES_TABLE_NAME) return false;
  if (records.has(getRecordKey(tableName, id))) return false;
  return listOwnerKeys(orm, record).every((key) => records.has(key));
}

/** Compares in steps, so that the transaction of the restore has only the differences to write. */
export async function planRestore(
  orm: Orm,
  backup: OpenedBackup,
  awaitCheckpoint: () => Promise<void>,
): Promise<RestorePlan> {
  const plan: RestorePlan = { newInk: new Map(), changedRecords: [], addedRoots: [] };
  const unchangedKeys = new Set<string>();
  const localSurfaceIds = new Set<unknown>();
  for (const batch of iterateRecords(orm, READ_BATCH_SIZE)) {
    for (const record of batch) {
      const { tableName, id, hlcTimestamp, values } = record;
      const key = getRecordKey(tableName, id);
      if (backup.records.get(key)?.hlcTimestamp === hlcTimestamp) unchangedKeys.add(key);
      if (isAddedRoot(orm, record, backup)) plan.addedRoots.push({ tableName, id });
      localSurfaceIds.add(SURFACE_TABLE_NAMES.includes(tableName) ? id : values?.surfaceId);
    }
    await awaitCheckpoint();
  }

  for (const [key, { line, surfaceId }] of backup.records) {
    if (unchangedKeys.has(key)) continue;
    if (!surfaceId || localSurfaceIds.has(surfaceId)) plan.changedRecords.push(line);
    else if (plan.newInk.has(surfaceId)) plan.newInk.get(surfaceId)?.push(line);
    else plan.newInk.set(surfaceId, [line]);
  }
  return plan;
}

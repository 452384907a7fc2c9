import type { Orm } from '@/core/db/orm';

import type { SyncRecord } from './recordCodec';
import { readRecord } from './recordStorage';
import { getTable, SURFACE_TABLE_NAMES } from './tables';

/** The rows that `record` cannot exist without: its required parents, or its surface. */
export function listOwners(orm: Orm, { tableName, values }: SyncRecord): SyncRecord[] {
  const surfaceId = values?.surfaceId;
  const owners =
    typeof surfaceId === 'string'
      ? SURFACE_TABLE_NAMES.map((surfaceTableName) => readRecord(orm, surfaceTableName, surfaceId))
      : getTable(tableName)
          .parents.filter(({ isRequired }) => isRequired)
          .map(({ columnKey, parentTableName }) =>
            readRecord(orm, parentTableName, String(values?.[columnKey])),
          );
  return owners.filter((owner): owner is SyncRecord => !!owner?.values);
}

/** The row's own name, or else those of its owners: a grade's student and activity. */
export function listRecordNames(orm: Orm, record: SyncRecord): string[] {
  const name = record.values?.title || record.values?.name || record.values?.displayName;
  if (typeof name === 'string') return [name];
  return listOwners(orm, record).flatMap((owner) => listRecordNames(orm, owner));
}

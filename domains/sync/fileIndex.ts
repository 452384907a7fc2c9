import { and, count, eq, gt, inArray } from 'drizzle-orm';

import type { Orm } from '@/core/db/orm';

import { getFileKey, getRecordKey, getStrokesKey, parseFileName, type SyncFile } from './fileNames';
import { syncFiles } from './schema';
import { SURFACE_TABLE_NAMES } from './tables';

export function indexFiles(orm: Orm, files: SyncFile[], isVerified: boolean): void {
  if (files.length === 0) return;
  orm
    .insert(syncFiles)
    .values(files.map((file) => ({ name: file.name, key: getFileKey(file), isVerified })))
    .onConflictDoUpdate({ target: syncFiles.name, set: { isVerified } })
    .run();
}

export function forgetFiles(orm: Orm, names: string[]): void {
  orm.delete(syncFiles).where(inArray(syncFiles.name, names)).run();
}

function forgetKeys(orm: Orm, keys: string[]): void {
  orm.delete(syncFiles).where(inArray(syncFiles.key, keys)).run();
}

/** After a purge, the database no longer holds the content of a surface's stroke files. */
export function forgetStrokeFiles(orm: Orm, tableName: string, ids: string[]): void {
  if (SURFACE_TABLE_NAMES.includes(tableName)) forgetKeys(orm, ids.map(getStrokesKey));
}

export function forgetRecordFiles(orm: Orm, tableName: string, ids: string[]): void {
  forgetKeys(
    orm,
    ids.map((id) => getRecordKey(tableName, id)),
  );
  forgetStrokeFiles(orm, tableName, ids);
}

export function listIndexEntries(
  orm: Orm,
  afterName: string,
  limit: number,
): { name: string; isVerified: boolean }[] {
  return orm
    .select({ name: syncFiles.name, isVerified: syncFiles.isVerified })
    .from(syncFiles)
    .where(gt(syncFiles.name, afterName))
    .orderBy(syncFiles.name)
    .limit(limit)
    .all();
}

export function listVerifiedFiles(orm: Orm, keys: string[]): SyncFile[] {
  return orm
    .select({ name: syncFiles.name })
    .from(syncFiles)
    .where(and(inArray(syncFiles.key, keys), eq(syncFiles.isVerified, true)))
    .all()
    .flatMap(({ name }) => parseFileName(name) ?? []);
}

export function listKeysWithSeveralFiles(orm: Orm): string[] {
  return orm
    .select({ key: syncFiles.key })
    .from(syncFiles)
    .groupBy(syncFiles.key)
    .having(gt(count(), 1))
    .all()
    .map(({ key }) => key);
}

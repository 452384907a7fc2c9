import { splitIntoBatches } from '@/core/batches';
import type { Orm } from '@/core/db/orm';

import { importManifestFile } from './attachments';
import { indexFiles } from './fileIndex';
import { getFileKey, getRecordKey, getRecordSubject, type SyncFile } from './fileNames';
import { mergeRecords } from './merge';
import { createPurgeRootChecker } from './purgeConflictDetection';
import { decodeRecord, decodeText, type SyncRecord } from './recordCodec';
import { hasRow, isPurged, isSurfacePurged } from './recordStorage';
import { BATCH_SIZE, readVerifiedFile, removeFiles, type Session } from './session';
import { importStrokeFile } from './strokeFiles';
import { getTable, syncedTables } from './tables';

interface RecordFile {
  file: SyncFile;
  record: SyncRecord;
}

async function readRecordFile(session: Session, file: SyncFile): Promise<RecordFile[]> {
  const bytes = await readVerifiedFile(session, file);
  if (!bytes) return [];
  const record = decodeRecord(decodeText(bytes));
  if (record && getRecordSubject(record).join() === file.subject.join()) return [{ file, record }];
  session.damagedNames.add(file.name);
  return [];
}

/** Returns the files that wait for a parent. They stay unindexed, so the next run reads them. */
function mergeRecordFiles({ database }: Session, recordFiles: RecordFile[]): RecordFile[] {
  return database.runTransaction(({ orm }) => {
    const waitingRecords = mergeRecords(
      database,
      recordFiles.map(({ record }) => record),
    );
    const mergedFiles = recordFiles.filter(({ record }) => !waitingRecords.includes(record));
    indexFiles(
      orm,
      mergedFiles.map(({ file }) => file),
      true,
    );
    return recordFiles.filter(({ record }) => waitingRecords.includes(record));
  });
}

/** Parents before their children. Files of an unknown table come last. */
function sortRecordFiles(files: SyncFile[]): SyncFile[] {
  const filesByTable = new Map(syncedTables.map(({ name }): [string, SyncFile[]] => [name, []]));
  const unknownFiles: SyncFile[] = [];
  for (const file of files) (filesByTable.get(file.subject[0] ?? '') ?? unknownFiles).push(file);
  return [...filesByTable.values(), unknownFiles].flat();
}

/**
 * The waiting files whose parent is purged, directly or through other waiting records. Removing them
 * is safe: a device that still has the parent notices and writes them again.
 */
function selectOrphans(orm: Orm, waitingFiles: RecordFile[]): SyncFile[] {
  const orphanKeys = new Set<string>();
  function isOrphan({ tableName, values }: SyncRecord): boolean {
    if (typeof values?.surfaceId === 'string') return isSurfacePurged(orm, values.surfaceId);
    return getTable(tableName).parents.some(({ columnKey, parentTableName, isRequired }) => {
      const parentId = String(values?.[columnKey]);
      if (!isRequired || hasRow(orm, parentTableName, parentId)) return false;
      return (
        isPurged(orm, parentTableName, parentId) ||
        orphanKeys.has(getRecordKey(parentTableName, parentId))
      );
    });
  }
  return waitingFiles.flatMap(({ file, record }) => {
    if (!isOrphan(record)) return [];
    orphanKeys.add(getFileKey(file));
    return file;
  });
}

/** Imports `files` and resolves to the number of records that still wait for a parent. */
export async function pullFiles(session: Session, files: SyncFile[]): Promise<number> {
  let completedCount = 0;
  async function completeStep(fileCount: number): Promise<void> {
    completedCount += fileCount;
    session.reportProgress({ phase: 'receiving', completedCount, totalCount: files.length });
    await session.awaitCheckpoint();
  }

  const purges: RecordFile[] = [];
  const waitingFiles: RecordFile[] = [];
  const recordFiles = sortRecordFiles(files.filter(({ kind }) => kind === 'record'));
  for (const batch of splitIntoBatches(recordFiles, BATCH_SIZE)) {
    const contents = (await Promise.all(batch.map((file) => readRecordFile(session, file)))).flat();
    purges.push(...contents.filter(({ record }) => !record.values));
    waitingFiles.push(
      ...mergeRecordFiles(
        session,
        contents.filter(({ record }) => record.values),
      ),
    );
    await completeStep(batch.length);
  }

  // Purges go after the rows, children first, so that each finds no row left that references it.
  const unmergedFiles: RecordFile[] = [];
  const checkPurgeRoot = createPurgeRootChecker();
  for (const batch of splitIntoBatches([...purges.reverse(), ...waitingFiles], BATCH_SIZE)) {
    // One at a time, because a purge makes the index forget files merged before it.
    session.database.runTransaction((transaction) => {
      for (const recordFile of batch) {
        if (!recordFile.record.values) checkPurgeRoot(transaction, recordFile.record);
        unmergedFiles.push(...mergeRecordFiles(session, [recordFile]));
      }
    });
    await session.awaitCheckpoint();
  }
  const orphanFiles = selectOrphans(session.database.orm, unmergedFiles);
  await removeFiles(session, orphanFiles);

  for (const file of files.filter(({ kind }) => kind !== 'record')) {
    await (file.kind === 'strokes' ? importStrokeFile : importManifestFile)(session, file);
    await completeStep(1);
  }
  return unmergedFiles.length - orphanFiles.length;
}

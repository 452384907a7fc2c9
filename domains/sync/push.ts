import { splitIntoBatches } from '@/core/batches';
import type { Orm } from '@/core/db/orm';

import {
  forgetFiles,
  forgetStrokeFiles,
  listKeysWithSeveralFiles,
  listVerifiedFiles,
} from './fileIndex';
import { compareNames, getRecordKey, getRecordSubject, type SyncFile } from './fileNames';
import {
  countPendingChanges,
  dequeueEntries,
  dequeueSurface,
  enqueueIfAbsent,
  enqueueSurface,
  getLastSequence,
  listOutboxEntries,
  type OutboxEntry,
} from './outbox';
import { encodeRecord, encodeText, type SyncRecord } from './recordCodec';
import { readRecord } from './recordStorage';
import { BATCH_SIZE, createUpload, removeFiles, uploadFiles, type Session } from './session';
import { publishSurface } from './strokeFiles';
import { findTable, STROKES_TABLE_NAME } from './tables';

function getVersion(file: SyncFile): string {
  return file.subject[2] ?? '';
}

function readRecords(orm: Orm, entries: Omit<OutboxEntry, 'sequence'>[]): SyncRecord[] {
  return entries.flatMap(
    ({ tableName, recordId }) =>
      (findTable(tableName) && readRecord(orm, tableName, recordId)) ?? [],
  );
}

/** The records whose current version no file of the directory holds. */
function selectUnpublished(orm: Orm, records: SyncRecord[]): SyncRecord[] {
  const keys = records.map(({ tableName, id }) => getRecordKey(tableName, id));
  const subjects = new Set(listVerifiedFiles(orm, keys).map(({ subject }) => subject.join()));
  return records.filter((record) => !subjects.has(getRecordSubject(record).join()));
}

/** Resolves to the number of entries that left the outbox. */
async function pushRecords(session: Session, entries: OutboxEntry[]): Promise<number> {
  const { orm } = session.database;
  const records = selectUnpublished(orm, readRecords(orm, entries));
  const uploads = await Promise.all(
    records.map((record) =>
      createUpload(session, 'record', getRecordSubject(record), encodeText(encodeRecord(record))),
    ),
  );
  await uploadFiles(session, uploads, () => {
    dequeueEntries(orm, entries);
    for (const { tableName, id, values } of records) {
      if (!values) forgetStrokeFiles(orm, tableName, [id]);
    }
  });
  return entries.length;
}

/** Publishes the whole surface of the entry's stroke. Resolves like `pushRecords`. */
async function pushSurface(session: Session, entry: OutboxEntry): Promise<number> {
  const { database } = session;
  const surfaceId = readRecords(database.orm, [entry])[0]?.values?.surfaceId;
  if (typeof surfaceId !== 'string') {
    database.runTransaction(({ orm }) => dequeueEntries(orm, [entry]));
    return 1;
  }
  const lastSequence = getLastSequence(database.orm);
  await publishSurface(session, surfaceId);
  return database.runTransaction(({ orm }) => dequeueSurface(orm, surfaceId, lastSequence));
}

/** Replays the outbox in order. Edits made meanwhile wait for the next call. */
export async function pushOutbox(session: Session): Promise<void> {
  const { orm } = session.database;
  const lastSequence = getLastSequence(orm);
  const totalCount = countPendingChanges(session.database);
  let completedCount = 0;
  for (;;) {
    await session.awaitCheckpoint();
    const entries = listOutboxEntries(orm, lastSequence, BATCH_SIZE);
    const [firstEntry] = entries;
    if (!firstEntry) return;
    session.reportProgress({ phase: 'sending', completedCount, totalCount });
    const strokeIndex = entries.findIndex(({ tableName }) => tableName === STROKES_TABLE_NAME);
    completedCount += await (strokeIndex === 0
      ? pushSurface(session, firstEntry)
      : pushRecords(session, strokeIndex < 0 ? entries : entries.slice(0, strokeIndex)));
  }
}

/**
 * Forgets indexed files that have left the directory, and enqueues their content unless a successor
 * holds it. This refills a directory that was emptied or reset.
 */
export async function requeueMissingFiles(session: Session, files: SyncFile[]): Promise<void> {
  for (const batch of splitIntoBatches(files, BATCH_SIZE)) {
    await session.awaitCheckpoint();
    session.database.runTransaction(({ orm }) => {
      forgetFiles(
        orm,
        batch.map(({ name }) => name),
      );
      const entries = [];
      for (const { kind, subject } of batch) {
        const [first = '', second = ''] = subject;
        if (kind === 'strokes') enqueueSurface(orm, first);
        if (kind === 'record') entries.push({ tableName: first, recordId: second });
      }
      for (const { tableName, id } of selectUnpublished(orm, readRecords(orm, entries))) {
        enqueueIfAbsent(orm, tableName, id);
      }
    });
  }
}

function compareLatestFirst(first: SyncFile, second: SyncFile): number {
  if (getVersion(first) === getVersion(second)) return compareNames(first, second);
  return getVersion(first) > getVersion(second) ? -1 : 1;
}

/** Leaves one file per key. Only files that were read whole count, as successor or as superseded. */
export async function removeSupersededFiles(session: Session): Promise<void> {
  const { orm } = session.database;
  for (const key of listKeysWithSeveralFiles(orm)) {
    const [successor, ...supersededFiles] = listVerifiedFiles(orm, [key]).sort(compareLatestFirst);
    if (!successor || supersededFiles.length === 0) continue;
    if (successor.kind === 'strokes') await publishSurface(session, successor.subject[0] ?? '');
    else await removeFiles(session, supersededFiles);
  }
}

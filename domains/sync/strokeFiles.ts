import { eq } from 'drizzle-orm';

import { splitIntoBatches } from '@/core/batches';
import type { Orm } from '@/core/db/orm';

import { strokes } from '../ink/schema';
import { indexFiles, listVerifiedFiles } from './fileIndex';
import { compareNames, getStrokesKey, type SyncFile } from './fileNames';
import { mergeRecords } from './merge';
import {
  decodeLines,
  decodeRecord,
  encodeLines,
  encodeRecord,
  type SyncRecord,
} from './recordCodec';
import { isSurfacePurged, readRecord } from './recordStorage';
import {
  BATCH_SIZE,
  createUpload,
  readVerifiedFile,
  removeFiles,
  uploadFiles,
  type Session,
} from './session';
import { STROKES_TABLE_NAME } from './tables';

// A line is one operation: a new stroke, or its erasure. `encodeRecord` starts it with these fields.
const OPERATION_PATTERN = /"id":"([^"]*)","hlcTimestamp":"([^"]*)"/;

interface StrokeVersion {
  id: string;
  hlcTimestamp: string;
}

/** Identifies the operation without decoding its points. */
function getLineVersion(line: string): StrokeVersion {
  const [, id = '', hlcTimestamp = ''] = OPERATION_PATTERN.exec(line) ?? [];
  return { id, hlcTimestamp };
}

function getOperationKey({ id, hlcTimestamp }: StrokeVersion): string {
  return `${id}.${hlcTimestamp}`;
}

function listStrokeVersions(orm: Orm, surfaceId: string): StrokeVersion[] {
  return orm
    .select({ id: strokes.id, hlcTimestamp: strokes.hlcTimestamp })
    .from(strokes)
    .where(eq(strokes.surfaceId, surfaceId))
    .orderBy(strokes.hlcTimestamp)
    .all();
}

/** Resolves to the operations that this device lacks, or to null when one of them is invalid. */
async function decodeNewOperations(
  session: Session,
  surfaceId: string,
  lines: string[],
): Promise<SyncRecord[] | null> {
  const localVersions = listStrokeVersions(session.database.orm, surfaceId);
  const localTimestamps = new Map(localVersions.map(({ id, hlcTimestamp }) => [id, hlcTimestamp]));
  const records: SyncRecord[] = [];
  for (const line of lines) {
    const { id, hlcTimestamp } = getLineVersion(line);
    const localTimestamp = localTimestamps.get(id);
    if (localTimestamp && localTimestamp >= hlcTimestamp) continue;
    await session.awaitCheckpoint();
    const record = decodeRecord(line);
    if (record?.tableName !== STROKES_TABLE_NAME || record.values?.surfaceId !== surfaceId)
      return null;
    records.push(record);
  }
  return records;
}

/**
 * One per stroke, so that an erased stroke never shows between two batches. Oldest first, so that a
 * device that has a stroke also has the earlier ones, which `listTreeVersions` relies on.
 */
function selectLatestOperations(records: SyncRecord[]): SyncRecord[] {
  const sortedRecords = [...records].sort((first, second) =>
    first.hlcTimestamp < second.hlcTimestamp ? -1 : 1,
  );
  const latestById = new Map(sortedRecords.map((record) => [record.id, record]));
  return sortedRecords.filter((record) => latestById.get(record.id) === record);
}

export async function importStrokeFile(session: Session, file: SyncFile): Promise<void> {
  const { database } = session;
  const [surfaceId = ''] = file.subject;
  if (isSurfacePurged(database.orm, surfaceId)) return removeFiles(session, [file]);
  const bytes = await readVerifiedFile(session, file);
  if (!bytes) return;
  const records = await decodeNewOperations(session, surfaceId, decodeLines(bytes));
  if (!records) return void session.damagedNames.add(file.name);

  for (const batch of splitIntoBatches(selectLatestOperations(records), BATCH_SIZE)) {
    await session.awaitCheckpoint();
    if (mergeRecords(database, batch).length > 0) return;
  }
  database.runTransaction(({ orm }) => indexFiles(orm, [file], true));
}

/** The readable files of the surface, in an order that is the same on every device: longest first. */
async function readSurfaceFiles(
  session: Session,
  surfaceId: string,
): Promise<{ file: SyncFile; lines: string[] }[]> {
  const contents = [];
  for (const file of listVerifiedFiles(session.database.orm, [getStrokesKey(surfaceId)])) {
    const bytes = await readVerifiedFile(session, file);
    if (bytes) contents.push({ file, lines: decodeLines(bytes) });
  }
  return contents.sort(
    (first, second) =>
      second.lines.length - first.lines.length || compareNames(first.file, second.file),
  );
}

/**
 * Leaves one file for the surface: its longest file, followed by the operations that only the other
 * files or this device hold.
 */
export async function publishSurface(session: Session, surfaceId: string): Promise<void> {
  const { orm } = session.database;
  const contents = await readSurfaceFiles(session, surfaceId);
  const lines: string[] = [];
  const operationKeys = new Set<string>();
  function appendLine(line: string): void {
    const key = getOperationKey(getLineVersion(line));
    if (!operationKeys.has(key)) lines.push(line);
    operationKeys.add(key);
  }

  for (const content of contents) content.lines.forEach(appendLine);
  for (const version of listStrokeVersions(orm, surfaceId)) {
    if (operationKeys.has(getOperationKey(version))) continue;
    await session.awaitCheckpoint();
    const record = readRecord(orm, STROKES_TABLE_NAME, version.id);
    if (record) appendLine(encodeRecord(record));
  }

  let successor = contents[0]?.file;
  if (lines.length !== (contents[0]?.lines.length ?? 0)) {
    const upload = await createUpload(session, 'strokes', [surfaceId], encodeLines(lines));
    await uploadFiles(session, [upload]);
    successor = upload.file;
  }
  const supersededFiles = contents
    .map(({ file }) => file)
    .filter(({ name }) => name !== successor?.name);
  await removeFiles(session, supersededFiles);
}

import { eq } from 'drizzle-orm';

import type { Orm } from '@/core/db/orm';
import { getAttachmentUri } from '@/core/files';

import { listReferencedFilePaths } from '../trash/unusedFiles';
import { attachmentManifestSchema, CHUNK_BYTE_COUNT, createAttachmentManifest } from './content';
import { indexFiles, listVerifiedFiles } from './fileIndex';
import { createSyncFile, getContentKey, parseFileName, type SyncFile } from './fileNames';
import { decodeText, encodeText, parseJson } from './recordCodec';
import { syncAttachments, type AttachmentManifest } from './schema';
import { createUpload, readVerifiedFile, removeFiles, uploadFiles, type Session } from './session';

const PARTIAL_DIRECTORY = 'partial-downloads/';

export interface AttachmentContext {
  /** The chunk files of the directory by content hash. Uploads add to it. */
  chunkFiles: Map<string, SyncFile[]>;
  /** Runs after each chunk, so that a long video does not hold back the edits made meanwhile. */
  afterChunk(): Promise<void>;
  onDownloaded(): void;
}

function storeManifest(orm: Orm, { name }: SyncFile, manifest: AttachmentManifest): void {
  orm.insert(syncAttachments).values({ name, manifest }).onConflictDoNothing().run();
}

export async function importManifestFile(session: Session, file: SyncFile): Promise<void> {
  const bytes = await readVerifiedFile(session, file);
  if (!bytes) return;
  const manifest = parseJson(decodeText(bytes), attachmentManifestSchema);
  if (!manifest) return void session.damagedNames.add(file.name);
  session.database.runTransaction(({ orm }) => {
    indexFiles(orm, [file], true);
    storeManifest(orm, file, manifest);
  });
}

/** The manifest goes last, so a device that has it can expect its chunks. */
async function uploadAttachment(
  session: Session,
  { chunkFiles, afterChunk }: AttachmentContext,
  filePath: string,
): Promise<void> {
  const { orm } = session.database;
  async function onChunk(bytes: Uint8Array, contentHash: string): Promise<void> {
    if (listVerifiedFiles(orm, [getContentKey('chunk', contentHash)]).length > 0) return;
    const file = createSyncFile('chunk', [], contentHash);
    await uploadFiles(session, [{ file, bytes }]);
    chunkFiles.set(contentHash, [file]);
    await afterChunk();
  }
  const { documentDirectoryUri } = session.files;
  const manifest = await createAttachmentManifest(session, documentDirectoryUri, filePath, {
    onChunk,
  });
  const upload = await createUpload(
    session,
    'attachment',
    [],
    encodeText(JSON.stringify(manifest)),
  );
  await uploadFiles(session, [upload], () => storeManifest(orm, upload.file, manifest));
}

async function readChunk(session: Session, copies: SyncFile[]): Promise<Uint8Array | null> {
  for (const file of copies) {
    const bytes = await readVerifiedFile(session, file);
    if (bytes) return bytes;
  }
  return null;
}

/** Resumes an interrupted download. Resolves to false while a chunk is missing or damaged. */
async function downloadAttachment(
  session: Session,
  { chunkFiles, afterChunk, onDownloaded }: AttachmentContext,
  { filePath, byteCount, chunkHashes }: AttachmentManifest,
): Promise<boolean> {
  const { files } = session;
  const partialUri = `${files.cacheDirectoryUri}${PARTIAL_DIRECTORY}${filePath}`;
  const partialByteCount = files.getSize(partialUri) ?? 0;
  const completedCount =
    partialByteCount % CHUNK_BYTE_COUNT === 0 ? partialByteCount / CHUNK_BYTE_COUNT : 0;
  if (byteCount - partialByteCount > files.getAvailableBytes()) {
    throw new Error(`no space left for filePath ${filePath} with byteCount ${byteCount}`);
  }
  if (completedCount === 0) await files.writeBytes(partialUri, new Uint8Array());

  for (const [index, contentHash] of chunkHashes.entries()) {
    if (index < completedCount) continue;
    const bytes = await readChunk(session, chunkFiles.get(contentHash) ?? []);
    // The system may clear the cache directory at any time.
    if (!bytes || files.getSize(partialUri) !== index * CHUNK_BYTE_COUNT) return false;
    await files.appendBytes(partialUri, bytes);
    await afterChunk();
  }
  await files.move(partialUri, getAttachmentUri(files, filePath));
  onDownloaded();
  return true;
}

/** Removes the attachments that no row references any more, except chunks that others share. */
async function removePurgedAttachments(
  session: Session,
  { chunkFiles }: AttachmentContext,
): Promise<void> {
  const { database } = session;
  const filePaths = listReferencedFilePaths(database);
  const entries = database.orm.select().from(syncAttachments).all();
  database.runTransaction(({ orm }) => {
    for (const { name, manifest, wasReferenced } of entries) {
      if (wasReferenced || !filePaths.has(manifest.filePath)) continue;
      orm
        .update(syncAttachments)
        .set({ wasReferenced: true })
        .where(eq(syncAttachments.name, name))
        .run();
    }
  });

  const purgedEntries = entries.filter(
    (entry) => entry.wasReferenced && !filePaths.has(entry.manifest.filePath),
  );
  if (purgedEntries.length === 0) return;
  const keptEntries = entries.filter((entry) => !purgedEntries.includes(entry));
  const keptHashes = new Set(keptEntries.flatMap(({ manifest }) => manifest.chunkHashes));
  for (const { name, manifest } of purgedEntries) {
    const unusedHashes = manifest.chunkHashes.filter((contentHash) => !keptHashes.has(contentHash));
    await removeFiles(session, [
      ...unusedHashes.flatMap((contentHash) => chunkFiles.get(contentHash) ?? []),
      ...[name].flatMap((manifestName) => parseFileName(manifestName) ?? []),
    ]);
  }
}

/** Transfers the files that rows reference, and resolves to the number still missing here. */
export async function syncAttachmentFiles(
  session: Session,
  context: AttachmentContext,
): Promise<number> {
  const { database, files } = session;
  const entries = database.orm.select().from(syncAttachments).all();
  const manifests = new Map(entries.map(({ manifest }) => [manifest.filePath, manifest]));

  const uploadPaths: string[] = [];
  const downloads: AttachmentManifest[] = [];
  let missingCount = 0;
  for (const filePath of listReferencedFilePaths(database)) {
    await session.awaitCheckpoint();
    const manifest = manifests.get(filePath);
    if (files.getSize(getAttachmentUri(files, filePath)) === null) {
      if (manifest) downloads.push(manifest);
      else missingCount++;
    } else if (!manifest?.chunkHashes.every((hash) => context.chunkFiles.has(hash))) {
      uploadPaths.push(filePath);
    }
  }

  const totalCount = uploadPaths.length + downloads.length;
  let completedCount = 0;
  const startTransfer = (): void =>
    session.reportProgress({ phase: 'attachments', completedCount: completedCount++, totalCount });
  for (const filePath of uploadPaths) {
    startTransfer();
    await uploadAttachment(session, context, filePath);
  }
  // Smallest first, so that a file too large for the device blocks no other.
  for (const manifest of downloads.sort((first, second) => first.byteCount - second.byteCount)) {
    startTransfer();
    if (!(await downloadAttachment(session, context, manifest))) missingCount++;
  }
  await removePurgedAttachments(session, context);
  return missingCount;
}

import { SyncStoreError } from '@/core/ports/sync';
import type { Services } from '@/core/services';

import { calculateContentHash } from './content';
import { forgetFiles, indexFiles } from './fileIndex';
import { createSyncFile, type FileKind, type SyncFile } from './fileNames';

/** Rows in one transaction, and files in one step. */
export const BATCH_SIZE = 20;

export type SyncEngineServices = Pick<
  Services,
  'clock' | 'database' | 'digestSha256' | 'files' | 'syncStore'
>;

export interface SyncProgress {
  phase: 'receiving' | 'sending' | 'attachments';
  completedCount: number;
  totalCount: number;
}

/** The state of one run of the engine. */
export interface Session extends SyncEngineServices {
  /** Files that did not match their name or their schema in this run. */
  damagedNames: Set<string>;
  awaitCheckpoint(): Promise<void>;
  reportProgress(progress: SyncProgress): void;
}

export interface Upload {
  file: SyncFile;
  bytes: Uint8Array;
}

export async function createUpload(
  session: Session,
  kind: FileKind,
  subject: string[],
  bytes: Uint8Array,
): Promise<Upload> {
  return { file: createSyncFile(kind, subject, await calculateContentHash(session, bytes)), bytes };
}

/** Resolves to null when the file is missing or damaged. A damaged one is added to `damagedNames`. */
export async function readVerifiedFile(
  session: Session,
  file: SyncFile,
): Promise<Uint8Array | null> {
  try {
    const bytes = await session.syncStore.read(file.name);
    if (!bytes || (await calculateContentHash(session, bytes)) === file.contentHash) return bytes;
  } catch (error) {
    // One unreadable file must not stop the others.
    if (!(error instanceof SyncStoreError && error.failure === 'refused')) throw error;
  }
  session.damagedNames.add(file.name);
  return null;
}

async function writeAndVerify(session: Session, { file, bytes }: Upload): Promise<boolean> {
  await session.syncStore.write(file.name, bytes);
  const isWhole = (await readVerifiedFile(session, file)) !== null;
  if (!isWhole) await session.syncStore.remove(file.name);
  session.damagedNames.delete(file.name);
  return isWhole;
}

/**
 * Writes the files in order and reads each back. `onVerified` runs in the transaction that indexes
 * them. They are indexed as unverified first, so that a later run can remove a partial one.
 */
export async function uploadFiles(
  session: Session,
  uploads: Upload[],
  onVerified?: () => void,
): Promise<void> {
  const { database } = session;
  const files = uploads.map(({ file }) => file);
  database.runTransaction(({ orm }) => indexFiles(orm, files, false));
  for (const upload of uploads) {
    await session.awaitCheckpoint();
    // The first attempt fails when a partial file already has the name.
    if (!(await writeAndVerify(session, upload)) && !(await writeAndVerify(session, upload))) {
      throw new SyncStoreError('refused', `file ${upload.file.name} does not read back whole`);
    }
  }
  database.runTransaction(({ orm }) => {
    indexFiles(orm, files, true);
    onVerified?.();
  });
}

export async function removeFiles(session: Session, files: SyncFile[]): Promise<void> {
  for (const { name } of files) {
    await session.awaitCheckpoint();
    await session.syncStore.remove(name);
    session.database.runTransaction(({ orm }) => forgetFiles(orm, [name]));
    session.damagedNames.delete(name);
  }
}

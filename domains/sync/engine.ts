import { splitIntoBatches } from '@/core/batches';

import { syncAttachmentFiles } from './attachments';
import { calculateContentHash } from './content';
import { listIndexEntries } from './fileIndex';
import { parseFileName, type SyncFile } from './fileNames';
import { removeExpiredLostValues } from './lostValues';
import { pullFiles } from './pull';
import { pushOutbox, removeSupersededFiles, requeueMissingFiles } from './push';
import { DATA_VERSION } from './recordCodec';
import { createCheckpoint } from './scheduling';
import { removeFiles, type Session, type SyncEngineServices, type SyncProgress } from './session';

const NAME_BATCH_SIZE = 500;

export interface SyncReport {
  /** Records whose parent has not arrived. */
  waitingRecordCount: number;
  /** Attachments that rows reference and this device does not have yet. */
  missingAttachmentCount: number;
  damagedNames: string[];
  /** True when the directory holds files that need a newer app. They are left untouched. */
  hasNewerFiles: boolean;
}

/** True when the directory may hold records that the run could not import. */
export function hasUnmergedRecords(report: SyncReport): boolean {
  return report.hasNewerFiles || report.damagedNames.length > 0 || report.waitingRecordCount > 0;
}

export interface SyncOptions {
  signal?: AbortSignal;
  onProgress?: (progress: SyncProgress) => void;
  onAttachmentDownloaded?: () => void;
}

interface DirectoryChanges {
  newFiles: SyncFile[];
  /** Indexed files that are no longer in the directory. */
  missingFiles: SyncFile[];
  /** Files whose upload by this device was interrupted. */
  interruptedFiles: SyncFile[];
  chunkFiles: Map<string, SyncFile[]>;
  hasNewerFiles: boolean;
}

/** Compares the listing with the index. Names alone reveal every change. */
async function findChanges(session: Session): Promise<DirectoryChanges> {
  const listedNames = new Set(await session.syncStore.list());
  const changes: DirectoryChanges = {
    newFiles: [],
    missingFiles: [],
    interruptedFiles: [],
    chunkFiles: new Map(),
    hasNewerFiles: false,
  };
  const verifiedNames = new Set<string>();
  for (let lastName: string | undefined = ''; lastName !== undefined;) {
    await session.awaitCheckpoint();
    const entries = listIndexEntries(session.database.orm, lastName, NAME_BATCH_SIZE);
    for (const { name, isVerified } of entries) {
      const isListed = listedNames.has(name);
      if (isListed && isVerified) verifiedNames.add(name);
      else {
        const file = parseFileName(name);
        if (file) (isListed ? changes.interruptedFiles : changes.missingFiles).push(file);
      }
    }
    lastName = entries.at(-1)?.name;
  }

  const interruptedNames = new Set(changes.interruptedFiles.map(({ name }) => name));
  for (const names of splitIntoBatches([...listedNames], NAME_BATCH_SIZE)) {
    await session.awaitCheckpoint();
    for (const file of names.flatMap((name) => parseFileName(name) ?? [])) {
      if (file.dataVersion > DATA_VERSION) changes.hasNewerFiles = true;
      else if (file.kind === 'chunk') {
        // It may be partial. Counting it as absent makes this device upload it again.
        if (interruptedNames.has(file.name)) continue;
        const copies = changes.chunkFiles.get(file.contentHash) ?? [];
        changes.chunkFiles.set(file.contentHash, [...copies, file]);
      } else if (!verifiedNames.has(file.name)) changes.newFiles.push(file);
    }
  }
  return changes;
}

/**
 * Removes the files whose bytes do not match their name. A file that the store cannot read may be
 * whole, and the only copy, so it stays.
 */
export async function removeCorruptFiles(
  services: Pick<SyncEngineServices, 'digestSha256' | 'syncStore'>,
  names: string[],
): Promise<void> {
  for (const name of names) {
    const bytes = await services.syncStore.read(name).catch(() => null);
    if (
      bytes &&
      (await calculateContentHash(services, bytes)) !== parseFileName(name)?.contentHash
    ) {
      await services.syncStore.remove(name);
    }
  }
}

/** Exchanges changes with the directory once. It can be interrupted at any point and run again. */
export async function runSync(
  { clock, database, digestSha256, files, syncStore }: SyncEngineServices,
  { signal, onProgress, onAttachmentDownloaded }: SyncOptions = {},
): Promise<SyncReport> {
  const session: Session = {
    clock,
    database,
    digestSha256,
    files,
    syncStore,
    damagedNames: new Set(),
    awaitCheckpoint: createCheckpoint(clock, signal),
    reportProgress: (progress) => onProgress?.(progress),
  };

  const changes = await findChanges(session);
  const waitingRecordCount = await pullFiles(session, changes.newFiles);
  await removeFiles(
    session,
    changes.interruptedFiles.filter(({ name }) => session.damagedNames.has(name)),
  );
  await requeueMissingFiles(session, changes.missingFiles);
  await pushOutbox(session);
  await removeSupersededFiles(session);
  const missingAttachmentCount = await syncAttachmentFiles(session, {
    chunkFiles: changes.chunkFiles,
    afterChunk: () => pushOutbox({ ...session, reportProgress: () => undefined }),
    onDownloaded: () => onAttachmentDownloaded?.(),
  });
  removeExpiredLostValues(database);

  return {
    waitingRecordCount,
    missingAttachmentCount,
    damagedNames: [...session.damagedNames],
    hasNewerFiles: changes.hasNewerFiles,
  };
}

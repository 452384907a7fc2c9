import { getTableColumns, isNotNull } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import { getLocalState, setLocalState } from '@/core/db/localState';
import { ATTACHMENT_DIRECTORY, getAttachmentUri } from '@/core/files';
import type { Services } from '@/core/services';

import { listSyncedTables } from './relations';
import { purgeConflictRecords } from './schema';

type FileServices = Pick<Services, 'database' | 'files'>;

const UNUSED_PATHS_KEY = 'unusedFilePaths';

/** The `filePath` of every row. Tombstoned rows count, because they can still be restored. */
export function listReferencedFilePaths({ orm }: Database): Set<string> {
  const rows = listSyncedTables().flatMap((table) => {
    const { filePath } = getTableColumns(table);
    if (!filePath) return [];
    return orm.selectDistinct({ filePath }).from(table).where(isNotNull(filePath)).all();
  });
  return new Set(rows.map(({ filePath }) => String(filePath)));
}

/** The referenced files, and those that restoring a purge conflict needs. */
function listRetainedFilePaths(database: Database): Set<string> {
  const { filePath } = purgeConflictRecords;
  const rows = database.orm
    .selectDistinct({ filePath })
    .from(purgeConflictRecords)
    .where(isNotNull(filePath))
    .all();
  return new Set([
    ...listReferencedFilePaths(database),
    ...rows.map((row) => String(row.filePath)),
  ]);
}

/** Runs `purge`, then removes the files that only the purged rows referenced. */
export async function purgeWithFiles(
  { database, files }: FileServices,
  purge: () => void,
): Promise<void> {
  const previousPaths = listRetainedFilePaths(database);
  database.runTransaction(purge);
  const remainingPaths = listRetainedFilePaths(database);
  for (const path of previousPaths) {
    if (!remainingPaths.has(path)) await files.remove(getAttachmentUri(files, path));
  }
}

/**
 * Removes the attachments that no row referenced at this launch and at the previous one. A file is
 * written before its row, so one that is unused only now may belong to work in progress.
 */
export async function removeUnusedFiles({ database, files }: FileServices): Promise<void> {
  const uris = await files.listFiles(getAttachmentUri(files, ATTACHMENT_DIRECTORY));
  const referencedPaths = listRetainedFilePaths(database);
  const unusedPaths = uris
    .map((uri) => uri.slice(uri.lastIndexOf(ATTACHMENT_DIRECTORY)))
    .filter((path) => !referencedPaths.has(path));
  const previouslyUnusedPaths: string[] = JSON.parse(
    getLocalState(database.orm, UNUSED_PATHS_KEY) ?? '[]',
  );

  for (const path of unusedPaths) {
    if (previouslyUnusedPaths.includes(path)) await files.remove(getAttachmentUri(files, path));
  }
  database.runTransaction(({ orm }) =>
    setLocalState(orm, UNUSED_PATHS_KEY, JSON.stringify(unusedPaths)),
  );
}

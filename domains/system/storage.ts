import { sql } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import { ATTACHMENT_DIRECTORY } from '@/core/files';
import type { FileStorage } from '@/core/ports/fileStorage';
import type { Services } from '@/core/services';
import { inkClipboard } from '@/domains/ink/selectionCommands';
import { getLockController, type LockServices } from '@/domains/lock/lockController';
import { stopProjecting } from '@/domains/projection/audienceStore';
import { getSyncController, type SyncControllerServices } from '@/domains/sync/controller';
import { clearChallenge } from '@/domains/tools/challengeRun';
import { stopNoiseSession } from '@/domains/tools/noiseSession';
import { dismissSpin } from '@/domains/tools/wheelSpin';

import { resetCrashLog } from './crashReports';

/** The open database, which is emptied instead, and the app's own fonts and catalogues. */
const RETAINED_FILE_PATTERN = /\/(SQLite\/|ExponentAsset-)/;

export interface StorageUsage {
  databaseBytes: number;
  attachmentBytes: number;
  availableBytes: number;
}

export async function measureStorage({
  database,
  files,
}: Pick<Services, 'database' | 'files'>): Promise<StorageUsage> {
  const attachmentUris = await files.listFiles(
    `${files.documentDirectoryUri}${ATTACHMENT_DIRECTORY}`,
  );
  const { size } = database.orm.get<{ size: number }>(
    sql`select page_count * page_size as size from pragma_page_count(), pragma_page_size()`,
  );
  return {
    databaseBytes: size,
    attachmentBytes: attachmentUris.reduce((sum, uri) => sum + (files.getSize(uri) ?? 0), 0),
    availableBytes: files.getAvailableBytes(),
  };
}

/** Deletes rows without tombstones or outbox entries, so there is nothing to propagate. */
function deleteAllRows(database: Database): void {
  database.runTransaction(({ orm }) => {
    orm.run(sql`pragma defer_foreign_keys = on`);
    const tables = orm.all<{ name: string }>(
      sql`select name from pragma_table_list where schema = 'main' and type in ('table', 'virtual') and name not glob 'sqlite_*' and name != '__drizzle_migrations'`,
    );
    for (const { name } of tables) orm.run(sql`delete from ${sql.identifier(name)}`);
  });
}

/** Rewrites the database file and truncates its log, whose old pages still hold the deleted content. */
function compactDatabase({ orm }: Database): void {
  orm.run(sql`vacuum`);
  const { busy } = orm.get<{ busy: number }>(sql`pragma wal_checkpoint(truncate)`);
  if (busy) throw new Error('wal_checkpoint(truncate) was blocked by an open statement');
}

async function removeFiles(files: FileStorage, directoryUri: string): Promise<void> {
  for (const uri of await files.listFiles(directoryUri)) {
    if (!RETAINED_FILE_PATTERN.test(uri)) await files.remove(uri);
  }
}

/** Ends what is running and drops the copies of content that are held outside the database. */
function clearMemory(database: Database): void {
  stopNoiseSession();
  clearChallenge(database);
  dismissSpin();
  stopProjecting();
  inkClipboard.setState(inkClipboard.getInitialState());
}

/** Returns this device to a fresh installation. The sync directory and other devices keep their data. */
export async function eraseAllData(
  services: LockServices &
    SyncControllerServices &
    Pick<Services, 'crashLogFile' | 'files' | 'preferences' | 'webData'>,
): Promise<void> {
  const { crashLogFile, database, files, preferences, webData } = services;
  await getSyncController(services).disconnect();
  // Frees space for the write-ahead log, which deleting rows enlarges.
  await removeFiles(files, files.cacheDirectoryUri);
  clearMemory(database);
  // Before the attachments, so that an interruption leaves no row without its file.
  deleteAllRows(database);
  await removeFiles(files, files.documentDirectoryUri);
  compactDatabase(database);
  resetCrashLog(crashLogFile, false);
  await getLockController(services).reset();
  await preferences.clear();
  await webData.clear();
}

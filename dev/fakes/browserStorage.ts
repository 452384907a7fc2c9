import { clear, delMany, entries, setMany } from 'idb-keyval';

import type { SqliteConnection } from '@/core/ports/sqliteConnection';
import { createFakeFileStorage, type FakeFileStorage } from '@/test/fakes/fileStorage';
import { createSqlJsConnection } from '@/test/fakes/sqlJsConnection';

import { defineCommand, defineCondition } from '../previewControls';

const DATABASE_KEY = 'database';
const MIN_SAVE_DELAY_MS = 30;
/** A save exports the whole database, so a larger one waits longer for a pause between commits. */
const SAVE_DELAY_MS_PER_BYTE = 50 / 1e6;

export interface BrowserStorage {
  connection: SqliteConnection;
  files: FakeFileStorage;
  /** Resolves when everything written so far is in IndexedDB. */
  flush(): Promise<void>;
}

export async function eraseBrowserStorage(): Promise<void> {
  localStorage.clear();
  sessionStorage.clear();
  await clear();
}

/** A map that reports each key that is set or deleted. */
class ObservedMap extends Map<string, Uint8Array> {
  onChange?: (key: string) => void;

  override set(key: string, value: Uint8Array): this {
    this.onChange?.(key);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    this.onChange?.(key);
    return super.delete(key);
  }
}

function createSourceUriGetter(fileEntries: Map<string, Uint8Array>): (uri: string) => string {
  const objectUrls = new WeakMap<Uint8Array, string>();
  return (uri) => {
    const bytes = fileEntries.get(uri);
    if (!bytes) return 'data:,';
    const objectUrl = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    objectUrls.set(bytes, objectUrl);
    return objectUrl;
  };
}

/** The database and the files, in memory and saved to IndexedDB so that they survive a reload. */
export async function openBrowserStorage(): Promise<BrowserStorage> {
  const sqlJs = await window.initSqlJs({ locateFile: (name) => `/vendor/sql.js/dist/${name}` });
  const storedEntries = new Map(await entries<string, Uint8Array>());
  const sqlJsDatabase = new sqlJs.Database(storedEntries.get(DATABASE_KEY));
  let databaseByteCount = storedEntries.get(DATABASE_KEY)?.length ?? 0;
  storedEntries.delete(DATABASE_KEY);
  const fileEntries = new ObservedMap(storedEntries);
  const changedKeys = new Set<string>();
  let saveTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function readEntry(key: string): Uint8Array | undefined {
    if (key !== DATABASE_KEY) return fileEntries.get(key);
    const bytes = sqlJsDatabase.export();
    databaseByteCount = bytes.length;
    // `export` reopens the database, which resets its pragmas.
    sqlJsDatabase.run('pragma foreign_keys = on');
    return bytes;
  }

  async function flush(): Promise<void> {
    const changes = [...changedKeys].map((key): [string, unknown] => [key, readEntry(key)]);
    changedKeys.clear();
    await setMany(changes.filter(([, bytes]) => bytes));
    await delMany(changes.filter(([, bytes]) => !bytes).map(([key]) => key));
  }

  function scheduleSave(key: string): void {
    changedKeys.add(key);
    clearTimeout(saveTimeoutId);
    saveTimeoutId = setTimeout(
      flush,
      MIN_SAVE_DELAY_MS + databaseByteCount * SAVE_DELAY_MS_PER_BYTE,
    );
  }

  const storageSpace = { isFull: false };
  const connection = createSqlJsConnection(sqlJsDatabase, storageSpace);
  fileEntries.onChange = scheduleSave;
  defineCommand('flushStorage', flush);
  defineCondition({
    name: 'storage',
    label: 'Storage',
    values: ['available', 'full'],
    apply: (value) => (storageSpace.isFull = value === 'full'),
  });

  return {
    flush,
    files: {
      ...createFakeFileStorage(storageSpace, fileEntries),
      getSourceUri: createSourceUriGetter(fileEntries),
    },
    connection: {
      ...connection,
      run(sql, parameters) {
        if (sql === 'commit') scheduleSave(DATABASE_KEY);
        return connection.run(sql, parameters);
      },
    },
  };
}

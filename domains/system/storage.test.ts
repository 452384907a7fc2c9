import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { DatabaseSync } from 'node:sqlite';

import type { SqliteConnection } from '@/core/ports/sqliteConnection';
import { inkClipboard } from '@/domains/ink/selectionCommands';
import { getLockController } from '@/domains/lock/lockController';
import { listYears } from '@/domains/school/queries';
import { languagePreference } from '@/domains/settings/preferences';
import { getSyncController } from '@/domains/sync/controller';
import { countPendingChanges } from '@/domains/sync/outbox';
import { getSyncState } from '@/domains/sync/syncState';
import { createIdea } from '@/domains/tools/ideas';
import { createToolFixture } from '@/test/fixtures/classTools';

import { resetCrashLog } from './crashReports';
import { eraseAllData, measureStorage } from './storage';

let services, database;

beforeEach(async () => {
  ({ services, database } = await createToolFixture());
  const { files } = services;
  await files.writeBytes(
    `${files.documentDirectoryUri}attachments/first.pdf`,
    new Uint8Array(1500),
  );
  await files.writeBytes(`${files.cacheDirectoryUri}temporary/report.pdf`, new Uint8Array(10));
});

it('measures the attachments', async () => {
  expect(await measureStorage(services)).toMatchObject({ attachmentBytes: 1500 });
});

it('erases every row, leaving nothing to sync', async () => {
  await eraseAllData(services);
  expect(listYears(database)).toEqual([]);
  expect(countPendingChanges(database)).toBe(0);
});

it('erases every file', async () => {
  await eraseAllData(services);
  expect([...services.files.entries.keys()]).toEqual([]);
});

it('erases the cookies of link materials', async () => {
  services.webData.cookies.add('session');
  await eraseAllData(services);
  expect(services.webData.cookies.size).toBe(0);
});

describe('with a database on disk', () => {
  let directory: string, sqlite: DatabaseSync;

  function openConnection(): SqliteConnection {
    sqlite = new DatabaseSync(`${directory}/pauta.db`);
    return {
      run(sql, parameters) {
        const { changes, lastInsertRowid } = sqlite.prepare(sql).run(...parameters);
        return { changes: Number(changes), lastInsertRowId: Number(lastInsertRowid) };
      },
      selectObjects: (sql, parameters) => sqlite.prepare(sql).all(...parameters),
      selectArrays: (sql, parameters) =>
        sqlite.prepare(sql, { returnArrays: true }).all(...parameters),
    };
  }

  const listFilesContaining = (text: string) =>
    readdirSync(directory).filter((name) => readFileSync(`${directory}/${name}`).includes(text));

  beforeEach(() => {
    directory = mkdtempSync(`${tmpdir()}/pauta-`);
  });

  afterEach(() => {
    sqlite.close();
    rmSync(directory, { recursive: true });
  });

  it('leaves no deleted text in the database file or its write-ahead log', async () => {
    ({ services, database } = await createToolFixture(openConnection()));
    for (let index = 0; index < 50; index++) createIdea(database, 'Ruiz, Ana '.repeat(100));
    sqlite.exec('pragma wal_checkpoint');
    expect(listFilesContaining('Ruiz, Ana')).toEqual(['pauta.db', 'pauta.db-wal']);

    await eraseAllData(services);

    expect(listFilesContaining('Ruiz, Ana')).toEqual([]);
  });
});

it('empties the ink clipboard', async () => {
  inkClipboard.setState({ items: [{ id: 'stroke' }] });
  await eraseAllData(services);
  expect(inkClipboard.getState().items).toEqual([]);
});

it('turns crash reports off', async () => {
  resetCrashLog(services.crashLogFile, true);
  await eraseAllData(services);
  expect(services.crashLogFile.read()).toBeNull();
});

it('resets the settings and the lock', async () => {
  await services.preferences.set(languagePreference, 'es');
  await getLockController(services).setEnabled(true);
  await eraseAllData(services);
  expect(services.preferences.get(languagePreference)).toBe('system');
  expect(getLockController({ ...services }).store.getState().isEnabled).toBe(false);
});

it('turns sync off and leaves the sync directory unchanged', async () => {
  const controller = getSyncController(services);
  await controller.connect();
  await controller.requestSync();
  const expectedListing = await services.syncStore.list();

  await eraseAllData(services);
  await controller.requestSync();

  expect(getSyncState(database)).toBeNull();
  expect(expectedListing.length).toBeGreaterThan(0);
  expect(await services.syncStore.list()).toEqual(expectedListing);
});

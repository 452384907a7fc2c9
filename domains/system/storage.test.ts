import { getLockController } from '@/domains/lock/lockController';
import { listYears } from '@/domains/school/queries';
import { languagePreference } from '@/domains/settings/preferences';
import { getSyncController } from '@/domains/sync/controller';
import { countPendingChanges } from '@/domains/sync/outbox';
import { getSyncState } from '@/domains/sync/syncState';
import { createIdea } from '@/domains/tools/ideas';
import { createToolFixture } from '@/test/fixtures/classTools';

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

it('returns the freed pages of the database file', async () => {
  for (let index = 0; index < 50; index++) createIdea(database, 'x'.repeat(2000));
  const { databaseBytes } = await measureStorage(services);
  await eraseAllData(services);
  expect((await measureStorage(services)).databaseBytes).toBeLessThan(databaseBytes - 100_000);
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

// The demo year is written by the real repositories of every area, so it shows that the sync and
// backup formats accept whatever the app stores.
import { seedDemo } from '@/dev/demo';
import { createBackup } from '@/domains/backup/createBackup';
import { openBackup } from '@/domains/backup/openBackup';
import { restoreBackup } from '@/domains/backup/restoreBackup';
import { runSync } from '@/domains/sync/engine';
import { syncedTables } from '@/domains/sync/tables';

import { createSyncDevice } from '../createSyncDevice';

let tablet;

beforeAll(async () => {
  tablet = await createSyncDevice();
  await seedDemo(tablet);
});

/** Read with plain SQL, not through the code under test. */
function getContents({ connection, files }) {
  return {
    tables: syncedTables.map(({ name }) =>
      JSON.stringify(connection.selectObjects(`select * from "${name}" order by id`, [])),
    ),
    files: Object.fromEntries(
      [...files.entries]
        .filter(([uri]) => uri.startsWith(files.documentDirectoryUri))
        .map(([uri, bytes]) => [uri, Buffer.from(bytes).toString('base64')]),
    ),
  };
}

it('reproduces every table and file of the demo year through sync', async () => {
  const phone = await createSyncDevice(tablet.cloud);
  await runSync(tablet);

  expect(await runSync(phone)).toEqual({
    damagedNames: [],
    hasNewerFiles: false,
    missingAttachmentCount: 0,
    waitingRecordCount: 0,
  });
  expect(getContents(phone)).toEqual(getContents(tablet));
});

it('reproduces every table and file of the demo year through a backup', async () => {
  const newTablet = await createSyncDevice();
  const backupUri = await createBackup(tablet);
  await newTablet.files.writeBytes(backupUri, await tablet.files.readBytes(backupUri));

  await restoreBackup(newTablet, await openBackup(newTablet, backupUri), 'keepNewer');

  expect(getContents(newTablet)).toEqual(getContents(tablet));
});
